"""Change events between processes, over Redis pub/sub."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import structlog
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError

from pawlantern.events.schemas import ChangeEvent

logger = structlog.get_logger()

POLL_TIMEOUT_SECONDS = 30


def _get_channel_name(user_id: UUID) -> str:
    return f"events:{user_id}"


async def _read_events(subscription: PubSub) -> AsyncIterator[ChangeEvent]:
    while True:
        message = await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS)
        if message is not None and message["type"] == "message":
            yield ChangeEvent.model_validate_json(message["data"])


class EventBus:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def publish_event(self, user_id: UUID, event: ChangeEvent) -> None:
        """Publish `event`, or drop it if Redis is down: clients refetch when they reconnect."""
        try:
            await self._redis.publish(_get_channel_name(user_id), event.model_dump_json())
        except RedisError:
            logger.warning("event_not_published")

    @asynccontextmanager
    async def subscribe_to_user(self, user_id: UUID) -> AsyncIterator[AsyncIterator[ChangeEvent]]:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(_get_channel_name(user_id))
            # Waits for Redis to confirm, so that no event after this point is missed.
            await subscription.get_message(timeout=POLL_TIMEOUT_SECONDS)
            yield _read_events(subscription)
