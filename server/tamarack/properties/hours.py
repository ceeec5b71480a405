"""Opening hours: weekly rules and dated exceptions."""

import re
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from tamarack.schemas import ApiModel, CalendarDate, OptionalShortText, ShortText, check_range_end

SUNRISE = "sunrise"
SUNSET = "sunset"
END_OF_DAY = "24:00"
LEAP_YEAR = 2000


def validate_opening_time(time: str) -> str:
    if time not in (SUNRISE, SUNSET) and not re.fullmatch(r"([01][0-9]|2[0-3]):[0-5][0-9]", time):
        raise ValueError("Enter a time such as 08:00, or choose sunrise or sunset.")
    return time


def validate_closing_time(time: str) -> str:
    return time if time == END_OF_DAY else validate_opening_time(time)


def parse_month_day(month_day: str) -> date:
    """Return `MM-DD` as a date in a leap year, so that `02-29` is valid."""
    return date.fromisoformat(f"{LEAP_YEAR}-{month_day}")


def validate_month_day(month_day: str) -> str:
    try:
        # `fromisoformat` also reads week dates, which the comparison rules out.
        if f"{parse_month_day(month_day):%m-%d}" == month_day:
            return month_day
    except ValueError:
        pass
    raise ValueError("Enter a month and day such as 05-31.")


def check_closing_time(close: str | None, info: ValidationInfo) -> str | None:
    if "open" in info.data and (close is None) != (info.data["open"] is None):
        raise ValueError("Enter both times, or neither for closed all day.")
    if close is not None and close == info.data.get("open"):
        raise ValueError("Opening and closing are the same. For all day, use 00:00 to 24:00.")
    return close


OpeningTime = Annotated[str, AfterValidator(validate_opening_time)]
ClosingTime = Annotated[str, AfterValidator(validate_closing_time)]
MonthDay = Annotated[str, AfterValidator(validate_month_day)]


class HoursRule(ApiModel):
    """An interval that closes before it opens ends on the next day."""

    days_of_week: list[Annotated[int, Field(ge=0, le=6)]] = Field(description="0 is Sunday.")
    open: OpeningTime = Field(description="`HH:mm`, `sunrise` or `sunset`.")
    close: Annotated[ClosingTime, AfterValidator(check_closing_time)] = Field(
        description="`HH:mm`, `24:00`, `sunrise` or `sunset`."
    )
    season_start: MonthDay | None = Field(description="`MM-DD`, inclusive.")
    season_end: MonthDay | None = Field(description="`MM-DD`, inclusive.")
    closed_note: OptionalShortText

    @field_validator("days_of_week")
    @classmethod
    def normalize_days(cls, days: list[int]) -> list[int]:
        if not days:
            raise ValueError("Choose at least one day.")
        return sorted(set(days))

    @field_validator("season_end")
    @classmethod
    def require_both_season_ends(cls, end: str | None, info: ValidationInfo) -> str | None:
        if "season_start" in info.data and (end is None) != (info.data["season_start"] is None):
            raise ValueError("Enter both the first and last day of the season, or neither.")
        return end


class HoursException(ApiModel):
    """Replaces the rules from `startDate` to `endDate`. Null times mean closed all day."""

    start_date: CalendarDate
    end_date: CalendarDate
    open: OpeningTime | None
    close: Annotated[ClosingTime | None, AfterValidator(check_closing_time)]
    note: ShortText

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        message = "The last day can’t be before the first day."
        return check_range_end(end_date, info.data.get("start_date"), message)
