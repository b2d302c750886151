"""What the assistant says about one record."""

from pawlantern.chat.schemas import CardKind, MessageCard
from pawlantern.clinical.answers import (
    Answer,
    ProfileField,
    ProfileSuggestion,
    Section,
    SectionKind,
    Statement,
)
from pawlantern.clinical.history.facts import describe_lab_result, describe_vaccination
from pawlantern.clinical.phrases import format_count, format_date, join_words
from pawlantern.clinical.vaccines import select_latest_doses
from pawlantern.documents.reading import DocumentType
from pawlantern.pets.models import Pet
from pawlantern.records import findings
from pawlantern.records.history import extract_record_facts
from pawlantern.records.models import ParseFailure, ParseStatus, Record

MAX_LISTED_ITEM_COUNT = 6
FAILURE_TEXTS = {
    ParseFailure.CORRUPT: "the file is damaged",
    ParseFailure.ENCRYPTED: "it’s protected by a password",
    ParseFailure.BLANK: "I found no text in it",
    ParseFailure.TOO_MANY_PAGES: "it has more than 50 pages",
    ParseFailure.TOO_MANY_PIXELS: "the picture is larger than 60 megapixels",
    ParseFailure.READER_ERROR: "something went wrong on our side",
}


def build_record_card(record: Record) -> MessageCard:
    detail = findings.describe_main_finding(record)
    return MessageCard(kind=CardKind.RECORD, id=record.id, title=record.title, detail=detail)


def explain_record(pet: Pet, record: Record) -> Answer:
    if record.parse_status is ParseStatus.PENDING:
        return Answer("I’m still reading that document. Ask me again in a moment.")
    if record.parse_failure is not None and not record.edited_fields:
        return Answer(
            f"I couldn’t read that document because {FAILURE_TEXTS[record.parse_failure]}. "
            f"It’s saved in {pet.name}’s records, where you can retry or type the details."
        )
    sentences = [*_describe_allergies(pet, record), *_describe_contents(record)]
    if findings.needs_review(record):
        sentences.append("Some of it was unclear, so please check the marked fields in the record.")
    source = findings.build_record_source(record)
    clinic = f" from {record.clinic}" if record.clinic else ""
    day = f", dated {format_date(record.record_date)}" if record.record_date else ""
    return Answer(
        text=f"Here’s what I read in {pet.name}’s record “{record.title}”{clinic}{day}.",
        sections=(
            Section(SectionKind.REASONS, tuple(Statement(text, (source,)) for text in sentences)),
        ),
        is_health_advice=True,
        profile_suggestions=tuple(
            ProfileSuggestion(field=ProfileField.ALLERGIES, value=name)
            for name in findings.list_new_allergies(record, pet.allergies)
        ),
    )


def _describe_allergies(pet: Pet, record: Record) -> list[str]:
    allergies = findings.get_allergies(record)
    sentences = []
    if stated_names := [item.name for item in allergies if not item.is_from_blood_panel]:
        sentences.append(f"It lists an allergy to {join_words(stated_names)}.")
    if tested_names := [item.name for item in allergies if item.is_from_blood_panel]:
        sentences.append(
            f"{pet.name} tested positive for {join_words(tested_names)}. A blood test alone can’t "
            "confirm a food allergy: only a diet trial with your vet can."
        )
    return sentences


def _describe_contents(record: Record) -> list[str]:
    facts = extract_record_facts([record])
    items = findings.get_items(record)
    sentences = [describe_vaccination(dose) for dose in select_latest_doses(facts.vaccinations)]
    if abnormal_results := [result for result in facts.lab_results if result.flag]:
        sentences += map(describe_lab_result, abnormal_results[:MAX_LISTED_ITEM_COUNT])
        if unlisted_names := [result.name for result in abnormal_results[MAX_LISTED_ITEM_COUNT:]]:
            sentences.append(f"Also flagged: {join_words(unlisted_names)}.")
        sentences.append("One value rarely tells the whole story, so go over these with your vet.")
    elif record.type is DocumentType.LAB and items and not record.allergies:
        sentences.append(f"I read {format_count(len(items), 'result')}, and none is flagged.")
    elif items and not record.allergies:
        names = [item.name for item in items[:MAX_LISTED_ITEM_COUNT]]
        more = [f"{len(items) - len(names)} more"] if len(items) > len(names) else []
        sentences.append(f"It lists {join_words(names + more)}.")
    if not sentences and not record.allergies:
        sentences.append("I found no results, vaccines or allergies in it. You can add details.")
    return sentences
