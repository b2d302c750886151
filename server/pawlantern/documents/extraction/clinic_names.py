"""Finds the runs of words that could name a practice, and how much they look like one."""

import re
from collections.abc import Iterator

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.patterns import compile_words, count_letters

_ANIMAL_WORDS = compile_words(
    r"v[ée]t[ée]rin\w+|\w*vets?\w{0,5}|animals?|pets?|cats?|feline|canine|paws?|companion|r?spca"
    r"|humane|dieren\w+|\w*tier(?:arzt|klinik|praxis|ärzt)\w*|petcare|\w*dogs?|spay|vaccine"
    r"|looma\w+|djur\w+|dyre\w+"
)
_PREMISES_WORDS = compile_words(
    r"hospital|clinic|cent(?:er|re|ro)|surgery|surgeons|practice|vets|referrals|society|shelter"
    r"|specialists|\w*kli+ni\w+|\w*praxis|\w*praktijk|clinique|cl[íi]nica|cabinet|ambulatorio"
    r"|dierenarts\w*|vetcare|veterinary$|vet$|er$"
)
# These end a practice's name, but also the name of a report or of a laboratory.
_BUSINESS_WORDS = compile_words(
    r"care|group|associates|services?|svcs?|partners|doctors?|petcare|health|wellness|emergency"
    r"|dentistry|dermatology|cardiology|oncology|medicine|rescue"
)
_FILLER_WORDS = compile_words(r"medical|small|and|the|of|general|resort|24|hour|urgent|specialty")
LABORATORY_WORDS = compile_words(
    r"labs?|labor\w*|diagnostics?|pathology|idexx|antech|insurance|allergy(?! (?:and|&) derm)"
    r"|in-house|analy[sz]er|\w*path|\w*lab|department|portal"
)
_DOCUMENT_WORDS = compile_words(
    r"invoice|receipt|certificate|records?|reports?|results?|instructions|summary|history|card|tax"
    r"|statement|estimate|passport|panel|profile|exam\w*|fee|consult\w*|signature|stamp|page(?! \D)"
    r"|vaccin\w+(?! (?:clinic|cent))|notes?|plan|urinalysis|chemistry|h\w+matology|prescription"
    r"|rechnung|factuur|discharge|home care|veterinary surgeon(?!s)|veterinarian|name|use only|copy"
)
_SENTENCE_WORDS = compile_words(
    r"thanks?|you|your|our|is|are|was|please|choosing|visiting|trusting|call|contact|from|by|to"
    r"|after|before|owner|patient|client|species|tel|phone|ph|fax|welcome|dear|dvm|vmd|mrcvs|t/a"
    r"|trading"
)
_CONNECTOR = re.compile(r"(?i)of|the|and|&|\+|on|at|for|in|am|an|de[rs]?|du|la|van|'t")
_WORD = re.compile(r"[^\s,|•·!()<>:;©]+|[,|•·!()<>:;©]")
_MAX_NAME_WORD_COUNT = 8


def iterate_name_spans(text: str) -> Iterator[tuple[int, int]]:
    """Yield (start, end) of each name, without the label, address or sentence around it."""
    for printed in find_printed_dates(text):
        text = text[: printed.start].ljust(printed.end, "|") + text[printed.end :]
    text = re.sub(r"(After|AFTER) (?=Hours|HOURS)", r"\1-", text)
    is_sentence = len(text.split()) > 4 or _SENTENCE_WORDS.search(text)
    run: list[re.Match[str]] = []
    for word in _WORD.finditer(f"{text}|"):
        name = " ".join(previous[0] for previous in run)
        is_included = _is_name_word(word[0], name, bool(is_sentence))
        if is_included:
            run.append(word)
        if run and (not is_included or re.search(r"\w{4}\.$", word[0])):
            while len(run) > 1 and _CONNECTOR.fullmatch(run[-1][0]):
                run.pop()
            yield from _trim_title(text, run[0].start(), run[-1].end())
            run = []


def score_name(text: str) -> float:
    """Return 2 for "Oak Animal Hospital", 1 for "Oak Hospital" and 0 for "Oak Ridge"."""
    premises_score = 1 if _PREMISES_WORDS.search(text) else 0.6 * bool(_BUSINESS_WORDS.search(text))
    return bool(_ANIMAL_WORDS.search(text)) + premises_score


def is_generic(text: str) -> bool:
    """Tell whether `text` is only a kind of practice, such as "Animal Hospital"."""
    remainder = text
    for words in (_PREMISES_WORDS, _BUSINESS_WORDS, _FILLER_WORDS, _ANIMAL_WORDS):
        remainder = words.sub(lambda match: match[0] * _is_coined(match[0]), remainder)
    return remainder != text and count_letters(remainder) < 3


def _is_coined(word: str) -> bool:
    """Tell "Medivet" and "GoodDog" from "Vets" and "Dog"."""
    return bool(re.search(r"(?i)\w(?:vet|dog)|^vets?\d|^paws", word))


def _is_name_word(word: str, name: str, is_sentence: bool) -> bool:
    """Tell whether `word` can follow the words so far, which are `name`."""
    is_complete = bool(_PREMISES_WORDS.search(name)) and not is_generic(name)
    if _CONNECTOR.fullmatch(word):
        is_link = word.lower() in ("on", "at", "for", "in")
        return (bool(name) or word[0].isupper()) and not (is_link and is_complete)
    if not re.search(r"\w", word) or re.search(r"@|www\.|\.\w{3}|^#|\d{3}|\d[:-]\d", word):
        return False
    if word.lower() == "after-hours":
        # "Riverside After Hours Vet" is a name, and "After Hours: Riverside Vet" has a label.
        return bool(name) and word[0].isupper() and not is_complete
    if word[0].isdigit():
        return not is_complete and not word.endswith(".")
    return not (_SENTENCE_WORDS.fullmatch(word.strip(".")) or (is_sentence and word.islower()))


def _trim_title(text: str, start: int, end: int) -> Iterator[tuple[int, int]]:
    """Cut "Invoice" or "Laboratory Report" off a name. A title with no practice gives nothing."""
    name = text[start:end]
    titles = [*_DOCUMENT_WORDS.finditer(name), *LABORATORY_WORDS.finditer(name)]
    if titles:
        before = name[: min(title.start() for title in titles)].rstrip()
        after = name[max(title.end() for title in titles) :].lstrip()
        if _PREMISES_WORDS.search(before.rpartition(" ")[2] + "."):
            end = start + len(before)
        elif not before and score_name(after) == 2 and not LABORATORY_WORDS.search(name):
            start = end - len(after)
        else:
            return
    if count_letters(text[start:end]) >= 4 and len(text[start:end].split()) <= _MAX_NAME_WORD_COUNT:
        yield start, end
