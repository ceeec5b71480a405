"""Content, the revision log and history."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "amenities",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "accessible",
                "camping",
                "cabins",
                "picnic",
                "restrooms",
                "showers",
                "pets",
                "swimming",
                "beach",
                "fishing",
                "boating",
                "hiking",
                "biking",
                "playground",
                "golf",
                "nature_center",
                "museum",
                "food",
                "winter",
                "horseback",
                "parking",
                "other",
                name="amenityicon",
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_amenities")),
        sa.UniqueConstraint("name", name=op.f("uq_amenities_name")),
    )
    op.create_table(
        "content_revisions",
        sa.Column("revision", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collection_revisions", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_content_revisions")),
    )
    op.create_table(
        "history_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=True),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column(
            "action", sa.Enum("created", "updated", "deleted", name="historyaction"), nullable=False
        ),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("record_label", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_history_entries")),
    )
    op.create_index(
        op.f("ix_history_entries_record_id"), "history_entries", ["record_id"], unique=False
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("custom_bounds", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_regions")),
        sa.UniqueConstraint("name", name=op.f("uq_regions_name")),
    )
    op.create_table(
        "shop_categories",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shop_categories")),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "park",
                "historic_site",
                "trail",
                "golf_course",
                "boat_launch",
                "campground",
                name="propertytype",
            ),
            nullable=False,
        ),
        sa.Column("region_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("hero_image_id", sa.Text(), nullable=True),
        sa.Column("hero_image_alt", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website_url", sa.Text(), nullable=True),
        sa.Column("reservation_url", sa.Text(), nullable=True),
        sa.Column("hours", postgresql.JSONB(), nullable=False),
        sa.Column("hours_exceptions", postgresql.JSONB(), nullable=False),
        sa.Column("fees", postgresql.JSONB(), nullable=False),
        sa.Column("know_before_you_go", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("amenity_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("map_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("map_bounds", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_properties_position"),
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_properties_region_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(op.f("ix_properties_region_id"), "properties", ["region_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("registration_url", sa.Text(), nullable=True),
        sa.Column("is_spotlight", sa.Boolean(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint('start <= "end"', name=op.f("ck_events_time_range")),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_events_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_property_id"), "events", ["property_id"], unique=False)
    op.create_table(
        "map_features",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "parking",
                "restroom",
                "picnic",
                "beach",
                "launch",
                "viewpoint",
                "visitor_center",
                "campsite_loop",
                "other",
                name="mapfeaturekind",
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("accessible", sa.Boolean(), nullable=True),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_map_features_position"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_map_features_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_features")),
    )
    op.create_index(
        op.f("ix_map_features_property_id"), "map_features", ["property_id"], unique=False
    )
    op.create_table(
        "must_sees",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("blurb", sa.Text(), nullable=False),
        sa.Column("active_from", sa.Date(), nullable=False),
        sa.Column("active_to", sa.Date(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("active_from <= active_to", name=op.f("ck_must_sees_date_range")),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_must_sees_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_must_sees")),
    )
    op.create_index(op.f("ix_must_sees_property_id"), "must_sees", ["property_id"], unique=False)
    op.create_table(
        "trails",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "difficulty", sa.Enum("easy", "moderate", "hard", name="difficulty"), nullable=True
        ),
        sa.Column("surface", sa.Text(), nullable=False),
        sa.Column("accessible", sa.Boolean(), nullable=True),
        sa.Column("segments", sa.JSON(), nullable=False),
        sa.Column("segment_count", sa.Integer(), nullable=False),
        sa.Column("length_m", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "south >= -90 AND north <= 90 AND west >= -180 AND east <= 180",
            name=op.f("ck_trails_extent"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_trails_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trails")),
    )
    op.create_index(op.f("ix_trails_property_id"), "trails", ["property_id"], unique=False)
    op.create_table(
        "alert_groups",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "severity", sa.Enum("info", "warning", "closure", name="severity"), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("closes_property", sa.Boolean(), nullable=False),
        sa.Column("trail_id", sa.Text(), nullable=True),
        sa.Column("map_feature_id", sa.Text(), nullable=True),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "severity = 'closure' OR NOT closes_property",
            name=op.f("ck_alert_groups_closure_severity"),
        ),
        sa.CheckConstraint(
            "closes_property::int + num_nonnulls(trail_id, map_feature_id) <= 1",
            name=op.f("ck_alert_groups_one_target"),
        ),
        sa.ForeignKeyConstraint(
            ["map_feature_id"],
            ["map_features.id"],
            name=op.f("fk_alert_groups_map_feature_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["trail_id"], ["trails.id"], name=op.f("fk_alert_groups_trail_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_groups")),
    )
    op.create_index(
        op.f("ix_alert_groups_map_feature_id"), "alert_groups", ["map_feature_id"], unique=False
    )
    op.create_index(op.f("ix_alert_groups_trail_id"), "alert_groups", ["trail_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Text(), nullable=False),
        sa.Column("property_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["alert_groups.id"], name=op.f("fk_alerts_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_alerts_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint("group_id", "property_id", name=op.f("uq_alerts_group_id_property_id")),
    )
    op.create_index(op.f("ix_alerts_property_id"), "alerts", ["property_id"], unique=False)


def downgrade() -> None:
    op.drop_table("alerts")
    op.drop_table("alert_groups")
    op.drop_table("trails")
    op.drop_table("must_sees")
    op.drop_table("map_features")
    op.drop_table("events")
    op.drop_table("properties")
    op.drop_table("shop_categories")
    op.drop_table("regions")
    op.drop_table("history_entries")
    op.drop_table("content_revisions")
    op.drop_table("amenities")
    op.execute("DROP TYPE amenityicon, historyaction, propertytype")
    op.execute("DROP TYPE mapfeaturekind, difficulty, severity")
