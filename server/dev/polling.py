"""Waiting for another process, in tests and benchmarks."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

POLL_INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


async def wait_until(
    check: Callable[[], Awaitable[ResultT | None]], timeout_seconds: float = 30
) -> ResultT:
    """Poll `check`, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while not (result := await check()):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return result
