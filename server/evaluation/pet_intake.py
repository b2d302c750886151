"""Scores pet introductions field by field: `python -m evaluation.pet_intake [CASE_FILE ...]`."""

import argparse
import json
import math
from datetime import date
from pathlib import Path
from typing import Any

from pawlantern.clinical.pet_intake import PetDraft, update_draft
from pawlantern.clinical.terms import WeightUnit

DEFAULT_CASE_PATHS = sorted((Path(__file__).parent / "cases").glob("pet-intake-*.jsonl"))
# The date as of which the cases' ages are labelled.
CASE_DATE = date(2027, 1, 10)


def get_field_values(draft: PetDraft) -> dict[str, Any]:
    return draft.model_dump(mode="json") | {"age_months": draft.age_estimate_months}


def is_correct(field_name: str, actual: Any, expected: Any) -> bool:  # noqa: ANN401
    if actual is None or expected is None:
        return actual is expected
    if field_name == "weight_kg":
        return math.isclose(actual, expected, abs_tol=0.02)
    if field_name == "birth_date":
        # A label may give only the year and the month.
        return str(actual).startswith(expected)
    return bool(actual == expected)


def score_file(case_path: Path) -> None:
    field_count = error_count = 0
    for line in case_path.read_text().splitlines():
        case = json.loads(line)
        draft = update_draft(case["message"], None, CASE_DATE, WeightUnit.KG).draft
        values = get_field_values(draft)
        for field_name, expected in case["expected"].items():
            field_count += 1
            if not is_correct(field_name, values[field_name], expected):
                error_count += 1
                print(f"{case['message']!r}: {field_name}={values[field_name]!r}, {expected=}")
    correct_count = field_count - error_count
    print(f"{case_path.name}: {correct_count}/{field_count} ({correct_count / field_count:.1%})")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("case_paths", nargs="*", type=Path, default=DEFAULT_CASE_PATHS)
    for case_path in parser.parse_args().case_paths:
        score_file(case_path)


if __name__ == "__main__":
    main()
