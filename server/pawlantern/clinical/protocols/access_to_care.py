"""Advice for an owner who cannot afford or reach a vet."""

from functools import cache

from pawlantern.clinical.answers import Answer, Section, SectionKind
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import load_entries
from pawlantern.clinical.protocols.catalog import COMMON_RED_FLAG_IDS
from pawlantern.clinical.protocols.triage_answer import build_go_now_signs
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

OPENING = "That’s a hard spot to be in, and there are still ways to get {name} help."


@cache
def load_access_steps() -> list[DataStatement]:
    return load_entries("access-to-care.yaml", DataStatement)


def build_cannot_reach_vet_answer(context: PetContext) -> Answer:
    patient = context.patient
    red_flag_ids = (*COMMON_RED_FLAG_IDS, "bloat", "no-urine")
    return Answer(
        text=fill_placeholders(OPENING, patient),
        sections=(
            Section(SectionKind.NEXT_STEPS, render_statements(load_access_steps(), patient)),
            Section(SectionKind.GO_NOW, build_go_now_signs(red_flag_ids, patient)),
        ),
        is_health_advice=True,
        offers_emergency_vet=True,
    )
