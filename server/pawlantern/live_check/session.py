"""The turns of one Live Check, from the greeting to the saved summary."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from pawlantern.accounts.caller import Credentials, open_caller_transaction
from pawlantern.chat.answer_content import build_answer_content
from pawlantern.chat.turns import MESSAGE_LIMIT
from pawlantern.clinical.conversation import is_urgent
from pawlantern.clinical.live_check.conversation import LiveConversation, Reply
from pawlantern.clinical.terms import TriageLevel
from pawlantern.clinical.triage.options import NOT_WHAT_I_MEANT, is_label
from pawlantern.clinical.turns import OwnerMessage, Turn
from pawlantern.core.engine_thread import run_engine
from pawlantern.core.error_handlers import convert_unexpected_error
from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.core.schema import MAX_TEXT_LENGTH, Schema
from pawlantern.language_model.answers import refine_turn
from pawlantern.language_model.client import LanguageModel
from pawlantern.live_check.finding_store import FindingStore
from pawlantern.live_check.frames import BestFrames
from pawlantern.live_check.schemas import ErrorEvent, ReplyEvent
from pawlantern.live_check.service import Finding, authorize_live_check
from pawlantern.services import Services


def build_error_event(error: Exception) -> ErrorEvent:
    api_error = error if isinstance(error, ApiError) else convert_unexpected_error(error)
    return ErrorEvent(code=api_error.code, message=api_error.message)


@dataclass(frozen=True)
class SessionAccess:
    credentials: Credentials
    user_id: UUID
    pet_id: UUID


@dataclass(frozen=True)
class PendingTurn:
    """A built-in answer that waits for the language model."""

    text: str
    turn: Turn
    task: asyncio.Task[None]


class LiveSession:
    def __init__(
        self,
        services: Services,
        access: SessionAccess,
        conversation: LiveConversation,
        send_event: Callable[[Schema], Awaitable[None]],
    ) -> None:
        self.best_frames = BestFrames()
        self._services = services
        self._access = access
        self._conversation = conversation
        self._send_event = send_event
        self._findings = FindingStore(services, access.user_id, access.pet_id)
        self._pending: PendingTurn | None = None
        self._emergency_reply: Reply | None = None

    async def greet_owner(self) -> None:
        model = self._services.language_model
        has_vision = model is not None and model.has_vision
        await self._send_reply(self._conversation.start_conversation(has_vision=has_vision))

    async def answer_utterance(self, text: str) -> None:
        """Answer `text`. An urgent answer waits for no limit, database or model."""
        if self._pending:
            self._pending.task.cancel()
        turn = await run_engine(self._conversation.compose_turn, text[:MAX_TEXT_LENGTH])
        is_new_emergency = turn.answer.triage is TriageLevel.EMERGENCY
        if self._emergency_reply and not is_new_emergency and not is_label(text, NOT_WHAT_I_MEANT):
            # Words that were already on their way must not take the banner off the screen.
            await self._send_reply(self._emergency_reply)
            return
        if not is_urgent(turn):
            await self._check_limits(text)
        pending, self._pending = self._pending, None
        if pending and pending.text != text and not is_urgent(turn):
            # The owner has not heard an answer yet, so `text` continues what they said.
            text = f"{pending.text}. {text}"[-MAX_TEXT_LENGTH:]
            turn = await run_engine(self._conversation.compose_turn, text)

        model = self._services.language_model
        if model is None or is_urgent(turn) or turn.retracts_previous_report:
            await self._deliver_turn(text, turn)
        else:
            task = asyncio.create_task(self._refine_pending_turn(model, text, turn))
            self._pending = PendingTurn(text, turn, task)

    async def finish_session(self) -> bool:
        """Save what there is, and return whether there was anything."""
        if self._pending:
            self._pending.task.cancel()
            self._accept_turn(self._pending.text, self._pending.turn)
        if turn := await run_engine(self._conversation.conclude_open_dialog):
            self._findings.add_finding(Finding(turn, "", self.best_frames))
        await self._findings.save_findings()
        return self._findings.has_findings

    async def _check_limits(self, text: str) -> None:
        if len(text) > MAX_TEXT_LENGTH:
            message = f"text exceeds the limit of {MAX_TEXT_LENGTH} characters"
            raise ApiError(ErrorCode.INVALID_REQUEST, message)
        user_id = self._access.user_id
        await self._services.rate_limiter.enforce_limit(MESSAGE_LIMIT, "messages", user_id)
        # The session or the plan may have ended since the socket opened.
        async with open_caller_transaction(self._services, self._access.credentials) as caller:
            await authorize_live_check(caller, self._access.pet_id)

    async def _refine_pending_turn(self, model: LanguageModel, text: str, turn: Turn) -> None:
        """After a model failure the turn stays pending, for a retry or for the summary."""
        images = [frame.jpeg for frame in self.best_frames.frames]
        context = self._conversation.context
        try:
            turn = await refine_turn(model, OwnerMessage(text), context, turn, images)
            self._pending = None
            await self._deliver_turn(text, turn)
        except Exception as error:
            await self._send_event(build_error_event(error))

    async def _deliver_turn(self, text: str, turn: Turn) -> None:
        retracted = self._findings.remove_last_result() if turn.retracts_previous_report else None
        await self._send_reply(self._accept_turn(text, turn))
        if retracted is not None:
            await self._findings.delete_finding(retracted)
        # Saved at once, so that the death of this process loses no result.
        await self._findings.save_findings()

    def _accept_turn(self, text: str, turn: Turn) -> Reply:
        previous_aim = self._conversation.aim
        reply = self._conversation.accept_turn(turn)
        self._emergency_reply = reply if turn.answer.triage is TriageLevel.EMERGENCY else None
        if self._conversation.aim != previous_aim:
            self.best_frames = self.best_frames.copy_for_new_target()
        if turn.answer.triage or (turn.answer.is_health_advice and turn.state is None):
            self._findings.add_finding(Finding(turn, text, self.best_frames))
        return reply

    async def _send_reply(self, reply: Reply) -> None:
        aim = self._conversation.aim
        event = ReplyEvent(
            caption=reply.caption,
            speech=reply.speech,
            aim=aim.hint if aim else None,
            allows_torch=aim is None or aim.target.allows_torch,
            answer=build_answer_content(reply.answer),
        )
        await self._send_event(event)
