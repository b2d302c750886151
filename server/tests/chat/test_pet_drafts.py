async def post_draft_text(owner, text, draft=None):
    return await owner.post_json("/pet-drafts", {"text": text, "draft": draft})


async def test_draft_can_be_saved_as_a_pet(owner):
    draft = (await post_draft_text(owner, "Milo, cat, 3 years, 4.2 kg"))["draft"]
    pet = await owner.post_json("/pets", draft)
    fields = [pet[name] for name in ("name", "species", "ageEstimateMonths", "weightKg")]
    assert fields == ["Milo", "cat", 36, 4.2]


async def test_emergency_before_any_pet_is_answered_at_once(owner):
    response = await post_draft_text(owner, "my dog is having a seizure")
    assert (response["triage"], response["emergencyAnswer"]["triage"]) == ("emergency",) * 2


async def test_other_symptom_is_marked_for_a_later_answer(owner):
    response = await post_draft_text(owner, "Milo is a cat and he keeps scratching his ear")
    assert (response["triage"], response["hasSymptom"]) == (None, True)


async def test_plain_introduction_holds_no_symptom(owner):
    assert not (await post_draft_text(owner, "Milo, cat, 3 years, 4.2 kg"))["hasSymptom"]
