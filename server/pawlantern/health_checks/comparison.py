"""A check beside the one from the month before."""

from datetime import datetime, time, timedelta

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.schemas import (
    CheckComparison,
    CheckResult,
    ComparedArea,
    HealthCheckResponse,
)
from pawlantern.media.service import load_media_refs

MIN_AGE_DAYS = 25
MAX_AGE_DAYS = 45


async def find_previous_check(caller: Caller, check: HealthCheck) -> HealthCheck | None:
    """Return the latest check from 25 to 45 calendar days, inclusive, before `check`."""
    day_start = datetime.combine(caller.get_local_date(check.created_at), time(), caller.time_zone)
    previous_check: HealthCheck | None = await caller.session.scalar(
        select(HealthCheck)
        .where(
            HealthCheck.pet_id == check.pet_id,
            HealthCheck.created_at >= day_start - timedelta(days=MAX_AGE_DAYS),
            HealthCheck.created_at < day_start - timedelta(days=MIN_AGE_DAYS - 1),
        )
        .order_by(HealthCheck.created_at.desc())
        .limit(1)
    )
    return previous_check


async def build_check_response(caller: Caller, check: HealthCheck) -> HealthCheckResponse:
    result = CheckResult.model_validate(check.result)
    previous = await find_previous_check(caller, check)
    comparison, previous_areas = None, {}
    if previous and previous.created_at >= caller.entitlements.history_start:
        comparison = CheckComparison(
            check_id=previous.id,
            created_at=previous.created_at,
            change=check.total - previous.total,
        )
        previous_areas = {
            area.area: area for area in CheckResult.model_validate(previous.result).areas
        }
    photos = await load_media_refs(caller, filter(None, (area.photo_id for area in result.areas)))
    areas = []
    for area in result.areas:
        previous_area = previous_areas.get(area.area)
        areas.append(
            ComparedArea(
                **dict(area),
                photo_ref=photos.get(area.photo_id) if area.photo_id else None,
                change=area.score - previous_area.score if previous_area else None,
                previous_photo_id=previous_area.photo_id if previous_area else None,
            )
        )
    return HealthCheckResponse(
        id=check.id,
        pet_id=check.pet_id,
        total=check.total,
        areas=areas,
        weakest_area=result.weakest_area,
        citations=result.citations,
        emergency_answer=result.emergency_answer,
        comparison=comparison,
        is_comparison_hidden=previous is not None and comparison is None,
        created_at=check.created_at,
    )
