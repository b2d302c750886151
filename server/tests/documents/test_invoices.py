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


@pytest.fixture
def read_charges(read_page):
    def read_names(*rows):
        table = [("Description", "Qty", "Total"), ("Exam", "1", "$50.00"), *rows]
        lines = (f"{name:36}{quantity:8}{amount}" for name, quantity, amount in table)
        return [item.name for item in read_page("Oak Vets invoice\n" + "\n".join(lines)).items]

    return read_names


@pytest.mark.parametrize(
    "name", ["Total Health Profile", "Natural Balance 24 lb", "Credit Card Processing Fee"]
)
def test_charge_may_have_a_summary_word_in_its_name(read_charges, name):
    assert read_charges((name, "1", "$9.00")) == ["Exam", name]


def test_charge_may_be_an_abbreviated_test(read_charges):
    assert read_charges(("T4", "1", "$9.00")) == ["Exam", "T4"]


def test_charge_may_be_a_whole_number_under_the_total_header(read_charges):
    assert read_charges(("Extraction", "2", "1,180")) == ["Exam", "Extraction"]


def test_tax_with_a_prefix_is_not_a_charge(read_charges):
    assert read_charges(("ON HST 13%", "", "$6.50")) == ["Exam"]


def test_amount_that_repeats_a_total_is_not_a_charge(read_charges):
    summary = [("Total", "", "$60.00"), ("VAT", "", "$10.00"), ("BACS", "", "$60.00")]
    assert read_charges(("Swab", "1", "$10.00"), *summary) == ["Exam", "Swab"]


def test_heading_that_sums_its_group_is_not_a_charge(read_charges):
    group = [("Pharmacy", "", "$62.00"), ("Carprofen", "14", "$28.00"), ("Cone", "1", "$34.00")]
    assert read_charges(*group) == ["Exam", "Carprofen", "Cone"]


def test_fee_in_the_terms_is_not_a_charge(read_page):
    reading = read_page(INVOICE + "    Returned checks are subject to a fee of $25.00")
    assert reading.items == read_page(INVOICE).items


def test_vaccine_included_in_a_package_is_a_dose(read_page):
    reading = read_page("""
        Oak Animal Hospital, invoice date: 14 March 2026
        Puppy package     $145.00
        DHPP              Included
    """)
    assert reading.vaccines == (Vaccine(name="DHPP", given_on=date(2026, 3, 14)),)


def test_feline_distemper_reminder_belongs_to_fvrcp(read_page):
    text = INVOICE.replace("DHPP ", "FVRCP").replace("Distemper/Parvo ", "Feline Distemper")
    assert read_page(text).vaccines[0].due_on == date(2029, 3, 14)


def test_quantity_line_under_a_charge_is_not_a_charge(read_charges):
    assert read_charges(("Qty 1 x $50.00", "", "")) == ["Exam"]


def test_tax_column_is_not_the_line_total(read_page):
    (item,) = read_page("""
        Oak Vets invoice
        Description     Price      GST
        Exam            $85.00     $7.73
    """).items
    assert item.value == "85.00"


def test_space_may_group_the_thousands_of_an_amount(read_page):
    (item,) = read_page("Facture, vétérinaire\nChirurgie     1 260,00 €").items
    assert item.value == "1260.00"


@pytest.mark.parametrize("name", ["Charges", "Prepayment", "Remaining", "Client portion"])
def test_account_summary_is_not_a_charge(read_charges, name):
    assert read_charges((name, "", "$20.00")) == ["Exam"]
