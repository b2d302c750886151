"""Reads a vaccination card that has one column for each vaccine."""

from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention, DateRole
from pawlantern.documents.extraction.patterns import clean_name, is_check_mark, iterate_column
from pawlantern.documents.extraction.vaccine_names import is_named_vaccine
from pawlantern.documents.layout import Cell, Row


def iterate_grid_doses(
    rows: Sequence[Row], mentions: Sequence[DateMention]
) -> Iterator[tuple[str, DateMention, DateMention | None]]:
    """Yield (name, date given, due date) for each check mark or dose under a vaccine's name."""
    for row_index, row in enumerate(rows):
        headers = [cell for cell in row.cells[1:] if is_named_vaccine(cell.text)]
        if len(headers) < 2 or find_printed_dates(row.text):
            continue
        for header in headers:
            column = list(iterate_column(rows, row_index, header))
            if dose := _read_labeled_dates(column, mentions):
                yield clean_name(header.text), *dose
            for index, cell in column:
                dates = [mention for mention in mentions if mention.row_index == index]
                given = next((m for m in dates if m.role not in FUTURE_ROLES), None)
                due = next((m for m in dates if m.role in FUTURE_ROLES), None)
                if given and is_check_mark(cell):
                    yield clean_name(header.text), given, due


def _read_labeled_dates(
    column: Sequence[tuple[int, Cell]], mentions: Sequence[DateMention]
) -> tuple[DateMention, DateMention | None] | None:
    """Return (given, due) from rows that start with "Date given" and "Next due"."""
    dates: dict[DateRole, DateMention] = {}
    for index, cell in column:
        in_row = [mention for mention in mentions if mention.row_index == index]
        if mention := next((m for m in in_row if m.cell.words[0] in cell.words), None):
            dates[in_row[0].role] = mention
    given = dates.get(DateRole.GIVEN)
    return (given, dates.get(DateRole.DUE) or dates.get(DateRole.EXPIRY)) if given else None
