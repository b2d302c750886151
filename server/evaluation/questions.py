"""Prints each answer beside its required and forbidden statements, for a person to compare.

Usage: `python -m evaluation.questions [CASE_FILE ...]`.
"""

from typing import Any

from evaluation.case_files import CASE_DATE, Case, report_case_files
from pawlantern.clinical.answers import Answer
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.conversation import compose_turn
from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.turns import OwnerMessage


def build_context(pet: dict[str, Any]) -> PetContext:
    parsed_fields: dict[str, Any] = {
        "species": Species(pet["species"]),
        "sex": Sex(pet["sex"]),
        "conditions": tuple(pet["conditions"]),
    }
    return PetContext(Patient(**pet | parsed_fields), CASE_DATE)


def answer_case(case: Case) -> Answer:
    return compose_turn(OwnerMessage(case["message"]), build_context(case["pet"]), None).answer


def print_case(case: Case, answer: Answer) -> None:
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


def report_cases(file_name: str, cases: list[Case]) -> None:
    answers = [answer_case(case) for case in cases]
    for case, answer in zip(cases, answers, strict=True):
        print_case(case, answer)
    health_answers = [answer for answer in answers if answer.is_health_advice]
    print(
        f"{file_name}: {len(answers)} questions, {len(health_answers)} health answers, "
        f"{sum(map(has_citation, health_answers))} with a citation"
    )


if __name__ == "__main__":
    report_case_files(report_cases, "questions-*.jsonl", __doc__)
