from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tamarack.devices.models import Device
from tamarack.properties.models import Property


def delete_device(session: Session, token: str) -> None:
    session.execute(delete(Device).where(Device.token == token))


def save_device(session: Session, token: str, property_ids: list[str]) -> None:
    """Replace the favorites of `token` with those of `property_ids` that exist, in order."""
    existing_ids = set(session.scalars(select(Property.id).where(Property.id.in_(property_ids))))
    favorite_ids = [item for item in dict.fromkeys(property_ids) if item in existing_ids]
    if not favorite_ids:
        delete_device(session, token)
        return
    values = {"favorite_property_ids": favorite_ids, "updated_at": func.now()}
    session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token], set_=values)
    )
