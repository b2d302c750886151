from typing import Annotated

from fastapi import APIRouter, Query

from pawlantern.accounts.caller import CallerDependency
from pawlantern.core.pagination import PageRequestDependency
from pawlantern.pets.access import PetDependency
from pawlantern.timeline import service
from pawlantern.timeline.models import TimelineKind
from pawlantern.timeline.schemas import TimelinePage

router = APIRouter(tags=["timeline"])


@router.get("/pets/{petId}/timeline")
async def list_timeline(
    pet: PetDependency,
    caller: CallerDependency,
    page: PageRequestDependency,
    kinds: Annotated[list[TimelineKind], Query(alias="kind", default_factory=list)],
) -> TimelinePage:
    return await service.list_timeline(caller, pet, kinds, page)
