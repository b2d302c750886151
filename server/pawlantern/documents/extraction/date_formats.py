"""Finds printed dates, and decides whether a document puts the day or the month first."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from pawlantern.documents.extraction.patterns import DIGIT_LOOKALIKES, compile_words

# English, then the Dutch, German, French and Spanish names that start differently.
_MONTH_NAMES = (
    "jan(?:uary|uari|uar|vier)?|enero",
    "feb(?:ruary|ruari|ruar|rero)?|f[ée]vrier",
    "mar(?:ch|s|zo)?|maart|mrt|m[äa]rz",
    "apr(?:il)?|avril|abril",
    "may|mei|mai|mayo",
    "jun(?:e|i|io)?|juin",
    "ju[li1](?:y|i|io)?|juillet",
    "aug(?:ust|ustus)?|ao[ûu]t|agosto",
    "sep(?:t|tember|tembre|tiembre)?",
    "[o0][ck]t(?:ober|obre|ubre)?",
    "nov(?:ember|embre|iembre)?",
    "de[cz](?:ember)?|d[ée]cembre|diciembre",
)
_MONTH = rf"(?P<month>{'|'.join(_MONTH_NAMES)})"
_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_FULL_YEAR = r"(?:19|20)\d\d"
_YEAR = rf"(?P<year>{_FULL_YEAR}|\d\d(?!:\d))(?!\d(?!\d?:\d\d))"
_FORMATS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"(?<![\d/-])(?P<year>{_FULL_YEAR})([-/.])(?P<month>\d\d?)\2(?P<day>\d\d?)(?![\d-])",
        rf"(?<![\d/-])(?P<day>\d\d?) ?([-/.]) ?(?P<month>\d\d?) ?\2 ?{_YEAR}(?![-/]\d(?!\d?:))",
        rf"(?<![\d/:]){_DAY}[-/. ]*(?:(?:day )?of |de )?{_MONTH}[-/., ]*(?:de )?"
        rf"{_YEAR}(?!,? {_FULL_YEAR})",
        rf"(?<![a-z]){_MONTH}[-., ]*{_DAY}[-,. ]*(?P<year>{_FULL_YEAR})(?!\d)",
        rf"^(?P<day>\d\d?) (?P<month>\d\d?) (?P<year>{_FULL_YEAR})$",
        rf"(?<![a-z]){_MONTH}[-. ]*{_DAY}(?:-|,? ['’]){_YEAR}",
        rf"(?<!\d)(?P<year>{_FULL_YEAR})[-/ ]{_MONTH}[-/ ](?P<day>\d\d?)(?!\d)",
    )
]
_CENTURY_PIVOT = 70
_MISREAD_DIGITS = re.compile(
    r"\b[\dOIlS]{1,2}(?:([/.-])[\dOIlS]{1,2}\1[\dOIlS]{2,4}\b|(?=(?:th|st),? \d{4}|th [A-Z]))"
    r"|\b2O\d\d\b|(?<=[A-Z][a-z]{2} )(?:[lI]\d|\d[lIO])(?=, \d{4})"
)
_MISREAD_SLASHES = re.compile(
    r"(?<![\w/(.,])(\d\d?)(?:[/(\\|)](\d\d?)[/(\\|)](?=\d\d)|/(\d\d)[,1](?=20\d\d)"
    r"|[,1](\d\d)/(?=20\d\d))"
)

_US_STATES = (
    "A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]"
    "|T[NX]|UT|V[AT]|W[AIVY]"
)
_PRINTED_MONTH_FIRST = re.compile(r"\bmm?\W?dd?\Wyy|\bmm\Wdd", re.IGNORECASE)
_PRINTED_DAY_FIRST = re.compile(r"\bdd\W?mm|\btt\.mm", re.IGNORECASE)
_US_ADDRESS = re.compile(rf"\b(?:{_US_STATES}),? ?\d{{5}}\b|[a-z], (?:{_US_STATES})$", re.MULTILINE)
_DAY_FIRST_COUNTRY = re.compile(
    r"[£€]|\b(?:VAT|ABN|BTW|MwSt|TVA|IBAN|GBP|EUR|AUD|NZD|[MF]RCVS|BVSc|Ltd|GmbH)\b"
    r"|\b[A-Z]{1,2}\d[\dA-Z]? ?\d[A-Z]{2}\b|\b(?:NSW|VIC|QLD|SA|WA|TAS|ACT|NT) \d{4}\b"
    r"|\b(?:Australia|New Zealand|Ireland|United Kingdom|Netherlands|Germany|France|Spain|Belgium"
    r"|Italy|Portugal|Austria|Switzerland|Denmark|Sweden|Norway|Finland|Poland|England|Scotland"
    r"|Wales|UK|India|Singapore|South Africa)\b|\b\d+,\d\d? +(?:kg|mmol/[lL])\b"
    r"|\b\d\d?\.\d\d?\.\d{4}\b"
)
_US_HABITS = compile_words(r"lbs?|Ibs?|mg/dl|dvm|color|\(\d{3}\) \d{3}-\d{4}|\d{3}-\d{3}-\d{4}")
_DAY_FIRST_HABITS = compile_words(r"[µμup]mol/l|colour|centre|haem\w+|surgery|surgeon|gst|vets")


@dataclass(frozen=True)
class PrintedDate:
    """The readings of `text[start:end]`. They differ only for a date such as 03/04/2026."""

    start: int
    end: int
    day_first: date | None
    month_first: date | None


@dataclass(frozen=True)
class DateOrder:
    is_day_first: bool
    is_certain: bool


def find_printed_dates(text: str) -> list[PrintedDate]:
    if not re.search(r"\d\d", text):
        return []
    dates: list[PrintedDate] = []
    for candidate in _iterate_candidates(_repair_digits(text)):
        is_separate = all(candidate.end <= d.start or d.end <= candidate.start for d in dates)
        if is_separate and (candidate.day_first or candidate.month_first):
            dates.append(candidate)
    return sorted(dates, key=lambda printed: printed.start)


def infer_date_order(text: str) -> DateOrder:
    """Use, in this order, a printed format, dates with one reading, the country, and habits."""
    dates = find_printed_dates(text)
    votes = sum((d.month_first is None) - (d.day_first is None) for d in dates)
    printed = bool(_PRINTED_DAY_FIRST.search(text)) - bool(_PRINTED_MONTH_FIRST.search(text))
    country = -1 if _US_ADDRESS.search(text) else int(bool(_DAY_FIRST_COUNTRY.search(text)))
    if evidence := printed or votes or country:
        # A lone date that contradicts the country may be a misread digit.
        is_contradicted = not printed and abs(votes) == 1 and votes * country < 0
        return DateOrder(is_day_first=evidence > 0, is_certain=not is_contradicted)
    is_day_first = len(_DAY_FIRST_HABITS.findall(text)) > len(_US_HABITS.findall(text))
    return DateOrder(is_day_first, is_certain=False)


def _repair_digits(text: str) -> str:
    """Replace letters that OCR put in place of a date's digits, keeping the length of `text`."""
    text = _MISREAD_SLASHES.sub(lambda m: f"{m[1]}/{m[2] or m[3] or m[4]}/", text)
    return _MISREAD_DIGITS.sub(lambda match: match[0].translate(DIGIT_LOOKALIKES), text)


def _iterate_candidates(text: str) -> Iterator[PrintedDate]:
    for pattern in _FORMATS:
        for match in pattern.finditer(text):
            year, month, day = int(match["year"]), _parse_month(match["month"]), int(match["day"])
            if year < 100:
                year += 2000 if year < _CENTURY_PIVOT else 1900
            day_first = _build_date(year, month, day)
            is_ambiguous = match["month"].isdigit() and match.start("day") < match.start("year")
            month_first = _build_date(year, day, month) if is_ambiguous else day_first
            yield PrintedDate(match.start(), match.end(), day_first, month_first)


def _parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    return next(
        number
        for number, names in enumerate(_MONTH_NAMES, start=1)
        if re.fullmatch(names, text, re.IGNORECASE)
    )


def _build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None
