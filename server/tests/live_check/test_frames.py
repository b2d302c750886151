import pytest

from pawlantern.live_check.frames import MAX_FRAME_BYTES, LatestFrameBuffer
from pawlantern.live_check.schemas import FrameCommand
from tests.support.files import build_jpeg
from tests.support.frames import build_frame


async def collect_hints(check, variants):
    return [(await check.send_frame(build_frame(variant)))["problem"] for variant in variants]


@pytest.mark.parametrize(
    ("variant", "expected_hint"),
    [
        ("unchanged", None),
        ("defocused", "blurred"),
        ("6 stops darker", "dark"),
        ("4 stops brighter", "overexposed"),
        ("glare", "glare"),
    ],
)
async def test_hint_names_a_persistent_problem(check, variant, expected_hint):
    assert (await collect_hints(check, [variant, variant]))[-1] == expected_hint


async def test_single_bad_frames_give_no_hint(check):
    hints = await collect_hints(check, ["shaken", "unchanged", "shaken", "unchanged"])
    assert hints == [None] * 4


async def test_hint_clears_after_two_good_frames(check):
    hints = await collect_hints(check, ["shaken", "shaken", "unchanged", "unchanged"])
    assert hints == [None, "blurred", "blurred", None]


async def test_chosen_photo_gets_its_hint_at_once(check):
    event = await check.send_frame(build_frame("6 stops darker"), isChosen=True)
    assert event["problem"] == "dark"


@pytest.mark.parametrize(
    ("jpeg", "expected_code"),
    [
        (b"not an image", "file_unreadable"),
        (build_frame()[:5000], "file_unreadable"),
        (build_jpeg(size=(2000, 2000)), "file_too_large"),
        (bytes(MAX_FRAME_BYTES + 1), "file_too_large"),
        (bytes(2 * MAX_FRAME_BYTES), "file_too_large"),
    ],
    ids=["text", "truncated", "too many pixels", "too many bytes", "too long a message"],
)
async def test_bad_frame_is_refused(check, jpeg, expected_code):
    assert (await check.send_frame(jpeg))["code"] == expected_code


async def test_check_continues_after_a_bad_frame(check):
    await check.send_frame(b"not an image")
    assert (await check.send_frame(build_frame()))["type"] == "hint"


async def test_newer_frame_replaces_a_waiting_one():
    buffer = LatestFrameBuffer()
    for jpeg in (b"old", b"newer", b"newest"):
        buffer.put_frame(FrameCommand.model_construct(jpeg=jpeg))
    assert (await buffer.take_frame()).jpeg == b"newest"


async def test_sampled_frame_does_not_replace_a_waiting_chosen_photo():
    buffer = LatestFrameBuffer()
    buffer.put_frame(FrameCommand.model_construct(jpeg=b"chosen", is_chosen=True))
    buffer.put_frame(FrameCommand.model_construct(jpeg=b"sampled"))
    assert (await buffer.take_frame()).jpeg == b"chosen"
