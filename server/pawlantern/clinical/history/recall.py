"""Distinguishes a request for the stored history from a request for advice, by its grammar."""

import re

from pawlantern.clinical.context import Patient

PET = r"(?:s?he|they)"
POSSESSIVE = r"(?:his|her|their|the|my)"
LAB_WORK = (
    r"(?:last |latest |recent )?(?:blood ?work|bloods|labs?|blood|kidneys?|liver|thyroid)"
    r"(?: (?:test|panel|work|result|value|number|level)s?){0,2}"
)
RECALL_FORMS = (
    rf"(?:is|are|was|were|do|does|did) {POSSESSIVE} {LAB_WORK} (?:look |come back )?(?:all )?"
    r"(?:ok|okay|normal|fine|good|alright|right|bad|high|low)$",
    rf"how(?:s| is| are) {POSSESSIVE} {LAB_WORK}(?: doing| looking)?$",
    rf"(?:is|are) {POSSESSIVE} (?:\w+ ){{1,2}}(?:up to date|due|overdue)$",
    rf"does {PET} need (?:\w+ ){{1,2}}(?:vaccine|vaccination|shot|jab|booster)s? soon$",
    rf"(?:is|has) {PET} (?:been )?(?:losing|gaining|putting on) weight$",
    rf"when(?:s| is| are| should {PET} (?:have|get))\b.*\b(?:due|next|last)\b",
    rf"when (?:did|was|were) (?:{PET}|{POSSESSIVE}|i|we)\b",
    r"(?:did|have) (?:i|we) (?:already |ever )?(?:give|do|done|log|mention|tell|told|upload|worm)",
    rf"(?:has|did) {PET} (?:ever |already )?(?:had|have|get|been)\b"
    r".*\b(?:before|ever|yet|already|previously|in the past|this year|last year|vaccinated)\b",
    rf"has {PET} (?:ever\b|had {POSSESSIVE}\b)",
    rf"has {PET} (?:lost|gained|put on)\b.*\b(?:weight|any|since)\b",
    rf"how (?:many times|often) (?:has|did|was) {PET}\b",
    rf"(?:what|which|how)(?: \w+){{0,2}} (?:was|were|did|has) (?:{PET}|{POSSESSIVE})\b",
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
    rf"(?:is |was )?anything (?:\w+ ){{1,2}}(?:in|on) {POSSESSIVE} "
    r"(?:\w+ )?(?:lab|blood|result|record)",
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
