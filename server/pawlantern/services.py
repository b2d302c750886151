"""The connections and adapters that a process shares. An entry point builds them once."""

from dataclasses import dataclass

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from pawlantern.accounts.google import GoogleTokenVerifier
from pawlantern.billing.receipts import ReceiptVerifier
from pawlantern.core.clock import Clock, get_system_time
from pawlantern.core.database import create_engine
from pawlantern.core.job_queue import JobQueue
from pawlantern.core.mailer import Mailer
from pawlantern.core.rate_limits import RateLimiter
from pawlantern.core.settings import Settings
from pawlantern.events.bus import EventBus
from pawlantern.language_model.client import LanguageModel, build_language_model
from pawlantern.media.storage import MediaStorage

# Short, because a request goes on without Redis.
REDIS_TIMEOUT_SECONDS = 0.5


@dataclass
class Services:
    settings: Settings
    clock: Clock
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    redis: Redis
    rate_limiter: RateLimiter
    job_queue: JobQueue
    event_bus: EventBus
    media_storage: MediaStorage
    mailer: Mailer
    google_verifier: GoogleTokenVerifier
    language_model: LanguageModel | None
    # None while no store is connected, in which case every receipt is refused.
    receipt_verifier: ReceiptVerifier | None

    async def close_connections(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()
        if self.language_model is not None:
            await self.language_model.close_connections()


def build_services(
    settings: Settings, mailer: Mailer, receipt_verifier: ReceiptVerifier | None = None
) -> Services:
    engine = create_engine(settings.database_url)
    redis = Redis.from_url(
        str(settings.redis_url),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=30,
    )
    return Services(
        settings=settings,
        clock=get_system_time,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        redis=redis,
        rate_limiter=RateLimiter(redis),
        job_queue=JobQueue(redis, settings.job_queue_name),
        event_bus=EventBus(redis),
        media_storage=MediaStorage(settings.media_directory),
        mailer=mailer,
        google_verifier=GoogleTokenVerifier(settings.google_client_ids),
        language_model=build_language_model(settings),
        receipt_verifier=receipt_verifier,
    )
