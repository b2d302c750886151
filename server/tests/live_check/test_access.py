import pytest
from limits import RateLimitItemPerMinute

from tests.support.messages import SEIZURE


@pytest.fixture
def exhausted_rate_limit(monkeypatch):
    monkeypatch.setattr("pawlantern.live_check.session.MESSAGE_LIMIT", RateLimitItemPerMinute(0))


async def test_another_users_pet_is_not_found(open_check, sign_in):
    foreign_pet = await (await sign_in()).create_pet()
    async with open_check(foreign_pet["id"]) as check:
        assert check.first_event["code"] == "not_found"


async def test_free_plan_is_refused(open_check, change_plan):
    await change_plan("free")
    async with open_check() as check:
        assert check.first_event["code"] == "premium_required"


async def test_archived_pet_is_refused(open_check, owner, pet):
    await owner.post_json(f"/pets/{pet['id']}/archive")
    async with open_check() as check:
        assert check.first_event["code"] == "pet_archived"


async def test_sign_out_stops_the_answers(check, owner):
    await owner.post_json("/auth/sign-out")
    assert (await check.send_utterance("her ear smells"))["code"] == "unauthenticated"


async def test_lapsed_plan_does_not_withhold_an_emergency(check, change_plan):
    await change_plan("free")
    assert (await check.send_utterance(SEIZURE))["answer"]["triage"] == "emergency"


@pytest.mark.usefixtures("exhausted_rate_limit")
async def test_utterance_past_the_rate_limit_is_refused(check):
    assert (await check.send_utterance("her ear smells"))["code"] == "rate_limited"


@pytest.mark.usefixtures("exhausted_rate_limit")
async def test_rate_limit_does_not_withhold_an_emergency(check):
    assert (await check.send_utterance(SEIZURE))["answer"]["triage"] == "emergency"


async def test_overlong_utterance_is_refused(check):
    event = await check.send_utterance("Thank you very much. " * 200)
    assert "4000 characters" in event["message"]


async def test_length_limit_does_not_withhold_an_emergency(check):
    event = await check.send_utterance(f"{SEIZURE}. " * 200)
    assert event["answer"]["triage"] == "emergency"


async def test_unknown_command_is_refused(check):
    await check.send_command(type="zoom")
    assert (await check.receive_event())["code"] == "invalid_request"


async def test_open_check_holds_no_database_connection(check, services):
    await check.send_utterance("her ear smells")
    assert services.engine.pool.checkedout() == 0


async def test_check_ends_at_the_time_limit(open_check, monkeypatch):
    monkeypatch.setattr("pawlantern.live_check.router.MAX_DURATION_SECONDS", 0)
    async with open_check() as check:
        assert (await check.receive_event())["type"] == "ended"
