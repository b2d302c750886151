"""The top of the summary: the header, the patient, allergies and conditions."""

from collections.abc import Sequence

from pawlantern.assets import ASSETS_DIRECTORY
from pawlantern.billing.entitlements import FREE_HISTORY_DAYS
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.phrases import format_date
from pawlantern.clinical.protocols.vet_summary import format_age
from pawlantern.clinical.terms import Sex
from pawlantern.vet_summary.formatting import format_weight
from pawlantern.vet_summary.page import (
    BODY_SIZE,
    DANGER,
    HERO,
    LABEL_COLUMN_WEIGHTS,
    PRIMARY,
    TEXT,
    TEXT_MUTED,
    Cell,
    Color,
    SummaryPage,
    emphasize_text,
    mute_text,
)
from pawlantern.vet_summary.summary import VetSummary

NAMES_PER_ROW = 15


def add_page_header(page: SummaryPage, summary: VetSummary) -> None:
    with page.local_context(fill_color=HERO):
        page.rect(page.x, page.y, 10, 10, "F", round_corners=True, corner_radius=3)
        page.image(ASSETS_DIRECTORY / "logo.svg", page.x + 1, page.y + 0.8, 8)
    page.set_x(page.l_margin + 13)
    page.use_style(11.5, PRIMARY, is_bold=True)
    page.cell(h=10, text="Summary for the vet")
    page.use_style(BODY_SIZE, TEXT_MUTED)
    page.cell(0, 10, f"Pawlantern · {format_date(summary.context.today)}", align="R")
    page.ln(14)


def _describe_patient(summary: VetSummary) -> str:
    patient = summary.context.patient
    sex = None if patient.sex is Sex.UNKNOWN else patient.sex.value
    neuter_term = "spayed" if patient.sex is Sex.FEMALE else "neutered"
    neuter_status = {True: neuter_term, False: "intact", None: None}[patient.neutered]
    age = None
    if patient.age_months is not None:
        source = f"born {format_date(summary.birth_date)}" if summary.birth_date else "estimated"
        age = f"{format_age(patient.age_months).capitalize()} ({source})"
    parts = [
        str(patient.species).capitalize(),
        patient.breed,
        ", ".join(filter(None, [sex, neuter_status])).capitalize(),
        age,
        format_weight(patient.weight_kg, summary.context) if patient.weight_kg else None,
    ]
    return " · ".join(filter(None, parts))


def _list_allergies(context: PetContext) -> list[str]:
    """An allergy from a record names its source, because a blood test alone confirms none."""
    allergies = {name.casefold(): name for name in context.patient.allergies}
    for allergy in reversed(context.recorded_allergies):
        kind = "positive blood test" if allergy.is_blood_test_result else "on record"
        source = f"{kind}, {format_date(allergy.source.recorded_on)}"
        allergies[allergy.allergen.casefold()] = f"{allergy.allergen} ({source})"
    return list(allergies.values())


def _build_list_rows(label: str, names: Sequence[str], color: Color) -> list[tuple[Cell, Cell]]:
    """A long list takes several rows, because fpdf2 cannot break a row across pages."""
    texts = [
        "; ".join(names[start : start + NAMES_PER_ROW])
        for start in range(0, len(names), NAMES_PER_ROW)
    ]
    cells = [emphasize_text(text, color) for text in texts] or ["None recorded"]
    return [(mute_text(label), cell) for cell in cells]


def add_profile(page: SummaryPage, summary: VetSummary) -> None:
    page.add_text(page.pet_name, 22 if len(page.pet_name) <= 36 else 15, is_bold=True)
    page.add_text(_describe_patient(summary), 10.5)
    page.ln(3)
    rows = [
        *_build_list_rows("Allergies", _list_allergies(summary.context), DANGER),
        *_build_list_rows("Conditions", summary.context.patient.conditions, TEXT),
        (mute_text("Owner"), summary.owner_name),
    ]
    if summary.vet_contact:
        rows.append((mute_text("Usual vet"), summary.vet_contact))
    if summary.has_history_limit:
        text = f"Only what was added in the last {FREE_HISTORY_DAYS} days"
        rows.append((mute_text("History"), text))
    page.add_table(rows, LABEL_COLUMN_WEIGHTS)
