"""Recognizes vaccines by disease, abbreviation or brand, and finds where a name starts and ends."""

import re
from collections.abc import Iterator
from functools import lru_cache

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import LIST_MARKER, compile_words

_DISEASES = {
    "rabies": compile_words(
        r"(?:anti-?)?rabi(?:[eë]s\w*|sin|gen|a)|imrab|rabvac|defensor|tollwut|rage|hondsdolheid"
    ),
    "canine_core": compile_words(
        r"da2?l?p+v?[il]?|dhl?a?p+[ilvc]{0,3}|dha2\w+|da[2z]\w+|dapp\w+|(?<!feline.)distemper"
        r"|parvo\w*|hepatitis|adeno(?:virus)?|c[3-57](?!\d)|shppi?|shp|ch(?:pp?i?)l?|cpv|cdv|staupe"
        r"|(?:vanguard|duramune) (?:plus|max)|[5-9][ -]in[ -]1"
    ),
    "feline_core": compile_words(
        r"fvr-?cp\w*|frcp|rcp(?:ch)?|hcp\w*|tricat|ducat|panleu\w+|calici\w*|(?:cat|feline) flu"
        r"|enteritis|f[345](?!\d)|crp|cvr|rhinotracheitis|feline (?:distemper|herpes\w*)|feligen"
        r"|felocell|katzenseuche|katzenschnupfen"
    ),
    "leptospirosis": compile_words(r"lepto\w*|l[24]r?(?!\d)|dhlp+\w?|dhppi?l|lmulti|c7|c2i"),
    "bordetella": compile_words(
        r"bord(?:[ae]tell?a)?|kennel cough|canine cough|kc|bb(?:pi)?|bronchi-?(?:shield|cine)"
        r"|c[57](?!\d)|intra-?trac|kennelhoest|pneumodog"
    ),
    "lyme": compile_words(r"lyme\w*|borreli\w+|crlyme"),
    "influenza": compile_words(r"influenza|civ|h3n[28]|(?:canine|dog) flu"),
    "leukemia": compile_words(r"fe[l1i]v|leuka?emia|leuco\w*gen|leukocell|leucose"),
    "parainfluenza": compile_words(r"parainfluenza"),
    "rattlesnake": compile_words(r"rattlesnake|crotalus"),
    "chlamydia": compile_words(r"chlamyd\w+"),
    "leishmaniasis": compile_words(r"leti?fend|canileish|leishmani\w+"),
    "immunodeficiency": compile_words(r"fiv|feline aids"),
}
_BRANDS = compile_words(
    r"nobivac|versican|vanguard|purevax|eurican|canigen|recombitek|duramune|fel-?o-?vax|versifel"
    r"|protech|trucan|trufel|virbagen|canvac|biocan|biofel|canixin|fevaxyn|solo-?jec|imrab|rabvac"
    r"|defensor|rabisin|felocell|feligen"
)
VACCINE_WORDS = compile_words(
    r"(?:re-?)?vaccin\w*|vacc?s?|vax|boosters?|immuni[sz]\w+|inoculat\w+|shots?|jabs?|\w*impf\w+"
    r"|\w*enting\w*|vacun\w+"
)
# Lower-case words that are part of a name in running text.
_MODIFIERS = compile_words(
    r"canine|feline|kennel|cough|flu|cat|oral|intranasal|injectable|annual|bivalent|combo|virus"
    r"|combination|disease|vaccines?|vaccinations?|booster|toxoid|y(?:ea)?rs?|way|serovars?|in"
    r"|(?:one|three)(?=-)"
)
# These name an illness as well as its vaccine.
_ILLNESSES = compile_words(
    r"parvo\w*|kennel cough|hepatitis|enteritis|lyme|influenza|leuka?emia|distemper|lepto\w*|fiv"
    r"|felv|cat flu|calici\w*|chlamyd\w+|leishmani\w+|rattlesnake|panleu\w+|bordetella|rage"
)
_FUNCTION_WORDS = compile_words(
    r"an?|the|her|his|their|your|our|its?|she|he|we|i|this|that|these|both|is|are|was|were|has|had"
    r"|have|will|be|been|with|for|against|on|at|by|to|from|as|of|not?|also|which|but|or"
)
_STOP_WORDS = compile_words(
    r"^(?:lot|batch|serial|s/n|sn|tag|exp\w*|g[ai]ven?|admin\w*|received?|vaccinated|immuni[sz]ed"
    r"|due|overdue|next|last|today|date|valid|good|until|dr|sq|sc|im|subcut\w*|mfr|declined"
    r"|deferred|discussed|recommend\w*|reminders?|plan|current|done|included|revaccinate|renewal"
    r"|repeat|protected|effective|injected|needed|required|product|name|qty|route|site|left"
    r"|right)|\w+['’]s$"
)
_CODE = re.compile(r"#?(?=\w*\d{3})[\w-]{4,}|[$£€]?\d+[.,]\d\d")
_POSTCODE = re.compile(r"\b(?:[A-Z]\d \d[A-Z]{2}|\d[A-Z]\d|[A-Z]\d[A-Z](?= \d[A-Z]\d))\b")
_CONNECTOR = re.compile(r"and|&|\+|/|[-–—]")
_MAX_LABEL_WORD_COUNT = 8


@lru_cache(maxsize=1024)
def identify_diseases(text: str) -> frozenset[str]:
    text = _POSTCODE.sub("", text)
    return frozenset(disease for disease, names in _DISEASES.items() if names.search(text))


def has_brand(text: str) -> bool:
    return bool(_BRANDS.search(text))


def names_vaccine(text: str) -> bool:
    """Tell whether `text` has a vaccine's brand, abbreviation or disease."""
    return bool(identify_diseases(text)) or has_brand(text)


def mentions_vaccination(text: str) -> bool:
    """Tell a text about vaccines from one that only names an illness such as parvovirus."""
    has_dose_word = re.search(
        r"(?i)\b(?:due|expir\w+|lot|batch|valid|administered|renewal|date given|given(?= on|:))\b",
        text,
    )
    return bool(VACCINE_WORDS.search(text) or has_dose_word) or names_vaccine(
        _ILLNESSES.sub("", text)
    )


def is_running_text(text: str) -> bool:
    function_word_count = sum(bool(_FUNCTION_WORDS.fullmatch(word)) for word in text.split())
    return function_word_count > (len(text.split()) <= _MAX_LABEL_WORD_COUNT)


def iterate_name_spans(text: str) -> Iterator[tuple[int, int]]:
    """Yield (start, end) of each name, without labels, dates, lot numbers or the sentence."""
    if not names_vaccine(text):
        return
    for run in _iterate_word_runs(text):
        for start, end in _split_run(text, run):
            name = text[start:end]
            if name.count("(") > name.count(")"):
                start, end = _drop_open_parenthesis(text, start, end)
            name = re.sub(r"(?: for| of)?[ .,;:!*_]*$", "", text[start:end])
            if name.count(")") > name.count("("):
                name = name.rstrip(")")
            if names_vaccine(name):
                yield start, start + len(name)


def remove_vaccine_names(text: str) -> str:
    for start, end in reversed(list(iterate_name_spans(text))):
        text = text[:start] + text[end:]
    return text


def _iterate_word_runs(text: str) -> Iterator[list[re.Match[str]]]:
    """Yield each run of consecutive words that may belong to a name."""
    for printed in find_printed_dates(text):
        text = text[: printed.start].ljust(printed.end, "|") + text[printed.end :]
    text = re.sub(
        r"\.{2,}|(?i:booster (?=needed|required|due:)|(?<=[-,(] )booster(?= due))",
        lambda m: "|" * len(m[0]),
        text,
    )
    is_prose = is_running_text(text)
    marker = LIST_MARKER.match(text) or re.match(r"Vaccine ", text)
    run: list[re.Match[str]] = []
    for word in re.compile(r"[^\s|:;]+|[|:;]").finditer(text, marker.end() if marker else 0):
        # A table's cell can have "Rabies for cats" or "Lepto (first of two)".
        is_link = (
            not is_prose and word[0] in ("for", "of") and any(names_vaccine(w[0]) for w in run)
        )
        is_name_word = is_link or _is_name_word(word[0], is_prose)
        if is_name_word:
            run.append(word)
        is_sentence_end = re.search(r"(?:\w{3}|\d|\))\.$", word[0]) and not (
            _is_bare_brand(word[0]) or text[word.end() :].lstrip()[:1].islower()
        )
        if not is_name_word or is_sentence_end:
            yield run
            run = []
    yield run


def _is_name_word(word: str, is_prose: bool) -> bool:
    bare = word.strip("().,*")
    if names_vaccine(bare) or _CONNECTOR.fullmatch(bare):
        return True
    is_excluded = _STOP_WORDS.search(bare) or _CODE.fullmatch(bare)
    if is_excluded or _FUNCTION_WORDS.fullmatch(bare) or not re.search(r"\w", bare):
        return False
    return not (is_prose and bare.islower()) or bool(_MODIFIERS.search(bare) and bare != "in")


def _split_run(text: str, run: list[re.Match[str]]) -> list[tuple[int, int]]:
    """Split "DHPP, Rabies" in two, but not "Distemper, Parvo", which describes one vaccine."""
    if not run:
        return []
    start, end = run[0].start(), run[-1].end()
    separators = re.compile(r"(?:,? (?:and|&)|,| [-–—])(?: |$)(?![^(]*\))|^(?:and|[-–—&+/]) ")
    edges = [
        start,
        *(start + i for m in separators.finditer(text[start:end]) for i in m.span()),
        end,
    ]
    spans: list[tuple[int, int]] = []
    for left, right in zip(edges[::2], edges[1::2], strict=True):
        part = text[left:right]
        previous = text[slice(*spans[-1])] if spans else ""
        is_adjacent = bool(spans) and left - spans[-1][1] <= len(", and ")
        if is_adjacent and _extends_name(previous, text[spans[-1][1] : left], part):
            spans[-1] = (spans[-1][0], right)
        elif names_vaccine(part):
            spans.append((left, right))
    return spans


def _extends_name(name: str, separator: str, part: str) -> bool:
    if _is_bare_brand(name) and "and" not in separator:
        return not has_brand(part)
    if not names_vaccine(part):
        return "and" not in separator and bool(_MODIFIERS.search(part))
    diseases, added = identify_diseases(name), identify_diseases(part) - {"parainfluenza"}
    is_component = "," in name and "canine_core" in diseases and added == {"leptospirosis"}
    return not has_brand(part) and (added <= diseases or is_component)


def _is_bare_brand(text: str) -> bool:
    """Tell whether `text` is a maker's range, such as "Nobivac", with no product yet."""
    return bool(_BRANDS.fullmatch(text.rstrip(".,"))) and not identify_diseases(text)


def _drop_open_parenthesis(text: str, start: int, end: int) -> tuple[int, int]:
    index = text.rindex("(", start, end)
    return (start, index) if names_vaccine(text[start:index]) else (index + 1, end)
