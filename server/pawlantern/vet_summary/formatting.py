"""Text for the summary's values. Weights are in kilograms, the unit that vets dose by."""

from datetime import date

from pawlantern.clinical.context import POUNDS_PER_KG, PetContext
from pawlantern.clinical.phrases import format_date
from pawlantern.clinical.terms import WeightUnit

NO_VALUE = "–"


def shorten_text(text: str, length: int) -> str:
    return text if len(text) <= length else f"{text[:length].rstrip()}…"


def format_optional_date(day: date | None) -> str:
    return format_date(day) if day else NO_VALUE


def format_weight(kg: float, context: PetContext) -> str:
    pounds = f" ({kg * POUNDS_PER_KG:.1f} lb)" if context.weight_unit is WeightUnit.LB else ""
    return f"{round(kg, 2 if kg < 10 else 1):g} kg{pounds}"
