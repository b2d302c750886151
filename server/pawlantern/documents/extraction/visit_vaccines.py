"""Finds the doses that an invoice charges or visit notes report, and their reminders."""

import re
from collections.abc import Iterator, Sequence

from rapidfuzz import fuzz, utils

from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention, DateRole
from pawlantern.documents.extraction.invoices import InvoiceLine
from pawlantern.documents.extraction.patterns import (
    compile_words,
    count_letters,
)
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    identify_diseases,
    is_named_vaccine,
    is_not_a_dose,
    parse_vaccine_name,
)
from pawlantern.documents.extraction.vaccines import SKIPPED_ROLES, build_vaccine
from pawlantern.documents.layout import Row
from pawlantern.documents.reading import Vaccine

_GIVEN_WORDS = compile_words(r"given|administered|received|gave|vaccinated|boostered")
_NOT_GIVEN_WORDS = compile_words(r"due|not|will|should|next|last|previous\w*|up to date|if")
_GIVEN_HEADING = re.compile(r"(?i)\w+ (?:given|administered)(?: today| this visit)?:?")
_NO_CHARGE = compile_words(r"included|incl\.?|no charge|n/c|free")
_MIN_NAME_SIMILARITY = 85


def find_billed_vaccines(
    rows: Sequence[Row],
    mentions: Sequence[DateMention],
    lines: Sequence[InvoiceLine],
    visit: DateMention,
) -> list[Vaccine]:
    """Return the vaccines that an invoice charges or includes, with their due dates."""
    vaccines = []
    for line in lines:
        name = line.item.name
        is_generic = VACCINE_WORDS.search(name) and not re.search(
            r"(?i)^(?:pre|consult\w* vacc|vaccin\w+ (?:exam|cons))", name
        )
        if is_named_vaccine(name) or (is_generic and not is_not_a_dose(name)):
            line_dates = (m for m in mentions if m.row_index == line.row_index)
            given = next((m for m in line_dates if m.role not in FUTURE_ROLES), visit)
            due = _find_reminder(rows, mentions, name, given) or _find_note(rows, mentions, line)
            vaccines.append(build_vaccine(name, given, due))
    for row in rows:
        included = parse_vaccine_name(row.text.replace("  ", "|"))
        if included and _NO_CHARGE.fullmatch(row.cells[-1].text):
            due = _find_reminder(rows, mentions, included, visit)
            vaccines.append(build_vaccine(included, visit, due))
    return vaccines


def find_narrated_vaccines(
    rows: Sequence[Row], mentions: Sequence[DateMention], visit: DateMention
) -> list[Vaccine]:
    """Return the doses that visit notes report with no date, as in "Rabies given today"."""
    phrases = (p for text in _iterate_dose_reports(rows) for p in re.split(r",| and ", text))
    return [
        build_vaccine(name, visit, _find_reminder(rows, mentions, name, visit))
        for name in dict.fromkeys(filter(None, map(parse_vaccine_name, phrases)))
    ]


def _iterate_dose_reports(rows: Sequence[Row]) -> Iterator[str]:
    """Yield the sentences that report a dose, and the list under a heading that does."""
    is_in_list = False
    for row in rows:
        is_in_list = is_in_list and is_named_vaccine(row.text)
        for sentence in re.split(r"[.;]\s|, (?=next|due)", row.text):
            is_given = is_in_list or _GIVEN_WORDS.search(sentence)
            if is_given and not _NOT_GIVEN_WORDS.search(sentence):
                yield sentence
                is_in_list = is_in_list or bool(_GIVEN_HEADING.fullmatch(sentence))
            else:
                is_in_list = False


def _find_note(
    rows: Sequence[Row], mentions: Sequence[DateMention], line: InvoiceLine
) -> DateMention | None:
    """Return the due date in a note under an invoice line, if it names no other treatment."""
    for mention in mentions:
        row = rows[mention.row_index]
        is_note = mention.row_index == line.row_index + 1 and len(row.cells) == 1
        if is_note and mention.role is DateRole.DUE and not identify_diseases(row.text):
            return mention
    return None


def _find_reminder(
    rows: Sequence[Row], mentions: Sequence[DateMention], name: str, given: DateMention
) -> DateMention | None:
    """Return the later date printed for the same vaccine, else for "the next vaccination"."""
    diseases = identify_diseases(name)
    generic = None
    for mention in mentions:
        if mention.value <= given.value or mention.role in SKIPPED_ROLES:
            continue
        text = _get_reminder_text(rows, mentions, mention)
        if is_not_a_dose(text):
            continue
        similarity = fuzz.partial_ratio(name, text, processor=utils.default_process)
        named = identify_diseases(text)
        if diseases & named or (
            not named and count_letters(text) > 8 and similarity >= _MIN_NAME_SIMILARITY
        ):
            return mention
        if VACCINE_WORDS.search(text) and not named:
            generic = generic or mention
    return generic


def _get_reminder_text(
    rows: Sequence[Row], mentions: Sequence[DateMention], mention: DateMention
) -> str:
    """Return the words that belong to a date, in a row that may list several reminders."""
    words = [word for cell in rows[mention.row_index].cells for word in cell.words]
    edges = [m.cell.left for m in mentions if m.row_index == mention.row_index]
    left = mention.cell.left
    if len(edges) == 1:
        before, printed, after = rows[mention.row_index].text.partition(mention.cell.text)
        return before + printed + ("" if printed.endswith(".") else after.split(". ")[0])
    if words[0].left == edges[0]:
        end = min((edge for edge in edges if edge > left), default=float("inf"))
        return " ".join(word.text for word in words if left <= word.left < end)
    start = max((edge for edge in edges if edge < left), default=float("-inf"))
    text = " ".join(word.text for word in words if start < word.left < left)
    # A row of "Rabies | last given | due" has one name for both dates.
    return text if count_letters(text) else rows[mention.row_index].text
