from dev.polling import wait_until
from tests.support.files import list_files
from tests.support.frames import build_frame
from tests.support.messages import LEFT_EAR_PROBLEM, SEIZURE


async def download_snapshot(owner, pet):
    [message] = await owner.list_messages(pet)
    return (await owner.send_request("GET", message["attachments"][0]["path"])).content


async def test_ending_saves_a_summary_with_triage_and_citations(check, owner, pet):
    await check.finish_ear_dialog()
    await check.end_check()
    [message] = await owner.list_messages(pet)
    assert (message["tool"], message["triage"]) == ("live", "soon")
    assert message["citations"]


async def test_timeline_entry_opens_the_report_with_its_snapshot(check, owner, pet):
    await check.send_frame(build_frame())
    await check.finish_ear_dialog()
    await check.end_check()
    [entry] = await owner.list_timeline(pet, kind="liveCheck")
    symptom = await owner.get_json(f"/symptoms/{entry['id']}")
    assert (symptom["description"], len(symptom["attachments"])) == (LEFT_EAR_PROBLEM, 1)


async def test_snapshot_is_the_sharpest_frame(check, owner, pet):
    await check.send_utterance(LEFT_EAR_PROBLEM)
    for variant in ("defocused", "unchanged", "shaken"):
        await check.send_frame(build_frame(variant))
    await check.end_check()
    assert await download_snapshot(owner, pet) == build_frame()


async def test_clear_frame_of_the_target_outranks_a_sharper_earlier_one(check, owner, pet):
    await check.send_frame(build_frame())
    await check.send_utterance(LEFT_EAR_PROBLEM)
    await check.send_frame(build_frame("2 stops darker"))
    await check.end_check()
    assert await download_snapshot(owner, pet) == build_frame("2 stops darker")


async def test_other_frames_are_not_kept(check, media_directory):
    await check.send_utterance(LEFT_EAR_PROBLEM)
    for variant in ("defocused", "unchanged", "shaken"):
        await check.send_frame(build_frame(variant))
    await check.end_check()
    assert len(list_files(media_directory)) == 1


async def test_check_without_words_saves_nothing(check, owner, pet):
    await check.send_frame(build_frame())
    assert (await check.end_check())["hasSummary"] is False
    assert await owner.list_messages(pet) == []


async def test_dropped_connection_saves_the_unfinished_dialog(check, owner, pet):
    await check.send_utterance(LEFT_EAR_PROBLEM)
    check.socket.transport.abort()
    [message] = await wait_until(lambda: owner.list_messages(pet))
    assert "We didn’t finish" in message["text"]


async def test_each_subject_gets_its_own_entry(check, owner, pet):
    await check.finish_ear_dialog()
    await check.send_utterance("I also found a lump on her side")
    await check.end_check()
    assert {entry["title"] for entry in await owner.list_timeline(pet)} == {"Ear problem", "Lump"}


async def test_advice_is_saved_without_a_timeline_entry(check, owner, pet):
    await check.send_utterance("can she have blueberries as a treat?")
    await check.end_check()
    assert (len(await owner.list_messages(pet)), await owner.list_timeline(pet)) == (1, [])


async def test_emergency_is_saved_before_the_check_ends(check, owner, pet):
    await check.send_utterance(SEIZURE)
    [entry] = await wait_until(lambda: owner.list_timeline(pet))
    assert entry["triage"] == "emergency"


async def test_lesser_result_is_saved_before_the_check_ends(check, owner, pet):
    await check.finish_ear_dialog()
    [entry] = await wait_until(lambda: owner.list_timeline(pet))
    assert entry["triage"] == "soon"


async def test_better_frame_after_the_result_replaces_the_snapshot(check, owner, pet):
    await check.send_frame(build_frame("defocused"))
    await check.finish_ear_dialog()
    await check.send_frame(build_frame())
    await check.end_check()
    [entry] = await owner.list_timeline(pet)
    assert (await owner.send_request("GET", f"/media/{entry['mediaId']}")).content == build_frame()


async def test_media_disk_failure_does_not_lose_the_summary(check, owner, pet, media_directory):
    media_directory.write_text("a file in place of the directory")
    await check.send_frame(build_frame())
    await check.send_utterance(SEIZURE)
    await check.end_check()
    assert len(await owner.list_messages(pet)) == 1


async def test_emergency_is_saved_once(check, owner, pet):
    await check.send_utterance(SEIZURE)
    await check.end_check()
    assert len(await owner.list_messages(pet)) == 1


async def test_later_words_do_not_replace_an_emergency(check):
    await check.send_utterance(SEIZURE)
    assert (await check.send_utterance(LEFT_EAR_PROBLEM))["answer"]["triage"] == "emergency"


async def test_dismissed_emergency_leaves_no_history(check, owner, pet):
    await check.send_frame(build_frame())
    await check.send_utterance(SEIZURE)
    await check.send_utterance("that's not what I meant")
    await check.end_check()
    assert (await owner.list_messages(pet), await owner.list_timeline(pet)) == ([], [])


async def test_emergency_states_the_weight_in_the_owners_unit(open_check, owner):
    pet = await owner.create_pet(weightKg=10)
    async with open_check(pet["id"], "?weightUnit=lb") as check:
        assert "22 lb" in (await check.send_utterance(SEIZURE))["answer"]["text"]


async def test_aim_takes_the_side_from_an_earlier_chat(open_check, owner, pet):
    await owner.run_symptom_check(pet, LEFT_EAR_PROBLEM)
    async with open_check() as check:
        reply = await check.send_utterance("she keeps scratching her ear and it smells")
    assert reply["aim"] == "Move closer to the left ear"
