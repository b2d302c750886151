"""Complaints that the pet's profile rules out, whatever the classifier makes of the text."""

from pawlantern.clinical.terms import Sex, Species
from pawlantern.clinical.triage.reading import Reading
from pawlantern.clinical.wording import KnownCondition, has_condition

ADULT_AGE_MONTHS = 12
MIDDLE_AGE_MONTHS = 72


def find_implausible_complaints(reading: Reading) -> set[str]:
    """Return the complaints that cannot apply to the patient. An unknown value rules out none."""
    patient, matches = reading.patient, reading.index.matches
    age = patient.age_months
    cannot_breed = patient.sex is Sex.MALE or patient.neutered is True
    is_diabetic = has_condition(patient, KnownCondition.DIABETES) or "DIABETES" in matches
    is_adult = age is not None and age >= ADULT_AGE_MONTHS and "BABY_ANIMAL" not in matches
    is_ruled_out_by_complaints = {
        ("pyometra", "labour"): cannot_breed and not {"UNSPAYED", "PREGNANT"} & matches.keys(),
        ("cat-not-eating",): patient.species is Species.DOG,
        ("diabetic-crisis", "diabetic-not-eating"): not is_diabetic,
        ("neonatal-weakness", "healthy-puppy-kitten"): is_adult and "NEWBORN" not in matches,
        ("senior-confusion", "healthy-senior"): age is not None and age < MIDDLE_AGE_MONTHS,
    }
    return {
        complaint
        for complaints, is_ruled_out in is_ruled_out_by_complaints.items()
        for complaint in complaints
        if is_ruled_out
    }
