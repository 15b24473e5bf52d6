from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.database import Base, CompanyRecord


class SignInCode(Base):
    """Only an address's newest code is valid. Older ones remain for the rate limits."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    client_address: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    created_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class AuthSession(CompanyRecord):
    """Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    employee_id: Mapped[UUID] = mapped_column(ForeignKey("employees.id"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # An employee's push tokens are those of their sessions, so sign-out removes one.
    push_token: Mapped[str | None]
