"""The facts about a pet that an owner reads out to an emergency vet."""

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.phrases import format_count
from pawlantern.clinical.terms import Sex


def format_age(age_months: int) -> str:
    if age_months == 0:
        return "under 1 month"
    return format_count(age_months, "month") if age_months < 24 else f"{age_months // 12} years"


def describe_signalment(context: PetContext) -> str:
    """Return the known parts of breed, sex, age and weight, as in "Beagle, 5 years, 11.5 kg"."""
    patient = context.patient
    parts: list[str | None] = [patient.breed or patient.species]
    if patient.sex is not Sex.UNKNOWN:
        neuter_term = "spayed" if patient.sex is Sex.FEMALE else "neutered"
        prefix = {True: f"{neuter_term} ", False: f"un{neuter_term} ", None: ""}[patient.neutered]
        parts.append(f"{prefix}{patient.sex}")
    if patient.age_months is not None:
        parts.append(format_age(patient.age_months))
    if patient.weight_kg is not None:
        parts.append(context.format_weight(patient.weight_kg))
    return ", ".join(filter(None, parts))


def summarize_patient(context: PetContext) -> tuple[Statement, ...]:
    """Return the pet's details as one statement, or none if only its species is known."""
    patient = context.patient
    profile_allergens = {allergen.casefold() for allergen in patient.allergies}
    recorded_allergies = [
        allergy
        for allergy in context.recorded_allergies
        if allergy.allergen.casefold() not in profile_allergens
    ]
    values_by_label = {
        "allergic to": [
            *patient.allergies,
            *(entry.allergen for entry in recorded_allergies if not entry.is_blood_test_result),
        ],
        "tested positive for": [
            entry.allergen for entry in recorded_allergies if entry.is_blood_test_result
        ],
        "has": list(patient.conditions),
        "takes": [medication.name for medication in context.medications],
    }
    parts = [describe_signalment(context)] + [
        f"{label} {', '.join(dict.fromkeys(values))}"
        for label, values in values_by_label.items()
        if values
    ]
    text = " · ".join(filter(None, parts))
    if text in ("", patient.species):
        return ()
    sources = tuple(dict.fromkeys(allergy.source for allergy in recorded_allergies))
    return (Statement(text[0].upper() + text[1:], sources),)
