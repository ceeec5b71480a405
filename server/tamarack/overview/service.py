from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tamarack.alerts.schemas import AlertGroupQuery
from tamarack.alerts.service import list_alert_groups
from tamarack.clock import get_current_time
from tamarack.editing.listing import RecordPage, fetch_child_page
from tamarack.events.service import select_spotlight_events
from tamarack.must_sees.models import MustSee
from tamarack.must_sees.schemas import MustSeeQuery
from tamarack.overview.schemas import IncompleteProperty, Overview
from tamarack.properties.models import Property
from tamarack.properties.schemas import MissingDetail
from tamarack.properties.service import IS_MISSING
from tamarack.settings import get_settings

MAX_LIST_ITEMS = 10
MAX_ALERT_ITEMS = 50
EXPIRY_WARNING = timedelta(days=14)


def list_expiring_must_sees(session: Session, today: date) -> RecordPage[MustSee]:
    statement = select(MustSee).where(
        MustSee.active_from <= today, MustSee.active_to.between(today, today + EXPIRY_WARNING)
    )
    query = MustSeeQuery(sort="activeTo", page_size=MAX_LIST_ITEMS)
    return fetch_child_page(session, statement, query, MustSee.title)


def list_incomplete_properties(session: Session) -> RecordPage[IncompleteProperty]:
    rows = session.execute(
        select(Property.id, Property.name, func.count().over().label("total"))
        .add_columns(*(condition.label(detail) for detail, condition in IS_MISSING.items()))
        .where(or_(*IS_MISSING.values()))
        .order_by(func.lower(Property.name), Property.id)
        .limit(MAX_LIST_ITEMS)
    ).all()
    items = [
        IncompleteProperty(
            id=row.id, name=row.name, missing=[item for item in MissingDetail if getattr(row, item)]
        )
        for row in rows
    ]
    return RecordPage(items, rows[0].total if rows else 0)


def build_overview(session: Session) -> Overview:
    today = get_current_time().astimezone(ZoneInfo(get_settings().time_zone)).date()
    property_counts = select(
        func.count(Property.id).label("property_count"),
        *(
            func.count().filter(condition).label(f"missing_{detail}_count")
            for detail, condition in IS_MISSING.items()
        ),
    )
    active_must_see_count = select(func.count(MustSee.id)).where(
        MustSee.active_from <= today, MustSee.active_to >= today
    )
    alert_query = AlertGroupQuery(status="active", sort="severity", page_size=MAX_ALERT_ITEMS)
    return Overview.model_validate(
        {
            "active_alerts": list_alert_groups(session, alert_query),
            "spotlight_event": session.scalar(select_spotlight_events().limit(1)),
            "active_must_see_count": session.scalar(active_must_see_count),
            "expiring_must_sees": list_expiring_must_sees(session, today),
            "incomplete_properties": list_incomplete_properties(session),
            **session.execute(property_counts).mappings().one(),
        }
    )
