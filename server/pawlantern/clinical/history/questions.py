"""Answers to questions about the pet's own stored history."""

import re
from calendar import month_name
from collections.abc import Callable, Iterable
from itertools import pairwise

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement
from pawlantern.clinical.context import HistoryEntry, PetContext
from pawlantern.clinical.history import facts
from pawlantern.clinical.history.links import load_complaint_groups
from pawlantern.clinical.lab_values import find_analyte
from pawlantern.clinical.phrases import format_count, format_date, join_words
from pawlantern.clinical.vaccines import find_vaccine_families, select_latest_doses
from pawlantern.clinical.wording import fill_placeholders

MAX_STATEMENT_COUNT = 6
# A request for advice or a definition, or a suspected allergy, names the history without asking.
ADVICE_REQUEST = re.compile(
    r"\b(can|could|should|shall) (i|we|s?he|dogs|cats) (give|feed|use|have|eat|take|get|be|weigh)\b"
    r"|\bhow (do|can|should|to)\b|\bhow often (do|should)\b|\bis it (ok|okay|safe|normal|bad)\b"
    r"|\bwhat does .* mean|^what('s| is| are) (an? )?(?!(his|her|my|the)\b)[\w-]+\W*$"
    r"|\b(do|does) (dogs|cats|puppies|kittens)\b|\b(will|would) (it|that|they|s?he)\b"
    r"|\bcan you prescribe\b|\bside effects?\b|\bshould (i|we)\b|\bworth\b"
    r"|\b((might|may|could)( \w+)? (be|have)|maybe|i (think|suspect))\b.*(allerg|intoleran)"
)
SCHEDULE_REQUEST = re.compile(r"\bnext\b|due\b")
MONTH_NAME = re.compile(rf"\b(?:in|since|from|last) ({'|'.join(month_name[1:])})\b", re.IGNORECASE)
ANALYTES_BY_ORGAN = {
    "kidney": {"creatinine", "urea", "sdma"},
    "liver": {"alt", "alp", "ast", "ggt", "bile_acids"},
    "thyroid": {"total_t4"},
}
# The names that a medication or reminder may have, by the owner's word for its purpose.
PRODUCTS_BY_PURPOSE = {
    r"\b(flea|tick)": "flea|tick|frontline|advoca|advanta|bravecto|nexgard|simparica|credelio|"
    "seresto|revolution|stronghold",
    r"worm": "worm|drontal|milbemax|panacur|heartgard|interceptor|advoca|spectra|trio",
}


def answer_history_question(text: str, context: PetContext) -> Answer | None:
    """Answer from the stored history, or return None when `text` names no part of it."""
    text = text.casefold().replace("’", "'")
    if ADVICE_REQUEST.search(text) and not SCHEDULE_REQUEST.search(text):
        return None
    for answer_topic in TOPIC_FUNCTIONS:
        if (answer := answer_topic(text, context)) is not None:
            return answer
    return None


def _build_answer(opening: str, statements: Iterable[Statement], context: PetContext) -> Answer:
    section = Section(SectionKind.REASONS, tuple(statements)[:MAX_STATEMENT_COUNT])
    return Answer(fill_placeholders(opening, context.patient), (section,))


def _answer_vaccines(text: str, context: PetContext) -> Answer | None:
    families = find_vaccine_families(text)
    pattern = r"vacc|\bvax|\b(shots?|jabs?|boosters?|needles)\b|anything (over)?due"
    if not families and not re.search(pattern, text):
        return None
    doses = [
        dose
        for dose in select_latest_doses(context.vaccinations)
        if not families or families & find_vaccine_families(dose.name)
    ]
    statements = [
        Statement(
            facts.describe_vaccination(dose)
            + (" That date has passed." if dose.due_on and dose.due_on < context.today else ""),
            (dose.source,),
        )
        for dose in doses
    ]
    statements += [
        _describe_entry(entry, context)
        for entry in context.recent_entries
        if entry.kind == "reminder"
        and (entry_families := find_vaccine_families(entry.title))
        and (not families or families & entry_families)
    ]
    if not statements:
        subject = "that vaccine" if families else "any vaccines"
        opening = f"I can’t see {subject} in {{name}}’s records. Add a vaccine card to track it."
        return _build_answer(opening, [], context)
    return _build_answer("Here’s what I have for {name}.", statements, context)


def _answer_weight(text: str, context: PetContext) -> Answer | None:
    if not re.search(r"weigh|gained|heav(y|ier)|lighter|\b(kilos?|kgs?|pounds|lbs?)\b", text):
        return None
    if not context.weighings:
        if context.patient.weight_kg is None:
            return _build_answer(
                "I have no weight for {name} yet. Add one in Pawfolio.", [], context
            )
        weight = context.format_weight(context.patient.weight_kg)
        return _build_answer(f"{{name}}’s last recorded weight is {weight}.", [], context)
    latest, *earlier = context.weighings
    opening = (
        f"{{name}} weighed {context.format_weight(latest.kg)} on {format_date(latest.measured_on)}."
    )
    if not earlier:
        return _build_answer(f"{opening} I have no earlier weight to compare.", [], context)
    month = match[1].title() if (match := MONTH_NAME.search(text)) else None
    in_month = [item for item in earlier if month_name[item.measured_on.month] == month]
    statements = [
        Statement(
            f"That {facts.describe_weight_change(weighing, latest, context)}, "
            f"when it was {context.format_weight(weighing.kg)}."
        )
        for weighing in in_month[:1] or dict.fromkeys([earlier[0], earlier[-1]])
    ]
    if facts.is_notable_weight_loss(earlier[-1], latest):
        statements.append(Statement("If that loss wasn’t planned, book a check-up."))
    return _build_answer(opening, statements, context)


def _answer_allergies(text: str, context: PetContext) -> Answer | None:
    if not re.search(r"allerg|intoleran|reacts? to", text):
        return None
    statements = []
    if context.patient.allergies:
        statements.append(Statement(f"The profile lists {join_words(context.patient.allergies)}."))
    for source in dict.fromkeys(item.source for item in context.recorded_allergies):
        allergies = [item for item in context.recorded_allergies if item.source == source]
        names = join_words([item.allergen for item in allergies])
        day = format_date(source.recorded_on)
        sentence = (
            f"A blood test on {day} was positive for {names}. "
            "Only a diet trial confirms a food allergy."
            if allergies[0].is_blood_test_result
            else f"A record from {day} lists {names}."
        )
        statements.append(Statement(sentence, (source,)))
    opening = "Here are {name}’s allergies." if statements else "{name} has no allergy on file."
    return _build_answer(opening, statements, context)


def _answer_lab_results(text: str, context: PetContext) -> Answer | None:
    words = re.findall(r"[a-z0-9]+", text)
    phrases = [*words, *map(" ".join, pairwise(words))]
    # Two-letter aliases, such as "ca" and "na", are too easily typed by accident.
    analytes = (find_analyte(phrase) for phrase in phrases if len(phrase) > 2 or phrase == "t4")
    analyte_ids = {analyte.id for analyte in analytes if analyte}
    analyte_ids.update(*(ANALYTES_BY_ORGAN.get(word.removesuffix("s"), ()) for word in words))
    pattern = r"blood ?(work|test|panel)|\b(labs?|bloods|results?|values|levels|numbers)\b"
    if not analyte_ids and not re.search(pattern, text):
        return None
    if analyte_ids:
        results = [result for result in context.lab_results if result.analyte_id in analyte_ids]
    else:
        results = [item for item in facts.select_latest_results(context.lab_results) if item.flag]
    statements = [
        Statement(
            f"{format_date(result.source.recorded_on)}: {facts.describe_lab_result(result)}",
            (result.source,),
        )
        for result in results
    ]
    if statements:
        return _build_answer("Here’s what {name}’s lab reports say.", statements, context)
    if context.lab_results and not analyte_ids:
        source = context.lab_results[0].source
        statement = Statement(f"The latest is from {format_date(source.recorded_on)}.", (source,))
        return _build_answer("No value is flagged in {name}’s lab reports.", [statement], context)
    opening = "I can’t see that in {name}’s records. Add the lab report and I’ll read it."
    return _build_answer(opening, [], context)


def _answer_medications(text: str, context: PetContext) -> Answer | None:
    named = [item for item in context.medications if _shares_word(text, item.name)]
    products = [names for word, names in PRODUCTS_BY_PURPOSE.items() if re.search(word, text)]
    if products and not named:
        return _answer_parasite_control(re.compile("|".join(products), re.IGNORECASE), context)
    pattern = r"medic|\b(meds|pills?|tablets?|doses?|drops|taking|prescri\w+)\b|\bs?he on\b"
    if not named and not re.search(pattern, text):
        return None
    statements = [
        Statement(facts.describe_medication(item)) for item in named or context.medications
    ]
    if not statements:
        opening = "{name} has no medication reminders. Add one and I’ll keep track of each dose."
        return _build_answer(opening, [], context)
    return _build_answer("From {name}’s medication reminders:", statements, context)


def _answer_parasite_control(product: re.Pattern[str], context: PetContext) -> Answer:
    medications = (item for item in context.medications if product.search(item.name))
    entries = (entry for entry in context.recent_entries if product.search(entry.title))
    statements = [Statement(facts.describe_medication(item)) for item in medications]
    statements = statements or [_describe_entry(entry, context) for entry in entries]
    if not statements:
        opening = "I can’t see that in {name}’s history. Add a reminder and I’ll keep track of it."
        return _build_answer(opening, [], context)
    return _build_answer("Here’s what I have for {name}.", statements, context)


def _answer_symptoms(text: str, context: PetContext) -> Answer | None:
    complaints = {
        complaint
        for complaint, group in load_complaint_groups().items()
        if re.search(group.owner_words, text)
    }
    if not complaints:
        return None
    entries = [entry for entry in context.recent_entries if entry.complaint in complaints]
    summaries = [item for item in context.older_summaries if item.complaint in complaints]
    report_count = len(entries) + sum(summary.entry_count for summary in summaries)
    if report_count == 0:
        return _build_answer("I can’t see that in {name}’s history.", [], context)
    dates = [entry.occurred_on for entry in entries] + [item.last_on for item in summaries]
    opening = (
        f"You’ve told me about that {format_count(report_count, 'time')}, "
        f"most recently on {format_date(max(dates))}."
    )
    return _build_answer(opening, (_describe_entry(entry, context) for entry in entries), context)


def _answer_profile(text: str, context: PetContext) -> Answer | None:
    patient = context.patient
    if re.search(r"how old|\bage\b", text) and patient.age_months is not None:
        years, months = divmod(patient.age_months, 12)
        age = format_count(years, "year") if years else format_count(months, "month")
        return _build_answer(f"{{name}} is {age} old.", [], context)
    if re.search(r"\bbreed\b", text) and patient.breed:
        return _build_answer(f"{{name}}’s profile lists {patient.breed}.", [], context)
    if re.search(r"^is \w+ (spayed|neutered|fixed)", text) and patient.neutered is not None:
        state = "spayed or neutered" if patient.neutered else "not spayed or neutered"
        return _build_answer(f"The profile says that {{name}} is {state}.", [], context)
    if re.search(r"conditions?\b|diagnos", text):
        listed = join_words(patient.conditions) or "no conditions"
        statement = Statement(f"It lists {listed}.")
        return _build_answer("I checked {name}’s profile.", [statement], context)
    return None


def _answer_named_entry(text: str, context: PetContext) -> Answer | None:
    """Answer "when was her dental?" from the entries whose title or detail has that word."""
    subject = re.fullmatch(r"when (?:was|did) (?:\S+ ){1,4}?(\w+)\W*", text)
    statements = [
        _describe_entry(entry, context)
        for entry in context.recent_entries
        if subject
        and not entry.complaint
        and _shares_word(subject[1], f"{entry.title} {entry.detail or ''}")
    ]
    return (
        _build_answer("Here’s what I have for {name}.", statements, context) if statements else None
    )


def _answer_timeline(text: str, context: PetContext) -> Answer | None:
    if re.search(r"360|health check|score", text):
        kinds = {"healthCheck"}
    elif re.search(r"\b(vet|visit|appointment|check-?up|records?|invoice|bill|upload\w*)\b", text):
        kinds = {"record"}
    elif re.search(r"symptoms?\b|\b(sick|ill|unwell)\b", text):
        kinds = {"symptom", "liveCheck"}
    elif re.search(
        r"history|summar|timeline|recap|overview|lately|recent|last time|know ab|happened", text
    ):
        kinds = {item.kind for item in context.recent_entries}
        kinds |= {summary.kind for summary in context.older_summaries}
    else:
        return None
    entries = [entry for entry in context.recent_entries if entry.kind in kinds]
    statements = [_describe_entry(entry, context) for entry in entries[: MAX_STATEMENT_COUNT - 1]]
    if summaries := [item for item in context.older_summaries if item.kind in kinds]:
        first_on = format_date(min(summary.first_on for summary in summaries))
        last_on = format_date(max(summary.last_on for summary in summaries))
        statements.append(Statement(f"Pawfolio has older entries from {first_on} to {last_on}."))
    if not statements:
        return _build_answer("I can’t see that in {name}’s history.", [], context)
    return _build_answer("Here’s the latest in {name}’s history.", statements, context)


def _describe_entry(entry: HistoryEntry, context: PetContext) -> Statement:
    detail = context.format_weight(entry.weight_kg) if entry.weight_kg else entry.detail
    suffix = f" ({detail})" if detail else ""
    return Statement(f"{format_date(entry.occurred_on)}: {entry.title}{suffix}.")


def _shares_word(text: str, name: str) -> bool:
    return bool(set(re.findall(r"\w{4,}", text)) & set(re.findall(r"\w{4,}", name.casefold())))


# From the most specific topic to the least.
TOPIC_FUNCTIONS: tuple[Callable[[str, PetContext], Answer | None], ...] = (
    _answer_vaccines,
    _answer_weight,
    _answer_allergies,
    _answer_lab_results,
    _answer_medications,
    _answer_named_entry,
    _answer_symptoms,
    _answer_profile,
    _answer_timeline,
)
