from datetime import date

import pytest

from pawlantern.documents.reading import DocumentType, ReviewReason, Vaccine

INVOICE = """
    Oak Animal Hospital
    Invoice date: 14 March 2026
    Description          Qty     Price     Total
    DHPP Vaccine         1       $36.50    $36.50
    Rabies Titer         2       $10.00    $20.00
    Senior discount                        -$5.00
    Total                                  $51.50
    Reminders            Due
    Rabies 3 Year        22 July 2027
    Distemper/Parvo      14 March 2029
"""


def test_items_are_the_charges_with_their_line_totals(read_page):
    items = [(item.name, item.value) for item in read_page(INVOICE).items]
    assert items == [("DHPP Vaccine", "36.50"), ("Rabies Titer", "20.00")]


def test_billed_vaccine_takes_the_due_date_of_its_reminder(read_page):
    assert read_page(INVOICE).vaccines == (
        Vaccine(name="DHPP Vaccine", given_on=date(2026, 3, 14), due_on=date(2029, 3, 14)),
    )


def test_lines_that_add_up_are_not_marked(read_page):
    assert {item.review_reason for item in read_page(INVOICE, confidence=95).items} == {None}


def test_lines_that_do_not_add_up_are_marked(read_page):
    reading = read_page(INVOICE.replace("$20.00", "$28.00"), confidence=95)
    assert {item.review_reason for item in reading.items} == {ReviewReason.DISAGREES_WITH_TOTAL}


@pytest.mark.parametrize(
    ("clue", "printed", "expected"),
    [
        ("", "$1,040.00", "USD"),
        ("", "1.040,00 €", "EUR"),
        ("", "£1040.00", "GBP"),
        ("Yarrow VIC 3999", "$1,040.00", "AUD"),
    ],
)
def test_amount_has_a_decimal_point_and_a_currency_code(read_page, clue, printed, expected):
    (item,) = read_page(f"Oak Vets invoice\n{clue}\nDental     {printed}").items
    assert (item.value, item.unit) == ("1040.00", expected)


def test_estimate_gives_no_vaccines(read_page):
    assert read_page(f"    Estimate{INVOICE}").vaccines == ()


def test_grocery_receipt_is_not_an_invoice(read_page):
    reading = read_page("Fernley's Market\nHOT DOG BUNS     2.99\nTOTAL            2.99")
    assert (reading.type, reading.items) == (DocumentType.OTHER, ())


def test_payment_by_an_unknown_method_is_not_a_charge(read_page):
    reading = read_page(
        "Oak Vets receipt\nExam     5.00\nNails     3.00\nTotal     8.00\nTwint     8.00"
    )
    assert [item.name for item in reading.items] == ["Exam", "Nails"]


def test_due_date_in_a_note_belongs_to_the_line_above(read_page):
    reading = read_page("""
        Oak Vets invoice     Date: 2026-05-12
        Rabies Vaccine       $64.00
        Lot 18821, next due 2029-05-12
    """)
    assert reading.vaccines[0].due_on == date(2029, 5, 12)


def test_discharge_note_that_mentions_a_price_is_not_an_invoice(read_page):
    reading = read_page("Discharge Summary\nPatient: Koda\nThe recheck costs $240.00.")
    assert reading.type is DocumentType.OTHER


def test_running_balance_is_not_the_line_total(read_page):
    reading = read_page("""
        Oak Vets
        Transaction     Debit      Balance
        Exam            165.00     165.00
        Injection       48.20      213.20
    """)
    assert [item.value for item in reading.items] == ["165.00", "48.20"]
