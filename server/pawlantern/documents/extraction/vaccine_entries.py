"""Associates each date with the treatments that it belongs to, by order and position alone.

A table row or a sentence is split into entries where its pattern of names and dates repeats. A
date with no name in its row then goes to the entry beside or above it, or remains shared.
"""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import groupby, pairwise

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.date_labels import DateRole, classify_label
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention
from pawlantern.documents.extraction.paragraphs import iterate_sentence_spans
from pawlantern.documents.extraction.patterns import (
    count_letters,
    find_cell_in_column,
    measure_gap,
    measure_row_gap,
)
from pawlantern.documents.extraction.vaccine_mentions import Status, VaccineMention
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
    has_brand,
    identify_diseases,
)
from pawlantern.documents.layout import Row

# Distances are multiples of the height of a capital letter.
_MAX_BESIDE_DISTANCE = 2.6
_MAX_BLOCK_GAP = 6.5
_MAX_BLOCK_ROW_COUNT = 9

_BATCH = re.compile(r"(?i)\b(?:lot|batch|exp|serial)|[a-z]\d{3}|^\(|^\W*\w{0,2}\W*$")

_DITTO = re.compile(r"(?i)[\"”“〃]|''|ditto|same|as above")
_AMOUNT = re.compile(r"  \W?[\d,]+\.\d\d$")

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
    """Return the entries, and the dates that belong to no single one of them."""
    entries: list[Entry] = []
    loose_dates: list[DateMention] = []
    for tokens in _iterate_sentences(rows, [*names, *dates]):
        if any(isinstance(token, VaccineMention) for token in tokens):
            entries += _split_sentence(rows, tokens)
        else:
            loose_dates += [token for token in tokens if isinstance(token, DateMention)]
    entries = _merge_descriptions(rows, entries)
    loose_dates = [mention for mention in loose_dates if not _attach_beside(rows, entries, mention)]
    shared = _find_shared_dates(rows, entries, loose_dates)
    for mention in loose_dates:
        owner = None if mention in shared else _find_entry_above(rows, entries, mention, dates)
        (owner.dates if owner else shared).append(mention)
    _fill_date_column(rows, entries)
    return entries, sorted(set(shared), key=get_position)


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
    is_list = isinstance(last, DateMention) and _is_same_cell(rows, first, last)
    is_date_first = isinstance(first, DateMention) and not (is_list and first.role in FUTURE_ROLES)
    has_dates = any(isinstance(token, DateMention) for token in tokens)
    entries = [Entry()]
    for previous, token in zip([None, *tokens], tokens, strict=False):
        entry = entries[-1]
        if isinstance(token, DateMention):
            is_repeat = any(mention.role is token.role for mention in entry.dates[:1])
            has_name_after = any(
                isinstance(t, VaccineMention) for t in tokens[tokens.index(token) :]
            )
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
        elif has_dates or _is_same_cell(rows, entry.head, token):
            entry.names.append(token)
        else:
            entries.append(Entry([token]))
    return entries


def _is_same_cell(rows: Sequence[Row], first: _Token, second: _Token) -> bool:
    return "  " not in rows[first.row_index].text[first.offset : second.offset]


def _is_description(
    rows: Sequence[Row], name: VaccineMention, other: VaccineMention, tokens: Sequence[_Token]
) -> bool:
    """Tell whether `other` is the brand or the diseases of `name`, in another cell of its row."""
    names = [token for token in tokens if isinstance(token, VaccineMention)]
    is_pair = len(names) == 2 and name.name != other.name and not _is_same_cell(rows, name, other)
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


def _attach_beside(rows: Sequence[Row], entries: Sequence[Entry], mention: DateMention) -> bool:
    """Attach a table's date that a sticker, handwriting or a wrapped cell sets off its row."""
    row = rows[mention.row_index]
    is_bare = mention.role is DateRole.UNLABELED and mention.cell in row.cells
    distances = {
        entry: abs(measure_gap(entry.head.cell, mention.cell))
        for entry in entries
        if rows[entry.head.row_index].page_index == row.page_index
        and not any(
            entry.head.cell.shares_column(cell) and not _BATCH.search(cell.text)
            for cell in row.cells
        )
        and not any(other.cell.shares_column(mention.cell) for other in entry.dates)
    }
    nearest = min(distances.values(), default=_MAX_BESIDE_DISTANCE)
    max_distance = _MAX_BESIDE_DISTANCE if mention.label.is_column_header else 1.3
    if nearest >= max_distance or not (mention.label.is_column_header or is_bare):
        return False
    # A date halfway between two names is in a cell that spans both.
    owners = [entry for entry, distance in distances.items() if distance < nearest + 0.3]
    if len({entry.head.row_index for entry in owners}) < len(owners):
        return False
    for entry in owners if nearest < 1.6 else owners[:1]:
        entry.dates.append(mention)
    return True


def _find_shared_dates(
    rows: Sequence[Row], entries: Sequence[Entry], loose_dates: Sequence[DateMention]
) -> list[DateMention]:
    """Return the dates that head the names after them, or that follow a whole list of names."""
    shared: list[DateMention] = []
    groups: dict[tuple[DateRole, str], list[DateMention]] = defaultdict(list)
    for mention in loose_dates:
        # "Date" can label both the letter and each dose, but seldom in the same way.
        text = mention.label.text if mention.role is DateRole.PLAIN else ""
        groups[mention.role, text].append(mention)
    for (role, _), group in groups.items():
        if role in FUTURE_ROLES:
            needy = [e for e in entries if e.head.status in (Status.GIVEN, Status.LISTED)]
            needy = [
                e for e in needy if all(m.role not in (role, DateRole.EXPIRY) for m in e.dates)
            ]
        else:
            needy = [entry for entry in entries if entry.is_undated]
        if not needy:
            continue
        first, last = needy[0].head, needy[-1].head
        before = [m for m in group if get_position(m) < get_position(first)]
        after = [m for m in group if get_position(m) > get_position(last)]
        if len(group) == 1 and after and first.row_index < last.row_index < after[0].row_index:
            is_indented = rows[after[0].row_index].cells[0].left > last.cell.left + last.cell.height
            shared += [] if is_indented and after[0].row_index == last.row_index + 1 else group
        elif before and role not in FUTURE_ROLES:
            gap = abs(measure_gap(before[-1].cell, first.cell))
            if not after or gap < abs(measure_gap(last.cell, after[0].cell)) - 0.3:
                shared += group
    return shared


def _find_entry_above(
    rows: Sequence[Row],
    entries: Sequence[Entry],
    mention: DateMention,
    dates: Sequence[DateMention],
) -> Entry | None:
    """Return the entry whose block, card or column holds `mention`."""
    preceding = [entry for entry in entries if get_position(entry.head) < get_position(mention)]
    if not preceding:
        return None
    entry = preceding[-1]
    cards = [e for e in preceding if e.head.row_index == entry.head.row_index]
    if len(cards) > 1 and not _is_same_cell(rows, cards[0].head, entry.head):
        in_row = [m for m in dates if m.row_index == mention.row_index and m.role is mention.role]
        reached = [card for card in cards if card.head.cell.left < mention.cell.right]
        is_full_row = len(in_row) == len(cards)
        entry = cards[in_row.index(mention)] if is_full_row else (reached or cards[:1])[-1]
    start = max([entry.head.row_index, *(other.row_index for other in entry.dates)])
    gaps = [measure_row_gap(rows, index) for index in range(start + 1, mention.row_index + 1)]
    if len(gaps) > _MAX_BLOCK_ROW_COUNT or any(gap > _MAX_BLOCK_GAP for gap in gaps):
        return None
    if any(_AMOUNT.search(row.text) for row in rows[start + 1 : mention.row_index]):
        return None
    return entry if _continues_entry(rows, entry, mention) else None


def _continues_entry(rows: Sequence[Row], entry: Entry, mention: DateMention) -> bool:
    row = rows[mention.row_index]
    is_table = any(
        other.row_index == entry.head.row_index or other.label.is_column_header
        for other in entry.dates
    )
    name = find_cell_in_column(row, entry.head.cell)
    has_text = name and count_letters(name.text) > 3 and not re.search(r"\d", name.text)
    if is_table and name and has_text and classify_label(name.text) in (None, DateRole.VISIT):
        # The row has a name of its own, for a treatment that is not a known vaccine.
        return False
    if entry.head.status is Status.EXCLUDED:
        return not (is_table or VACCINE_WORDS.search(row.text))
    if entry.head.status is Status.MENTIONED and not entry.dose_dates:
        is_own_due_date = mention.role in FUTURE_ROLES and not VACCINE_WORDS.search(row.text)
        return mention.role is DateRole.GIVEN or (is_own_due_date and not entry.dates)
    same_role = [other for other in entry.dates if other.role is mention.role]
    if same_role and mention.role is not DateRole.LOT_EXPIRY:
        return any(
            other.cell.shares_column(mention.cell) or other.row_index == mention.row_index
            for other in same_role
        )
    return not entry.dose_dates or mention.role not in (DateRole.PLAIN, DateRole.VISIT)


def _fill_date_column(rows: Sequence[Row], entries: Sequence[Entry]) -> None:
    """Repeat a table's date for a row with a ditto mark, or with a blank first column."""
    for above, entry in pairwise(entries):
        row = rows[entry.head.row_index]
        if not entry.is_undated or entry.head.row_index - above.head.row_index > 2:
            continue
        for given in above.dose_dates[-1:]:
            is_first_column = given.offset == 0 and len(rows[given.row_index].cells) > 1
            is_later = all(mention.value > given.value for mention in entry.dates)
            is_blank = is_first_column and given.cell.right < row.cells[0].left
            mark = find_cell_in_column(row, given.cell)
            if is_later and (is_blank or (mark and _DITTO.fullmatch(mark.text))):
                entry.dates += [given] if entry.dates else above.dates
