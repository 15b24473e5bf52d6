from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import AuthoredRecord, Base


class ShiftBatch(AuthoredRecord):
    """The result of a saved batch, which a replay of its request returns."""

    __tablename__ = "shift_batches"

    shift_count: Mapped[int]
    conflict_count: Mapped[int]


class SeriesMember(Base):
    """A series is the repeating shifts that one batch created for one employee."""

    __tablename__ = "shift_series_members"

    shift_id: Mapped[UUID] = mapped_column(
        ForeignKey("shifts.id", ondelete="CASCADE"), primary_key=True
    )
    series_id: Mapped[UUID] = mapped_column(index=True)
