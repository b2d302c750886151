"""The thread on which the clinical engine reads text, which would block the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import ParamSpec, TypeVar

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

# One thread, because the engine's caches are not thread-safe and the GIL allows no speed-up. It
# is not the default executor, so that a slow disk or PDF never delays an emergency answer.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="engine")


async def run_engine(
    function: Callable[ParametersT, ResultT],
    *arguments: ParametersT.args,
    **keyword_arguments: ParametersT.kwargs,
) -> ResultT:
    call = partial(function, *arguments, **keyword_arguments)
    return await asyncio.get_running_loop().run_in_executor(_executor, call)
