"""The case files of the evaluation scripts, and the command line that selects them."""

import argparse
import json
from collections.abc import Callable
from datetime import date
from pathlib import Path
from typing import Any

CASE_DIRECTORY = Path(__file__).parent / "cases"
# The date as of which the cases' ages are labelled.
CASE_DATE = date(2027, 1, 10)

Case = dict[str, Any]


def load_cases(case_path: Path) -> list[Case]:
    return [json.loads(line) for line in case_path.read_text().splitlines()]


def report_case_files(
    report_cases: Callable[[str, list[Case]], None], default_pattern: str, description: str | None
) -> None:
    """Call `report_cases` with the name and the cases of each file on the command line.

    With no argument, the files are those of `CASE_DIRECTORY` that match `default_pattern`.
    """
    parser = argparse.ArgumentParser(description=description)
    default_paths = sorted(CASE_DIRECTORY.glob(default_pattern))
    parser.add_argument("case_paths", nargs="*", type=Path, default=default_paths)
    for case_path in parser.parse_args().case_paths:
        report_cases(case_path.name, load_cases(case_path))
