"""Engines, sessions and the declarative base."""

from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, ClassVar

import orjson
import psycopg
from fastapi import Depends, Request
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Double,
    Engine,
    Enum,
    ExceptionContext,
    MetaData,
    SQLColumnExpression,
    Text,
    any_,
    create_engine,
    event,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Session
from sqlalchemy.pool import ConnectionPoolEntry

from tamarack.settings import DatabaseSettings

POOL_SIZE = 15
# The rest of the pool is left for building public responses.
MAX_REQUEST_SESSIONS = 10
ASYNC_POOL_SIZE = 5

# `tcp_user_timeout`, in milliseconds, fails a query to a host that has stopped answering.
CONNECT_ARGUMENTS: dict[str, Any] = {"connect_timeout": 5, "tcp_user_timeout": 30_000}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }


@event.listens_for(Engine, "connect")
def set_utc_time_zone(connection: DBAPIConnection, _: ConnectionPoolEntry) -> None:
    """Read instants in UTC, whatever the database's zone.

    In a zone with daylight saving time, Python adds to and compares instants of the repeated
    hour by their wall-clock time, which would break the order of revisions.
    """
    connection.cursor().execute("SET TIME ZONE 'UTC'")
    connection.commit()


@event.listens_for(Engine, "handle_error")
def remove_row_values(context: ExceptionContext) -> None:
    """Keep only PostgreSQL's primary message, because exceptions get logged.

    Its DETAIL and CONTEXT lines quote rows, which hold push tokens and password hashes.
    """
    error, wrapper = context.original_exception, context.sqlalchemy_exception
    if wrapper and isinstance(error, psycopg.Error) and error.diag.message_primary:
        error.args = wrapper.args = (error.diag.message_primary,)


def is_one_of(column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """`IN` with one array parameter. Thousands of parameters are slow, and 65,536 fail."""
    return column == any_(literal(list(values), ARRAY(Text)))


def get_database_url() -> URL:
    return make_url(DatabaseSettings().database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        get_database_url(),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters include push tokens and password hashes, and exceptions get logged.
        hide_parameters=True,
        json_serializer=orjson.dumps,
        json_deserializer=orjson.loads,
    )


def create_async_read_engine() -> AsyncEngine:
    """For the one query of each public read: no thread, no transaction, no pre-ping."""
    return create_async_engine(
        get_database_url(),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=ASYNC_POOL_SIZE,
        max_overflow=0,
        isolation_level="AUTOCOMMIT",
        pool_reset_on_return=None,
        json_deserializer=orjson.loads,
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits on exit, or rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session, session.begin():
        yield session


@contextmanager
def open_snapshot() -> Iterator[Session]:
    """Yield a read-only session in which every query sees the same committed state."""
    with Session(get_engine()) as session:
        session.connection(
            execution_options={"isolation_level": "REPEATABLE READ", "postgresql_readonly": True}
        )
        yield session


async def limit_request_sessions(request: Request) -> AsyncIterator[None]:
    """Queue surplus requests on the event loop.

    If they waited for a connection in the thread pool, they could occupy every thread and
    deadlock with the requests that hold a connection and need a thread to continue.
    """
    async with request.app.state.session_semaphore:
        yield


def get_session(
    _: Annotated[None, Depends(limit_request_sessions, scope="function")],
) -> Iterator[Session]:
    with open_transaction() as session:
        yield session


async def get_async_read_engine(request: Request) -> AsyncEngine:
    engine: AsyncEngine = request.app.state.async_read_engine
    return engine


# One transaction per request. The "function" scope commits it before the response is sent.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
AsyncReadEngine = Annotated[AsyncEngine, Depends(get_async_read_engine)]
