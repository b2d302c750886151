from datetime import date
from uuid import UUID

from pawlantern.core.client_ids import Creation
from pawlantern.core.schema import CalendarDate, Schema


class WeightInput(Schema):
    kg: float
    measured_on: CalendarDate


class WeightCreation(WeightInput, Creation):
    pass


class WeightResponse(Schema):
    id: UUID
    pet_id: UUID
    kg: float
    measured_on: date
