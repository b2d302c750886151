"""Answers to "can she eat this?" and "is this toxic?"."""

from dataclasses import replace

from rapidfuzz import fuzz

from pawlantern.clinical.answers import Answer, Statement, StatementTone
from pawlantern.clinical.care_topics.composition import build_advice, prepend_facts
from pawlantern.clinical.care_topics.matching import MAX_SHORT_TEXT_LENGTH
from pawlantern.clinical.care_topics.question_forms import get_question_text
from pawlantern.clinical.care_topics.terms import has_term
from pawlantern.clinical.context import Patient
from pawlantern.clinical.phrases import join_words
from pawlantern.clinical.substances import SubstanceKind, SubstanceMatch, Verdict, find_substances
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

MAX_SUBSTANCE_COUNT = 4
# From this ratio, the owner's word is an inflection or a misspelling of the listed name.
MIN_NAME_VARIANT_RATIO = 60
# On the scale of topic scores, where a rule of one term in the question scores 3.5, and of two 5.5.
SCORES = {Verdict.HARMLESS: 5.0, Verdict.CAUTION: 6.5, Verdict.TOXIC: 9.5}
MEDICINE_SCORE = 8.0
DANGER_WORDS = "toxic*, poison*, danger*, deadly, kill*, safe*, fatal"
NOT_A_SAFETY_QUESTION = "recipe, bake, baking a, name, named, call him, call her, where can i buy"

OPENINGS = {
    Verdict.TOXIC: "Keep {substances} away from {name}.",
    Verdict.CAUTION: "Be careful with {substances}.",
    Verdict.HARMLESS: "{name} won’t be poisoned by {substances}.",
}
HARMLESS_FOOD_OPENING = "{name} can have {substances} in small amounts."
OPENINGS_BY_KIND = {
    (SubstanceKind.FOOD, Verdict.HARMLESS): HARMLESS_FOOD_OPENING,
    (SubstanceKind.FOOD, Verdict.CAUTION): "It’s best not to give {name} {substances}.",
    (SubstanceKind.OBJECT, Verdict.CAUTION): "Don’t give {name} {substances}.",
    (SubstanceKind.MEDICINE, Verdict.CAUTION): "Use {substances} only as {name}’s vet directs.",
    (SubstanceKind.MEDICINE, Verdict.TOXIC): "Don’t give {name} {substances}.",
}

TREAT_STEPS = (
    DataStatement(text="Keep all treats and extras to about 10% of {their} daily calories."),
    DataStatement(
        text="Extra weight can shorten a pet’s life, so take treat calories out of meals.",
        sources=("brooks-2014-aaha-weight-management",),
    ),
)
# Prevention, by the triage complaint of the substance.
STEPS_BY_COMPLAINT = {
    "toxin-medication": (
        DataStatement(text="I can’t give a dose. Call your vet, who can say what suits {name}."),
        DataStatement(
            text="Keep medicines shut away. Pets are most often poisoned by ones they find.",
            sources=("cortinovis-2015-human-drugs",),
        ),
    ),
    "toxin-plant": (
        DataStatement(
            text="Don’t count on {name} ignoring it. Curious or bored pets chew plants.",
            sources=("bertero-2020-houseplants",),
        ),
    ),
    "toxin-chemical": (
        DataStatement(
            text="Keep it shut away. Pesticides and household products often poison pets.",
            sources=("caloni-2012-animal-poisoning",),
        ),
    ),
}
GO_NOW_TEXTS = {
    Verdict.TOXIC: "{name} may have had any. Call a vet or a poison line right away, even with no "
    "signs, and don’t try to make {them} vomit.",
    Verdict.CAUTION: "{name} has had a lot, or is vomiting repeatedly, weak, trembling or "
    "struggling to breathe.",
}


def find_named_substances(text: str, species: Species | None) -> list[SubstanceMatch]:
    """Return the substances of `text`, under the owner's name where the listed one differs."""
    matches = []
    for match in find_substances(text, species):
        owner_name = text[match.start : match.end].lower()
        is_variant = (
            owner_name in match.substance.name
            or fuzz.ratio(owner_name, match.substance.name) >= MIN_NAME_VARIANT_RATIO
        )
        substance = replace(match.substance, name=owner_name)
        matches.append(match if is_variant else replace(match, substance=substance))
    return matches


def label_medicines(text: str, species: Species | None) -> str:
    """Add "medicine" after each one that vets prescribe, so that the rules on medicines apply."""
    for match in reversed(find_substances(text, species)):
        is_medicine = match.substance.group.kind is SubstanceKind.MEDICINE
        if is_medicine and match.verdict is Verdict.CAUTION:
            text = f"{text[: match.end]} medicine{text[match.end :]}"
    return text


def find_asked_substances(text: str, species: Species | None) -> list[SubstanceMatch]:
    """Return the substances whose safety `text` asks about, the most dangerous first."""
    is_bare_name = len(text.split()) <= 3
    if not (is_bare_name or has_term(text, "$allowed")) or has_term(text, NOT_A_SAFETY_QUESTION):
        return []
    matches = find_named_substances(text, species)
    if len(text) > MAX_SHORT_TEXT_LENGTH:
        # A long message mentions foods in passing. Outside its question, only poisons count.
        asked_matches = find_named_substances(get_question_text(text), species)
        toxic_matches = [match for match in matches if match.verdict is Verdict.TOXIC]
        matches = [match for match in asked_matches if match.verdict is not Verdict.HARMLESS]
        matches += toxic_matches if has_term(text, DANGER_WORDS) else []
    unique_matches = {match.substance.name: match for match in matches}.values()
    return sorted(unique_matches, key=lambda match: -SCORES[match.verdict])[:MAX_SUBSTANCE_COUNT]


def score_substances(matches: list[SubstanceMatch]) -> float:
    is_medicine = matches[0].substance.group.kind is SubstanceKind.MEDICINE
    toxic_count = sum(match.verdict is Verdict.TOXIC for match in matches)
    return max(SCORES[matches[0].verdict], MEDICINE_SCORE * is_medicine) + max(toxic_count - 1, 0)


def get_opening(match: SubstanceMatch) -> str:
    key = (match.substance.group.kind, match.verdict)
    return OPENINGS_BY_KIND.get(key, OPENINGS[match.verdict])


def build_substance_answer(matches: list[SubstanceMatch], patient: Patient) -> Answer:
    names_by_opening: dict[str, list[str]] = {}
    for match in matches:
        names_by_opening.setdefault(get_opening(match), []).append(match.substance.name)
    text = " ".join(
        fill_placeholders(opening.replace("{substances}", join_words(names)), patient)
        for opening, names in names_by_opening.items()
    )

    steps = STEPS_BY_COMPLAINT.get(matches[0].complaint, ())
    if get_opening(matches[0]) == HARMLESS_FOOD_OPENING:
        steps = TREAT_STEPS
    go_now_text = GO_NOW_TEXTS.get(matches[0].verdict)
    answer = build_advice(
        text,
        list_facts(matches, patient),
        render_statements(steps, patient),
        [Statement(fill_placeholders(go_now_text, patient))] if go_now_text else [],
    )
    return replace(answer, offers_poison_line=matches[0].verdict is Verdict.TOXIC)


def add_substance_notes(answer: Answer, matches: list[SubstanceMatch], patient: Patient) -> Answer:
    """Add the verdict on each risky substance of `matches` that the topic's `answer` leaves out."""
    statements = (item.text for section in answer.sections for item in section.statements)
    answer_text = " ".join([answer.text, *statements]).lower()
    risky_matches = [
        match
        for match in matches
        if match.verdict is not Verdict.HARMLESS and match.substance.name not in answer_text
    ]
    if not risky_matches:
        return answer
    notes = build_substance_answer(risky_matches, patient)
    return replace(
        prepend_facts(answer, list_facts(risky_matches, patient)[:1]),
        text=f"{notes.text} {answer.text}",
    )


def list_facts(matches: list[SubstanceMatch], patient: Patient) -> tuple[Statement, ...]:
    """Return one group's statements, or of several groups the first one and the warnings."""
    matches_by_group = {match.substance.group.id: match for match in matches}
    if len(matches_by_group) == 1:
        return matches[0].render_statements(patient)
    facts = []
    for match in matches_by_group.values():
        name = match.substance.name
        first, *others = match.render_statements(patient)
        facts.append(Statement(f"{name[0].upper()}{name[1:]}: {first.text}", first.sources))
        is_toxic = match.verdict is Verdict.TOXIC
        warnings = [statement for statement in others if statement.tone is StatementTone.AVOID]
        facts += others[:1] if is_toxic else warnings
    return tuple(facts)
