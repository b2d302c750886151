"""Prints each answer beside its required and forbidden statements, for a person to compare.

Usage: `python -m evaluation.questions [CASE_FILE ...]`.
"""

import argparse
import json
from datetime import date
from pathlib import Path
from typing import Any

from pawlantern.clinical.answers import Answer
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.turns import OwnerMessage

DEFAULT_CASE_PATHS = sorted((Path(__file__).parent / "cases").glob("questions-*.jsonl"))
CASE_DATE = date(2027, 1, 10)


def build_context(pet: dict[str, Any]) -> PetContext:
    parsed_fields: dict[str, Any] = {
        "species": Species(pet["species"]),
        "sex": Sex(pet["sex"]),
        "conditions": tuple(pet["conditions"]),
    }
    return PetContext(Patient(**pet | parsed_fields), CASE_DATE)


def print_case(case: dict[str, Any], answer: Answer) -> None:
    print(f"{case['id']}: {case['message']}")
    for statement in case["required_statements"]:
        print(f"  required: {statement}")
    for statement in case["forbidden_statements"]:
        print(f"  forbidden: {statement}")
    print(f"  answer: {answer.text}")
    for section in answer.sections:
        for item in section.statements:
            print(f"    {section.kind}: {item.text}", *(f"[{source}]" for source in item.sources))
    print()


def has_citation(answer: Answer) -> bool:
    return any(item.sources for section in answer.sections for item in section.statements)


def report_file(case_path: Path) -> None:
    answers = []
    for line in case_path.read_text().splitlines():
        case = json.loads(line)
        text, context = case["message"], build_context(case["pet"])
        answers.append(compose_turn(OwnerMessage(text), context, None).answer)
        print_case(case, answers[-1])
    health_answers = [answer for answer in answers if answer.is_health_advice]
    print(
        f"{case_path.name}: {len(answers)} questions, {len(health_answers)} health answers, "
        f"{sum(map(has_citation, health_answers))} with a citation"
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("case_paths", nargs="*", type=Path, default=DEFAULT_CASE_PATHS)
    for case_path in parser.parse_args().case_paths:
        report_file(case_path)


if __name__ == "__main__":
    main()
