"""Reads a pet's birth date or approximate age."""

import calendar
import re
from datetime import date

from dateutil.relativedelta import relativedelta

from pawlantern.clinical.pet_intake.draft import MAX_AGE_MONTHS, IntakeField, PetDraft, Question
from pawlantern.clinical.pet_intake.reader import NUMBER, MessageReader

YEARS = r"(?:years?|yrs?|y/o|y\.o\.?|yo|y)(?![a-z])"
MONTHS = r"(?:months?|mo?nths?|mths?|mons?|mos?|m/o)(?![a-z])"
WEEKS = r"(?:weeks?|wks?|w)(?![a-z])"
DAYS = r"days?(?![a-z])"
MONTHS_PER_UNIT = {YEARS: 12, MONTHS: 1, WEEKS: 12 / 52, DAYS: 12 / 365}
TIME_UNIT = f"(?:{'|'.join(MONTHS_PER_UNIT)})"
APPROXIMATELY = (
    r"(?:(?:about|around|approx\.?|approximately|roughly|maybe|probably|like|nearly|almost|only"
    r"|just|over|under|now|actually|at least) |~ ?){0,3}"
)
# A length of time or a past age, rather than the present age.
DURATION = (
    rf"(?<!born ){NUMBER} ?{TIME_UNIT} (?:ago|back|pregnant)"
    rf"|\b(?:for|in|at|since|after|every|last|past|(?:had|owned) (?:him|her|them|it)) "
    rf"{APPROXIMATELY}{NUMBER} ?{TIME_UNIT}"
    rf"|\b(?:when|since) (?:s?he|it|they) (?:was|were) {APPROXIMATELY}{NUMBER}(?: ?{TIME_UNIT})?"
    rf"|{NUMBER} ?{TIME_UNIT}[ -]old (?:daughter|son|kid|child|niece|nephew|grand\w+|toddler)"
    rf"|\bnot {NUMBER}(?: ?{TIME_UNIT})?"
)
AGE_CUE = (
    r"(?:(?<=\w)'s|\b(?:aged?|be|turned|turning|turns|guess(?:ed|es|ing)?|thinks?|reckons?|estimated?s?|says?|said"
    r"|is|s?he'?s|it'?s|about|around|approx|maybe|probably|nearly|almost))"
)
# A number that counts something other than years. "This one" has become "this 1".
COUNT = (
    rf"\b(?:this|that|little|new|no|other|got|have|top|number) {NUMBER}"
    rf"|{NUMBER} ?(?:%|of\b|kids|other|more|pets|legs?|eyes?|times)"
)

MONTH_NUMBERS = {name.lower(): index for index, name in enumerate(calendar.month_abbr) if name}
MONTH = (
    r"\b(?P<month>jan(?:uary)?|feb(?:r?uary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?"
)
DAY = r"\b(?P<day>\d\d?)(?:st|nd|rd|th)?\b"
YEAR = r"(?P<year>(?:19|20)\d\d|'\d\d|last year|this year)\b"
BIRTH_CUE = r"\b(?:born|dob|d\.o\.b\.?|b-?day|birth ?day|birth(?: date)?)"
DATE_PATTERNS = (
    r"\b(?P<year>\d{4})[-/.](?P<month>\d\d?)(?:[-/.](?P<day>\d\d?))?\b",
    r"\b(?P<first>\d\d?)[-/.](?P<second>\d\d?)[-/.](?P<year>\d{4}|\d\d)\b",
    rf"{DAY}[ -](?:of )?{MONTH},?[ -]{YEAR}",
    rf"{MONTH} (?:the )?{DAY},? {YEAR}",
    rf"{MONTH},? (?:of )?{YEAR}",
    r"\b(?P<month>\d\d?)/(?P<year>\d{4})\b",
    rf"\bborn (?:on )?(?:the )?{DAY} (?:of )?{MONTH}",
    rf"\bborn (?:in |on |last |this |around )*{MONTH}(?: {DAY}(?! ?(?:{TIME_UNIT}|kg|lb|\.\d)))?",
)
# What precedes a date that is not a birth date.
OTHER_EVENT = (
    r"\b(?:adopted|got|rescued|found|since|home|gotcha|spayed|neutered|fixed|vaccinated|due"
    r"|diagnosed|weighed|booked)\b[^,.;|]*$"
)


def read_birth_date(reader: MessageReader, draft: PetDraft, today: date) -> Question | None:
    """Store a stated birth date in `draft`, or return the question that settles it."""
    for pattern in DATE_PATTERNS:
        while match := reader.consume(pattern):
            preceding_text = match.string[: match.start() + len("born")]
            cue_end = re.search(rf"{BIRTH_CUE}[^,;|]{{0,20}}$", preceding_text, re.IGNORECASE)
            if cue_end or not re.search(OTHER_EVENT, match.string[: match.start()], re.IGNORECASE):
                return set_birth_date(draft, list_possible_dates(match, today))
    return None


def list_possible_dates(match: re.Match[str], today: date) -> list[date]:
    """Return each reading of the matched date on which a living pet can have been born."""
    parts = match.groupdict()
    if "first" in parts:
        first, second = int(parts["first"]), int(parts["second"])
        months_and_days = {(first, second), (second, first)}
    else:
        month = MONTH_NUMBERS.get(parts["month"][:3].lower()) or int(parts["month"])
        months_and_days = {(month, int(parts.get("day") or 1))}
    dates = []
    for month, day in sorted(months_and_days):
        latest_year = today.year - ((month, day) > (today.month, today.day))
        year = parse_year(parts["year"], today) if "year" in parts else latest_year
        try:
            dates.append(date(year, month, day))
        except ValueError:
            continue
    earliest_date = today - relativedelta(months=MAX_AGE_MONTHS)
    return [birth_date for birth_date in dates if earliest_date <= birth_date <= today]


def parse_year(text: str, today: date) -> int:
    if text.lower().endswith("year"):
        return today.year - text.lower().startswith("last")
    year = int(text.lstrip("'"))
    return year + 2000 if year < 100 else year


def set_birth_date(draft: PetDraft, dates: list[date]) -> Question | None:
    if len(dates) == 1:
        draft.birth_date, draft.age_estimate_months = dates[0], None
        return None
    if not dates:
        text = "That birth date doesn’t look right, so I haven’t saved it. Could you check it?"
        return Question(IntakeField.AGE, text, ["Not sure"])
    labels = [f"{option:%B} {option.day}, {option.year}" for option in dates]
    text = f"Is that birth date {labels[0]} or {labels[1]}?"
    return Question(IntakeField.AGE, text, [*labels, "Not sure"])


def read_age_months(reader: MessageReader, today: date) -> float | None:
    """Return the age that is stated with a unit or a birth year. A range gives its midpoint."""
    reader.consume_all(DURATION)
    if match := reader.consume(rf"{NUMBER} ?{YEARS},? ?(?:and |& )?(\d\d?) ?(?:{MONTHS}|m\b)"):
        return float(match[1]) * 12 + int(match[2])
    for unit, factor in MONTHS_PER_UNIT.items():
        suffix = "[ -]old" if unit == DAYS else r"(?:[ -]old\b)?"
        if match := reader.consume(rf"(?:{NUMBER} ?(?:-|–|to|or|and) ?)?{NUMBER} ?{unit}{suffix}"):
            return (float(match[1] or match[2]) + float(match[2])) / 2 * factor
    if match := reader.consume(r"\b(\d\d?)m\b"):
        return float(match[1])
    if match := reader.consume(rf"(?:{BIRTH_CUE}[a-z :]{{0,20}}|^(?:in )?)((?:19|20)\d\d)\b"):
        # The middle of the birth year, or of the part of it that has passed.
        months_since_january = (today.year - int(match[1])) * 12 + today.month - 1
        return max(months_since_january - 6, months_since_january / 2)
    return None


def read_unitless_age(reader: MessageReader) -> float | None:
    """Return a number of years that a cue word introduces or that stands alone in a list."""
    number = rf"{APPROXIMATELY}{NUMBER}(?: ?(?:-|–|to|or) ?{NUMBER})?"
    reader.consume_all(COUNT)
    match = reader.consume(rf"{AGE_CUE}[ :=]+{number}") or reader.consume(
        rf"(?<![^\s,;|/(.-]){number}(?= ?(?:$|[,;|/)\n.!?-]|now\b))"
    )
    if not match:
        return None
    return (float(match[1]) + float(match[2] or match[1])) / 2


def set_age(draft: PetDraft, age_months: float) -> Question | None:
    """Store a plausible `age_months` in `draft`, or return the question that queries it."""
    if 0 <= age_months <= MAX_AGE_MONTHS:
        draft.birth_date, draft.age_estimate_months = None, round(age_months)
        return None
    text = "That age doesn’t look right, so I haven’t saved it. How many years, months or weeks?"
    return Question(IntakeField.AGE, text, ["Not sure"])
