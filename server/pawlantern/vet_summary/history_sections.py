"""The summary's sections from the current complaint to the vaccines."""

from dataclasses import dataclass

from pawlantern.clinical.context import PetContext
from pawlantern.clinical.phrases import format_date
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.vaccines import select_latest_doses
from pawlantern.documents.reading import Item
from pawlantern.vet_summary.formatting import (
    NO_VALUE,
    format_optional_date,
    format_weight,
    shorten_text,
)
from pawlantern.vet_summary.page import (
    DANGER,
    LABEL_COLUMN_WEIGHTS,
    SUCCESS,
    WARNING,
    Cell,
    SummaryPage,
    emphasize_text,
    mute_text,
)
from pawlantern.vet_summary.summary import AbnormalResult, Complaint, VetSummary
from pawlantern.vet_summary.weight_chart import CHART_HEIGHT, draw_weight_chart

ADVICE = {
    TriageLevel.EMERGENCY: ("Emergency", DANGER),
    TriageLevel.SOON: ("See a vet soon", WARNING),
    TriageLevel.WAIT: ("Safe to wait", SUCCESS),
}


@dataclass(frozen=True)
class Limits:
    symptom_count: int
    # For lab results and for vaccines.
    row_count: int
    description_length: int


def _add_omission_note(page: SummaryPage, total_count: int, shown_count: int) -> None:
    if total_count > shown_count:
        page.add_note(f"{total_count - shown_count} more in the app.")


def add_complaint(page: SummaryPage, complaint: Complaint, limits: Limits) -> None:
    symptom = complaint.symptom
    advice, color = ADVICE[symptom.level]
    advice = " · ".join(filter(None, [advice, complaint.time_window]))
    description = shorten_text(symptom.description, limits.description_length)
    page.add_heading(f"Current complaint: {symptom.title}")
    rows = [
        (mute_text("Reported"), format_date(symptom.reported_on)),
        (mute_text("Owner’s words"), f"“{description}”"),
        (mute_text("App’s advice"), emphasize_text(advice, color)),
    ]
    page.add_table(rows, LABEL_COLUMN_WEIGHTS)
    if complaint.replies:
        reply_length = limits.description_length // 4
        replies = [
            (item.question, emphasize_text(shorten_text(item.reply, reply_length)))
            for item in complaint.replies
        ]
        page.ln(1.5)
        page.add_table(replies, (66, 34), ("Question", "Owner’s answer"))


def add_medication(page: SummaryPage, summary: VetSummary) -> None:
    page.add_heading("Medication")
    rows = [
        (
            emphasize_text(item.name),
            item.dose or NO_VALUE,
            item.frequency,
            format_optional_date(item.last_given_on),
        )
        for item in summary.prescriptions
    ]
    if rows:
        page.add_table(rows, (33, 29, 22, 16), ("Name", "Dose", "How often", "Last given"))
    else:
        page.add_note("None recorded.")


def add_symptoms(page: SummaryPage, summary: VetSummary, limits: Limits) -> None:
    page.add_heading("Other recent symptoms" if summary.complaint else "Recent symptoms")
    rows = [
        (
            format_date(item.reported_on),
            emphasize_text(item.title),
            shorten_text(item.description, limits.description_length // 12),
            emphasize_text(*ADVICE[item.level]),
        )
        for item in summary.symptoms[: limits.symptom_count]
    ]
    if rows:
        page.add_table(rows, (17, 28, 39, 16), ("Date", "Symptom", "Owner’s words", "App’s advice"))
        _add_omission_note(page, summary.symptom_count, len(rows))
    else:
        page.add_note("None recorded.")


def add_weight(page: SummaryPage, summary: VetSummary) -> None:
    weighings = summary.weighings
    has_chart = len(weighings) > 1
    page.add_heading("Weight", CHART_HEIGHT + 6 if has_chart else 6)
    if not weighings:
        page.add_note("No weigh-ins recorded.")
        return
    latest = weighings[0]
    text = f"{format_weight(latest.kg, summary.context)} on {format_date(latest.measured_on)}"
    if has_chart:
        previous = weighings[1]
        change = f"{latest.kg / previous.kg - 1:+.1%}".replace("-", "−")
        change = "unchanged" if latest.kg == previous.kg else change
        text += f" · {change} since {format_date(previous.measured_on)}"
    page.ln(1)
    page.add_text(text)
    if has_chart:
        draw_weight_chart(page, weighings)


def _format_result(item: Item) -> str:
    marker = "*" if item.review_reason else ""
    return shorten_text(f"{item.value}{marker} {item.unit or ''}".rstrip(), 40)


def _format_range(item: Item) -> str:
    if item.range_low is None:
        return NO_VALUE if item.range_high is None else f"≤ {item.range_high:.10g}"
    if item.range_high is None:
        return f"≥ {item.range_low:.10g}"
    return f"{item.range_low:.10g}–{item.range_high:.10g}"


def _build_result_row(result: AbnormalResult) -> tuple[Cell, ...]:
    item, previous = result.latest.item, result.previous
    return (
        emphasize_text(shorten_text(item.name, 60)),
        emphasize_text(f"{_format_result(item)}, {item.flag}", WARNING),
        _format_range(item),
        format_date(result.latest.recorded_on),
        f"{_format_result(previous.item)}, {format_date(previous.recorded_on)}"
        if previous
        else NO_VALUE,
    )


def add_lab_results(page: SummaryPage, summary: VetSummary, limits: Limits) -> None:
    page.add_heading("Abnormal lab values")
    results = summary.abnormal_results[: limits.row_count]
    if not results:
        has_reports = summary.has_lab_reports
        page.add_note("No test’s latest result is flagged." if has_reports else "No lab reports.")
        return
    headings = ("Test", "Latest result", "Lab’s range", "Date", "Result before")
    page.add_table(list(map(_build_result_row, results)), (22, 22, 13, 15, 28), headings)
    _add_omission_note(page, len(summary.abnormal_results), len(results))
    readings = [reading for result in results for reading in (result.latest, result.previous)]
    if any(reading and reading.item.review_reason for reading in readings):
        page.add_note("* May have been misread. Check it against the original report.")


def add_vaccines(page: SummaryPage, context: PetContext, limits: Limits) -> None:
    page.add_heading("Vaccines")
    doses = select_latest_doses(context.vaccinations)
    rows = [
        (
            emphasize_text(shorten_text(dose.name, 80)),
            format_date(dose.given_on),
            emphasize_text(f"{format_date(dose.due_on)}, overdue", WARNING)
            if dose.due_on and dose.due_on < context.today
            else format_optional_date(dose.due_on),
        )
        for dose in doses[: limits.row_count]
    ]
    if rows:
        page.add_table(rows, (44, 28, 28), ("Vaccine", "Last given", "Next due"))
        _add_omission_note(page, len(doses), len(rows))
    else:
        page.add_note("None recorded.")
