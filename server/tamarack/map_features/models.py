from sqlalchemy.orm import Mapped, mapped_column

from tamarack.content.collections import Collection
from tamarack.content.models import ContentRecord, Importable, build_position_constraint
from tamarack.map_features.schemas import MapFeatureKind
from tamarack.properties.models import PropertyChild


class MapFeature(PropertyChild, Importable, ContentRecord):
    __tablename__ = "map_features"
    __table_args__ = (build_position_constraint(),)

    collection = Collection.MAP_FEATURES
    noun = "map feature"

    kind: Mapped[MapFeatureKind]
    lat: Mapped[float]
    lng: Mapped[float]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    accessible: Mapped[bool | None]
