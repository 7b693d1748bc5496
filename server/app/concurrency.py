import asyncio
from collections.abc import Awaitable, Callable, Iterable
from typing import TypeVar

MAX_CONCURRENT_OBJECT_COUNT = 16

InputT = TypeVar("InputT")
ResultT = TypeVar("ResultT")


async def map_concurrently(
    operation: Callable[[InputT], Awaitable[ResultT]], inputs: Iterable[InputT]
) -> list[ResultT]:
    """Runs object-store operations with bounded concurrency, and keeps their order."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_OBJECT_COUNT)

    async def run_operation(value: InputT) -> ResultT:
        async with semaphore:
            return await operation(value)

    return await asyncio.gather(*map(run_operation, inputs))
