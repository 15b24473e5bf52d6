from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import Base


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[datetime]
