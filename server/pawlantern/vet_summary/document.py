"""Layout of the summary for the vet."""

from pawlantern.clinical.terms import WeightUnit
from pawlantern.vet_summary.history_sections import (
    Limits,
    add_complaint,
    add_lab_results,
    add_medication,
    add_symptoms,
    add_vaccines,
    add_weight,
)
from pawlantern.vet_summary.page import SummaryPage
from pawlantern.vet_summary.profile_section import add_page_header, add_profile
from pawlantern.vet_summary.summary import VetSummary

MAX_PAGE_COUNT = 2
# Tried in order until the document fits. Allergies, conditions and medication are never cut, so
# only they can make it longer than MAX_PAGE_COUNT.
LIMITS = (Limits(10, 30, 1500), Limits(5, 14, 900), Limits(3, 8, 600), Limits(2, 4, 400))


def render_summary(summary: VetSummary) -> bytes:
    for limits in LIMITS:
        page = _lay_out_summary(summary, limits)
        if page.pages_count <= MAX_PAGE_COUNT:
            break
    return bytes(page.output())


def _lay_out_summary(summary: VetSummary, limits: Limits) -> SummaryPage:
    context = summary.context
    pet_name = context.patient.name or ""
    # An owner who weighs in pounds most likely prints on US Letter.
    page = SummaryPage("Letter" if context.weight_unit is WeightUnit.LB else "A4", pet_name)
    page.set_title(f"{pet_name}: summary for the vet")
    page.set_lang("en-US")
    add_page_header(page, summary)
    add_profile(page, summary)
    if summary.complaint:
        add_complaint(page, summary.complaint, limits)
    add_medication(page, summary)
    add_symptoms(page, summary, limits)
    add_weight(page, summary)
    add_lab_results(page, summary, limits)
    add_vaccines(page, context, limits)
    return page
