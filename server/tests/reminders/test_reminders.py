import asyncio
from uuid import uuid4

import pytest

from dev.sample_documents import build_vaccine_card

RABIES_DOSE = ("Rabies", "Mar 3, 2026", "Mar 3, 2027")


@pytest.fixture
def add_reminder(owner, pet):
    async def post_reminder(**fields):
        defaults = {
            "petId": pet["id"],
            "category": "medication",
            "title": "Worming tablet",
            "dueAt": "2027-01-10T09:00:00Z",
            "repeat": "daily",
            "timeZone": "UTC",
        }
        return await owner.post_json("/reminders", defaults | fields)

    return post_reminder


async def mark_done(owner, reminder, **body):
    return await owner.post_json(f"/reminders/{reminder['id']}/done", body or None)


async def list_statuses(owner):
    return [(item["dueAt"][:10], item["status"]) for item in await owner.get_json("/reminders")]


async def test_done_reminder_is_listed_beside_the_next(owner, add_reminder):
    await mark_done(owner, await add_reminder(repeat="monthly"))
    assert await list_statuses(owner) == [("2027-01-10", "done"), ("2027-02-10", "pending")]


async def test_done_reminder_clears_after_24_hours_and_stays_on_the_timeline(
    owner, pet, add_reminder, clock
):
    await mark_done(owner, await add_reminder(repeat="monthly"))
    clock.advance_time(hours=24)
    assert await list_statuses(owner) == [("2027-02-10", "pending")]
    assert [entry["detail"] for entry in await owner.list_timeline(pet)] == ["Given"]


async def test_concurrent_completions_create_one_successor(owner, add_reminder):
    reminder = await add_reminder()
    first, *others = await asyncio.gather(*(mark_done(owner, reminder) for _ in range(5)))
    assert others == [first] * 4
    assert len(await owner.get_json("/reminders")) == 2


async def test_second_device_is_told_when_the_dose_was_given(owner, sign_in, add_reminder, clock):
    reminder = await add_reminder()
    await mark_done(owner, reminder)
    clock.advance_time(hours=1)
    result = await mark_done(await sign_in(email=owner.user["email"]), reminder)
    assert result["wasDoneOnAnotherDevice"]
    assert result["completedReminder"]["doneAt"] == "2027-01-10T12:00:00Z"


async def test_offline_completion_keeps_its_own_time(owner, add_reminder):
    result = await mark_done(owner, await add_reminder(), doneAt="2027-01-10T09:05:00Z")
    assert result["nextReminder"]["lastGivenAt"] == "2027-01-10T09:05:00Z"


async def test_skipped_dose_is_not_the_last_given(owner, add_reminder):
    result = await mark_done(owner, await add_reminder(), isSkipped=True)
    assert result["nextReminder"]["lastGivenAt"] is None


async def test_twice_daily_medication_moves_to_the_evening_dose(owner, add_reminder):
    result = await mark_done(owner, await add_reminder(timesOfDay=["21:00", "09:00"]))
    assert result["nextReminder"]["dueAt"] == "2027-01-10T21:00:00Z"


async def test_last_occurrence_has_no_successor(owner, add_reminder):
    assert (await mark_done(owner, await add_reminder(endsOn="2027-01-10")))["nextReminder"] is None


async def test_undo_restores_the_state_before_done(owner, pet, add_reminder):
    reminder = await add_reminder()
    await mark_done(owner, reminder)
    await owner.post_json(f"/reminders/{reminder['id']}/undo")
    assert (await owner.get_json("/reminders"), await owner.list_timeline(pet)) == ([reminder], [])


async def test_undo_is_refused_once_the_successor_is_done(owner, add_reminder):
    reminder = await add_reminder()
    await mark_done(owner, (await mark_done(owner, reminder))["nextReminder"])
    code = await owner.request_error_code("POST", f"/reminders/{reminder['id']}/undo")
    assert code == "reminder_already_done"


async def test_ignored_reminder_keeps_notifying(owner, add_reminder, clock):
    await add_reminder()
    clock.advance_time(days=5)
    [reminder] = await owner.get_json("/reminders")
    assert reminder["upcomingOccurrences"][:2] == ["2027-01-16T09:00:00Z", "2027-01-17T09:00:00Z"]


async def test_renaming_in_february_keeps_the_31st(owner, add_reminder):
    january = await add_reminder(dueAt="2027-01-31T09:00:00Z", repeat="monthly")
    february = (await mark_done(owner, january))["nextReminder"]
    await owner.request_json("PUT", f"/reminders/{february['id']}", february | {"title": "Wormer"})
    assert (await mark_done(owner, february))["nextReminder"]["dueAt"] == "2027-03-31T09:00:00Z"


@pytest.mark.parametrize(("repeat", "expected"), [("daily", "T14:00"), ("none", "T09:00")])
async def test_time_zone_change_moves_only_repeating_reminders(
    owner, add_reminder, repeat, expected
):
    await add_reminder(repeat=repeat)
    await owner.request_json("PUT", "/me/time-zone", {"timeZone": "America/New_York"})
    assert expected in (await owner.get_json("/reminders"))[0]["dueAt"]


async def test_archiving_stops_reminders(owner, pet, add_reminder):
    await add_reminder()
    await owner.post_json(f"/pets/{pet['id']}/archive")
    assert await owner.get_json("/reminders") == []


async def test_free_plan_keeps_an_old_pending_reminder(owner, add_reminder, clock, change_plan):
    reminder = await add_reminder(repeat="yearly")
    await change_plan("free")
    clock.advance_time(days=60)
    assert (await mark_done(owner, reminder))["completedReminder"]["status"] == "done"


async def test_reminder_from_the_chat_leaves_a_card(owner, pet, add_reminder):
    reminder = await add_reminder(addsChatCard=True)
    assert (await owner.list_messages(pet))[0]["card"]["id"] == reminder["id"]


async def test_only_the_latest_dose_proposes_a_booster(owner, add_record):
    await add_record(
        build_vaccine_card(("Rabies 1 year", "Mar 3, 2025", "Mar 3, 2026"), RABIES_DOSE)
    )
    assert [item["dueOn"] for item in await owner.get_json("/booster-proposals")] == ["2027-03-03"]


@pytest.mark.parametrize("is_accepted", [True, False])
async def test_booster_is_proposed_once(owner, pet, add_record, is_accepted):
    await add_record(build_vaccine_card(RABIES_DOSE))
    [proposal] = await owner.get_json("/booster-proposals")
    for _ in range(2):
        answer = proposal | {"isAccepted": is_accepted}
        await owner.post_json(f"/pets/{pet['id']}/booster-answers", answer)
    await add_record(build_vaccine_card(RABIES_DOSE))
    assert await owner.get_json("/booster-proposals") == []
    assert len(await owner.get_json("/reminders")) == int(is_accepted)


async def test_retried_creation_gives_one_reminder_and_one_card(owner, pet, add_reminder):
    client_id = str(uuid4())
    await asyncio.gather(*(add_reminder(clientId=client_id, addsChatCard=True) for _ in range(3)))
    assert len(await owner.get_json("/reminders")) == 1
    assert len(await owner.list_messages(pet)) == 1


async def test_retried_creation_saves_corrected_fields(owner, add_reminder):
    client_id = str(uuid4())
    await add_reminder(clientId=client_id)
    await add_reminder(clientId=client_id, title="Flea tablet")
    assert [reminder["title"] for reminder in await owner.get_json("/reminders")] == ["Flea tablet"]


async def test_retried_creation_leaves_a_done_reminder_done(owner, add_reminder):
    client_id = str(uuid4())
    await mark_done(owner, await add_reminder(clientId=client_id))
    assert (await add_reminder(clientId=client_id))["status"] == "done"


@pytest.mark.parametrize(
    ("times_of_day", "expected_due_at"),
    [
        (["09:00", "21:00"], "2027-01-10T21:00:00Z"),
        (["08:00", "20:00"], "2027-01-10T20:00:00Z"),
        (["13:00", "21:00"], "2027-01-10T21:00:00Z"),
        (["09:00", "15:00", "21:00"], "2027-01-10T15:00:00Z"),
        (["09:00"], "2027-01-11T09:00:00Z"),
    ],
    ids=["unchanged", "both moved", "given dose moved", "dose added", "pending dose removed"],
)
@pytest.mark.parametrize("due_at", ["2027-01-10T00:00:00Z", "2027-01-10T21:00:00Z"])
async def test_edit_after_the_morning_dose_neither_repeats_nor_skips_a_dose(
    owner, add_reminder, due_at, times_of_day, expected_due_at
):
    morning = await add_reminder(timesOfDay=["09:00", "21:00"])
    evening = (await mark_done(owner, morning))["nextReminder"]
    body = evening | {"dueAt": due_at, "timesOfDay": times_of_day}
    edited = await owner.request_json("PUT", f"/reminders/{evening['id']}", body)
    assert edited["dueAt"] == expected_due_at


async def test_edit_keeps_an_overdue_dose_whose_time_moves(owner, add_reminder):
    overdue = await add_reminder(timesOfDay=["09:00", "21:00"])
    body = overdue | {"dueAt": "2027-01-10T12:00:00Z", "timesOfDay": ["08:30", "20:30"]}
    edited = await owner.request_json("PUT", f"/reminders/{overdue['id']}", body)
    assert edited["dueAt"] == "2027-01-10T08:30:00Z"


async def test_skipping_an_overdue_dose_keeps_the_imminent_one(owner, add_reminder):
    overdue = await add_reminder(timesOfDay=["09:00", "13:00"])
    result = await mark_done(owner, overdue, isSkipped=True)
    assert result["nextReminder"]["dueAt"] == "2027-01-10T13:00:00Z"


async def test_undo_across_a_deleted_occurrence_leaves_one_pending(owner, add_reminder):
    first = await add_reminder()
    second = (await mark_done(owner, first))["nextReminder"]
    await mark_done(owner, second)
    await owner.request_json("DELETE", f"/reminders/{second['id']}")
    await owner.post_json(f"/reminders/{first['id']}/undo")
    assert await list_statuses(owner) == [("2027-01-10", "pending")]


async def test_deleted_reminder_leaves_no_card(owner, pet, add_reminder):
    reminder = await add_reminder(addsChatCard=True)
    await owner.request_json("DELETE", f"/reminders/{reminder['id']}")
    assert await owner.list_messages(pet) == []
