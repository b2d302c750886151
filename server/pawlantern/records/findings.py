"""A record's stored fields as typed values, and short descriptions of them."""

import re
from collections import Counter
from collections.abc import Iterable

from pawlantern.clinical.context import RecordSource
from pawlantern.clinical.phrases import format_count, join_words
from pawlantern.documents.reading import Allergy, DocumentType, Item, ResultFlag, Vaccine
from pawlantern.records.models import Record

# A comma before exactly three digits separates thousands. Any other comma is a decimal comma.
THOUSANDS_SEPARATOR = re.compile(r"(?<!^0),(?=\d{3}\b)")
MAX_EXCERPT_ITEM_COUNT = 6


def get_items(record: Record) -> list[Item]:
    return [Item.model_validate(item) for item in record.items]


def get_vaccines(record: Record) -> list[Vaccine]:
    return [Vaccine.model_validate(vaccine) for vaccine in record.vaccines]


def get_allergies(record: Record) -> list[Allergy]:
    return [Allergy.model_validate(allergy) for allergy in record.allergies]


def list_new_allergies(record: Record, profile_allergies: Iterable[str]) -> list[str]:
    """Return the names of the record's allergies that `profile_allergies` lacks."""
    known_names = {name.casefold() for name in profile_allergies}
    return [item.name for item in get_allergies(record) if item.name.casefold() not in known_names]


def parse_number(value: str) -> float | None:
    """Parse "1.4", "1,4" or "1,250". Return None for text such as "<0.1" or "negative"."""
    number = THOUSANDS_SEPARATOR.sub("", value.strip()).replace(",", ".")
    return float(number) if re.fullmatch(r"-?\d*\.?\d+", number) else None


def format_item(item: Item) -> str:
    return " ".join(filter(None, [item.name, item.value, item.unit]))


def list_abnormal_items(record: Record) -> list[Item]:
    return [item for item in get_items(record) if item.flag in (ResultFlag.HIGH, ResultFlag.LOW)]


def needs_review(record: Record) -> bool:
    entries = [*record.items, *record.vaccines]
    return bool(record.review_reasons) or any(entry.get("review_reason") for entry in entries)


def describe_main_finding(record: Record) -> str | None:
    if record.allergies:
        return f"Allergy: {', '.join(allergy.name for allergy in get_allergies(record))}"
    if flag_counts := Counter(item.flag for item in list_abnormal_items(record)):
        return ", ".join(
            f"{format_count(count, 'value')} {flag}" for flag, count in flag_counts.items()
        )
    if record.vaccines:
        return format_count(len(record.vaccines), "vaccine")
    if record.items:
        noun = "result" if record.type is DocumentType.LAB else "item"
        return format_count(len(record.items), noun)
    return None


def build_record_source(record: Record) -> RecordSource:
    if record.allergies:
        excerpt = f"Allergies: {join_words([allergy.name for allergy in get_allergies(record)])}"
    elif record.vaccines:
        excerpt = "; ".join(f"{dose.name}, given {dose.given_on}" for dose in get_vaccines(record))
    else:
        items = list_abnormal_items(record) or get_items(record)
        excerpt = "; ".join(map(format_item, items[:MAX_EXCERPT_ITEM_COUNT]))
    return RecordSource(str(record.id), record.title, record.listed_on, excerpt)
