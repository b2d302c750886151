import json

import pytest


@pytest.fixture
async def free_owner(sign_in):
    return await sign_in("free")


@pytest.fixture
async def lapsed_family(owner, clock):
    """The ids of two pets, each with a medication and a check-up, after Family has lapsed."""
    pet_ids = [(await owner.create_pet(name=name))["id"] for name in ("Luna", "Milo")]
    for pet_id in pet_ids:
        for category in ("medication", "checkup"):
            reminder = {"category": category, "title": category, "dueAt": "2027-06-01T09:00:00Z"}
            await owner.post_json("/reminders", reminder | {"petId": pet_id})
    await redeem_receipt(owner, plan="family", state="cancelled")
    clock.advance_time(days=31)
    return pet_ids


def build_receipt(plan="solo", period="monthly", **fields):
    return {"receipt": json.dumps({"plan": plan, "period": period, **fields})}


async def redeem_receipt(owner, **fields):
    return await owner.post_json("/subscription/receipts", build_receipt(**fields))


async def list_statuses(owner):
    return {pet["name"]: pet["status"] for pet in await owner.get_json("/pets")}


@pytest.mark.parametrize(("days", "expected_plan"), [(6, "solo"), (7, "free")])
async def test_trial_lasts_seven_days(free_owner, clock, days, expected_plan):
    await free_owner.post_json("/subscription/trial", {"plan": "solo"})
    clock.advance_time(days=days)
    assert (await free_owner.get_json("/me"))["plan"] == expected_plan


async def test_trial_is_given_once(free_owner, clock):
    await free_owner.post_json("/subscription/trial", {"plan": "solo"})
    clock.advance_time(days=7)
    code = await free_owner.request_error_code("POST", "/subscription/trial", {"plan": "solo"})
    assert code == "trial_unavailable"


async def test_switching_plans_does_not_extend_the_trial(free_owner, clock):
    solo = await free_owner.post_json("/subscription/trial", {"plan": "solo"})
    clock.advance_time(days=3)
    family = await free_owner.post_json("/subscription/trial", {"plan": "family"})
    assert (family["plan"], family["expiresAt"]) == ("family", solo["expiresAt"])


@pytest.mark.parametrize(("days", "expected"), [(3, False), (4, True)])
async def test_notice_starts_three_days_before_the_end(free_owner, clock, days, expected):
    await free_owner.post_json("/subscription/trial", {"plan": "solo"})
    clock.advance_time(days=days)
    assert (await free_owner.get_json("/subscription"))["isEndingSoon"] is expected


async def test_verified_receipt_grants_its_plan(free_owner):
    subscription = await redeem_receipt(free_owner, plan="family", period="yearly")
    assert (subscription["plan"], subscription["expiresAt"]) == ("family", "2028-01-10T12:00:00Z")


async def test_unverified_receipt_is_refused(free_owner):
    code = await free_owner.request_error_code("POST", "/subscription/receipts", {"receipt": "x"})
    assert code == "receipt_invalid"


async def test_server_without_a_store_refuses_every_receipt(free_owner, services):
    services.receipt_verifier = None
    code = await free_owner.request_error_code("POST", "/subscription/receipts", build_receipt())
    assert code == "purchases_unavailable"


async def test_profile_update_cannot_set_the_plan(free_owner):
    assert (await free_owner.request_json("PATCH", "/me", {"plan": "family"}))["plan"] == "free"


async def test_history_returns_after_a_lapse(owner, pet, clock):
    await owner.send_message(pet, "hello")
    await redeem_receipt(owner, state="lapsed")
    clock.advance_time(days=40)
    await redeem_receipt(owner)
    assert len(await owner.list_messages(pet)) == 2


async def test_pets_are_read_only_until_one_is_chosen(owner, lapsed_family):
    code = await owner.request_error_code("PATCH", f"/pets/{lapsed_family[0]}", {"name": "Nova"})
    assert code == "active_pet_choice_required"


async def test_emergency_is_answered_before_a_pet_is_chosen(owner, lapsed_family):
    answer = await owner.send_message({"id": lapsed_family[0]}, "she has collapsed")
    assert answer["triage"] == "emergency"


async def test_choice_archives_the_other_pets(owner, lapsed_family):
    await owner.post_json("/subscription/active-pet", {"petId": lapsed_family[1]})
    assert await list_statuses(owner) == {"Luna": "archived", "Milo": "active"}


async def test_only_medication_of_an_archived_pet_keeps_notifying(owner, lapsed_family):
    await owner.post_json("/subscription/active-pet", {"petId": lapsed_family[1]})
    reminders = await owner.get_json("/reminders", petId=lapsed_family[0])
    assert [item["category"] for item in reminders if item["upcomingOccurrences"]] == ["medication"]


async def test_family_plan_restores_the_archived_pets(owner, lapsed_family):
    await owner.post_json("/subscription/active-pet", {"petId": lapsed_family[1]})
    await redeem_receipt(owner, plan="family")
    assert await list_statuses(owner) == {"Luna": "active", "Milo": "active"}
