"""Answers to "can she eat this?" and "is this toxic?"."""

from pawlantern.clinical.answers import Answer, Section, SectionKind, Statement, StatementTone
from pawlantern.clinical.care_topics.matching import get_question_text, has_term
from pawlantern.clinical.context import Patient
from pawlantern.clinical.phrases import join_words
from pawlantern.clinical.substances import SubstanceKind, SubstanceMatch, Verdict, find_substances
from pawlantern.clinical.terms import Species
from pawlantern.clinical.wording import DataStatement, fill_placeholders, render_statements

MAX_SUBSTANCE_COUNT = 4
# On the scale of topic scores, where a rule of one term in the question scores 3.5, and of two 5.5.
SCORES = {Verdict.HARMLESS: 5.0, Verdict.CAUTION: 5.2, Verdict.TOXIC: 8.0}
NOT_A_SAFETY_QUESTION = "recipe, bake, baking a, name, named, call him, call her, where can i buy"

OPENINGS = {
    Verdict.TOXIC: "Keep {substances} away from {name}.",
    Verdict.CAUTION: "Be careful with {substances}.",
    Verdict.HARMLESS: "{name} won’t be poisoned by {substances}.",
}
HARMLESS_FOOD_OPENING = "{name} can have {substances} in small amounts."
MEDICINE_OPENING = "Don’t give {name} {substances} unless your vet has told you to."

TREAT_STEPS = (
    DataStatement(text="Keep all treats and extras to about 10% of {their} daily calories."),
    DataStatement(
        text="Extras add up: as many as 59% of dogs and cats are overweight.",
        sources=("brooks-2014-aaha-weight-management",),
    ),
)
MEDICINE_STEP = (
    "I can’t give a dose. Call your vet, who can choose something that is safe for {name}."
)
GO_NOW_TEXTS = {
    Verdict.TOXIC: "{name} may have had any. Call a vet or a poison line right away, even with no "
    "signs, and don’t try to make {them} vomit.",
    Verdict.CAUTION: "{name} has had a lot, or is vomiting repeatedly, weak, trembling or "
    "struggling to breathe.",
}


def find_asked_substances(text: str, species: Species | None) -> list[SubstanceMatch]:
    """Return the substances whose safety `text` asks about, the most dangerous first."""
    question_text = get_question_text(text)
    is_bare_name = len(text.split()) <= 3
    if not (is_bare_name or has_term(text, "$allowed")) or has_term(text, NOT_A_SAFETY_QUESTION):
        return []
    matches = find_substances(question_text, species)
    if has_term(question_text, "$allowed") or not matches:
        # The dangerous substances of the background story count too, and alone if none is asked.
        story_matches = find_substances(text, species)
        matches += [match for match in story_matches if match.verdict is Verdict.TOXIC]
        if not matches and len(text.split()) <= 30:
            matches = story_matches
    unique_matches = {match.substance.name: match for match in matches}.values()
    return sorted(unique_matches, key=lambda match: -SCORES[match.verdict])[:MAX_SUBSTANCE_COUNT]


def score_substances(matches: list[SubstanceMatch]) -> float:
    is_medicine = matches[0].substance.group.kind is SubstanceKind.MEDICINE
    return SCORES[Verdict.TOXIC if is_medicine else matches[0].verdict]


def get_opening(match: SubstanceMatch) -> str:
    kind = match.substance.group.kind
    if kind is SubstanceKind.MEDICINE and match.verdict is Verdict.CAUTION:
        return MEDICINE_OPENING
    if kind is SubstanceKind.FOOD and match.verdict is Verdict.HARMLESS:
        return HARMLESS_FOOD_OPENING
    return OPENINGS[match.verdict]


def build_substance_answer(matches: list[SubstanceMatch], patient: Patient) -> Answer:
    names_by_opening: dict[str, list[str]] = {}
    for match in matches:
        names_by_opening.setdefault(get_opening(match), []).append(match.substance.name)
    text = " ".join(
        fill_placeholders(opening.replace("{substances}", join_words(names)), patient)
        for opening, names in names_by_opening.items()
    )

    steps: list[Statement] = []
    if HARMLESS_FOOD_OPENING in names_by_opening:
        steps += render_statements(TREAT_STEPS, patient)
    if any(match.substance.group.kind is SubstanceKind.MEDICINE for match in matches):
        steps.append(Statement(fill_placeholders(MEDICINE_STEP, patient)))
    go_now_text = GO_NOW_TEXTS.get(matches[0].verdict)
    sections = (
        Section(SectionKind.REASONS, list_facts(matches, patient)),
        Section(SectionKind.NEXT_STEPS, tuple(steps)),
        Section(
            SectionKind.GO_NOW,
            (Statement(fill_placeholders(go_now_text, patient)),) if go_now_text else (),
        ),
    )
    return Answer(
        text=text,
        sections=tuple(section for section in sections if section.statements),
        is_health_advice=True,
        offers_poison_line=matches[0].verdict is Verdict.TOXIC,
    )


def list_facts(matches: list[SubstanceMatch], patient: Patient) -> tuple[Statement, ...]:
    """Return one group's statements, or of several groups the first one and any warning."""
    matches_by_group = {match.substance.group.id: match for match in matches}
    if len(matches_by_group) == 1:
        return matches[0].render_statements(patient)
    facts = []
    for match in matches_by_group.values():
        name = match.substance.name
        first, *others = match.render_statements(patient)
        facts.append(Statement(f"{name[0].upper()}{name[1:]}: {first.text}", first.sources))
        facts += [statement for statement in others if statement.tone is StatementTone.AVOID]
    return tuple(facts)
