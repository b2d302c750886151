"""Splits a written list of allergies into names, without the denied and suspected ones."""

import re
from collections.abc import Iterator

from pawlantern.documents.extraction.patterns import compile_words

KNOWN_ALLERGEN = (
    r"(?:chicken|poultry|beef|lamb|pork|turkey|duck|rabbit|venison|fish|salmon|tuna|shellfish|eggs?"
    r"|dairy|milk|lactose|wheat|gluten|grains?|corn|soya?|rice|barley|oats?|potato|peas?|peanuts?"
    r"|(?:grass |tree )?pollen|grass|(?:house )?dust mites?|mou?ld|(?:bee|wasp)(?: stings?)?|latex"
    r"|sulfa|sulph?onamides?|sulfonamides?|nsaids?|ce[fp]\w+|\w+(?:cillin|mycin|floxacin|cycline"
    r"|profen|oxicam|azole|caine|ectin|laner|coxib|morphone)s?|clavamox|convenia|rimadyl|metacam"
    r"|morphine|synulox|baytril|chlorhexidine|iodine|ketamine|propofol|acepromazine|gabapentin)"
)
DENIAL = compile_words(
    r"no|not|none|nil|never|denies|denied|without|negative|nk[df]?a|n/a|unknown|\w+n['’]t|keine"
    r"|geen|aucune"
)
SUSPICION = compile_words(
    r"may|might|could|possibl[ey]|suspect\w*|suspicio\w+|rul(?:ed?|ing)-? outs?|r/o|unlikely|query"
    r"|differentials?|ddx|unconfirmed|not (?:yet |been )*(?:confirmed|proven)|borderline|equivocal"
    r"|probabl[ey]|likely|presum\w+|pending|excluded|refuted|disproved|resolved|thinks|wonders"
)
# The label of another field or the heading of another section, which can follow an empty field.
_OTHER_LABEL = compile_words(
    r"^(?:an?|the|this|these|any|his|her|its|of|for|and|or|with|has|known|food|foods|drugs?|skin"
    r"|seasonal|environmental|contact|yes|other|see \w+|\w+ (?:file|record)|reported|noted|recorded"
    r"|listed|true|severe|mild|confirmed|chronic|vaccines?|diet|name|vet|doctor|reactions?)$"
    r"|owner|patient|pet|client|breed|sex|weight|species|age|dob|date|diagnos\w+|history|plan"
    r"|alerts?|colou?r|microchip|^(?:\w+ )?medications?|problems?|conditions?|notes?|instructions"
    r"|exam\w*|vitals|clinician|veterinarian|insurance|allerg\w+|test\w*|recommended|discussed"
    r"|severity|status|muzzle|bites?|caution|nervous|aggressive|diabetic|anxious|"
    r"^vaccinations|current|substance"
)
_TRAILING_REMARK = re.compile(
    r"\s(?:[-–—]|in|on|at|as|since|with|which|so|but|after|that|per|was|is|has|confirmed|causes?"
    r"|caused|diagnosed|do|please|avoid|should|must|by|from|when|last|during|following|were|are"
    r"|\d+)(?:\s.*|$)|:.*",
    re.IGNORECASE,
)
_INSTRUCTION = compile_words(
    r"^(?:so|do|please|avoid|should|must|which|but|we|he|she|it|use|feed|is|was|has|had|will|as"
    r"|needs?|eats?|takes?|gets?|developed|therefore|i|they|can|if|because|confirmed|diagnosed)"
)
_REACTION = compile_words(
    r"hives|swelling|vomit\w*|rash|itch\w*|diarrh\w+|pruritus|urticaria|anaphyla\w+|lethargy"
    r"|otitis|infections?|upset|o?edema|collapse|dermatitis"
)
_EXCEPTION = compile_words(r"other than|except(?: for)?|apart from|aside from|besides")
_MAX_NAME_WORD_COUNT = 3


def is_other_label(text: str) -> bool:
    return bool(_OTHER_LABEL.search(text))


def split_allergen_names(text: str) -> Iterator[str]:
    """Yield the lower-case names in a list such as "Penicillin (hives), beef; no others"."""
    text = re.sub(r"(?i)^yes\b\W*", "", text)
    first_sentence = re.split(r"\.(?:\s|$)", re.sub(r"\([^)]*\)?", _replace_remark, text))[0]
    for clause in first_sentence.split(")")[0].lower().replace("n/a", "none").split(";"):
        if DENIAL.search(clause):
            clause = _EXCEPTION.split(clause)[-1]
        yield from _split_clause(re.sub(r"^\s*(?:food|drug|medication)s? ?[:-]", "", clause))


def _replace_remark(remark: re.Match[str]) -> str:
    return "?" if SUSPICION.search(remark[0]) or "?" in remark[0] else ""


def _split_clause(clause: str) -> Iterator[str]:
    for part in map(str.strip, re.split(r"[,/&+•·]|\b(?:and|or)\b", clause)):
        name = _TRAILING_REMARK.sub("", part)
        if _INSTRUCTION.search(part) or DENIAL.search(name):
            return
        if "?" in part or SUSPICION.search(re.split(r"\b(?:but|so|which)\b", part)[0]):
            continue
        name = re.sub(r"^(?:the|an?|both|also|to) | (?:protein|allergy|only)$", "", name)
        name = name.strip(" -*")
        is_name = re.fullmatch(r"[^\W\d][\w' -]+[^\W_]", name) and not _REACTION.search(name)
        if is_name and len(name.split()) <= _MAX_NAME_WORD_COUNT and not is_other_label(name):
            yield name
