"""Splits each table row or sentence into entries, where its pattern of names and dates repeats."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import groupby

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention
from pawlantern.documents.extraction.paragraphs import iterate_sentence_spans
from pawlantern.documents.extraction.patterns import (
    find_cell_in_column,
)
from pawlantern.documents.extraction.vaccine_mentions import Status, VaccineMention
from pawlantern.documents.extraction.vaccine_names import (
    has_brand,
    identify_diseases,
)
from pawlantern.documents.layout import Row

_Token = VaccineMention | DateMention


@dataclass(eq=False)
class Entry:
    """One or more names that share their dates."""

    names: list[VaccineMention] = field(default_factory=list)
    dates: list[DateMention] = field(default_factory=list)

    @property
    def head(self) -> VaccineMention:
        return self.names[0]

    @property
    def dose_dates(self) -> list[DateMention]:
        return [mention for mention in self.dates if mention.role not in FUTURE_ROLES]

    @property
    def is_undated(self) -> bool:
        """True for a listed or reported vaccine that still needs the date of its dose."""
        is_dose = any(name.status in (Status.GIVEN, Status.LISTED) for name in self.names)
        return is_dose and not self.dose_dates


def build_entries(
    rows: Sequence[Row], names: Sequence[VaccineMention], dates: Sequence[DateMention]
) -> tuple[list[Entry], list[DateMention]]:
    """Return the entries, and the dates whose row or sentence has no name."""
    entries: list[Entry] = []
    loose_dates: list[DateMention] = []
    for tokens in _iterate_sentences(rows, [*names, *dates]):
        if any(isinstance(token, VaccineMention) for token in tokens):
            entries += _split_sentence(rows, tokens)
        else:
            loose_dates += [token for token in tokens if isinstance(token, DateMention)]
    return _merge_descriptions(rows, entries), loose_dates


def get_position(token: _Token) -> tuple[int, int]:
    return token.row_index, token.offset


def _iterate_sentences(rows: Sequence[Row], tokens: Sequence[_Token]) -> Iterator[list[_Token]]:
    for row_index, group in groupby(sorted(tokens, key=get_position), lambda t: t.row_index):
        row, in_row = rows[row_index], list(group)
        # A full stop in a table's cell, as in "H. Pell", does not end the row.
        spans = iterate_sentence_spans(row.text) if len(row.cells) < 3 else [(0, len(row.text))]
        for start, end in spans:
            yield [token for token in in_row if start <= token.offset < end]


def _split_sentence(rows: Sequence[Row], tokens: Sequence[_Token]) -> list[Entry]:
    first, last = tokens[0], tokens[-1]
    # In a written list of reminders, a leading date belongs to a treatment that has no mention.
    is_list = isinstance(last, DateMention) and is_same_cell(rows, first, last)
    is_date_first = isinstance(first, DateMention) and not (is_list and first.role in FUTURE_ROLES)
    dates = [token for token in tokens if isinstance(token, DateMention)]
    entries = [Entry()]
    for previous, token in zip([None, *tokens], tokens, strict=False):
        entry = entries[-1]
        if isinstance(token, DateMention):
            is_repeat = any(mention.role is token.role for mention in entry.dates[:1])
            has_name_after = any(
                isinstance(t, VaccineMention) for t in tokens[tokens.index(token) :]
            )
            if not has_name_after and _starts_other_table(rows, entry, token):
                break
            if is_date_first and entry.names and is_repeat and has_name_after:
                entries.append(Entry())
            entries[-1].dates.append(token)
        elif not entry.names:
            entry.names.append(token)
            entry.dates = entry.dates if is_date_first else []
        elif isinstance(previous, DateMention):
            # "On 3 May she had DHPP (due ...) and Lyme (due ...)" gives its first date to both.
            leading = [m for m in entry.dose_dates if m.offset < entry.head.offset]
            if not _is_description(rows, entry.names[-1], token, tokens):
                entries.append(Entry([token], leading))
        elif _is_description(rows, entry.names[-1], token, tokens):
            continue
        elif is_same_cell(rows, entry.head, token) or _shares_row_dates(rows, token, dates):
            entry.names.append(token)
        else:
            entries.append(Entry([token]))
    return entries


def _starts_other_table(rows: Sequence[Row], entry: Entry, mention: DateMention) -> bool:
    """Tell whether a column repeats after another treatment's name, in a table alongside."""
    is_repeat = mention.label.is_column_header and any(
        m.label == mention.label for m in entry.dates
    )
    between = (
        rows[mention.row_index].text[entry.dates[-1].offset : mention.offset] if is_repeat else ""
    )
    return len(entry.dates) > 1 and bool(re.search(r"  [A-Za-z]{4}", between))


def _shares_row_dates(
    rows: Sequence[Row], name: VaccineMention, dates: Sequence[DateMention]
) -> bool:
    """A date in the cell of `name` is its alone, as in the second of two lists side by side."""
    later = (mention for mention in dates if mention.offset > name.offset)
    return bool(dates) and not any(is_same_cell(rows, name, mention) for mention in later)


def is_same_cell(rows: Sequence[Row], first: _Token, second: _Token) -> bool:
    return "  " not in rows[first.row_index].text[first.offset : second.offset]


def _is_description(
    rows: Sequence[Row], name: VaccineMention, other: VaccineMention, tokens: Sequence[_Token]
) -> bool:
    """Tell whether `other` is the brand or the diseases of `name`, in another cell of its row."""
    names = [token for token in tokens if isinstance(token, VaccineMention)]
    is_pair = len(names) == 2 and name.name != other.name and not is_same_cell(rows, name, other)
    return is_pair and _may_be_same_vaccine(name, other)


def _may_be_same_vaccine(first: VaccineMention, second: VaccineMention) -> bool:
    diseases = identify_diseases(first.name), identify_diseases(second.name)
    is_excluded = Status.EXCLUDED in (first.status, second.status)
    return not is_excluded and (bool(diseases[0] & diseases[1]) or not all(diseases))


def _merge_descriptions(rows: Sequence[Row], entries: Sequence[Entry]) -> list[Entry]:
    """Merge a second line, such as "Imrab 3" under "Rabies", into the entry that it describes."""
    merged: list[Entry] = []
    for entry in entries:
        above = next((e for e in reversed(merged) if _is_second_line(rows, e, entry)), None)
        if above:
            above.dates += entry.dates
        else:
            merged.append(entry)
    return merged


def _is_second_line(rows: Sequence[Row], above: Entry, entry: Entry) -> bool:
    first, second = above.head, entry.head
    between = rows[first.row_index + 1 : second.row_index]
    if not 0 < second.row_index - first.row_index <= 2 or (above.dates and entry.dose_dates):
        return False
    if any(
        find_printed_dates(row.text) and row.cells[0].left < first.cell.right for row in between
    ):
        return False
    line = find_cell_in_column(rows[second.row_index], second.cell) or second.cell
    is_below = line.shares_column(first.cell) or ":" in rows[second.row_index].text
    is_sibling = (
        first.cell.measure_offset(second.cell) < first.cell.height
        and second.cell.height > 0.9 * first.cell.height
        and has_brand(first.name) == has_brand(second.name)
        and bool(above.dates) == bool(entry.dates)
        and not line.text.startswith("(")
    )
    is_same = _may_be_same_vaccine(first, second) and second.status is not Status.MENTIONED
    return is_below and is_same and not is_sibling and first.status is Status.LISTED
