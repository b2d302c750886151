"""Figures computed from a pet's weight and age."""

from enum import StrEnum

from pawlantern.clinical.answers import Statement
from pawlantern.clinical.context import Patient, PetContext
from pawlantern.clinical.terms import Species, WeightUnit
from pawlantern.clinical.wording import fill_placeholders

ENERGY_SOURCE = "cline-2021-aaha-nutrition-guidelines"
TREAT_SHARE = 0.1
WATER_ML_PER_KG = (40, 60)
ML_PER_FLUID_OUNCE = 29.57


class Estimate(StrEnum):
    CALORIES = "calories"
    TREATS = "treats"
    WATER = "water"
    HUMAN_YEARS = "human-years"


def get_energy_factors(patient: Patient) -> tuple[float, float]:
    """Return the lowest and highest multiple of resting energy for the life stage."""
    is_cat = patient.species is Species.CAT
    if patient.age_months is not None and patient.age_months < 4:
        return 2.5, 3.0
    if patient.age_months is not None and patient.age_months < 12:
        return (2.0, 2.5) if patient.age_months < 9 else (1.6, 2.0)
    if patient.neutered is False:
        return (1.2, 1.4) if is_cat else (1.6, 1.8)
    return (1.0, 1.2) if is_cat else (1.4, 1.6)


def estimate_daily_kcal(patient: Patient, weight_kg: float) -> tuple[int, int]:
    resting_kcal = 70 * weight_kg**0.75
    low_factor, high_factor = get_energy_factors(patient)
    return int(round(resting_kcal * low_factor, -1)), int(round(resting_kcal * high_factor, -1))


def format_water_range(weight_kg: float, unit: WeightUnit) -> str:
    low_ml, high_ml = (weight_kg * ml_per_kg for ml_per_kg in WATER_ML_PER_KG)
    if unit is WeightUnit.LB:
        return f"{low_ml / ML_PER_FLUID_OUNCE:.0f}–{high_ml / ML_PER_FLUID_OUNCE:.0f} fl oz"
    return f"{round(low_ml, -1):,.0f}–{round(high_ml, -1):,.0f} ml"


def build_human_age(patient: Patient) -> tuple[Statement, ...]:
    """Return the age in human years: 24 at two years old, and then 4 a year, or 5 for a dog."""
    if patient.age_months is None or patient.age_months < 24:
        return ()
    years = patient.age_months // 12
    human_years = 24 + (years - 2) * (4 if patient.species is Species.CAT else 5)
    text = f"At {years}, {{name}} is roughly {human_years} in human years."
    return (Statement(fill_placeholders(text, patient)),)


def build_estimate(estimate: Estimate, context: PetContext) -> tuple[Statement, ...]:
    """Return the estimate as one statement, or none when the pet's weight or age is unknown."""
    patient = context.patient
    if estimate is Estimate.HUMAN_YEARS:
        return build_human_age(patient)
    if patient.weight_kg is None:
        return ()
    low_kcal, high_kcal = estimate_daily_kcal(patient, patient.weight_kg)
    prefix = fill_placeholders(f"At {context.format_weight(patient.weight_kg)}, {{name}}", patient)
    statements = {
        Estimate.CALORIES: Statement(
            f"{prefix} needs roughly {low_kcal:,}–{high_kcal:,} calories (kcal) a day, going by "
            "the standard formula for weight and life stage.",
            (ENERGY_SOURCE,),
        ),
        Estimate.TREATS: Statement(
            f"{prefix} needs roughly {low_kcal:,} calories a day, so a tenth of that is about "
            f"{low_kcal * TREAT_SHARE:.0f} calories.",
            (ENERGY_SOURCE,),
        ),
        Estimate.WATER: Statement(
            f"{prefix} needs roughly {format_water_range(patient.weight_kg, context.weight_unit)} "
            "a day, counting the water in food."
        ),
    }
    return (statements[estimate],)
