"""The process behind `tamarack worker`. Any number of them can share a database."""

import asyncio
import logging
import signal
from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack, asynccontextmanager, contextmanager, suppress
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from tamarack.clock import get_current_time
from tamarack.database import CONNECT_ARGUMENTS, get_database_url, open_transaction
from tamarack.devices.tokens import Platform
from tamarack.imports.service import prune_imports
from tamarack.push.dispatch import Dispatcher
from tamarack.push.keys import load_key_file
from tamarack.push.models import OutboxEntry
from tamarack.push.outbox import expand_next_entry, prune_outbox
from tamarack.push.senders.apns import ApnsSender
from tamarack.push.senders.interface import Sender
from tamarack.push.senders.web_push import WebPushSender
from tamarack.push.settings import PushSettings

logger = logging.getLogger(__name__)

POLL_INTERVAL_SECONDS = 0.5
# One batch sends while another waits for the database or for its slowest response.
BATCHES_PER_PLATFORM = 2

WORKER_CONNECT_ARGUMENTS = CONNECT_ARGUMENTS | {
    # A plan cached while the queue was empty would scan all of it after a large expansion.
    "prepare_threshold": None,
    # Detects a database host that has vanished during a query.
    "keepalives_idle": 30,
}


def create_worker_engine() -> AsyncEngine:
    return create_async_engine(
        get_database_url(),
        connect_args=WORKER_CONNECT_ARGUMENTS,
        pool_size=len(Platform) * BATCHES_PER_PLATFORM,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_senders(settings: PushSettings) -> AsyncIterator[dict[Platform, Sender]]:
    """Yield a sender for each configured platform."""
    apns_key = load_key_file(settings.apns_key_file) if settings.apns_key_file else None
    vapid_key = load_key_file(settings.vapid_key_file) if settings.vapid_key_file else None
    senders: dict[Platform, Sender] = {}
    if apns_key:
        senders[Platform.APNS] = ApnsSender(settings, apns_key)
    if vapid_key:
        senders[Platform.WEB_PUSH] = WebPushSender(settings, vapid_key)
    async with AsyncExitStack() as stack:
        for sender in senders.values():
            stack.push_async_callback(sender.aclose)
        yield senders


@asynccontextmanager
async def open_dispatchers(settings: PushSettings) -> AsyncIterator[list[Dispatcher]]:
    engine = create_worker_engine()
    try:
        async with open_senders(settings) as senders:
            yield [
                Dispatcher(engine, platform, sender, settings.push_timeout_seconds)
                for platform, sender in senders.items()
            ]
    finally:
        await engine.dispose()


@contextmanager
def log_database_errors() -> Iterator[None]:
    """The transaction has rolled back, so the next run repeats its work."""
    try:
        yield
    except DBAPIError as error:
        logger.warning("Database error, will retry: %s", str(error.orig).partition("\n")[0])


@log_database_errors()
def expand_outbox(platforms: list[Platform], stop_event: asyncio.Event) -> None:
    has_expanded = True
    while has_expanded and not stop_event.is_set():
        with open_transaction() as session:
            has_expanded = expand_next_entry(session, platforms)


@log_database_errors()
def prune_finished_rows() -> None:
    with open_transaction() as session:
        prune_outbox(session)
        prune_imports(session)


def create_scheduler(platforms: list[Platform], stop_event: asyncio.Event) -> BackgroundScheduler:
    # It would warn of every run that it skips while a large expansion is in progress.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(prune_finished_rows, "interval", hours=1, next_run_time=get_current_time())
    # A worker with no credentials leaves the entries to one that has them.
    if platforms:
        scheduler.add_job(
            expand_outbox, "interval", (platforms, stop_event), seconds=POLL_INTERVAL_SECONDS
        )
    return scheduler


async def dispatch_until_stopped(dispatcher: Dispatcher, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        with log_database_errors():
            if await dispatcher.dispatch_batch():
                continue
        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), POLL_INTERVAL_SECONDS)


def check_database() -> None:
    """Raise if the database is unreachable or not migrated."""
    with open_transaction() as session:
        session.execute(select(OutboxEntry.id).limit(1))


async def run_worker(settings: PushSettings) -> None:
    """Run until SIGINT or SIGTERM, then finish the batches in progress."""
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    platforms = settings.configured_platforms
    async with open_dispatchers(settings) as dispatchers, asyncio.TaskGroup() as tasks:
        for dispatcher in dispatchers * BATCHES_PER_PLATFORM:
            tasks.create_task(dispatch_until_stopped(dispatcher, stop_event))
        scheduler = create_scheduler(platforms, stop_event)
        scheduler.start()
        if platforms:
            logger.info("Sending notifications through %s", " and ".join(platforms))
        else:
            logger.warning("Push is not set up: set APNS_KEY_FILE or VAPID_KEY_FILE")
        await stop_event.wait()
        await asyncio.to_thread(scheduler.shutdown)
