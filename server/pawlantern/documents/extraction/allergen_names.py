"""Splits a written list of allergies into names, without the denied and suspected ones."""

import re
from collections.abc import Iterator

from pawlantern.documents.extraction.allergen_lexicon import (
    find_known_allergens,
    starts_with_known_allergen,
)
from pawlantern.documents.extraction.patterns import compile_words

DENIAL = compile_words(
    r"no|not|none|nil|never|neither|nothing|denies|denied|without|negative|nk[df]?a|n/a|unknown"
    r"|\w+n['’]t|kein\w?|nein|nee|geen|aucune|ninguna"
)
SUSPICION = compile_words(
    r"may(?! \d)|might|could|possibl[ey]|possibility|suspect\w*|suspicio\w+|r/o|unlikely|query"
    r"|rul(?:ed?|ing)(?: this| it)?-? outs?|differentials?|ddx|unconfirmed|unverified|unproven"
    r"|not (?:yet |been )*(?:confirmed|proven|verified|tested)|borderline|equivocal|probabl[ey]"
    r"|likely|presum\w+|pending|excluded|refuted|disproved|resolved|thinks?|thought|wonder\w*"
    r"|believe\w*|concern\w*|investigat\w+|too early|unclear|in error|removed|inactive|potential"
    r"|questionable|perhaps"
    r"|awaiting|tb[cd]|unsure|uncertain|outgrown|outgrew|worrie[sd]|appears?|seems?|suggest\w*"
    r"|consistent with|vs|versus|consider(?:ing)?"
)
CATEGORY_LABEL = re.compile(
    r"(?:(?:food|drug|medication|medicine|environment(?:al)?|contact|vaccine|insect|antibiotic"
    r"|other|list"
    r"|details?|confirmed|specify|if yes[\w, ]*)s?(?: allerg\w+)? ?(?::|[-–—] ))\s*",
    re.IGNORECASE,
)
# The label of another field or the heading of another section, which can follow an empty field.
_OTHER_LABEL = compile_words(
    r"owner|patient|pet|client|breed|sex|weight|species|age|dob|date|diagnos\w+|history|plan|born"
    r"|alerts?|colou?r|microchip|^(?:\w+ )?medications?|problems?|conditions?|notes?|instructions"
    r"|exam\w*|vitals|clinician|veterinarian|insurance|allerg\w+|test\w*|severity|status|current"
    r"|substance|^vaccin\w+|^(?:diet|name|vet|doctor|reactions?|type|agent|phone|address|id|meds)$"
    r"|hospital|clinic|practice|account|visit|sample|collect\w+|procedures?|description|complaint|rate$|^room|panel|ige|\w+ology"
    r"|treatment|assessment|findings|summary|signature|comments?|reason|temp\w*|reminders?|follow"
)
# Words that no allergen's name contains: grammar, placeholders, other alerts, and reactions.
_NOT_A_NAME = compile_words(
    r"an?|the|this|these|any|some\w*|several|certain|many|various|his|her|its?|them|s?he|we|i|they"
    r"|you|of|for|with|to|in|on|at|by|as|if|so|do|be|is|was|has|had|will|can|should|must|please|all"
    r"|known|yes|others?|see|ask|under|file|record(?:ed)?|reported|noted|listed|reviewed|list|true"
    r"|^(?:foods?|drugs?|skin|seasonal|environment(?:al)?|contact|anything|everything|things)$"
    r"|canine|feline|such|active|normal|most|your|noise|sound|touch|light|severe|mild|moderate|confirmed|chronic"
    r"|following|recommended|discussed|observed|seen|spring"
    r"|summer|autumn|fall|winter|controlled|avoid|use|feed|needs?|eats?|takes?|gets?|tolerat\w+"
    r"|muzzle\w*|bites?|caution|nervous|aggressi\w+|diabet\w+|anxious|fearful|fractious|murmur|deaf"
    r"|\w{3,}[^e]ed|blind|epilep\w+|seizures?|disease|arthritis|obes\w+|atop\w+|\w+itis|\w+ism"
    r"|handl\w+|care"
    r"|hives|swell\w+|swollen|vomit\w*|rash|itch\w*|diarrh\w+|pruritus|urticaria|anaphyla\w+|upset"
    r"|lethargy|infections?|o?edema|collapse|breathing|loss|sedation|ataxia|drowsiness|stools?|paws"
)
_REMARK_START = re.compile(
    r"\s(?:[-–—]|in|on|at|as|since|with|which|who|so|but|after|that|per|was|is|has|confirmed"
    r"|causes?"
    r"|caused|diagnosed|do|please|avoid|should|must|by|from|when|last|during|following|were|are|for"
    r"|noted|reported|because|we|s?he|\d+)(?:\s|$)|:|\s?[–—]",
)
# A new statement, in which a food or a drug is no longer an allergen.
_STATEMENT = compile_words(
    r"^(?:so|do|does|did|please|avoid|should|must|which|who|but|we|s?he|it|use|feed|is|was|has|had"
    r"|will|needs?|eats?|takes?|gets?|developed|therefore|i|they|can|if|because|carries|now|on)"
    r"|tolerat\w+|switch\w*|chang\w+|fed|safe|ok(?:ay)?|fine|instead|prescribed|started|currently"
    r"|presented|chosen|used|given|controlled|managed|treated|diet(?! trial)"
)
_REACTION_LEAD_IN = re.compile(
    r"^(?:(?:\w+ ){0,2}(?:reactions?|reacts|allergic|allergy|sensitiv\w+) to"
    r"|(?:\w+ )?(?:hives|vomit\w*|swelling|rash|itch\w*|diarrh\w+) (?:with|on|after|from)"
    r"|including|namely|especially|particularly|the|an?|both|also|to|all|any) "
)
_NAME_SUFFIX = re.compile(
    r"(?:[ -](?:proteins?|allergy|intolerance|sensitivity|only|products|based|type"
    r"|containing)\b.*)$"
)
_DIRECTIONS = re.compile(r"\d\s*(?:mg|ml|mcg)\b.*\b(?:daily|every|once|twice|[sbt]id|po)\b")
# The start of a predicate or of an instruction, where another name could be.
_VERB_PHRASE = re.compile(r"^(?:\w+(?:ing|ly|wise)|\w{2,}[^s']s|give|try) \w|^(?:remains|seems)$")
_EXCEPTION = compile_words(r"other than|except(?: for)?|apart from|aside from|besides")
_UNCHECKED_OPTION = re.compile(r"(?:\[ ?\]|☐|\( \))[^\[☐☒☑(]*")
_ITEM_SEPARATOR = re.compile(
    r"[,&+•·|]|/(?!clav|sul[fp])|\b(?:and|or|as well as|plus)\b|(?:^| )\d[.)] |\[x\]|[☒☑]"
)
_MAX_NAME_WORD_COUNT = 3


def is_other_label(text: str) -> bool:
    return bool(_OTHER_LABEL.search(text))


def split_allergen_names(text: str, *, accepts_unknown: bool = True) -> Iterator[str]:
    """Yield the lower-case names in a list such as "Penicillin (hives), beef; no others".

    With `accepts_unknown`, the first sentence may have names that the lexicon lacks.
    """
    text = _UNCHECKED_OPTION.sub("", text.lower().replace("’", "'"))
    text = re.sub(r"\b(food|drug|environmental)s? \(([^)]*)\)", r"\2", text)
    text = re.sub(r"[^;.]*\((?:both|all) (?:suspected|unconfirmed|possible)[^)]*\)", "", text)
    text = re.sub(r"\([^)]*\)?", _replace_remark, re.sub(r"^\W*(?:x\] )?y(?:es)?\b\W*", "", text))
    text = re.sub(r"(?<!\d)\).*", "", text).replace("n/a", "none").replace("r/o", "possible")
    for index, sentence in enumerate(re.split(r"(?<!\b\d)[.!]+(?:\s|$)", text)):
        for clause in map(str.strip, sentence.split(";")):
            if DENIAL.search(clause):
                clause = _EXCEPTION.split(clause)[-1]
            is_listed = CATEGORY_LABEL.match(clause) or len(clause.split()) <= _MAX_NAME_WORD_COUNT
            if index and not is_listed:
                return
            yield from _split_clause(clause, accepts_unknown and index == 0)


def _replace_remark(remark: re.Match[str]) -> str:
    is_doubt = SUSPICION.search(remark[0]) or re.search(r"\?|tolerat|negative", remark[0])
    return "?" if is_doubt else ""


def _split_clause(clause: str, accepts_unknown: bool) -> Iterator[str]:
    for index, item in enumerate(_ITEM_SEPARATOR.split(clause)):
        part = item.strip(" -–—*!_\"'")
        if category := CATEGORY_LABEL.match(part):
            part = part[category.end() :]
        while lead_in := _REACTION_LEAD_IN.match(part):
            part = part[lead_in.end() :]
        name, *remarks = _REMARK_START.split(part, maxsplit=1)
        remark = re.split(r"\b(?:but|so|which)\b", part)[0]
        if _STATEMENT.search(name) or _DIRECTIONS.search(part) or SUSPICION.match(name):
            return
        is_subject = re.match(r" (?:was|is|should|must|will|has|can) ", part[len(name) :])
        is_predicate = _VERB_PHRASE.search(name) and not starts_with_known_allergen(name)
        if is_predicate or (index and is_subject):
            return
        if DENIAL.search(name):
            if not re.search(r"allerg|^nk", name):
                return
        elif not ("?" in part or SUSPICION.search(remark) or re.search(r": ?(?:no|neg)\w*$", part)):
            yield from _read_names(_NAME_SUFFIX.sub("", name).strip(), accepts_unknown)
        if remarks and any(map(_STATEMENT.search, (remarks[0], remarks[0].partition(" ")[2]))):
            return
        # What follows "penicillin - swelling," may continue the remark.
        accepts_unknown = accepts_unknown and not remarks


def _read_names(text: str, accepts_unknown: bool) -> list[str]:
    known = [match[0] for match in find_known_allergens(text)]
    remainder = text
    for name in known:
        remainder = remainder.replace(name, "", 1)
    if known and not re.search(r"\w", remainder):
        return known
    is_name = (
        re.fullmatch(r"[^\W\d][\w' -]+[^\W_]", text)
        and len(text.split()) <= _MAX_NAME_WORD_COUNT
        and not (_NOT_A_NAME.search(remainder) or is_other_label(remainder.strip()))
    )
    if is_name and (accepts_unknown or known):
        return [text]
    is_qualified = re.fullmatch(r"\W*(?:severe|mild|moderate|confirmed|known|true)?\W*", remainder)
    has_reaction = known and text.startswith(known[0]) and len(known) == 1
    return known if is_qualified or (has_reaction and accepts_unknown) else []
