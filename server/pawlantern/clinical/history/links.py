"""Links from a triage result to what the pet's history already holds."""

import re
from dataclasses import replace
from datetime import date, timedelta
from functools import cache

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import PetContext
from pawlantern.clinical.data_files import DataModel, load_entries
from pawlantern.clinical.health_check import MAX_AREA_SCORE
from pawlantern.clinical.history import facts
from pawlantern.clinical.phrases import format_date, format_ordinal, join_words
from pawlantern.clinical.protocols import build_triage_answer
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.wording import Template, fill_placeholders

RECURRENCE_PERIOD = timedelta(days=365)
ESCALATION_PERIOD = timedelta(days=30)
ESCALATION_DAY_COUNT = 3
CHECK_RELEVANCE_PERIOD = timedelta(days=90)
# More would push the advice off the screen. Links are ordered by relevance.
MAX_LINK_COUNT = 4


class ComplaintGroup(DataModel):
    noun: str
    owner_words: str
    complaints: tuple[str, ...]
    recurrence_raises: bool = False
    analytes: tuple[str, ...] = ()
    conditions: str | None = None
    allergy_note: Template | None = None
    mentions_weight: bool = False
    mentions_medication: bool = False


@cache
def load_complaint_groups() -> dict[str, ComplaintGroup]:
    groups = load_entries("history-links.yaml", ComplaintGroup)
    return {complaint: group for group in groups for complaint in group.complaints}


def link_history(answer: Answer, complaint: str, context: PetContext) -> Answer:
    """Add a history section to a triage result, and raise "wait" if the complaint recurs."""
    group = load_complaint_groups().get(complaint)
    if group is None:
        return _add_history(answer, [_link_health_check((complaint,), context)])
    is_raised = answer.triage is TriageLevel.WAIT and _is_frequent(group, context)
    if is_raised:
        answer = build_triage_answer(complaint, [], context, TriageLevel.SOON)
    links = [
        _link_recurrence(group, context, is_raised),
        _link_allergies(group, context),
        _link_health_check(group.complaints, context),
        _link_lab_results(group, context),
        _link_weight_loss(context) if group.mentions_weight else None,
        _link_conditions(group, context),
        _link_medications(context) if group.mentions_medication else None,
    ]
    return _add_history(answer, links)


def _add_history(answer: Answer, links: list[Statement | None]) -> Answer:
    statements = tuple(link for link in links if link is not None)[:MAX_LINK_COUNT]
    if not statements:
        return answer
    # In an emergency nothing may come between the reason and the first aid.
    index = len(answer.sections) if answer.triage is TriageLevel.EMERGENCY else 1
    history = Section(SectionKind.HISTORY, statements)
    return replace(answer, sections=(*answer.sections[:index], history, *answer.sections[index:]))


def _list_recent_dates(group: ComplaintGroup, context: PetContext, period: timedelta) -> list[date]:
    return [
        entry.occurred_on
        for entry in context.recent_entries
        if entry.complaint in group.complaints and context.today - entry.occurred_on <= period
    ]


def _count_earlier_reports(
    group: ComplaintGroup, context: PetContext, period: timedelta
) -> tuple[int, date]:
    """Return how often the complaint came up within `period` before today, and since when."""
    dates = set(_list_recent_dates(group, context, period)) - {context.today}
    report_count = len(dates)
    for summary in context.older_summaries:
        if summary.complaint not in group.complaints or summary.last_on == context.today:
            continue
        if context.today - summary.first_on <= period:
            report_count += summary.entry_count
            dates.add(summary.first_on)
        elif context.today - summary.last_on <= period:
            # Only the last report of this summary is known to lie within the period.
            report_count += 1
            dates.add(summary.last_on)
    return report_count, min(dates, default=context.today)


def _is_frequent(group: ComplaintGroup, context: PetContext) -> bool:
    earlier_count, _ = _count_earlier_reports(group, context, ESCALATION_PERIOD)
    return group.recurrence_raises and earlier_count + 1 >= ESCALATION_DAY_COUNT


def _link_recurrence(
    group: ComplaintGroup, context: PetContext, is_raised: bool
) -> Statement | None:
    earlier_count, first_on = _count_earlier_reports(group, context, RECURRENCE_PERIOD)
    if earlier_count == 0:
        if _list_recent_dates(group, context, timedelta()):
            return Statement("You also told me about this earlier today.")
        return None
    if context.today - first_on == timedelta(days=1) and not is_raised:
        # Reports on consecutive days are one episode.
        return Statement("You also told me about this yesterday.")
    is_this_month = first_on.month == context.today.month
    since = format_date(first_on) if is_this_month else f"{first_on:%B}"
    text = f"This is {{name}}’s {format_ordinal(earlier_count + 1)} {group.noun} since {since}."
    if is_raised:
        text += " Because it keeps coming back, it’s worth a visit."
    return Statement(fill_placeholders(text, context.patient))


def _link_allergies(group: ComplaintGroup, context: PetContext) -> Statement | None:
    recorded = context.recorded_allergies
    confirmed = [item.allergen for item in recorded if not item.is_blood_test_result]
    names = list(dict.fromkeys(name.lower() for name in (*context.patient.allergies, *confirmed)))
    tested = list(dict.fromkeys(item.allergen for item in recorded if item.allergen not in names))
    if group.allergy_note is None or not (names or tested):
        return None
    sentences = []
    if names:
        # Split first, so that neither the pet's name nor an allergy is read as a template.
        before, after = group.allergy_note.split("$allergies")
        parts = (fill_placeholders(part, context.patient) for part in (before, after))
        sentences.append(join_words(names).join(parts))
    if tested:
        subject = fill_placeholders("{name}", context.patient)
        sentences.append(
            f"{subject} tested positive for {join_words(tested)}, which may play a part, "
            "though only a diet trial confirms a food allergy."
        )
    sources = tuple(dict.fromkeys(item.source for item in recorded))
    return Statement(" ".join(sentences), sources[:2])


def _link_health_check(complaints: tuple[str, ...], context: PetContext) -> Statement | None:
    for finding in context.check_findings:
        is_recent = context.today - finding.checked_on <= CHECK_RELEVANCE_PERIOD
        if is_recent and finding.complaint in complaints:
            return Statement(
                f"In the 360° Check on {format_date(finding.checked_on)}, "
                f"{finding.area_title.lower()} scored {finding.area_score} of {MAX_AREA_SCORE}, "
                f"and you noted {finding.text}."
            )
    return None


def _link_lab_results(group: ComplaintGroup, context: PetContext) -> Statement | None:
    results = [
        result
        for result in facts.select_latest_results(context.lab_results)
        if result.flag and result.analyte_id in group.analytes
    ][:3]
    if not results:
        return None
    findings = join_words([f"{result.name} was {result.flag}" for result in results])
    opening = fill_placeholders("In {name}’s latest lab work,", context.patient)
    sources = tuple(dict.fromkeys(result.source for result in results))
    return Statement(f"{opening} {findings}. Your vet will want to know.", sources)


def _link_weight_loss(context: PetContext) -> Statement | None:
    weighings = facts.select_trend_weighings(context)
    if not weighings:
        return None
    heaviest = max(weighings, key=lambda weighing: weighing.kg)
    if not facts.is_notable_weight_loss(heaviest, weighings[0]):
        return None
    change = facts.describe_weight_change(heaviest, weighings[0], context)
    return Statement(f"{fill_placeholders('{their} weight', context.patient)} {change}.")


def _link_conditions(group: ComplaintGroup, context: PetContext) -> Statement | None:
    conditions = [
        condition
        for condition in context.patient.conditions
        if group.conditions and re.search(group.conditions, condition, re.IGNORECASE)
    ]
    if not conditions:
        return None
    opening = fill_placeholders("{name}’s profile lists", context.patient)
    return Statement(f"{opening} {join_words(conditions)}, which could be related.")


def _link_medications(context: PetContext) -> Statement | None:
    if not context.medications:
        return None
    names = join_words([medication.name for medication in context.medications[:5]])
    opening = fill_placeholders("{they} is on", context.patient)
    return Statement(f"{opening} {names}. Mention that if you talk to the vet.")
