"""A vision model's notes on a finished check's photos. They never change a score."""

from contextlib import suppress
from uuid import UUID

from pydantic import BaseModel

from pawlantern.core.errors import ApiError
from pawlantern.core.schema import ShortText
from pawlantern.core.transactions import open_transaction
from pawlantern.events.schemas import Resource
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.schemas import CheckResult
from pawlantern.language_model.images import load_model_images
from pawlantern.language_model.safety import is_safe_text
from pawlantern.media.models import Media
from pawlantern.pets.models import Pet
from pawlantern.services import Services

INSTRUCTIONS = """\
The photo is from an owner's routine check of `bodyArea` of their pet. In one or two plain \
sentences of at most 200 characters, describe only what is visible there. Give no diagnosis, \
score, treatment or reassurance. Use null if the photo does not show that area clearly."""


class PhotoNote(BaseModel):
    note: ShortText | None


async def add_photo_notes(services: Services, check_id: UUID) -> None:
    async with open_transaction(services) as transaction:
        check = await transaction.session.get(HealthCheck, check_id)
        if check is None:
            return
        pet = await transaction.session.get_one(Pet, check.pet_id)
        result = CheckResult.model_validate(check.result)
        photographed_areas = [
            (area, await transaction.session.get_one(Media, area.photo_id))
            for area in result.areas
            if area.photo_id
        ]

    for area, photo in photographed_areas:
        data = {"species": pet.species, "bodyArea": area.title}
        area.photo_note = await _request_note(services, data, photo)

    async with open_transaction(services) as transaction:
        # None when the owner deleted the check meanwhile.
        if check := await transaction.session.get(HealthCheck, check_id, with_for_update=True):
            check.result = result.model_dump(mode="json")
            transaction.publish_change(pet.owner_id, Resource.TIMELINE, pet_id=pet.id)


async def _request_note(services: Services, data: dict[str, str], photo: Media) -> str | None:
    images = await load_model_images(services, [photo])
    if services.language_model is not None and images:
        # A timeout or a refusal leaves this photo without a note.
        with suppress(ApiError):
            model = services.language_model
            output = await model.request_json(INSTRUCTIONS, data, PhotoNote, images)
            if output and output.note and is_safe_text(output.note):
                return output.note
    return None
