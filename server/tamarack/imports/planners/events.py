import re
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from tamarack.clock import get_current_time
from tamarack.events.models import Event
from tamarack.events.schemas import EventInput
from tamarack.events.service import select_spotlight_events
from tamarack.imports.changes import Change, build_changes
from tamarack.imports.choices import map_flags
from tamarack.imports.context import PlanContext
from tamarack.imports.dates import (
    AFTERNOON_TIME,
    AMBIGUOUS_TIME,
    DateParts,
    build_instant,
    detect_date_order,
    parse_date_parts,
    split_time_range,
)
from tamarack.imports.drafts import (
    Draft,
    build_draft,
    get_description,
    get_stated_values,
    get_url,
    remove_repeated_rows,
    validate_values,
)
from tamarack.imports.errors import RowError
from tamarack.imports.matching import Extent, Matches, MatchRule, match_drafts
from tamarack.imports.parents import PropertyFinder
from tamarack.imports.readers.source import Row
from tamarack.imports.schemas import Outcome
from tamarack.imports.text import get_name_key, normalize_words, quote

ALL_DAY = "all day"
END_OF_DAY = time(23, 59)
# "8 PM" to "1 AM" ends on the next day.
EARLIEST_OVERNIGHT_START = time(17)
LATEST_OVERNIGHT_END = time(5)
DATE_FIELDS = ("start", "start_time", "end", "end_time")
DAY_SECONDS = 24 * 60 * 60
TIME_ONLY = re.compile(r"[\d:]+ ?([ap]\.?m\.?)?|noon|midnight", re.IGNORECASE)


def get_start_extent(event: Event) -> Extent:
    return event.start.timestamp(), 0, event.start.timestamp(), 0


def is_similar(draft: Event, record: Event) -> bool:
    return get_name_key(draft.title) == get_name_key(record.title) or draft.start == record.start


class EventParser:
    def __init__(self, context: PlanContext) -> None:
        self.context = context
        self.properties = PropertyFinder(context)
        self.spotlight_flags = map_flags(context, "is_spotlight")
        texts = [context.get_line(row, name) for row in context.rows for name in DATE_FIELDS]
        self.date_order = context.options.date_order or detect_date_order(texts)
        self.has_24_hour_clock = any(map(AFTERNOON_TIME.search, texts))
        # Drafts whose rows have dates, but neither a time nor "All day".
        self.untimed_drafts: set[Draft[Event]] = set()

    def parse_row(self, row: Row) -> Draft[Event]:
        context = self.context
        parent = self.properties.find_property(row, None)
        zone = ZoneInfo(parent.time_zone)
        start_time_text, range_end_text = split_time_range(context.get_line(row, "start_time"))
        start = self._parse_parts(row, "start", start_time_text, zone)
        if start.day is None:
            raise RowError("start", "The date is missing.")
        end = self._parse_parts(
            row, "end", context.get_line(row, "end_time") or range_end_text, zone
        )
        start_instant = build_instant(start.day, start.time_of_day or time.min, "start", zone)
        stated = get_stated_values(
            property_id=parent.id,
            title=context.get_line(row, "title"),
            start=start_instant,
            end=build_end(start.day, start.time_of_day, end, zone),
            description=get_description(context, row, "description"),
            registration_url=get_url(context, row, "registration_url"),
            is_spotlight=self.spotlight_flags.get(context.get_line(row, "is_spotlight")),
        )
        is_all_day = start.time_of_day in (None, time.min)
        default_end = datetime.combine(start.day, END_OF_DAY, zone) if is_all_day else start_instant
        values = validate_values(EventInput, {"end": default_end} | stated)
        draft = build_draft(context, row, Event(**values), stated)
        if normalize_words(start_time_text) == ALL_DAY:
            draft.stated.add("end")
        elif start.time_of_day is None and end.time_of_day is None:
            self.untimed_drafts.add(draft)
        return draft

    def keep_unstated_times(self, draft: Draft[Event], event: Event) -> None:
        """Give `draft` the times of day and the duration of `event` that its row lacks."""
        record, zone = draft.record, self._get_zone(event)
        start_time, end_time = (item.astimezone(zone).time() for item in (event.start, event.end))
        is_untimed = draft in self.untimed_drafts
        if is_untimed:
            record.start = replace_time_of_day(record.start, start_time, zone)
        if "end" in draft.stated:
            if is_untimed:
                record.end = max(record.start, replace_time_of_day(record.end, end_time, zone))
        elif is_untimed or record.start == event.start or start_time != time.min:
            record.end = record.start + (event.end - event.start)
        draft.stated.add("end")

    def get_day_key(self, event: Event) -> tuple[str, str, date]:
        day = event.start.astimezone(self._get_zone(event)).date()
        return event.property_id, get_name_key(event.title), day

    def _get_zone(self, event: Event) -> ZoneInfo:
        return ZoneInfo(self.properties.by_id[event.property_id].time_zone)

    def _parse_text(self, text: str, field_name: str, zone: ZoneInfo) -> DateParts:
        parts = parse_date_parts(text, field_name, zone, self.date_order)
        if not self.has_24_hour_clock and AMBIGUOUS_TIME.search(text):
            raise RowError(field_name, f"{quote(text)} could be morning or later. Add AM or PM.")
        return parts

    def _parse_parts(self, row: Row, field_name: str, time_text: str, zone: ZoneInfo) -> DateParts:
        """Combine the cell of `field_name` with the separate time of day in `time_text`."""
        parts = DateParts(None, None)
        if text := self.context.get_line(row, field_name):
            parts = self._parse_text(text, field_name, zone)
            if parts.day is None and not is_time_only(text, parts):
                raise RowError(field_name, f"{quote(text)} needs a day, a month and a year.")
        if time_text and normalize_words(time_text) != ALL_DAY:
            time_field = f"{field_name}_time"
            day, time_of_day = self._parse_text(time_text, time_field, zone)
            if time_of_day is None:
                raise RowError(time_field, f"{quote(time_text)} isn’t a time, such as 2:30 PM.")
            parts = DateParts(day or parts.day, time_of_day)
        return parts


def replace_time_of_day(instant: datetime, time_of_day: time, zone: ZoneInfo) -> datetime:
    return datetime.combine(instant.astimezone(zone).date(), time_of_day, zone).astimezone(UTC)


def is_time_only(text: str, parts: DateParts) -> bool:
    """Return True for "2:30 PM", and False for "May 4, 2:30 PM", which lacks its year."""
    return parts.time_of_day is not None and TIME_ONLY.fullmatch(text) is not None


def build_end(
    start_day: date, start_time: time | None, end: DateParts, zone: ZoneInfo
) -> datetime | None:
    if end.time_of_day is None:
        return build_instant(end.day, END_OF_DAY, "end", zone) if end.day else None
    end_time = end.time_of_day.replace(tzinfo=None)
    is_overnight = (
        start_time is not None
        and end_time <= LATEST_OVERNIGHT_END
        and start_time.hour >= EARLIEST_OVERNIGHT_START.hour
    )
    day = end.day or start_day + timedelta(days=1 if is_overnight else 0)
    return build_instant(day, end.time_of_day, "end", zone)


def move_spotlight(
    context: PlanContext, drafts: list[Draft[Event]], matches: Matches[Event]
) -> list[Change]:
    """Keep one upcoming spotlight event, as saving an event in the console does."""
    now = get_current_time()
    claims = [draft for draft in drafts if draft.record.is_spotlight and draft.record.end >= now]
    if not claims:
        return []
    for draft in claims[1:]:
        message = f"{claims[0].row.location} already has the spotlight. Only one event can."
        context.reject(draft.row, RowError("is_spotlight", message))
        drafts.remove(draft)
    drafts_by_event = {matches[draft]: draft for draft in drafts if draft in matches}
    changes = []
    for event in context.session.scalars(select_spotlight_events()):
        holder = drafts_by_event.get(event)
        if holder is None:
            changes.append(Change(Outcome.UPDATED, event, {"is_spotlight": False}, True))
            context.notes.append(f"{quote(event.title)} loses the spotlight.")
        elif holder is not claims[0]:
            holder.record.is_spotlight = False
            holder.stated.add("is_spotlight")
    return changes


def plan_events(context: PlanContext) -> list[Change]:
    parser = EventParser(context)
    drafts = remove_repeated_rows(context, context.parse_rows(parser.parse_row))
    events = context.session.scalars(select(Event).order_by(Event.id)).all()
    same_day = MatchRule(parser.get_day_key, get_start_extent, DAY_SECONDS, is_geographic=False)
    matches = match_drafts(context, drafts, events, [same_day], is_similar)
    for draft, event in matches.items():
        parser.keep_unstated_times(draft, event)
    return [*move_spotlight(context, drafts, matches), *build_changes(drafts, matches)]
