from sqlalchemy import Text, func, insert, inspect, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, selectinload, undefer

from tamarack.alerts.models import Alert, AlertGroup
from tamarack.alerts.schemas import AlertGroupFields, AlertGroupInput, AlertGroupQuery, Severity
from tamarack.clock import get_current_time
from tamarack.content.models import generate_id
from tamarack.content.writer import ContentWriter, get_changes
from tamarack.editing.listing import RecordPage, contains_word, fetch_page, matches_property_name
from tamarack.editing.records import check_references, get_column_values, get_record, save_record
from tamarack.errors import ConflictError, FieldError
from tamarack.map_features.models import MapFeature
from tamarack.properties.models import Property
from tamarack.push.outbox import enqueue_alert_push
from tamarack.trails.models import Trail

# Loads the names in `AdminAlertGroup` with one more query, however many groups there are.
WITH_NAMES = (
    selectinload(AlertGroup.alerts).undefer(Alert.property_name),
    undefer(AlertGroup.trail_name),
    undefer(AlertGroup.map_feature_name),
)


def list_alert_groups(session: Session, query: AlertGroupQuery) -> RecordPage[AlertGroup]:
    statement = select(AlertGroup).options(*WITH_NAMES)
    for word in query.search.split():
        has_matching_property = AlertGroup.alerts.any(matches_property_name(Alert, word))
        statement = statement.where(
            or_(contains_word(AlertGroup.title, word), has_matching_property)
        )
    if query.property_id:
        statement = statement.where(AlertGroup.alerts.any(Alert.property_id == query.property_id))
    if query.status:
        is_active = AlertGroup.is_active_at(get_current_time())
        statement = statement.where(is_active if query.status == "active" else ~is_active)
    return fetch_page(session, statement, query)


def get_alert_group(session: Session, group_id: str) -> AlertGroup:
    return get_record(session, AlertGroup, group_id, WITH_NAMES)


def check_target(
    session: Session,
    model: type[Trail] | type[MapFeature],
    target_id: str | None,
    property_ids: list[str],
    field: str,
) -> None:
    if target_id is None:
        return
    if session.scalar(select(model.property_id).where(model.id == target_id)) not in property_ids:
        raise FieldError(field, f"Choose a {model.noun} of this property.")


def create_alert_group(writer: ContentWriter, group: AlertGroup, body: AlertGroupFields) -> None:
    """Insert the alerts in one statement: for thousands of properties, the ORM is too slow."""
    save_record(writer, group, get_column_values(body, exclude=["property_ids"]))
    writer.session.flush()
    alert_ids = [generate_id() for _ in body.property_ids]
    rows = select(
        literal(group.id),
        func.unnest(literal(alert_ids, ARRAY(Text))),
        func.unnest(literal(body.property_ids, ARRAY(Text))),
    )
    writer.session.execute(insert(Alert).from_select(["group_id", "id", "property_id"], rows))


def save_alert_group(
    writer: ContentWriter, group: AlertGroup, body: AlertGroupFields
) -> AlertGroup:
    session = writer.session
    check_references(session, Property, body.property_ids, "propertyIds")
    check_target(session, Trail, body.trail_id, body.property_ids, "trailId")
    check_target(session, MapFeature, body.map_feature_id, body.property_ids, "mapFeatureId")
    if body.expires_at and body.expires_at != group.expires_at and body.expires_at <= writer.now:
        raise FieldError("expiresAt", "Choose a time in the future.")

    is_escalation = body.severity == Severity.CLOSURE and group.severity != Severity.CLOSURE
    # True for a new or restarted group too. A corrected text alone is not worth a push.
    has_new_audience = not group.is_active or not set(body.property_ids) <= set(group.property_ids)
    if inspect(group).transient:
        create_alert_group(writer, group, body)
    else:
        writer.update(group, **get_column_values(body))
    group = get_alert_group(session, group.id)
    if group.is_active and (is_escalation or has_new_audience):
        enqueue_alert_push(session, group, is_escalation=is_escalation)
    return group


def post_alert_group(writer: ContentWriter, body: AlertGroupInput) -> AlertGroup:
    """Create the group `body.id`, or handle a repeated submit of it.

    A repeat may carry corrections typed after a lost response, so it is saved as an edit,
    unless the group has been edited or ended since.
    """
    group = writer.session.get(AlertGroup, body.id)
    if group is None:
        group = AlertGroup(id=body.id, posted_at=writer.now)
    elif group.version > 1 and get_changes(group, get_column_values(body)):
        raise ConflictError("This alert is already posted and has changed since. Edit it instead.")
    return save_alert_group(writer, group, body)


def end_alert_group(writer: ContentWriter, group_id: str) -> AlertGroup:
    group = get_alert_group(writer.session, group_id)
    if group.is_active:
        # A revision can run ahead of the clock, and the group must be over by both.
        writer.update(group, expires_at=min(writer.now, get_current_time()))
    return group
