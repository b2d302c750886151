import re
from datetime import date
from pathlib import Path
from textwrap import dedent

import pytest

from pawlantern.documents.extraction.record import extract_record
from pawlantern.documents.layout import Word, build_rows


@pytest.fixture
def today():
    return date(2027, 1, 10)


@pytest.fixture
def fixture_directory():
    return Path(__file__).parent / "fixtures"


@pytest.fixture
def read_page(today):
    """Extract a record from fixed-width text. A `confidence` makes it OCR output."""

    def extract_page(text, confidence=None):
        words = [
            Word(match[0], 6 * match.start(), 6 * match.end(), 14 * line_index, 7, confidence)
            for line_index, line in enumerate(dedent(text).splitlines())
            for match in re.finditer(r"\S+", line)
        ]
        return extract_record(build_rows(words, 0), today)

    return extract_page


@pytest.fixture
def read_doses(read_page):
    def describe_doses(text):
        return [f"{v.name} {v.given_on} {v.due_on}" for v in read_page(text).vaccines]

    return describe_doses


@pytest.fixture
def read_allergies(read_page):
    return lambda *arguments: [allergy.name for allergy in read_page(*arguments).allergies]
