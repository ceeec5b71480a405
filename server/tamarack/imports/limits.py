"""Size limits of one import file."""

import re

from tamarack.body_limits import MEGABYTE
from tamarack.imports.errors import FileError

MAX_FILE_MEGABYTES = 250
MAX_UNZIPPED_MEGABYTES = 500
MAX_ROWS = 200_000
MAX_VERTICES = 5_000_000


def count_matches(pattern: str, text: str) -> int:
    """Count items before parsing, which takes over ten times the memory of `text`."""
    return sum(1 for _ in re.finditer(pattern, text))


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_MEGABYTES * MEGABYTE:
        raise FileError(f"This file is too large. The limit is {MAX_FILE_MEGABYTES} MB.")


def check_unzipped_size(byte_count: int) -> None:
    if byte_count > MAX_UNZIPPED_MEGABYTES * MEGABYTE:
        raise FileError(
            f"This file is too large once unzipped. The limit is {MAX_UNZIPPED_MEGABYTES} MB."
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROWS:
        raise FileError(f"This file has too many rows. The limit is {MAX_ROWS:,}. Split it up.")


def check_vertex_count(vertex_count: int) -> None:
    if vertex_count > MAX_VERTICES:
        raise FileError(
            f"This file has too many vertices. The limit is {MAX_VERTICES:,}. Split it up."
        )
