import pytest

from dev.sample_documents import build_lab_report, build_pdf, build_vaccine_card
from tests.support.files import ALLERGY_NOTE
from tests.support.messages import EAR_PROBLEM, SINGLE_VOMIT, get_history_text


async def add_weights(owner, pet, weights_by_date):
    for day, kg in weights_by_date.items():
        await owner.post_json(f"/pets/{pet['id']}/weights", {"kg": kg, "measuredOn": day})


async def request_check_in(owner, pet):
    return (await owner.post_json(f"/pets/{pet['id']}/check-in"))["message"]


async def test_repeated_symptom_is_counted(owner, pet, clock):
    for _ in range(3):
        answer = await owner.run_symptom_check(pet, EAR_PROBLEM)
        clock.advance_time(days=35)
    assert get_history_text(answer) == "This is Luna’s third ear problem since January."


async def test_symptom_beyond_the_latest_20_entries_still_counts(owner, pet, clock):
    await owner.run_symptom_check(pet, EAR_PROBLEM)
    clock.advance_time(days=40)
    await add_weights(owner, pet, {f"2027-01-{day}": 11 for day in range(11, 32)})
    assert "second ear problem" in get_history_text(await owner.run_symptom_check(pet, EAR_PROBLEM))


async def test_free_plan_ignores_a_symptom_outside_its_window(owner, pet, clock, change_plan):
    await owner.run_symptom_check(pet, EAR_PROBLEM)
    await change_plan("free")
    clock.advance_time(days=31)
    assert get_history_text(await owner.run_symptom_check(pet, EAR_PROBLEM)) == ""


async def test_third_mild_episode_in_a_month_is_raised(owner, pet, clock):
    levels = []
    for _ in range(3):
        levels.append((await owner.run_symptom_check(pet, SINGLE_VOMIT))["triage"])
        clock.advance_time(days=7)
    assert levels == ["wait", "wait", "soon"]


async def test_recorded_allergy_is_linked_and_cited(owner, pet, add_record):
    record = await add_record(build_pdf(*ALLERGY_NOTE))
    answer = await owner.run_symptom_check(pet, EAR_PROBLEM)
    assert "Her allergy to chicken" in get_history_text(answer)
    assert record["id"] in [citation["sourceRef"] for citation in answer["citations"]]


@pytest.mark.parametrize(("latest_value", "is_linked"), [("2.4", True), ("1.2", False)])
async def test_only_the_latest_lab_value_is_linked(owner, pet, add_record, latest_value, is_linked):
    await add_record(build_lab_report("June 3, 2026", "2.6"))
    await add_record(build_lab_report("December 12, 2026", latest_value))
    answer = await owner.run_symptom_check(pet, SINGLE_VOMIT)
    assert ("Creatinine was high" in get_history_text(answer)) is is_linked


async def test_weight_loss_is_linked(owner, pet):
    await add_weights(owner, pet, {"2026-10-03": 12, "2027-01-09": 10.8})
    answer = await owner.run_symptom_check(pet, SINGLE_VOMIT)
    assert "down 1.2 kg (10%) since Oct 3, 2026" in get_history_text(answer)


async def test_current_medication_is_linked(owner, pet):
    reminder = {"category": "medication", "title": "Carprofen", "dueAt": "2027-01-11T09:00:00Z"}
    await owner.post_json("/reminders", reminder | {"petId": pet["id"]})
    assert "She is on Carprofen" in get_history_text(
        await owner.run_symptom_check(pet, SINGLE_VOMIT)
    )


async def test_last_rabies_shot_is_answered_from_the_record(owner, pet, add_record):
    record = await add_record(build_vaccine_card(("Rabies", "Mar 3, 2026", "Mar 3, 2027")))
    answer = await owner.send_message(pet, "when was her last rabies shot?")
    assert "given on Mar 3, 2026" in answer["text"]
    assert answer["citations"][0]["sourceRef"] == record["id"]


async def test_weight_change_is_answered(owner, pet):
    await add_weights(owner, pet, {"2026-10-03": 10, "2027-01-09": 11})
    assert "up 1 kg (10%)" in (await owner.send_message(pet, "how has her weight changed?"))["text"]


async def test_check_in_waits_for_a_day(owner, pet, clock):
    await owner.run_symptom_check(pet, SINGLE_VOMIT)
    clock.advance_time(hours=23)
    assert await request_check_in(owner, pet) is None


async def test_check_in_is_asked_once(owner, pet, clock):
    await owner.run_symptom_check(pet, SINGLE_VOMIT)
    messages = []
    for _ in range(2):
        clock.advance_time(days=1)
        messages.append(await request_check_in(owner, pet))
    assert [message is not None for message in messages] == [True, False]


async def test_worse_after_a_check_in_is_triaged_again(owner, pet, clock):
    await owner.run_symptom_check(pet, SINGLE_VOMIT)
    clock.advance_time(days=1)
    await request_check_in(owner, pet)
    assert (await owner.run_symptom_check(pet, "Worse"))["triage"] == "soon"


async def test_pet_name_is_not_read_as_a_template(owner):
    pet = await owner.create_pet(name="A$$AP $allergies", allergies=["beef"])
    history_text = get_history_text(await owner.run_symptom_check(pet, SINGLE_VOMIT))
    assert history_text.startswith("A$$AP $allergies has a recorded allergy to beef")


async def test_dismissal_after_a_reminder_removes_the_emergency_entry(owner, pet):
    for text in ("she ate dark chocolate", "no wait it was carob", "That’s not what I meant"):
        await owner.send_message(pet, text)
    timeline = await owner.get_json(f"/pets/{pet['id']}/timeline?kind=symptom")
    assert timeline["items"] == []
