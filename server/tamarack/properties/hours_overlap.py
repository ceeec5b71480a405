"""Refuses hours that overlap.

A property is open when any rule applies, so shorter winter hours inside an all-year rule would
silently have no effect.
"""

from datetime import date, timedelta
from itertools import combinations

from tamarack.properties.hours import (
    LEAP_YEAR,
    SUNRISE,
    SUNSET,
    HoursException,
    HoursRule,
    parse_month_day,
)

NOON_MINUTE = 12 * 60
MINUTES_PER_DAY = 24 * 60
DAYS_OF_YEAR = [date(LEAP_YEAR, 1, 1) + timedelta(days=offset) for offset in range(366)]

# Sun times vary by date, so these give the narrowest usual interval: only an overlap that holds
# all year is refused.
OPENING_MINUTE_BY_SUN_EVENT = {SUNRISE: 8 * 60, SUNSET: 21 * 60}
CLOSING_MINUTE_BY_SUN_EVENT = {SUNRISE: 5 * 60, SUNSET: 16 * 60}


def parse_minute(time: str, minute_by_sun_event: dict[str, int]) -> int:
    if time in minute_by_sun_event:
        return minute_by_sun_event[time]
    return int(time[:2]) * 60 + int(time[3:])


def get_interval(rule: HoursRule) -> tuple[int, int]:
    """Return the start and end in minutes since midnight of the opening day."""
    start = parse_minute(rule.open, OPENING_MINUTE_BY_SUN_EVENT)
    end = parse_minute(rule.close, CLOSING_MINUTE_BY_SUN_EVENT)
    if end > start:
        return start, end
    # "17:00 to sunset" is a short interval in summer, and never an overnight one.
    follows_sun = bool({rule.open, rule.close} & {SUNRISE, SUNSET})
    if follows_sun and not start >= NOON_MINUTE >= end:
        return start, start + 1
    return start, end + MINUTES_PER_DAY


def get_season_days(rule: HoursRule) -> set[int]:
    """Return the indexes into `DAYS_OF_YEAR` that the rule's season covers."""
    if rule.season_start is None or rule.season_end is None:
        return set(range(len(DAYS_OF_YEAR)))
    first = DAYS_OF_YEAR.index(parse_month_day(rule.season_start))
    last = DAYS_OF_YEAR.index(parse_month_day(rule.season_end))
    if first <= last:
        return set(range(first, last + 1))
    return {*range(first, len(DAYS_OF_YEAR)), *range(last + 1)}


def overlaps_with_offset(first: HoursRule, second: HoursRule, day_offset: int) -> bool:
    """True if `first` overlaps an interval of `second` that opens `day_offset` days later."""
    first_start, first_end = get_interval(first)
    second_start, second_end = (
        minute + day_offset * MINUTES_PER_DAY for minute in get_interval(second)
    )
    if first_start >= second_end or second_start >= first_end:
        return False
    weekdays = {(day + day_offset) % 7 for day in first.days_of_week}
    if weekdays.isdisjoint(second.days_of_week):
        return False
    season_days = {(day + day_offset) % len(DAYS_OF_YEAR) for day in get_season_days(first)}
    return not season_days.isdisjoint(get_season_days(second))


def format_day(day: date) -> str:
    return f"{day:%b} {day.day}"


def describe_rule(rule: HoursRule) -> str:
    season = "all year"
    if rule.season_start and rule.season_end:
        first, last = parse_month_day(rule.season_start), parse_month_day(rule.season_end)
        season = f"{format_day(first)} to {format_day(last)}"
    return f"{season}, {rule.open}–{rule.close}"


def check_rules_do_not_overlap(rules: list[HoursRule]) -> list[HoursRule]:
    for (first_number, first), (second_number, second) in combinations(enumerate(rules, 1), 2):
        if any(overlaps_with_offset(first, second, day_offset) for day_offset in (-1, 0, 1)):
            raise ValueError(
                f"Rule {first_number} ({describe_rule(first)}) and rule {second_number} "
                f"({describe_rule(second)}) overlap. Give them different seasons, days or times."
            )
    return rules


def check_exceptions_do_not_overlap(exceptions: list[HoursException]) -> list[HoursException]:
    for (first_number, first), (second_number, second) in combinations(enumerate(exceptions, 1), 2):
        if first.start_date <= second.end_date and second.start_date <= first.end_date:
            shared_day = max(first.start_date, second.start_date)
            raise ValueError(
                f"Exceptions {first_number} and {second_number} both cover "
                f"{format_day(shared_day)}, {shared_day.year}. Give them different dates."
            )
    return exceptions
