from datetime import date

import pytest

from pawlantern.documents.reading import ReviewReason


@pytest.mark.parametrize(
    "printed",
    [
        "2026-03-14",
        "14/03/2026",
        "3/14/26",
        "14.03.2026",
        "14-Mar-26",
        "March 14th, 2026",
        "14 mrt 2026",
    ],
)
def test_date_format_is_read(read_page, printed):
    assert read_page(f"Oak Vets\nDate: {printed}").record_date == date(2026, 3, 14)


@pytest.mark.parametrize(
    ("clue", "expected"),
    [
        ("Eastvale, OH 44099", date(2026, 3, 4)),
        ("Ashcombe GL99 2RB", date(2026, 4, 3)),
        ("Yarrow VIC 3999", date(2026, 4, 3)),
        ("Born: 25/12/2020", date(2026, 4, 3)),
        ("Dates are DD/MM/YYYY", date(2026, 4, 3)),
    ],
)
def test_rest_of_the_document_settles_day_and_month(read_page, clue, expected):
    reading = read_page(f"Oak Vets\n{clue}\nDate: 03/04/2026")
    assert (reading.record_date, reading.record_date_review_reason) == (expected, None)


def test_ambiguous_date_is_marked_for_review(read_page):
    reading = read_page("Oak Vets\nDate: 03/04/2026")
    assert reading.record_date_review_reason is ReviewReason.AMBIGUOUS_DATE


@pytest.mark.parametrize("label", ["Date of birth", "Printed", "Payment due", "Next visit"])
def test_other_date_is_not_the_record_date(read_page, label):
    assert read_page(f"Oak Vets\n{label}: 14 March 2026").record_date is None


def test_collection_date_is_preferred_to_the_report_date(read_page):
    reading = read_page("""
        Oak Vets
        Reported         Collected
        18 Feb 2026      16 Feb 2026
    """)
    assert reading.record_date == date(2026, 2, 16)


def test_future_date_is_not_the_record_date(read_page):
    assert read_page("Oak Vets\nDate: 14 March 2031").record_date is None


def test_practice_name_does_not_label_the_date_below_it(read_page):
    reading = read_page("Oak Veterinary Surgery\n18 May 2026\nAlfie was examined on 14 May 2026.")
    assert reading.record_date == date(2026, 5, 14)


@pytest.mark.parametrize(
    "other",
    [
        "Please book an appointment for 28 March 2026.",
        "She was first seen by her own vet on 2 March 2026.",
        "Sample received: 15 March 2026",
    ],
)
def test_another_event_does_not_outrank_the_plain_date(read_page, other):
    assert read_page(f"Oak Vets\nDate: 14 March 2026\n{other}").record_date == date(2026, 3, 14)


@pytest.mark.parametrize("misread", ["3(14(26", "03/14,2026", "Mar l4, 2026", "14 Mar 2O26"])
def test_misread_character_in_a_date_is_repaired(read_page, misread):
    assert read_page(f"Oak Vets\nDate: {misread}").record_date == date(2026, 3, 14)
