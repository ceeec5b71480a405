"""Parses dates and times as people and spreadsheets write them, and never guesses."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil import parser
from openpyxl.utils.datetime import WINDOWS_EPOCH

from tamarack.imports.errors import RowError
from tamarack.imports.schemas import DateOrder
from tamarack.imports.text import quote

NUMERIC_DATE = re.compile(r"(?<![\d:./-])(\d{1,2})([/.-]) ?(\d{1,2})\2 ?(?:\d{4}|\d{2})(?!\d)")
SPREADSHEET_SERIAL = re.compile(r"\d{5}([.,]\d+)?")
UNIX_TIME = re.compile(r"(\d{10})(\d{3})?")
RANGE_SEPARATOR = re.compile(r"\s*(?:[-–—]|\bto\b)\s*", re.IGNORECASE)
# Without seconds or a "T", "10:00-11:00" is a range, which a parser would read as an offset.
TIME_RANGE = re.compile(r"(?<![T:\d])\d{1,2}(:\d\d|(:\d\d)? ?[ap]\.?m\.?) ?[-–] ?\d", re.IGNORECASE)
MERIDIEM = re.compile(r"[ap]\.?(m\.?)?$", re.IGNORECASE)
# A time of day, with its UTC offset if it has one.
CLOCK_TIME = re.compile(
    r"(?:T\d{4,6}|\d{1,2}(?:[:h]\d\d(?::\d\d(?:[.,]\d+)?)?| ?[ap]\.?m?\b))"
    r"(?: ?[ap]\.?m?\.?)?(?: ?(?:GMT|UTC)? ?[-+]\d{1,2}(?::?\d\d)?\b)?",
    re.IGNORECASE,
)
# Three numbers with one separator, eight digits, or a month's name between a day and a year.
WHOLE_DATE = re.compile(
    r"\d+([/. -]) ?\d+\1 ?\d+|\d{8}|\d\D*(jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)\D*\d",
    re.IGNORECASE,
)
# An event at "2:00" is seldom at night, and one at "7:00" is as often in the evening.
AMBIGUOUS_TIME = re.compile(r"(?<![\d:+-])[1-7]:\d\d(?![:\d]* ?[ap])", re.IGNORECASE)
AFTERNOON_TIME = re.compile(r"(?<![\d:+])(1[3-9]|2[0-3]):\d\d")
NAMED_TIME = re.compile(r"(?:\b12(?::00)? ?|\b)(noon|midnight)\b", re.IGNORECASE)
CALENDAR_WORDS = parser.parserinfo()
NAMED_TIMES = {"noon": "12:00 PM", "midnight": "12:00 AM"}
MAX_DATE_LENGTH = 100
# A component that differs between the results for these two defaults is absent from the text.
DEFAULTS = (
    datetime.combine(date(2000, 1, 1), time(0)),
    datetime.combine(date(2004, 3, 3), time(1)),
)


class DateParts(NamedTuple):
    day: date | None
    # Aware if the text has an offset.
    time_of_day: time | None


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Return the order that all unambiguous dates in `texts` share, if there is one."""
    orders = set()
    for match in filter(None, map(NUMERIC_DATE.search, texts)):
        first, second = int(match[1]), int(match[3])
        if (first > 12) != (second > 12):
            orders.add(DateOrder.DAY_FIRST if first > 12 else DateOrder.MONTH_FIRST)
    return orders.pop() if len(orders) == 1 else None


def replace_named_times(text: str) -> str:
    return NAMED_TIME.sub(lambda match: NAMED_TIMES[match[1].lower()], text)


def has_partial_date(text: str, field_name: str) -> bool:
    """Raise RowError if `text` has more numbers than one date and one time.

    dateutil finds a use for every number: it reads "May 14-16, 2027" as 20:27 on May 14, 2016.
    """
    date_text, time_count = CLOCK_TIME.subn(" ", text)
    numbers = re.findall(r"\d+", date_text)
    has_month_name = any(map(CALENDAR_WORDS.month, re.findall("[A-Za-z]+", date_text)))
    component_count = len(numbers) + has_month_name
    if time_count > 1 or component_count > 3:
        message = f"{quote(text)} has more than one date or time."
        raise RowError(
            field_name, f"{message} Put an end in its own column, a repeat in its own row."
        )
    has_full_year = component_count == 3 and any(len(number) == 4 for number in numbers)
    return component_count > 0 and not has_full_year and not WHOLE_DATE.search(date_text)


def check_weekday(text: str, day: date, field_name: str) -> None:
    weekdays = {CALENDAR_WORDS.weekday(word) for word in re.findall("[A-Za-z]+", text)}
    if weekdays - {None, day.weekday()}:
        raise RowError(field_name, f"{quote(text)} names the wrong weekday: {day} is a {day:%A}.")


def is_day_first(text: str, field_name: str, order: DateOrder | None) -> bool:
    match = NUMERIC_DATE.search(text)
    if match is None:
        return False
    first, second = int(match[1]), int(match[3])
    if order is None and first != second and max(first, second) <= 12:
        message = f"{quote(text)} could be month first or day first. Choose the date order."
        raise RowError(field_name, message, "date_order")
    if order and (second if order is DateOrder.DAY_FIRST else first) > 12:
        message = f"{quote(text)} isn’t a date with the {order.replace('-', ' ')}."
        raise RowError(field_name, message, "date_order")
    return order is DateOrder.DAY_FIRST or first > 12


def parse_with_defaults(text: str, zone: ZoneInfo, day_first: bool) -> DateParts:
    def get_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        local_names = {datetime(2020, month, 1, tzinfo=zone).tzname() or "" for month in (1, 7)}
        # People write "EST" and "ET" all year for local time.
        if name is None or name in local_names | {item[0] + item[-1] for item in local_names}:
            return None
        raise ValueError(f"time zone {name} is not the property's")

    # dateutil reads "GMT-5" as POSIX does, with the opposite sign.
    text = re.sub(r"(?:GMT|UTC)(?=[-+])", "", text)
    first, second = (
        parser.parse(text, default=default, dayfirst=day_first, tzinfos=get_zone)
        for default in DEFAULTS
    )
    return DateParts(
        first.date() if first.date() == second.date() else None,
        first.timetz() if first.hour == second.hour else None,
    )


def parse_date_parts(
    text: str, field_name: str, zone: ZoneInfo, order: DateOrder | None
) -> DateParts:
    if unix_time := UNIX_TIME.fullmatch(text):
        instant = datetime.fromtimestamp(int(unix_time[1]), UTC)
        return DateParts(instant.date(), instant.timetz())
    if SPREADSHEET_SERIAL.fullmatch(text):
        serial = float(text.replace(",", "."))
        # Rounded to minutes, since a saved serial may have few decimals.
        value = WINDOWS_EPOCH + timedelta(minutes=round(serial * 24 * 60))
        return DateParts(value.date(), None if serial.is_integer() else value.time())
    if TIME_RANGE.search(text):
        raise RowError(field_name, f"{quote(text)} is a range. Put its end in a column of its own.")
    if len(text) > MAX_DATE_LENGTH:
        raise RowError(field_name, f"{quote(text)} is too long for a date or time.")
    text = replace_named_times(text)
    if has_partial_date(text, field_name):
        return DateParts(None, None)
    day_first = is_day_first(text, field_name, order)
    try:
        parts = parse_with_defaults(text, zone, day_first)
    except (ArithmeticError, ValueError) as error:
        message = f"{quote(text)} isn’t a valid date or time in {zone.key}."
        raise RowError(field_name, message) from error
    if parts.day:
        check_weekday(text, parts.day, field_name)
    return parts


def split_time_range(text: str) -> tuple[str, str]:
    """Split "10 AM - 2 PM" or "1-3 PM". The second text is empty unless `text` is a range."""
    start, *rest = RANGE_SEPARATOR.split(replace_named_times(text))
    if len(rest) != 1:
        return text, ""
    end = rest[0]
    hours = [re.match(r"\d{1,2}(?!\d)", item) for item in (start, end)]
    if hours[0] and hours[1] and MERIDIEM.search(end) and not MERIDIEM.search(start):
        is_same_half = int(hours[0][0]) % 12 <= int(hours[1][0]) % 12
        is_afternoon = ("p" in end.lower()) == is_same_half
        start += " PM" if is_afternoon else " AM"
    return start, end


def build_instant(day: date, time_of_day: time, field_name: str, zone: ZoneInfo) -> datetime:
    instant = datetime.combine(day, time_of_day, time_of_day.tzinfo or zone)
    # The offsets differ for a local time that is skipped or repeated.
    if instant.utcoffset() != instant.replace(fold=1).utcoffset():
        raise RowError(
            field_name,
            f"The clocks change at {instant:%H:%M} on {day} in {zone.key}. Add the UTC offset.",
        )
    return instant
