async def build_check_body(owner, pet, *yes_ids, photo_ids=None):
    """Answer yes to the questions `yes_ids` and no to the rest. `photo_ids` is keyed by area."""
    draft = await owner.get_json(f"/pets/{pet['id']}/health-check-draft")
    areas = [
        {
            "area": step["area"],
            "answers": {item["id"]: item["id"] in yes_ids for item in step["questions"]},
            "photoId": (photo_ids or {}).get(step["area"]),
        }
        for step in draft["steps"]
    ]
    return {"areas": areas}


async def finish_check(owner, pet, *yes_ids, photo_ids=None):
    body = await build_check_body(owner, pet, *yes_ids, photo_ids=photo_ids)
    return await owner.post_json(f"/pets/{pet['id']}/health-checks", body)


def find_area(areas, area):
    return next(item for item in areas if item["area"] == area)
