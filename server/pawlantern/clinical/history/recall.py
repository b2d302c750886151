"""Tells a request for the pet's stored history from a request for advice, by its grammar."""

import re

from pawlantern.clinical.context import Patient

PET = r"(?:s?he|they)"
OWNED = r"(?:his|her|their|the|my)"
RECALL_FORMS = (
    rf"when(?:s| is| are| should {PET} (?:have|get))\b.*\b(?:due|next|last)\b",
    rf"when (?:did|was|were) (?:{PET}|{OWNED}|i|we)\b",
    r"(?:did|have) (?:i|we) (?:already |ever )?(?:give|do|done|log|mention|tell|told|upload|worm)",
    rf"(?:has|did) {PET} (?:ever |already )?(?:had|have|get|been)\b"
    r".*\b(?:before|ever|yet|already|previously|in the past|this year|last year|vaccinated)\b",
    rf"has {PET} (?:ever\b|had {OWNED}\b)",
    rf"has {PET} (?:lost|gained|put on)\b.*\b(?:weight|any|since)\b",
    rf"how (?:many times|often) (?:has|did|was) {PET}\b",
    rf"(?:what|which|how)(?: \w+){{0,2}} (?:was|were|did|has) (?:{PET}|{OWNED})\b",
    rf"what(?:s| is) {PET} (?:allergic|taking|on)\b",
    r"what(?:s| is| are) (?:his|her) (?:current |latest |last |known )?(?:weight|allerg)",
    r"what(?:s| is) (?:his|her) \w+ status",
    r"(?:can you )?recap\b",
    rf"(?:what|which) (?:med|pill|tablet|allerg|condition|breed|food)\w* (?:is|does) {PET} ?"
    r"(?:on|take|taking|have|allergic to|$)",
    rf"how (?:much does {PET} weigh|heavy is {PET}|old is {PET})(?: now| again)?$",
    rf"is {PET} (?:allergic to|up to date|due|overdue|heavier|lighter|on any)\b",
    rf"is {PET} (?:spayed|neutered|fixed)$",
    rf"does {PET} have any (?:known )?(?:allerg|condition)",
    r"(?:is |was )?any(?:thing)? (?:\w+ )?(?:over)?due\b",
    rf"(?:is |was )?anything (?:\w+ ){{1,2}}(?:in|on) {OWNED} (?:\w+ )?(?:lab|blood|result|record)",
    r"what do you (?:know|have) (?:about|on) (?:him|her|she)$",
    r"whats (?:happened|been going on) (?:in|over|since|lately|recently|this)\b",
    rf"(?:remind me|show me|list|summari[sz]e) (?:of |about |what |when )?(?:{PET}|his|her)\b",
)
RECALL_QUESTION = re.compile(rf"(?:(?:so|and|ok|hi|hey|please) )*(?:{'|'.join(RECALL_FORMS)})")
# A second clause may report something new, as in "has she had this before? she can't stand".
NEW_REPORT = re.compile(
    r"[,.;?!\n]\s+\w|\b(?:because|but|and (?:now|s?he)|too (?:much|many)|twice|double|wrong)\b"
)


def is_recall_question(text: str, patient: Patient) -> bool:
    """Return whether all of `text` is one question about what is on file for this pet."""
    text = re.sub("['’]", "", text.casefold()).strip(" ?!.")
    if patient.name:
        name = re.escape(patient.name.casefold())
        text = re.sub(rf"\b{name}\b", "she", re.sub(rf"\b{name}s\b", "her", text))
    return bool(RECALL_QUESTION.match(text)) and not NEW_REPORT.search(text)
