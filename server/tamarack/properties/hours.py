"""Opening hours: the rules, the dated exceptions, and what makes a set of them valid."""

from datetime import date
from typing import Annotated

from pydantic import Field

from tamarack.schemas import ApiModel


class HoursRule(ApiModel):
    days_of_week: list[Annotated[int, Field(ge=0, le=6)]] = Field(description="0 is Sunday.")
    open: str = Field(description="`HH:mm`, `sunrise` or `sunset`.")
    close: str = Field(description="`HH:mm`, `24:00`, `sunrise` or `sunset`.")
    season_start: str | None = Field(description="`MM-DD`, inclusive.")
    season_end: str | None = Field(description="`MM-DD`, inclusive.")
    closed_note: str | None


class HoursException(ApiModel):
    """Replaces the rules from `startDate` to `endDate`. Null times mean closed all day."""

    start_date: date
    end_date: date
    open: str | None
    close: str | None
    note: str
