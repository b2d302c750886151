"""The messages of the Live Check socket."""

from typing import Annotated, Literal

from pydantic import Base64Bytes, Field, RootModel, StringConstraints

from pawlantern.chat.schemas import AnswerContent
from pawlantern.core.errors import ErrorCode
from pawlantern.core.schema import Schema, StorableText
from pawlantern.media.image_quality import PhotoProblem


class FrameCommand(Schema):
    type: Literal["frame"]
    jpeg: Base64Bytes
    is_chosen: bool = Field(default=False, description="True for a photo that the owner picked.")


class UtteranceCommand(Schema):
    type: Literal["utterance"]
    # The session checks the maximum length, after it has looked for an emergency.
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1), StorableText]


class EndCommand(Schema):
    type: Literal["end"]


class LiveCheckCommand(RootModel[FrameCommand | UtteranceCommand | EndCommand]):
    root: Annotated[FrameCommand | UtteranceCommand | EndCommand, Field(discriminator="type")]


class ReplyEvent(Schema):
    type: Literal["reply"] = "reply"
    caption: str
    speech: str = Field(description="The caption, then the follow-up options.")
    aim: str | None = Field(description="Where to point the camera.")
    allows_torch: bool
    answer: AnswerContent


class HintEvent(Schema):
    """Sent for each analyzed frame. The client waits for it before it sends the next."""

    type: Literal["hint"] = "hint"
    problem: PhotoProblem | None


class ErrorEvent(Schema):
    """A refused command, after which the check goes on, or a refused start or a failed save."""

    type: Literal["error"] = "error"
    code: ErrorCode
    message: str


class EndedEvent(Schema):
    type: Literal["ended"] = "ended"
    has_summary: bool = Field(description="False when the owner said nothing about the pet.")


class LiveCheckEvent(RootModel[ReplyEvent | HintEvent | ErrorEvent | EndedEvent]):
    pass
