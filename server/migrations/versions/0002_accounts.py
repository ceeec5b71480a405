"""Staff accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

ROLE = sa.Enum("admin", "editor", name="role")


def build_user_reference() -> sa.Column[str]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Text(), foreign_key, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", ROLE, nullable=False),
        sa.Column("password_hash", sa.Text()),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("last_signed_in_at", sa.DateTime(timezone=True)),
        sa.Column("version", sa.Integer(), nullable=False),
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Text(), primary_key=True),
        build_user_reference(),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "password_links",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        build_user_reference(),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), primary_key=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    for table_name in ("attempt_counters", "password_links", "logins", "users"):
        op.drop_table(table_name)
    ROLE.drop(op.get_bind())
