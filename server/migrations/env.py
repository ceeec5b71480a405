"""Alembic's entry point. The database address comes from DATABASE_URL."""

from importlib import import_module
from pathlib import Path
from typing import Any

from alembic import context
from alembic.runtime.migration import MigrationContext, MigrationInfo

import tamarack
from tamarack.content.collections import Collection
from tamarack.content.revisions import begin_revision, log_revision
from tamarack.database import Base, get_engine

# Autogenerate compares the database with the tables that these imports register.
for models_path in Path(tamarack.__file__).parent.glob("*/models.py"):
    import_module(f"tamarack.{models_path.parent.name}.models")


def log_full_revision(ctx: MigrationContext, step: MigrationInfo, **_: Any) -> None:
    """A migration may change any response, so phones must fetch every collection again."""
    if step.is_upgrade and ctx.connection is not None:
        log_revision(ctx.connection, begin_revision(ctx.connection), Collection)


with get_engine().connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, on_version_apply=log_full_revision
    )
    with context.begin_transaction():
        context.run_migrations()
