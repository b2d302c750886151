"""Allergies and diagnoses that an owner states in chat, to be offered for the profile."""

import re
from functools import cache

from pawlantern.clinical.answers import ProfileField, ProfileSuggestion
from pawlantern.clinical.context import Patient
from pawlantern.clinical.data_files import DataModel, load_entries

CLAUSE_BOUNDARY = re.compile(r"[.!?;\n]|\bbut\b")
# Before the mention: a question, a denial, a guess, or a subject other than the pet.
UNSTATED = re.compile(
    r"^\W*(is|are|can|could|does|do|what|how|why|should|would|will)\b|n't\b"
    r"|\b(not|no|never|isnt|doesnt|if|whether|might|may|maybe|could|think|thought|worried|worry"
    r"|afraid|scared|suspects?|possibl[ey]|risk|ruled|test(ed|ing)? for|signs of|symptoms of"
    r"|i am|i'm|im|i have|my (husband|wife|partner|son|daughter|mom|mum|dad|friend|other|last))\b"
)
DIAGNOSIS_CUE = re.compile(
    r"(\b(has|have|had|got|is|was|with|from|my|our|for (his|her|their)|he'?s|she'?s)|'s)"
    r"( [\w-]+){0,3} $"
)
ALLERGY_LIST = re.compile(r"\ballerg(?:ic|y|ies) to ([a-z' ,&/-]+)")
NAMED_ALLERGY = re.compile(r"\b(?:an?|his|her|their|has) ([a-z]+) (?:allergy|allergies)\b")
LIST_SEPARATOR = re.compile(r",|&|/|\band\b|\bor\b")
# A word that shows that the list of allergens has ended and the sentence has gone on.
LIST_END = re.compile(
    r"\b(s?he|s?he'?s|it|it's|they|i|we|so|which|that|since|because|when|now|just|today|is|was"
    r"|has|have|had|got|gets|keeps?|can|ate|what|the|too|as|in|on|at|last|according|any\w*"
    r"|some\w*|every\w*|his|her|\w+ly)\b.*"
)
UNSPECIFIC_ALLERGENS = {"food", "bad", "severe", "mild", "skin", "known", "new", "an", "no"}
MAX_ALLERGEN_WORD_COUNT = 3
MAX_ALLERGEN_LENGTH = 40


class Diagnosis(DataModel):
    name: str
    pattern: str


@cache
def compile_diagnoses() -> dict[str, re.Pattern[str]]:
    return {
        diagnosis.name: re.compile(rf"\b(?:{diagnosis.pattern})\b")
        for diagnosis in load_entries("diagnoses.yaml", Diagnosis)
    }


def find_profile_suggestions(text: str, patient: Patient) -> tuple[ProfileSuggestion, ...]:
    clauses = CLAUSE_BOUNDARY.split(_normalize_text(text))
    known_allergies = {_normalize_text(allergy) for allergy in patient.allergies}
    known_conditions = _normalize_text(" | ".join(patient.conditions))
    allergens = dict.fromkeys(name for clause in clauses for name in _find_allergens(clause))
    return (
        *(
            ProfileSuggestion(field=ProfileField.ALLERGIES, value=allergen)
            for allergen in allergens
            if allergen not in known_allergies
        ),
        *(
            ProfileSuggestion(field=ProfileField.CONDITIONS, value=name)
            for name, pattern in compile_diagnoses().items()
            if any(_states_diagnosis(clause, pattern) for clause in clauses)
            and not pattern.search(known_conditions)
        ),
    )


def _normalize_text(text: str) -> str:
    return text.casefold().replace("’", "'")


def _states_diagnosis(clause: str, pattern: re.Pattern[str]) -> bool:
    match = pattern.search(clause)
    prefix = clause[: match.start()] if match else ""
    return bool(DIAGNOSIS_CUE.search(prefix)) and not UNSTATED.search(prefix)


def _find_allergens(clause: str) -> list[str]:
    match = ALLERGY_LIST.search(clause) or NAMED_ALLERGY.search(clause)
    if match is None or UNSTATED.search(clause[: match.start(1)]):
        return []
    names = [name.strip(" '-") for name in LIST_SEPARATOR.split(LIST_END.sub("", match[1]))]
    return [
        name
        for name in names
        if 0 < len(name.split()) <= MAX_ALLERGEN_WORD_COUNT
        and len(name) <= MAX_ALLERGEN_LENGTH
        and name not in UNSPECIFIC_ALLERGENS
    ]
