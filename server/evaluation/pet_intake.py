"""Scores pet introductions field by field: `python -m evaluation.pet_intake [CASE_FILE ...]`."""

import math
from typing import Any

from evaluation.case_files import CASE_DATE, Case, report_case_files
from pawlantern.clinical.pet_intake import PetDraft, update_draft
from pawlantern.clinical.terms import WeightUnit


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


def score_cases(file_name: str, cases: list[Case]) -> None:
    field_count = error_count = 0
    for case in cases:
        draft = update_draft(case["message"], None, CASE_DATE, WeightUnit.KG).draft
        values = get_field_values(draft)
        for field_name, expected in case["expected"].items():
            field_count += 1
            if not is_correct(field_name, values[field_name], expected):
                error_count += 1
                print(f"{case['message']!r}: {field_name}={values[field_name]!r}, {expected=}")
    correct_count = field_count - error_count
    print(f"{file_name}: {correct_count}/{field_count} ({correct_count / field_count:.1%})")


if __name__ == "__main__":
    report_case_files(score_cases, "pet-intake-*.jsonl", __doc__)
