import asyncio

from pawlantern.accounts.caller import open_caller_transaction, read_credentials


async def test_sign_out_revokes_the_token(owner):
    await owner.post_json("/auth/sign-out")
    assert await owner.request_error_code("GET", "/me") == "unauthenticated"


async def test_sign_out_leaves_other_devices_signed_in(owner, sign_in):
    other_device = await sign_in(email=owner.user["email"])
    await owner.post_json("/auth/sign-out")
    assert (await other_device.get_json("/me"))["id"] == owner.user["id"]


async def test_session_expires_after_a_year_without_use(owner, clock):
    clock.advance_time(days=365)
    assert await owner.request_error_code("GET", "/me") == "unauthenticated"


async def test_use_renews_the_session(owner, clock):
    clock.advance_time(days=300)
    await owner.get_json("/me")
    clock.advance_time(days=300)
    assert (await owner.get_json("/me"))["id"] == owner.user["id"]


async def test_profile_update_changes_only_the_sent_fields(owner):
    user = await owner.request_json("PATCH", "/me", {"vetPhone": "+1 (555) 010-0000"})
    assert user == owner.user | {"vetPhone": "+1 (555) 010-0000"}


async def test_request_does_not_wait_for_another_that_renews_the_session(owner, services, clock):
    clock.advance_time(days=8)
    credentials = read_credentials(owner.token, {})
    async with open_caller_transaction(services, credentials) as slow_caller:
        await slow_caller.session.flush()
        request = asyncio.create_task(owner.get_json("/me"))
        _, blocked_requests = await asyncio.wait([request], timeout=10)
    await request
    assert not blocked_requests
