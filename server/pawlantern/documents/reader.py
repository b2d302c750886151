"""Entry points for reading a file. They block for seconds, and import OpenCV."""

import re
from collections.abc import Sequence
from datetime import date
from itertools import groupby
from pathlib import Path

from pawlantern.documents.errors import DocumentError, FailureCause
from pawlantern.documents.extraction.record import extract_record
from pawlantern.documents.files import count_pages, is_pdf, load_page_image
from pawlantern.documents.layout import Row, Word, build_rows, join_text
from pawlantern.documents.ocr.page_reader import is_blank, read_image_words
from pawlantern.documents.pdf_text import read_pdf_words
from pawlantern.documents.reading import DocumentReading, DocumentType, Vaccine

_MAX_PHOTO_SIDE = 3000
_SCANNED_PAGE_SIDE = 2400
_MIN_CLEAR_WORD_COUNT = 4


def read_document(*paths: Path, today: date) -> DocumentReading:
    """Read the fields of one record from the pages of `paths`, in order.

    A date after `today` is never taken as the record's date. Raises `DocumentError` for an
    unreadable file.
    """
    rows = read_rows(*paths)
    if not rows:
        return DocumentReading(type=DocumentType.OTHER, title="Photo", has_text=False)
    reading = extract_record(rows, today)
    is_one_page = rows[0].page_index == rows[-1].page_index
    return reading if is_one_page else _add_findings_of_other_documents(reading, rows, today)


def _add_findings_of_other_documents(
    reading: DocumentReading, rows: Sequence[Row], today: date
) -> DocumentReading:
    """Add the allergies and vaccines of each page that is another kind of document by itself."""
    allergies = {allergy.name: allergy for allergy in reading.allergies}
    vaccines: list[Vaccine] = []
    for _, page_rows in groupby(rows, key=lambda row: row.page_index):
        page = extract_record(list(page_rows), today)
        if page.title != reading.title:
            allergies |= {a.name: a for a in page.allergies if a.name not in allergies}
            # Without its title, the second page of an estimate reads as an invoice.
            is_given = reading.title != "Estimate" or page.type is DocumentType.VACCINE
            vaccines += page.vaccines if is_given else ()
    findings = {"allergies": allergies.values(), "vaccines": reading.vaccines or vaccines}
    return reading.model_copy(update={name: tuple(found) for name, found in findings.items()})


def read_text(path: Path) -> str:
    """Return a file's text, one printed line a line, or "" for a picture with no text.

    Raises `DocumentError` for an unreadable file.
    """
    return join_text(read_rows(path))


def read_rows(*paths: Path) -> list[Row]:
    """Return the rows of every page, from its text layer if it has one and else by OCR."""
    rows: list[Row] = []
    has_picture = False
    pages = [(path, page_index) for path in paths for page_index in range(count_pages(path))]
    for document_page_index, (path, page_index) in enumerate(pages):
        has_text_layer = is_pdf(path)
        max_side = _SCANNED_PAGE_SIDE if has_text_layer else _MAX_PHOTO_SIDE
        words = read_pdf_words(path, page_index) if has_text_layer else None
        if words is None:
            image = load_page_image(path, page_index, max_side, "L")
            words = read_image_words(image)
            if not _contains_text(words):
                has_picture = has_picture or not is_blank(image)
                continue
        rows += build_rows(words, document_page_index)
    if not rows and not has_picture:
        raise DocumentError(FailureCause.BLANK, "no page contains text or a picture")
    return rows


def _contains_text(words: Sequence[Word]) -> bool:
    """Tell real text from the short, low-confidence words that OCR finds in fur and grass."""
    clear_words = [
        word for word in words if (word.confidence or 0) > 80 and re.search(r"\w{4}", word.text)
    ]
    return len(clear_words) >= _MIN_CLEAR_WORD_COUNT
