"""Reads the key of an allergy panel: the lowest positive score, and the meaning of its codes."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise

from pawlantern.documents.extraction.patterns import compile_words
from pawlantern.documents.extraction.result_tokens import NUMBER, parse_number


class Verdict(Enum):
    """The members are in order of precedence, for a result such as "Borderline positive"."""

    BORDERLINE = auto()
    NEGATIVE = auto()
    POSITIVE = auto()


_VERDICT_WORDS = {
    Verdict.BORDERLINE: compile_words(
        r"borderline(?: pos\w*)?|equivocal|doubtful|indeterminate|inconclusive|bl|bdl|equiv|caution"
        r"|\+/-|±|grenzwertig"
    ),
    Verdict.NEGATIVE: compile_words(
        r"neg(?:ati\w+)?|(?:not?|none?)-? (?:detect\w+|reacti\w+|elevated|significant|raised)"
        r"|absent|normal|none|safe|insignificant|undetectable"
    ),
    Verdict.POSITIVE: compile_words(
        r"pos(?:iti\w+)?|\w+positive|reactive|detected|high|elevated|raised|significant|avoid"
        r"|(?:strong|severe|marked)(?: reaction)?|sensiti[sz]\w+"
    ),
}
_VERDICT = re.compile("|".join(words.pattern for words in _VERDICT_WORDS.values()), re.IGNORECASE)
_KEY_WORD = r"(?:(?:low|weak|mild)\w* )?(?:positive|significant|pos\b|sensiti[sz]\w+|elevated)"
_SIGN = r"(?P<sign>[>≥]=?|above|over|than|exceeds?|exceeding)?"
# "150 and above Positive", "Class 2-4 = positive", "Positive: > 150".
_LIMIT_BEFORE_WORD = re.compile(
    rf"{_SIGN}\s*(?P<limit>{NUMBER})(?:\s*(?:[-–]|to)\s*{NUMBER})?"
    r"(?:[\s+=:(–-]|and|or|above|over|up|more|higher|greater|is|are|considered|reported|regarded|as"
    rf"|indicates?|clinically|\w+/\w+|[EAH]\w?U|EA|units)*{_KEY_WORD}",
    re.IGNORECASE,
)
_LIMIT_AFTER_WORD = re.compile(
    rf"(?:{_KEY_WORD}|cut-? ?off|threshold)(?:[\s=:(]|is|if|at|from|class(?:es)?|score|when|the|of"
    rf"|value|result|least|greater|threshold|cut-? ?off)*{_SIGN}\s*(?P<limit>{NUMBER})",
    re.IGNORECASE,
)
_BAND = re.compile(rf"(?P<below><\s*)?{NUMBER}(?:\s*(?:[-–]|to)\s*{NUMBER})?")
_CODE = re.compile(
    rf"(?:^|(?<=[\s,;(]))(?P<code>\+/-|\++|\*+|[A-Z]{{1,2}}|Low|Moderate|Medium|High)(?: ?[=:] ?| )"
    rf"(?P<meaning>(?i:(?:\w+ )??(?:{_VERDICT.pattern})))"
)
_LIMIT_HEADER = re.compile(r"(?i)  (?:cut-? ?off|threshold)(?:  |$)")
_EXCLUSIVE_MARGIN = 0.001


@dataclass(frozen=True)
class PanelKey:
    positive_limit: float | None
    codes: dict[str, Verdict]
    has_limit_column: bool


def parse_verdict(text: str) -> Verdict | None:
    return next((verdict for verdict, words in _VERDICT_WORDS.items() if words.search(text)), None)


def parse_key(lines: Sequence[str]) -> PanelKey:
    """Read the `lines` of a report that are not results."""
    lines = [*lines, *_iterate_table_bands(lines)]
    codes = {
        match["code"].lower(): verdict
        for line in lines
        for match in _CODE.finditer(line)
        if (verdict := parse_verdict(match["meaning"])) and not re.search(r"\d", line)
    }
    limit = min(_iterate_positive_limits(lines), default=None)
    if limit is None:
        limit = max(_iterate_negative_limits(lines), default=None)
    return PanelKey(limit, codes, any(map(_LIMIT_HEADER.search, lines)))


def _iterate_table_bands(lines: Sequence[str]) -> Iterator[str]:
    """Rewrite a row of verdicts over or under a row of score bands as one line for each band."""
    for pair in pairwise(lines):
        for verdicts, bands in (pair, pair[::-1]):
            columns = [verdicts.split("  "), bands.split("  ")]
            is_key = len(columns[0]) == len(columns[1]) > 1 and not re.search(r"\d", verdicts)
            if is_key and sum(bool(parse_verdict(word)) for word in columns[0]) > 1:
                yield from (f"{band} {word}" for word, band in zip(*columns, strict=True))


def _is_number_first(line: str) -> bool:
    """A key lists either "0-99 Negative" or "Negative 0-99", and its first entry shows which."""
    first_word = re.search(rf"(?i){_VERDICT.pattern}|cut-? ?off|threshold", line)
    return bool(re.search(r"\d", line[: first_word.start()] if first_word else line))


def _iterate_positive_limits(lines: Sequence[str]) -> Iterator[float]:
    for sentence in (part for line in lines for part in re.split(r"(?<=[a-z])\. ", line)):
        pattern = _LIMIT_BEFORE_WORD if _is_number_first(sentence) else _LIMIT_AFTER_WORD
        for match in pattern.finditer(sentence):
            is_exclusive = match["sign"] not in (None, "≥", ">=", "≥=")
            yield parse_number(match["limit"]) + is_exclusive * _EXCLUSIVE_MARGIN


def _iterate_negative_limits(lines: Sequence[str]) -> Iterator[float]:
    """Yield the score above each band, from a key that names no positive band."""
    for line in lines:
        verdicts = {parse_verdict(word[0]) for word in _VERDICT.finditer(line)}
        is_key = re.match(r"(?i)\W*(?:key|neg|normal|border|equiv|[<\d])", line)
        if is_key and verdicts and Verdict.POSITIVE not in verdicts:
            for band in _BAND.finditer(line):
                numbers = re.findall(NUMBER, band[0])
                if band["below"] or len(numbers) == 2:
                    yield parse_number(numbers[-1]) + (not band["below"]) * _EXCLUSIVE_MARGIN
