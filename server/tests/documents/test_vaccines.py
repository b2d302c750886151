from datetime import date

from pawlantern.documents.reading import Vaccine

HISTORY = """
    Vaccination history
    Vaccine           Due date         Lot expiry       Last given
    FVRCP             Jul 15, 2027     Jan 1, 2028      Jul 15, 2024
    Newbrand Duo      Jul 28, 2027     Jan 1, 2028      Jul 28, 2026
    Lyme              Jan 5, 2026
    Heartworm test    Sep 1, 2027                       Sep 1, 2026
"""


def test_dates_are_assigned_by_their_column_headers(read_page):
    assert read_page(HISTORY).vaccines[0] == Vaccine(
        name="FVRCP", given_on=date(2024, 7, 15), due_on=date(2027, 7, 15)
    )


def test_tests_and_reminders_are_not_doses(read_page):
    assert [vaccine.name for vaccine in read_page(HISTORY).vaccines] == ["FVRCP", "Newbrand Duo"]


def test_record_date_is_the_latest_dose(read_page):
    assert read_page(HISTORY).record_date == date(2026, 7, 28)


def test_rabies_certificate_names_the_disease_and_not_the_product(read_page):
    reading = read_page("""
        Certificate of rabies vaccination
        Date vaccinated      Product name
        9 Oct 2025           Imrab 3 TF
        Next due
        9 Oct 2028
    """)
    assert reading.vaccines == (
        Vaccine(name="Rabies", given_on=date(2025, 10, 9), due_on=date(2028, 10, 9)),
    )


def test_dose_in_visit_notes_takes_the_visit_date(read_page):
    reading = read_page("Visit summary\nDate: 15 Jan 2026\nRabies vaccine given today.")
    assert reading.vaccines == (Vaccine(name="Rabies vaccine", given_on=date(2026, 1, 15)),)
