"""Runs CPU-heavy work in another process, so that it cannot hold the API's GIL."""

import gc
import os
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

from anyio import CapacityLimiter, to_process
from anyio.lowlevel import RunVar

Result = TypeVar("Result")

# For each API process. Further work waits its turn.
MAX_WORKER_PROCESSES = 2
WORKER_NICENESS = 5

worker_limiter: RunVar[CapacityLimiter] = RunVar("worker_limiter")


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Geometry is millions of acyclic lists, which the collector would scan again and again."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def run_at_low_priority(function: Callable[[], Result]) -> Result:
    os.nice(max(0, WORKER_NICENESS - os.nice(0)))
    try:
        with pause_garbage_collection():
            return function()
    finally:
        # The process is reused, and would otherwise keep the memory while it is idle.
        gc.collect()


async def run_in_worker_process(function: Callable[[], Result]) -> Result:
    """`function` must be picklable. Cancellation kills the process."""
    if worker_limiter.get(None) is None:
        worker_limiter.set(CapacityLimiter(MAX_WORKER_PROCESSES))
    return await to_process.run_sync(
        run_at_low_priority, function, cancellable=True, limiter=worker_limiter.get()
    )
