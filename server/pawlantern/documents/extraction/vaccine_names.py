"""Recognizes vaccines by disease, abbreviation or brand."""

from pawlantern.documents.extraction.patterns import compile_words

_DISEASES = {
    "rabies": compile_words(r"rabi[eë]s\w*|imrab|rabvac|defensor|rabisin|tollwut|rage|rabia"),
    "canine_core": compile_words(
        r"da2?l?p+v?[il]?|dhl?[a]?p+[il]?v?|da[2z]\w+|distemper|parvo\w*|hepatitis"
        r"|adenovirus|c[357](?!\d)"
        r"|shppi?|cpv"
    ),
    "feline_core": compile_words(
        r"fvrcp\w*|rcp(?:ch)?|hcp|tricat|ducat|panleu\w+|calici\w*"
        r"|cat flu|enteritis|f[345](?!\d)|crp"
        r"|rhinotracheitis|feligen|felocell"
    ),
    "leptospirosis": compile_words(r"lepto\w*|l[24](?!\d)|dhlp+|lmulti"),
    "bordetella": compile_words(
        r"bordetella|kennel cough|canine cough|kc|bb|bronchi-?\w+|c5(?!\d)"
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
    r"|certificate|declined|deferred|refused|not given|waiver|reaction|serology|combo|4dx|waived"
    r"|postponed|recommended|negative|positive"
)


def identify_diseases(text: str) -> set[str]:
    return {disease for disease, names in _DISEASES.items() if names.search(text)}


def is_named_vaccine(text: str) -> bool:
    """Tell whether `text` names a vaccine, and not a test for the disease or a declined dose."""
    return bool(identify_diseases(text) or _BRANDS.search(text)) and not is_not_a_dose(text)


def is_not_a_dose(text: str) -> bool:
    return bool(_NOT_A_DOSE.search(text))
