import unicodedata
from uuid import UUID

import pytest
from pypdfium2 import PdfDocument

from benchmarks.routes.history import seed_history
from dev.sample_documents import build_lab_report, build_pdf, build_vaccine_card
from pawlantern.vet_summary.weight_chart import compute_ticks

EAR_COMPLAINT = "Her left ear smells and she keeps shaking her head"


async def fetch_pages(owner, pet, **params):
    response = await owner.send_request("GET", f"/pets/{pet['id']}/vet-summary", params=params)
    assert response.headers["content-type"] == "application/pdf", response.text
    return [page.get_textpage().get_text_range() for page in PdfDocument(response.content)]


async def fetch_text(owner, pet, **params):
    return " ".join(" ".join(await fetch_pages(owner, pet, **params)).split())


async def test_pet_with_no_history_fits_one_page(owner, pet):
    assert len(await fetch_pages(owner, pet)) == 1


async def test_years_of_history_and_a_long_complaint_fit_two_pages(owner, pet, services):
    await seed_history(services, UUID(owner.user["id"]), UUID(pet["id"]), 80)
    await owner.run_symptom_check(pet, f"{EAR_COMPLAINT}. " * 70)
    assert len(await fetch_pages(owner, pet)) == 2


async def test_profile_is_described(owner, pet):
    assert "Luna Dog · Female, spayed · 5 years (estimated)" in await fetch_text(owner, pet)


async def test_no_allergy_is_cut_from_a_list_of_the_greatest_length(owner):
    allergies = [f"{'W' * 67} allergen{index}." for index in range(200)]
    text = await fetch_text(owner, await owner.create_pet(allergies=allergies))
    assert all(f"allergen{index}." in text for index in range(200))


async def test_allergy_from_a_blood_panel_names_its_source(owner, pet, add_record):
    rows = [("Allergen", "Result"), ("Chicken", "Positive"), ("Beef", "Negative")]
    await add_record(build_pdf("Allergy panel: serum IgE", "Collected: October 14, 2026", *rows))
    assert "hicken (positive blood test, Oct 14, 2026)" in await fetch_text(owner, pet)


@pytest.mark.parametrize("name", ["Łódź Đặng Şirin Þóra", "Μπάμπης", "Шарик Їжачок"])
async def test_latin_greek_and_cyrillic_names_are_printed(owner, name):
    assert name in await fetch_text(owner, await owner.create_pet(name=name))


async def test_decomposed_letters_are_printed_composed(owner):
    pet = await owner.create_pet(name=unicodedata.normalize("NFD", "Zoë"))
    assert "Zoë" in await fetch_text(owner, pet)


async def test_emoji_are_dropped_and_other_scripts_are_marked(owner):
    assert "Mochi □□ Dog" in await fetch_text(owner, await owner.create_pet(name="Mochi 🐶 もち"))


async def test_name_of_emoji_alone_gives_a_document(owner):
    assert "Allergies" in await fetch_text(owner, await owner.create_pet(name="🐶"))


async def test_markup_in_a_name_stays_text(owner):
    name = r"**Rex** <b>{nb}</b> [a](b) \) Tj"
    assert name in await fetch_text(owner, await owner.create_pet(name=name))


async def test_medication_has_its_dose_and_frequency(owner, pet):
    reminder = {
        "petId": pet["id"],
        "category": "medication",
        "title": "Ear drops",
        "dose": "4 drops",
        "dueAt": "2027-02-01T08:00:00Z",
        "repeat": "daily",
        "timesOfDay": ["08:00", "20:00"],
    }
    await owner.post_json("/reminders", reminder)
    assert "Ear drops 4 drops 2 doses every day" in await fetch_text(owner, pet)


async def test_message_id_selects_the_complaint(owner, pet, clock):
    result = await owner.run_symptom_check(pet, EAR_COMPLAINT)
    clock.advance_time(hours=1)
    await owner.send_message(pet, "she is having a seizure")
    assert f"“{EAR_COMPLAINT}”" in await fetch_text(owner, pet, messageId=result["id"])


async def test_cleared_checklist_lists_its_signs(owner, pet):
    await owner.run_symptom_check(pet, EAR_COMPLAINT)
    follow_ups = filter(None, (message["followUp"] for message in await owner.list_messages(pet)))
    checklist = next(follow_up for follow_up in follow_ups if follow_up["kind"] == "checklist")
    assert checklist["options"][0]["label"] in await fetch_text(owner, pet)


async def test_symptom_older_than_a_week_is_not_the_current_complaint(owner, pet, clock):
    await owner.run_symptom_check(pet, EAR_COMPLAINT)
    clock.advance_time(days=8)
    text = await fetch_text(owner, pet)
    assert "Current complaint" not in text
    assert "Her left ear smells" in text


async def test_message_of_another_pet_is_not_found(owner, pet):
    result = await owner.send_message(await owner.create_pet(name="Rex"), "he is having a seizure")
    path = f"/pets/{pet['id']}/vet-summary?messageId={result['id']}"
    assert await owner.request_error_code("GET", path) == "not_found"


async def test_abnormal_value_has_its_range_and_the_result_before(owner, pet, add_record):
    await add_record(build_lab_report("June 3, 2026", "1.2"))
    await add_record(build_lab_report("December 12, 2026", "2.4"))
    expected_row = "Creatinine 2.4 mg/dL, high 0.5–1.8 Dec 12, 2026 1.2 mg/dL, Jun 3, 2026"
    assert expected_row in await fetch_text(owner, pet)


async def test_value_that_has_returned_to_normal_is_not_listed(owner, pet, add_record):
    await add_record(build_lab_report("June 3, 2026", "2.4"))
    await add_record(build_lab_report("December 12, 2026", "1.2"))
    assert "Creatinine" not in await fetch_text(owner, pet)


@pytest.mark.parametrize(("kg", "expected_change"), [(9, "−10.0%"), (10, "unchanged")])
async def test_weight_is_compared_with_the_one_before(owner, pet, kg, expected_change):
    path = f"/pets/{pet['id']}/weights"
    await owner.post_json(path, {"kg": 10, "measuredOn": "2026-10-01"})
    await owner.post_json(path, {"kg": kg, "measuredOn": "2027-01-02"})
    expected_text = f"{kg} kg on Jan 2, 2027 · {expected_change} since Oct 1, 2026"
    assert expected_text in await fetch_text(owner, pet)


async def test_overdue_vaccine_is_marked(owner, pet, add_record):
    await add_record(build_vaccine_card(("Rabies", "March 3, 2024", "March 3, 2025")))
    assert "Rabies Mar 3, 2024 Mar 3, 2025, overdue" in await fetch_text(owner, pet)


async def test_free_plan_omits_older_history_and_says_so(owner, pet, clock, change_plan):
    await owner.run_symptom_check(pet, EAR_COMPLAINT)
    clock.advance_time(days=31)
    await change_plan("free")
    text = await fetch_text(owner, pet)
    assert "Her left ear smells" not in text
    assert "Only what was added in the last 30 days" in text


async def test_archived_pet_has_a_summary(owner, pet):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    assert "Luna" in await fetch_text(owner, pet)


@pytest.mark.parametrize("values_kg", [[4.2, 4.2], [0.1, 0.12], [0.4, 130], [10.6, 11.5]])
def test_chart_ticks_enclose_the_weights(values_kg):
    ticks = compute_ticks(values_kg)
    assert ticks[0] <= min(values_kg) <= max(values_kg) <= ticks[-1]
    assert 2 <= len(ticks) <= 5
