"""SQL expressions that select the devices to notify."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, cast, func

from tamarack.devices.models import Device
from tamarack.devices.tokens import Platform
from tamarack.push.models import Delivery

DEVICE_PLATFORM = cast(func.split_part(Device.token, ".", 1), Delivery.platform.type)


def is_follower(property_ids: list[str]) -> ColumnElement[bool]:
    return Device.favorite_property_ids.bool_op("&&")(property_ids)


def is_recipient(property_ids: list[str], platforms: Collection[Platform]) -> ColumnElement[bool]:
    return and_(is_follower(property_ids), DEVICE_PLATFORM.in_(platforms))
