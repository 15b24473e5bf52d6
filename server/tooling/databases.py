"""Creates databases for tests, benchmarks and development on the server of `DATABASE_URL`."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from shiftmark.database import build_database_url

DEFAULT_DATABASE_URL = "postgresql://localhost/shiftmark_dev"
SERVER_DIRECTORY = Path(__file__).parents[1]


def get_database_url(database_name: str | None = None) -> str:
    url = build_database_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL), "postgresql")
    return url.set(database=database_name).render_as_string(hide_password=False)


def execute_on_server(template: str, database_name: str) -> None:
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(purpose: str, *, is_migrated: bool = True) -> Iterator[str]:
    """Yields the URL of a database without rows, and drops it afterwards."""
    database_name = f"shiftmark_{purpose}_{uuid4().hex[:8]}"
    execute_on_server("CREATE DATABASE {}", database_name)
    try:
        database_url = get_database_url(database_name)
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        execute_on_server("DROP DATABASE {} WITH (FORCE)", database_name)
