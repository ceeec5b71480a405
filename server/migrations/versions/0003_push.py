"""Device registrations and the push outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"

PLATFORM = sa.Enum("apns", "webpush", name="platform")
DELIVERY_STATUS = sa.Enum("queued", "sent", "failed", name="deliverystatus")


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("favorite_property_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_devices"),
        sa.UniqueConstraint("token", name="uq_devices_token"),
    )
    op.create_index(
        "ix_devices_favorite_property_ids",
        "devices",
        ["favorite_property_ids"],
        postgresql_using="gin",
    )

    op.create_table(
        "push_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("group_id", sa.Text(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("is_expanded", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name="pk_push_outbox"),
    )
    op.create_index("ix_push_outbox_group_id", "push_outbox", ["group_id"])
    op.create_index(
        "ix_push_outbox_pending", "push_outbox", ["id"], postgresql_where="NOT is_expanded"
    )

    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("group_id", sa.Text(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("device_id", sa.BigInteger(), nullable=False),
        sa.Column("platform", PLATFORM, nullable=False),
        sa.Column("is_closure", sa.Boolean(), nullable=False),
        sa.Column("status", DELIVERY_STATUS, server_default="queued", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), server_default=sa.func.now()),
        sa.PrimaryKeyConstraint("id", name="pk_push_deliveries"),
        sa.UniqueConstraint(
            "group_id",
            "generation",
            "device_id",
            name="uq_push_deliveries_group_id_generation_device_id",
        ),
    )
    op.create_index(
        "ix_push_deliveries_queue",
        "push_deliveries",
        ["platform", sa.text("is_closure DESC"), "next_attempt_at"],
        postgresql_where="next_attempt_at IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_table("push_deliveries")
    op.drop_table("push_outbox")
    op.drop_table("devices")
    DELIVERY_STATUS.drop(op.get_bind())
    PLATFORM.drop(op.get_bind())
