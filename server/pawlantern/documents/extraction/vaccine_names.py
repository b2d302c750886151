"""Recognizes vaccines by disease, abbreviation or brand."""

import re

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import clean_name, compile_words

_DISEASES = {
    "rabies": compile_words(r"rabi[eë]s\w*|imrab|rabvac|defensor|rabisin|tollwut|rage|rabia"),
    "canine_core": compile_words(
        r"da2?l?p+v?[il]?|dhl?[a]?p+[il]?v?|da[2z]\w+|(?<!feline.)distemper|parvo\w*|hepatitis"
        r"|adenovirus|c[357](?!\d)"
        r"|shppi?|cpv"
    ),
    "feline_core": compile_words(
        r"fvrcp\w*|rcp(?:ch)?|hcp|tricat|ducat|panleu\w+|calici\w*"
        r"|cat flu|enteritis|f[345](?!\d)|crp"
        r"|rhinotracheitis|feline distemper|feligen|felocell"
    ),
    "leptospirosis": compile_words(r"lepto\w*|l[24](?!\d)|dhlp+|lmulti"),
    "bordetella": compile_words(
        r"bord(?:etella)?|kennel cough|canine cough|kc|bb|bronchi-?(?:shield|cine)|c5(?!\d)"
    ),
    "lyme": compile_words(r"lyme|borreli\w+|crlyme"),
    "influenza": compile_words(r"influenza|civ|h3n[28]|canine flu"),
    "leukemia": compile_words(r"fe[l1i]v|leuka?emia|leuco\w*gen|leukocell|leucose"),
    "other": compile_words(r"parainfluenza|rattlesnake|chlamydia|letifend|fiv"),
}
_BRANDS = compile_words(
    r"nobivac|versican|vanguard|purevax|eurican|canigen|recombitek|duramune|fel-?o-?vax|versifel"
    r"|protech|ultra (?:duramune|fel)|trucan|trufel|virbagen"
)
VACCINE_WORDS = compile_words(
    r"vaccin\w*|vacc?s?|vax|boosters?|immuni[sz]ations?|\w*impf\w+|inenting|vacun\w+"
)
_NOT_A_DOSE = compile_words(
    r"test(?:s|ing)?|tit(?:er|re)s?|snap|screen\w*|antigen|antibod\w+|pcr|elisa|tag|licen[sc]e"
    r"|certificate|declined|deferred|refused|not given|waiver|reaction|serology|4dx|waived"
    r"|(?:felv|fiv|heartworm|hw) combo|postponed|recommended|negative|positive"
)
NAME_END = re.compile(
    r"[:;|]|(?<=\w\w\w|..[\d)])\.\s(?=\w)|\s[-–—]\s(?!\d ?y)"
    r"|\(?\b(?:lot|batch|serial|exp|given|administered|was|were|is|on|due"
    r"|next|today|date|booster (?:needed|required))\b",
    re.IGNORECASE,
)
_NAME_LEAD_IN = re.compile(
    r".*(?:\b(?:against|received|gave|given|administered|her|his|the|for|with)\s|:\s*)",
    re.IGNORECASE,
)
TITLE_WORDS = compile_words(r"certificate|record|proof|history|card")
_MAX_NAME_WORD_COUNT = 8


def identify_diseases(text: str) -> set[str]:
    return {disease for disease, names in _DISEASES.items() if names.search(text)}


def is_named_vaccine(text: str) -> bool:
    """Tell whether `text` names a vaccine, and not a test for the disease or a declined dose."""
    return bool(identify_diseases(text) or _BRANDS.search(text)) and not is_not_a_dose(text)


def is_not_a_dose(text: str) -> bool:
    return bool(_NOT_A_DOSE.search(text))


def split_vaccine_names(name: str) -> list[str]:
    """Split "DHPP, Rabies", but not "Distemper, Parvo", which describes one vaccine."""
    parts = re.split(r",? (?:and|&) |, ", name)
    diseases = [identify_diseases(part) for part in parts]
    are_distinct = all(diseases) and sum(map(len, diseases)) == len(set().union(*diseases))
    return parts if are_distinct and "(" not in name else [name]


def parse_vaccine_name(text: str) -> str | None:
    """Return the vaccine's name in a cell or phrase, without dates, labels or a lot number."""
    for printed in reversed(find_printed_dates(text)):
        text = f"{text[: printed.start]}|{text[printed.end :]}"
    for part in NAME_END.split(text):
        name = clean_name(_NAME_LEAD_IN.sub("", part).strip())
        is_short = len(name.split()) <= _MAX_NAME_WORD_COUNT
        if is_short and is_named_vaccine(name) and not TITLE_WORDS.search(name):
            return name
    return None
