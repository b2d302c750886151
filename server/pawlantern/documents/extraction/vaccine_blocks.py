"""Gives a date with no name in its row to the entry beside or above it, or leaves it shared."""

import re
from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise

from pawlantern.documents.extraction.date_labels import DateRole, classify_label
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention
from pawlantern.documents.extraction.patterns import (
    count_letters,
    ends_with_amount,
    find_cell_in_column,
    measure_gap,
    measure_row_gap,
)
from pawlantern.documents.extraction.vaccine_entries import Entry, get_position, is_same_cell
from pawlantern.documents.extraction.vaccine_mentions import Status
from pawlantern.documents.extraction.vaccine_names import (
    VACCINE_WORDS,
)
from pawlantern.documents.layout import Row

# Distances are multiples of the height of a capital letter.
_MAX_BESIDE_DISTANCE = 2.6
_MAX_HALF_LINE_DISTANCE = 1.5
_DISTANCE_TOLERANCE = 0.3
_MAX_BLOCK_GAP = 6.5
_MAX_BLOCK_ROW_COUNT = 9

_BATCH = re.compile(r"(?i)\b(?:lot|batch|exp|serial)|[a-z]\d{3}|^\(|^\W*\w{0,2}\W*$")
_DITTO = re.compile(r"(?i)[\"”“〃]|''|ditto|same|as above")


def attach_loose_dates(
    rows: Sequence[Row],
    entries: Sequence[Entry],
    loose_dates: Sequence[DateMention],
    dates: Sequence[DateMention],
) -> list[DateMention]:
    """Add each of `loose_dates` to its entry, and return those that belong to no single one."""
    remaining = [mention for mention in loose_dates if not _attach_beside(rows, entries, mention)]
    shared = _find_shared_dates(rows, entries, remaining)
    for mention in (mention for mention in remaining if mention not in shared):
        owner = _find_entry_above(rows, entries, mention, dates)
        (owner.dates if owner else shared).append(mention)
    _fill_date_column(rows, entries)
    return sorted(shared, key=get_position)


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
    max_distance = (
        _MAX_BESIDE_DISTANCE if mention.label.is_column_header else _MAX_HALF_LINE_DISTANCE
    )
    if nearest >= max_distance or not (mention.label.is_column_header or is_bare):
        return False
    # A date halfway between two names is in a cell that spans both.
    owners = [
        entry for entry, distance in distances.items() if distance < nearest + _DISTANCE_TOLERANCE
    ]
    if len({entry.head.row_index for entry in owners}) < len(owners):
        return False
    for entry in owners if nearest < _MAX_HALF_LINE_DISTANCE else owners[:1]:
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
            incomplete = [e for e in entries if e.head.status in (Status.GIVEN, Status.LISTED)]
            incomplete = [
                e for e in incomplete if all(m.role not in (role, DateRole.EXPIRY) for m in e.dates)
            ]
        else:
            incomplete = [entry for entry in entries if entry.is_undated]
        if not incomplete:
            continue
        first, last = incomplete[0].head, incomplete[-1].head
        before = [m for m in group if get_position(m) < get_position(first)]
        after = [m for m in group if get_position(m) > get_position(last)]
        if len(group) == 1 and after and first.row_index < last.row_index < after[0].row_index:
            is_indented = rows[after[0].row_index].cells[0].left > last.cell.left + last.cell.height
            shared += [] if is_indented and after[0].row_index == last.row_index + 1 else group
        elif before and role not in FUTURE_ROLES:
            gap = abs(measure_gap(before[-1].cell, first.cell))
            if not after or gap < abs(measure_gap(last.cell, after[0].cell)) - _DISTANCE_TOLERANCE:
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
    if len(cards) > 1 and not is_same_cell(rows, cards[0].head, entry.head):
        in_row = [m for m in dates if m.row_index == mention.row_index and m.role is mention.role]
        reached = [card for card in cards if card.head.cell.left < mention.cell.right]
        is_full_row = len(in_row) == len(cards)
        entry = cards[in_row.index(mention)] if is_full_row else (reached or cards[:1])[-1]
    start = max([entry.head.row_index, *(other.row_index for other in entry.dates)])
    gaps = [measure_row_gap(rows, index) for index in range(start + 1, mention.row_index + 1)]
    if len(gaps) > _MAX_BLOCK_ROW_COUNT or any(gap > _MAX_BLOCK_GAP for gap in gaps):
        return None
    if any(ends_with_amount(row) for row in rows[start + 1 : mention.row_index]):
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
