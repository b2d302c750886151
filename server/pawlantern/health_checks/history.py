"""What the latest check contributes to later answers."""

from sqlalchemy import select

from pawlantern.accounts.caller import Caller
from pawlantern.clinical.context import CheckFinding
from pawlantern.health_checks.models import HealthCheck
from pawlantern.health_checks.schemas import CheckResult
from pawlantern.pets.access import match_visible_history
from pawlantern.pets.models import Pet


async def load_check_findings(caller: Caller, pet: Pet) -> tuple[CheckFinding, ...]:
    check = await caller.session.scalar(
        select(HealthCheck)
        .where(match_visible_history(caller, HealthCheck, pet))
        .order_by(HealthCheck.created_at.desc())
        .limit(1)
    )
    if check is None:
        return ()
    checked_on = caller.get_local_date(check.created_at)
    return tuple(
        CheckFinding(finding.text, finding.complaint, area.title, area.score, checked_on)
        for area in CheckResult.model_validate(check.result).areas
        for finding in area.findings
    )
