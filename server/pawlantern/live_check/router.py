import asyncio
from contextlib import suppress
from dataclasses import replace
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from pawlantern.accounts.caller import Credentials, open_caller_transaction
from pawlantern.clinical.terms import WeightUnit
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.schema import Schema
from pawlantern.events.sockets import accept_socket, authenticate_socket
from pawlantern.live_check.frames import (
    MAX_FRAME_BYTES,
    HintFilter,
    LatestFrameBuffer,
    analyze_frame,
)
from pawlantern.live_check.schemas import (
    EndCommand,
    EndedEvent,
    FrameCommand,
    HintEvent,
    LiveCheckCommand,
    UtteranceCommand,
)
from pawlantern.live_check.service import authorize_live_check, load_conversation
from pawlantern.live_check.session import LiveSession, SessionAccess, build_error_event
from pawlantern.pets.access import PetIdPath
from pawlantern.services import Services

MAX_DURATION_SECONDS = 15 * 60
MIN_FRAME_INTERVAL_SECONDS = 0.2
# Enough for the largest frame in base64.
MAX_COMMAND_LENGTH = 2 * MAX_FRAME_BYTES

router = APIRouter()


@router.websocket("/pets/{petId}/live-check")
async def run_live_check(
    socket: WebSocket,
    services: ServicesDependency,
    pet_id: PetIdPath,
    # A WebSocket client cannot set the X-Weight-Unit header on every platform.
    weight_unit: Annotated[WeightUnit, Query(alias="weightUnit")] = WeightUnit.KG,
) -> None:
    credentials = replace(await accept_socket(socket), weight_unit=weight_unit)
    await authenticate_socket(services, credentials)
    try:
        session = await _start_session(socket, services, credentials, pet_id)
        try:
            await _serve_session(socket, session)
        finally:
            has_summary = await asyncio.shield(session.finish_session())
        await _send_event(socket, EndedEvent(has_summary=has_summary))
    except Exception as error:
        await _send_event(socket, build_error_event(error))
    with suppress(WebSocketDisconnect, RuntimeError):
        await socket.close()


async def _start_session(
    socket: WebSocket, services: Services, credentials: Credentials, pet_id: UUID
) -> LiveSession:
    async with open_caller_transaction(services, credentials) as caller:
        conversation = await load_conversation(caller, await authorize_live_check(caller, pet_id))
        access = SessionAccess(credentials, caller.user.id, pet_id)
    return LiveSession(services, access, conversation, partial(_send_event, socket))


async def _serve_session(socket: WebSocket, session: LiveSession) -> None:
    """Return when the owner ends the check, the connection drops or the time is up."""
    buffer = LatestFrameBuffer()
    analysis = asyncio.create_task(_analyze_frames(socket, session, buffer))
    try:
        await session.greet_owner()
        with suppress(TimeoutError):
            async with asyncio.timeout(MAX_DURATION_SECONDS):
                await _receive_commands(socket, session, buffer)
    finally:
        analysis.cancel()


async def _receive_commands(
    socket: WebSocket, session: LiveSession, buffer: LatestFrameBuffer
) -> None:
    while (message := await socket.receive())["type"] != "websocket.disconnect":
        try:
            match _parse_command(message.get("text") or ""):
                case FrameCommand() as frame:
                    buffer.put_frame(frame)
                case UtteranceCommand(text=text):
                    await session.answer_utterance(text)
                case EndCommand():
                    return
        except Exception as error:
            await _send_event(socket, build_error_event(error))


def _parse_command(text: str) -> FrameCommand | UtteranceCommand | EndCommand:
    if len(text) > MAX_COMMAND_LENGTH:
        message = f"message exceeds the limit of {MAX_COMMAND_LENGTH} characters"
        raise ApiError(ErrorCode.FILE_TOO_LARGE, message)
    try:
        return LiveCheckCommand.model_validate_json(text).root
    except ValidationError as error:
        message = f"message is not a LiveCheckCommand: {error.errors()[0]['msg'][:200]}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error


async def _analyze_frames(
    socket: WebSocket, session: LiveSession, buffer: LatestFrameBuffer
) -> None:
    hint_filter = HintFilter()
    while True:
        command = await buffer.take_frame()
        try:
            frame = await asyncio.to_thread(analyze_frame, command)
            session.best_frames.add_frame(frame)
            await _send_event(socket, HintEvent(problem=hint_filter.update_hint(frame)))
        except Exception as error:
            await _send_event(socket, build_error_event(error))
        await asyncio.sleep(MIN_FRAME_INTERVAL_SECONDS)


async def _send_event(socket: WebSocket, event: Schema) -> None:
    """A closed socket is no error here, because the summary has to be saved all the same."""
    # Starlette raises RuntimeError for a send that follows the close.
    with suppress(WebSocketDisconnect, RuntimeError):
        await socket.send_text(event.model_dump_json(by_alias=True))
