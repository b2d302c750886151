"""Reads a pet's allergies and long-term conditions."""

import re

from pawlantern.clinical.pet_intake.draft import MAX_LIST_LENGTH, MAX_NAME_LENGTH
from pawlantern.clinical.pet_intake.reader import MessageReader
from pawlantern.clinical.pet_intake.vocabulary import get_pattern, get_words

DENIAL = r"(?:\b(?:no|not|never|without)|n't) (?:(?:known|any|have|had|food|other|an?) ){0,3}"
ITEM = r"[a-z]+(?: (?!and\b|but\b|s?he\b|so\b)[a-z]+)?"
ITEM_LEAD_IN = (
    r"^(?:(?:yes|yeah|yep|s?he'?s?|it'?s?|they|is|has|have|had|got|just|only|also|an?|some|to|i"
    r"|think|maybe|possibly|allergic|diagnosed|with|suffers|from|been|was|but)\b\W*)*"
)
# A report of something that is happening now, which is not an allergy or a diagnosis.
CURRENT_SYMPTOM = (
    r"\b(?:keeps|won'?t|can'?t|just ate|today|tonight|yesterday|this morning|last night|right now"
    r"|(?:is|been|s?he'?s|not) [a-z]+ing)\b"
)
CONDITION_NAMES = {
    "diabetic": "diabetes",
    "epileptic": "epilepsy",
    "arthritic": "arthritis",
    "asthmatic": "asthma",
    "hyperthyroid": "hyperthyroidism",
    "hypothyroid": "hypothyroidism",
    "ckd": "kidney disease",
    **{acronym.lower(): acronym for acronym in ("IBD", "IVDD", "FIV", "FeLV", "HCM")},
}


def read_allergies(reader: MessageReader) -> list[str]:
    """Return the allergens in "allergic to chicken and beef" or "has a chicken allergy"."""
    reader.consume_all(rf"{DENIAL}(?:allergic to {ITEM}|(?:\w+ )?allerg(?:y|ies))")
    # Commas continue the list only when "and" closes it, since another field may follow a comma.
    items = rf"{ITEM}(?:(?:, {ITEM})*,? (?:and|&|or) (?!s?he\b|is\b|has\b|weighs\b){ITEM})?"
    if match := reader.consume(rf"\ballerg(?:ic to|y to|ies to|(?:y|ies) ?:) ?({items})"):
        return split_items(match[1])
    match = reader.consume(r"\b([a-z]+) (?:allergy|allergies|intolerance)\b")
    return split_items(match[1]) if match else []


def read_conditions(reader: MessageReader) -> list[str]:
    reader.consume_all(rf"{DENIAL}{get_pattern('conditions')}|\b\w+ negative\b")
    return [format_condition(word) for word in reader.consume_all(get_pattern("conditions"))]


def format_condition(text: str) -> str:
    return CONDITION_NAMES.get(text.lower(), text.lower())


def split_items(text: str) -> list[str]:
    """Split a typed list into lower-case entries, without lead-ins such as "she has"."""
    items = []
    for part in re.split(r"[,;/\n&+|.]|\b(?:and|or|plus)\b", text.lower()):
        item = re.sub(ITEM_LEAD_IN, "", part.strip())
        item = re.sub(r"\b(?:allerg(?:y|ies)|i think|too|as well)\b", "", item).strip(" !?")
        words = re.findall(r"[\w']+", item)
        if len(item) <= MAX_NAME_LENGTH and not get_words("filler").issuperset(words):
            items.append(item)
    return items


def merge_items(known_items: list[str], new_items: list[str]) -> list[str]:
    return list(dict.fromkeys(known_items + new_items))[:MAX_LIST_LENGTH]
