"""How a dose finds its dates and its status, whatever the layout."""

import pytest


def test_valid_from_is_the_dose_when_no_other_date_is_printed(read_doses):
    card = "Rabies    Valid from 14 Mar 2026    Valid to 14 Mar 2029"
    assert read_doses(card) == ["Rabies 2026-03-14 2029-03-14"]


def test_vaccination_date_is_preferred_to_valid_from(read_doses):
    assert read_doses("""
        Vaccine    Date           Valid from     Valid until
        Rabisin    14 Mar 2026    4 Apr 2026     14 Mar 2029
    """) == ["Rabisin 2026-03-14 2029-03-14"]


def test_cards_that_start_with_their_date_keep_it(read_doses):
    assert read_doses("""
        Given: 24 Jul 2025
        Vaccine: DHPP
        Due: 24 Jul 2028

        Given: 18 Jun 2026
        Vaccine: Lyme
        Due: 18 Jun 2027
    """) == ["DHPP 2025-07-24 2028-07-24", "Lyme 2026-06-18 2027-06-18"]


def test_date_below_a_list_applies_to_the_whole_list(read_doses):
    assert read_doses("""
        - DHPP
        - Lyme
        Date of vaccination: 3 Mar 2026
    """) == ["DHPP 2026-03-03 None", "Lyme 2026-03-03 None"]


def test_blank_name_continues_the_vaccine_above(read_doses):
    assert read_doses("""
        Vaccine    Given          Due
        Lyme       6 Feb 2025     6 Feb 2026
                   2 Feb 2026     2 Feb 2027
    """) == ["Lyme 2025-02-06 2026-02-06", "Lyme 2026-02-02 2027-02-02"]


def test_dates_of_an_unknown_treatment_go_to_no_vaccine(read_doses):
    assert read_doses("""
        Treatment    Given          Due
        Lyme         6 Feb 2026     6 Feb 2027
        Credelio     9 May 2026     9 Jun 2026
    """) == ["Lyme 2026-02-06 2027-02-06"]


def test_ditto_mark_repeats_the_date_above(read_doses):
    doses = read_doses("""
        Vaccine    Date           Next due
        DHPP       3 Mar 2026     3 Mar 2029
        Lyme       "              3 Mar 2027
    """)
    assert doses[1] == "Lyme 2026-03-03 2027-03-03"


def test_header_on_two_lines_is_one_label(read_doses):
    assert read_doses("""
        Vaccine    Date           Lot
                   given          expiry
        Lyme       6 Feb 2026     9 Sep 2026
    """) == ["Lyme 2026-02-06 None"]


def test_expiry_on_the_anniversary_of_the_dose_is_its_due_date(read_doses):
    card = "Rabies    Given 3 Mar 2026    Lot 1234A    Exp 3 Mar 2029"
    assert read_doses(card) == ["Rabies 2026-03-03 2029-03-03"]


def test_column_header_outranks_a_word_in_the_cell_on_the_left(read_doses):
    assert read_doses("""
        Vaccine    Type       Date           Next due
        DHPP       Booster    3 Mar 2026     3 Mar 2029
    """) == ["DHPP 2026-03-03 2029-03-03"]


def test_column_of_diseases_does_not_rename_the_vaccine(read_doses):
    assert read_doses("""
        Disease          Vaccine        Date
        Leptospirosis    Nobivac L4     4 Mar 2026
    """) == ["Nobivac L4 2026-03-04 None"]


def test_date_in_separate_boxes_is_read(read_doses):
    assert read_doses("""
        Rabies Vaccination Certificate
        Date vaccinated
        03  /  14  /  2026
    """) == ["Rabies 2026-03-14 None"]


def test_date_that_wraps_in_a_letter_is_read(read_doses):
    assert read_doses("""
        This is to confirm that Olive was given Imrab 3 on April 3,
        2026 and that it expires on April 3, 2029.
    """) == ["Imrab 3 2026-04-03 2029-04-03"]


def test_later_sentence_gives_each_vaccine_its_due_date(read_doses):
    assert read_doses("""
        Juno received DHPP and Lyme on 3 Mar 2026.
        DHPP is due again on 3 Mar 2029 and Lyme on 3 Mar 2027.
    """) == ["DHPP 2026-03-03 2029-03-03", "Lyme 2026-03-03 2027-03-03"]


def test_each_verb_governs_its_own_vaccine(read_doses):
    note = "Visit summary\nDate: 3 Mar 2026\nTest negative, gave DHPP, owner declined Lyme."
    assert read_doses(note) == ["DHPP 2026-03-03 None"]


@pytest.mark.parametrize(
    "text",
    [
        "She was vaccinated for Lyme last year.",
        "We will give the Lyme vaccine at the next visit.",
        "Juno presented today with enteritis and received fluids.",
        "Problem list\n3 Mar 2025    Kennel cough",
        "Vaccines\nLyme     Overdue     4 Jan 2026",
        "Kenley, AB T4R 7C3    3 Mar 2026",
    ],
)
def test_mention_that_reports_no_dose_gives_none(read_doses, text):
    assert read_doses(f"Oak Vets\nDate: 3 Mar 2026\n\n{text}") == []


def test_fee_for_the_visit_is_not_a_dose_beside_a_named_vaccine(read_doses):
    assert read_doses("""
        Invoice     Date: 3 Mar 2026
        Health check and booster     1     $30.00
        Nobivac L4                   1     $20.00
        Total                              $50.00
    """) == ["Nobivac L4 2026-03-03 None"]


def test_misread_letter_in_a_vaccine_name_is_repaired(read_page):
    reading = read_page("Rables    Given 3 Mar 2026", confidence=80)
    assert [vaccine.name for vaccine in reading.vaccines] == ["Rabies"]


def test_cards_side_by_side_keep_the_dates_above_their_names(read_doses):
    assert read_doses("""
        Date given: 2026-03-14     Date given: 2026-04-15
        Vaccine: DHPP              Vaccine: Lyme
    """) == ["DHPP 2026-03-14 None", "Lyme 2026-04-15 None"]


def test_table_of_other_treatments_alongside_gives_no_dose(read_doses):
    assert read_doses("""
        Vaccine    Given         Due           Treatment    Given         Due
        DHPP       2026-03-14    2029-03-14    Credelio     2026-05-14    2026-06-14
    """) == ["DHPP 2026-03-14 2029-03-14"]


def test_expires_column_beside_a_due_column_is_the_expiry_of_the_lot(read_doses):
    doses = read_doses("""
        Vaccine     Expires        Given          Due
        DHPP        2027-09-09     2026-03-14     2027-03-14
        Lyme        2027-09-10     2026-03-15
    """)
    assert doses[1] == "Lyme 2026-03-15 None"


def test_names_stacked_under_a_sentence_share_its_dates(read_doses):
    assert read_doses("""
        Certificate of Vaccination

        Milo was examined and vaccinated on 20 September 2026 with
        Feligen F3
        Fel-O-Vax FIV

        Both vaccinations are next due on 20 September 2027.
    """) == ["Feligen F3 2026-09-20 2027-09-20", "Fel-O-Vax FIV 2026-09-20 2027-09-20"]


@pytest.mark.parametrize(("misread", "expected"), [("cs", "C5"), ("FS", "F5")])
def test_misread_code_in_a_column_of_vaccines_is_repaired(read_page, misread, expected):
    card = f"""
        Vaccination card
        Date            Vaccine     Booster due
        25 Oct 2025     {misread}          25 Oct 2026
    """
    assert [vaccine.name for vaccine in read_page(card, 60).vaccines] == [expected]


def test_spayed_female_is_no_misread_vaccine_code(read_page):
    card = """
        Vaccination card
        Date            Sex     Vaccine
        25 Oct 2025     FS      Rabies
    """
    assert [vaccine.name for vaccine in read_page(card, 60).vaccines] == ["Rabies"]


def test_lab_value_named_like_a_vaccine_is_no_dose(read_doses):
    report = """
        Blood results     Test        Value          Normal
                          Urea        7,7 mmol/L     2,5 - 9,6
        Sampling date     Glucose     5,6 mmol/L     4,1 - 7,9
        22 Jul 2025       CRP         2,1 mg/L       0,0 - 10,0
                          Albumin     27 g/L         23 - 40
    """
    assert read_doses(report) == []


@pytest.mark.parametrize("date_label", ["Date: ", ""])
def test_invoice_gives_no_dose_that_was_last_done_at_an_earlier_visit(read_doses, date_label):
    assert read_doses(f"""
        Oak Animal Hospital
        Invoice 123            {date_label}14 Mar 2026

        Description            Qty     Amount
        Exam                   1       $60.00
        DHPP vaccine           1       $30.00
        Total                          $90.00

        Reminders              Due            Last done
        Rabies 3 year          2 May 2028     2 May 2025
        DHPP vaccine           14 Mar 2027    14 Mar 2026
    """) == ["DHPP vaccine 2026-03-14 2027-03-14"]
