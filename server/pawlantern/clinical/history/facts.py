"""Selects stored facts, and states each in one sentence."""

from collections.abc import Iterable
from datetime import timedelta

from pawlantern.clinical.context import LabResult, Medication, PetContext, Vaccination, Weighing
from pawlantern.clinical.lab_values import get_analyte
from pawlantern.clinical.phrases import format_date

WEIGHT_TREND_PERIOD = timedelta(days=365)
NOTABLE_WEIGHT_LOSS_RATIO = -0.05


def select_latest_results(results: Iterable[LabResult]) -> list[LabResult]:
    """Return the first result of each test in `results`, which is ordered newest first."""
    latest_results: dict[str, LabResult] = {}
    for result in results:
        latest_results.setdefault(result.analyte_id or result.name.casefold(), result)
    return list(latest_results.values())


def format_lab_value(result: LabResult) -> str:
    return " ".join(filter(None, [result.value, result.unit]))


def describe_lab_result(result: LabResult) -> str:
    state = f"{result.flag} at " if result.flag in ("high", "low") else ""
    suffix = f" ({result.flag})" if result.flag in ("positive", "borderline") else ""
    sentence = f"{result.name} was {state}{format_lab_value(result)}{suffix}."
    analyte = get_analyte(result.analyte_id) if result.analyte_id else None
    meaning = {"high": analyte.high, "low": analyte.low}.get(result.flag or "") if analyte else None
    return f"{sentence} That {meaning[0].lower()}{meaning[1:]}" if meaning else sentence


def describe_vaccination(vaccination: Vaccination) -> str:
    given = f"{vaccination.name} was given on {format_date(vaccination.given_on)}"
    if vaccination.due_on is None:
        return f"{given}."
    return f"{given}, with the next dose due on {format_date(vaccination.due_on)}."


def describe_medication(medication: Medication) -> str:
    dose = f" ({medication.dose})" if medication.dose else ""
    if medication.last_given_on is None:
        return f"{medication.name}{dose} has no dose marked as given yet."
    last_given_on = format_date(medication.last_given_on)
    return f"{medication.name}{dose} was last marked as given on {last_given_on}."


def select_trend_weighings(context: PetContext) -> list[Weighing]:
    """Return the weighings within `WEIGHT_TREND_PERIOD`, newest first."""
    return [
        weighing
        for weighing in context.weighings
        if context.today - weighing.measured_on <= WEIGHT_TREND_PERIOD
    ]


def get_weight_change_ratio(earlier: Weighing, latest: Weighing) -> float:
    return (latest.kg - earlier.kg) / earlier.kg


def is_notable_weight_loss(earlier: Weighing, latest: Weighing) -> bool:
    return get_weight_change_ratio(earlier, latest) <= NOTABLE_WEIGHT_LOSS_RATIO


def describe_weight_change(earlier: Weighing, latest: Weighing, context: PetContext) -> str:
    """Return a predicate, as in "is down 0.5 kg (8%) since Oct 3, 2026"."""
    ratio = get_weight_change_ratio(earlier, latest)
    since = f"since {format_date(earlier.measured_on)}"
    if abs(ratio) < 0.01:
        return f"has held steady {since}"
    amount = context.format_weight(abs(latest.kg - earlier.kg))
    return f"is {'up' if ratio > 0 else 'down'} {amount} ({abs(ratio):.0%}) {since}"
