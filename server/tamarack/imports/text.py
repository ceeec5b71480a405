"""Normalizes cells, headers and names for comparison, and formats text for messages."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

# What databases, spreadsheets and people write in place of an empty cell.
NULL_VALUES = frozenset({"none", "null", "<null>", "nan", "n/a", "#n/a", "na", "-", "--", "—"})
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\u200b\ufeff]")
MAX_QUOTED_LENGTH = 60
MAX_LISTED_ITEMS = 10


def clean_text(text: str) -> str:
    text = CONTROL_CHARACTERS.sub("", text).replace("\r\n", "\n").strip()
    return unicodedata.normalize("NFC", text)


def is_null(text: str) -> bool:
    return not text or (len(text) <= len("<null>") and text.lower() in NULL_VALUES)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


@lru_cache(maxsize=65_536)
def normalize_words(text: str) -> str:
    """Return the words of `text`, without case, accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.replace("&", " and ")).casefold()
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"['’`\u02bb\u0300-\u036f]", "", decomposed)))


def get_name_key(text: str) -> str:
    """Return one key for "Trail_Name", "trail name" and "TrailName"."""
    return normalize_words(text).replace(" ", "") or text


def quote(text: str) -> str:
    shortened = text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"
    return f"“{collapse_whitespace(shortened)}”"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or f'{singular}s'}"


def format_list(items: Iterable[str]) -> str:
    all_items = list(items)
    listed = ", ".join(all_items[:MAX_LISTED_ITEMS])
    omitted_count = len(all_items) - MAX_LISTED_ITEMS
    return f"{listed} and {omitted_count:,} more" if omitted_count > 0 else listed
