from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pawlantern.core.schema import Schema


class Resource(StrEnum):
    ACCOUNT = "account"
    PETS = "pets"
    MESSAGES = "messages"
    # The timeline, with the weights, symptoms, checks and scans that it lists.
    TIMELINE = "timeline"
    RECORDS = "records"
    REMINDERS = "reminders"


class SocketAuthentication(Schema):
    """The client's first message on a WebSocket, which keeps the token out of the URL."""

    token: Annotated[str, Field(max_length=1000)]


class ReadyEvent(Schema):
    """Sent once the subscription is active. The client refetches what it may have missed."""

    type: Literal["ready"] = "ready"


class ChangeEvent(Schema):
    type: Literal["change"] = "change"
    resources: list[Resource]
    pet_id: UUID | None
