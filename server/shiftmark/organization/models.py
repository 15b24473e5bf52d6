from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from shiftmark.database import AuthoredRecord


class OrganizationUnit(AuthoredRecord):
    """A department or a title. History refers to them, so they are archived, never erased."""

    __abstract__ = True

    name: Mapped[str]
    archived_at: Mapped[datetime | None]


def _build_name_index(table_name: str) -> Index:
    return Index(
        f"uq_{table_name}_name",
        "company_id",
        text("lower(name)"),
        unique=True,
        postgresql_where=text("archived_at IS NULL"),
    )


class Department(OrganizationUnit):
    __tablename__ = "departments"
    __table_args__ = (_build_name_index("departments"),)


class Title(OrganizationUnit):
    __tablename__ = "titles"
    __table_args__ = (_build_name_index("titles"),)
