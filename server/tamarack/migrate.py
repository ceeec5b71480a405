"""Runs the Alembic migrations from Python."""

from pathlib import Path

from alembic import command
from alembic.config import Config

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_alembic_config() -> Config:
    return Config(toml_file=PYPROJECT_PATH)


def migrate_database() -> None:
    command.upgrade(get_alembic_config(), "head")
