"""Serialized, compressed response bodies, each built once."""

import asyncio
import gzip
import hashlib
from collections import OrderedDict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from typing import Self

GZIP_LEVEL = 6


@dataclass(frozen=True)
class EncodedBody:
    json: bytes
    gzipped_json: bytes
    etag: str

    @classmethod
    def from_json(cls, json: bytes) -> Self:
        gzipped_json = gzip.compress(json, GZIP_LEVEL, mtime=0)
        # Weak, because both encodings share it.
        return cls(json, gzipped_json, f'W/"{hashlib.sha256(json).hexdigest()[:32]}"')

    @property
    def size_bytes(self) -> int:
        return len(self.json) + len(self.gzipped_json)


class BodyCache:
    """A least-recently-used cache in which concurrent misses for one key share one build.

    Keys contain a revision, so entries never need invalidation. Use it from one event loop.
    """

    def __init__(self, max_size_bytes: int) -> None:
        self._max_size_bytes = max_size_bytes
        self._size_bytes = 0
        self._bodies: OrderedDict[Hashable, EncodedBody] = OrderedDict()
        self._builds: dict[Hashable, asyncio.Task[EncodedBody]] = {}
        self._resume_lock = asyncio.Lock()

    async def get_or_build(self, key: Hashable, build_json: Callable[[], bytes]) -> EncodedBody:
        """Return the body for `key`. On a miss, `build_json` runs in a thread."""
        if key in self._bodies:
            self._bodies.move_to_end(key)
            return self._bodies[key]
        if key not in self._builds:
            self._builds[key] = asyncio.create_task(self._build(key, build_json))
        # Shielded, so that one cancelled request does not fail the others.
        body = await asyncio.shield(self._builds[key])
        # Waiters resume in separate iterations of the event loop. If hundreds wrote the body
        # in one iteration, every other request would wait for all of those writes.
        async with self._resume_lock:
            await asyncio.sleep(0)
        return body

    async def _build(self, key: Hashable, build_json: Callable[[], bytes]) -> EncodedBody:
        try:
            body = await asyncio.to_thread(lambda: EncodedBody.from_json(build_json()))
        finally:
            del self._builds[key]
        self._bodies[key] = body
        self._size_bytes += body.size_bytes
        while self._size_bytes > self._max_size_bytes and len(self._bodies) > 1:
            _, evicted = self._bodies.popitem(last=False)
            self._size_bytes -= evicted.size_bytes
        return body
