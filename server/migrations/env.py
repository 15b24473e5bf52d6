from alembic import context
from sqlalchemy import NullPool, create_engine

from shiftmark.config import DatabaseSettings
from shiftmark.database import build_database_url
from shiftmark.models import metadata


def is_managed_name(name: str | None, type_: str, _: object) -> bool:
    """Kombu creates and owns the tables of Celery's PostgreSQL broker."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_database_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
