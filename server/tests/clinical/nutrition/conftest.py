from datetime import date

import pytest

from pawlantern.clinical.context import Patient, PetContext, RecordSource
from pawlantern.clinical.terms import Sex, Species


@pytest.fixture
def record():
    return RecordSource("record-1", "Allergy panel", date(2026, 10, 14), "Chicken: positive")


@pytest.fixture
def build_context():
    """Build the context of Luna, an adult dog. `history` holds `PetContext` fields."""

    def build_pet_context(history=None, **patient_fields):
        fields = {"name": "Luna", "species": Species.DOG, "sex": Sex.FEMALE, "age_months": 48}
        return PetContext(Patient(**fields | patient_fields), date(2027, 1, 10), **history or {})

    return build_pet_context
