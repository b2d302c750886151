"""The clinic, the weight and the medications."""

import pytest

from pawlantern.documents.reading import ReviewReason


@pytest.mark.parametrize(
    "text",
    [
        "Oak Ridge Animal Hospital, 4 Elm St",
        "OAK RIDGE ANIMAL HOSPITAL",
        "Oak Ridge\nAnimal Hospital",
        "Northmoor Veterinary Laboratory\nSubmitted by: Oak Ridge Animal Hospital",
        "Patient: Bo\nThank you for choosing Oak Ridge Animal Hospital!",
        "Referring clinic: Elm Vet Clinic\nOak Ridge Animal Hospital",
    ],
)
def test_clinic_is_the_practice_name_alone(read_page, text):
    assert read_page(text).clinic == "Oak Ridge Animal Hospital"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Weight: 64.2 lbs", 29.12),
        ("Weight: 18,6 kg", 18.6),
        ("Weight: 11.8 kg (26.0 lb)", 11.8),
        ("Wt (lb): 10", 4.54),
        ("Weight: 13 lb 11 oz", 6.21),
        ("Weight: 850 g", 0.85),
        ("Ideal weight: 11 lb", None),
        ("Simparica Trio 44.1-88 lbs", None),
    ],
)
def test_weight_is_in_kilograms(read_page, text, expected):
    assert read_page(f"Patient: Bo\n{text}").weight_kg == expected


def test_weight_without_a_unit_is_marked(read_page):
    assert read_page("Patient: Bo\nWeight: 12.5").weight_review_reason is ReviewReason.UNIT_MISSING


def test_medication_has_its_strength_and_not_its_directions(read_page):
    reading = read_page("""
        Discharge instructions for the patient
        1. Metronidazole 250 mg tablets
           Give 1/2 tablet (125 mg) by mouth every 12 hours.
    """)
    assert [(i.name, i.value, i.unit) for i in reading.items] == [("Metronidazole", "250", "mg")]


@pytest.mark.parametrize(
    "text",
    ["Banjo - Canine - 22.4kg", "Vet bill for Finn (Spaniel, 22.4 kg)", "Wt (3/14/26): 22.4 kg"],
)
def test_weight_is_found_after_a_breed_or_a_date(read_page, text):
    assert read_page(f"Oak Vets\n{text}").weight_kg == 22.4


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Famotidine: give 10 mg daily", ["Famotidine"]),
        ("I have started furosemide at 20 mg", ["furosemide"]),
        ("Refilled Galliprant 60 mg", ["Galliprant"]),
        ("Morning: give 10 mg", []),
    ],
)
def test_medicine_is_read_before_a_dose_instruction(read_page, line, expected):
    assert [item.name for item in read_page(f"Patient: Hank\n{line}").items] == expected


def test_supplement_is_not_also_a_lab_value(read_page):
    items = read_page("Prescription\nPatient: Cleo\nVitamin B12 250 mcg weekly").items
    assert [item.unit for item in items] == ["mcg"]


@pytest.mark.parametrize(
    "name",
    [
        "Vets at the Park",
        "Route 66 Animal Clinic",
        "College Park Animal Hospital",
        "GoodDog Community Vaccine Clinic",
        "Kalamaja Tee Loomakliinik",
    ],
)
def test_unusual_letterhead_is_the_clinic(read_page, name):
    assert read_page(f"{name}\nPatient: Bo").clinic == name


@pytest.mark.parametrize(
    "text",
    [
        "Oak Ridge Vets Laboratory Report",
        "Bo has been a patient of Oak Ridge Vets since 2020.",
        "From: Oak Ridge Vets <hello@oakridge.example>",
        "Senior Pet Wellness\n\n\nOak Ridge Vets",
        "Oak Ridge Vets\nAfter hours: Harborlight Emergency Animal Hospital",
        "Southern Cross Vetpath\n4 Elm St\nReferring vet: Dr. Hale (Oak Ridge Vets)",
    ],
)
def test_clinic_is_told_from_the_titles_and_names_around_it(read_page, text):
    assert read_page(f"{text}\nPatient: Bo").clinic == "Oak Ridge Vets"


@pytest.mark.parametrize(
    "text",
    [
        "Last weight: 13.0 kg   Current weight: 12.4 kg",
        "Her weight has dropped from 13.0 kg to 12.4 kg.",
        "Target weight 10 kg; weight today 12.4 kg",
        "Date           Weight\n14 Mar 2025    13.0 kg\n14 Mar 2026    12.4 kg",
    ],
)
def test_current_weight_is_chosen_among_several(read_page, text):
    assert read_page(f"Patient: Bo\n{text}").weight_kg == 12.4


@pytest.mark.parametrize(
    "text",
    ["Weight loss of 0.6 kg", "For dogs weighing 10-20 kg", "Cat litter, 10 kg", "Rye TN38 5LB"],
)
def test_other_quantity_is_not_the_weight(read_page, text):
    assert read_page(f"Patient: Bo\n{text}").weight_kg is None


@pytest.mark.parametrize(
    "remark", ["Procedure booked for 31 Aug 2026.", "Not valid after 31 Aug 2026."]
)
def test_booking_or_end_of_validity_is_not_the_record_date(read_page, remark):
    reading = read_page(f"""
        Oak Animal Hospital
        Date of issue: 22 Aug 2026

        {remark}
    """)
    assert str(reading.record_date) == "2026-08-22"


@pytest.mark.parametrize("letterhead", ["Riverside After Hours Vet", "Dierenkliniek\nWesterpoort"])
def test_clinic_name_is_read_whole(read_page, letterhead):
    reading = read_page(f"{letterhead}\n19 Wharf Rd, Haverton\n\nPatient: Rex     Species: Canine")
    assert reading.clinic == letterhead.replace("\n", " ")
