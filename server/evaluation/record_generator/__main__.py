"""Writes each layout as a text PDF, a screenshot, a scan and a photo, with its true fields."""

import argparse
import json
from pathlib import Path

import numpy as np
import yaml

from evaluation.record_generator import capture
from evaluation.record_generator.typesetting import Style, find_marked_items, typeset_page

_LAYOUT_DIRECTORY = Path(__file__).parent / "layouts"
_FONT_FAMILIES = ("LiberationSans", "LiberationSerif", "LiberationSansNarrow", "LiberationMono")
_CAPTURES = {
    "text": capture.save_text_pdf,
    "screenshot": capture.save_screenshot,
    "scan": capture.save_scan,
    "photo": capture.save_photo,
}


def choose_style(
    font_directory: Path, handwriting: Path | None, random: np.random.Generator
) -> Style:
    family = random.choice(_FONT_FAMILIES, p=(0.45, 0.3, 0.1, 0.15))
    return Style(
        regular_font=font_directory / f"{family}-Regular.ttf",
        bold_font=font_directory / f"{family}-Bold.ttf",
        handwriting_font=handwriting or font_directory / "LiberationSerif-Italic.ttf",
        font_size=8 if family == "LiberationMono" else random.uniform(9, 10.5),
        line_spacing=random.uniform(1.3, 1.9),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--layouts", default="*", help="glob of layout files, without the suffix")
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--fonts", type=Path, default=Path("/usr/share/fonts/truetype/liberation"))
    parser.add_argument("--handwriting-font", type=Path)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    random = np.random.default_rng(arguments.seed)
    for path in sorted(_LAYOUT_DIRECTORY.glob(f"{arguments.layouts}.yaml")):
        for name, fields in yaml.safe_load(path.read_bytes()).items():
            page = fields.pop("page")
            fields["items"] = find_marked_items(page, fields.pop("unit", None))
            fields["vaccines"] = [
                dict(zip(("name", "given_on", "due_on"), dose, strict=False))
                for dose in fields.get("vaccines", [])
            ]
            for capture_name, save_capture in _CAPTURES.items():
                stem = arguments.output_directory / f"{name}-{capture_name}"
                style = choose_style(arguments.fonts, arguments.handwriting_font, random)
                save_capture(typeset_page(page, style), stem, random)
                stem.with_suffix(".json").write_text(json.dumps(fields, default=str))


if __name__ == "__main__":
    main()
