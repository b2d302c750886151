"""Reads a vaccination card that has one column for each vaccine and one row for each visit."""

from collections.abc import Iterator, Sequence

from pawlantern.documents.extraction.date_formats import find_printed_dates
from pawlantern.documents.extraction.dates import FUTURE_ROLES, DateMention
from pawlantern.documents.extraction.patterns import clean_name, is_check_mark, iterate_column
from pawlantern.documents.extraction.vaccine_names import is_named_vaccine
from pawlantern.documents.layout import Row


def iterate_grid_doses(
    rows: Sequence[Row], mentions: Sequence[DateMention]
) -> Iterator[tuple[str, DateMention, DateMention | None]]:
    """Yield (name, date given, due date) for each check mark under a vaccine's name."""
    for row_index, row in enumerate(rows):
        headers = [cell for cell in row.cells[1:] if is_named_vaccine(cell.text)]
        if len(headers) < 2 or find_printed_dates(row.text):
            continue
        for header in headers:
            for index, cell in iterate_column(rows, row_index, header):
                dates = [mention for mention in mentions if mention.row_index == index]
                given = next((m for m in dates if m.role not in FUTURE_ROLES), None)
                due = next((m for m in dates if m.role in FUTURE_ROLES), None)
                if given and is_check_mark(cell):
                    yield clean_name(header.text), given, due
