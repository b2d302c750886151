"""Complaints that are more urgent while the pet takes a certain medicine."""

import re
from functools import cache

from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import load_entries
from pawlantern.clinical.protocols.models import Option


class MedicationCaution(Option):
    complaints: tuple[str, ...]
    # A regular expression, searched in the names of the current medications, ignoring case.
    medications: str


@cache
def load_medication_cautions() -> list[MedicationCaution]:
    return load_entries("medication-cautions.yaml", MedicationCaution)


def find_medication_cautions(complaint: str, context: PetContext) -> list[MedicationCaution]:
    names = " | ".join(medication.name for medication in context.medications)
    return [
        caution
        for caution in load_medication_cautions()
        if complaint in caution.complaints and re.search(caution.medications, names, re.IGNORECASE)
    ]
