from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord
from shiftmark.text import build_search_index


class Asset(AuthoredRecord):
    """One handover of company property to an employee."""

    __tablename__ = "assets"
    __table_args__ = (
        CheckConstraint("returned_at >= given_at", name="returned_after_given"),
        Index(None, "company_id", "given_at", "id"),
        Index(
            "ix_assets_returned",
            *("company_id", "given_at", "id"),
            postgresql_where=text("returned_at IS NOT NULL"),
        ),
        Index(None, "employee_id", "given_at", "id"),
        build_search_index("ix_assets_search", "folded_text", "folded_holder_name"),
    )

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"))
    item: Mapped[str]
    serial: Mapped[str | None]
    # `fold_text` of the item and the serial.
    folded_text: Mapped[str]
    # A copy of `Employee.folded_name`, because an index cannot span two tables.
    folded_holder_name: Mapped[str]
    given_at: Mapped[date]
    returned_at: Mapped[date | None]
