"""Mails and checks sign-in codes.

Both functions commit early, the one exception to one transaction per request; see each comment.
"""

import asyncio
import logging
import secrets
from datetime import datetime, timedelta

from aiosmtplib import SMTPException
from passlib.hash import pbkdf2_sha256
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.errors import (
    CodeExpiredError,
    MailUnavailableError,
    TooManyCodesError,
    WrongCodeError,
)
from shiftmark.auth.models import SignInCode
from shiftmark.config import Settings
from shiftmark.mail import send_email
from shiftmark.records import lock_key

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
HOURLY_LIMIT_PER_EMAIL = 5
DAILY_LIMIT_PER_EMAIL = 20
# A whole site can share one client address.
HOURLY_LIMIT_PER_CLIENT = 500

logger = logging.getLogger(__name__)


async def _validate_rate_limit(
    session: AsyncSession,
    condition: ColumnElement[bool],
    *,
    limit: int,
    window_hours: int,
    now: datetime,
) -> None:
    result = await session.execute(
        select(func.count()).where(
            condition,
            SignInCode.used_at.is_(None),
            SignInCode.created_at > now - timedelta(hours=window_hours),
        )
    )
    if result.scalar_one() >= limit:
        raise TooManyCodesError(limit=limit, window_hours=window_hours)


async def send_code(
    session: AsyncSession, *, email: str, client_address: str, settings: Settings, now: datetime
) -> None:
    await lock_key(session, email)
    for condition, limit, window_hours in (
        (SignInCode.email == email, DAILY_LIMIT_PER_EMAIL, 24),
        (SignInCode.email == email, HOURLY_LIMIT_PER_EMAIL, 1),
        (SignInCode.client_address == client_address, HOURLY_LIMIT_PER_CLIENT, 1),
    ):
        await _validate_rate_limit(
            session, condition, limit=limit, window_hours=window_hours, now=now
        )

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    record = SignInCode(
        email=email, client_address=client_address, code_hash=code_hash, created_at=now
    )
    session.add(record)
    # A slow SMTP server must not hold a database connection that clock-ins need.
    await session.commit()

    try:
        await send_email(
            settings,
            recipient=email,
            subject=f"{code} is your Shiftmark code",
            body=(
                f"Enter this code in Shiftmark to sign in:\n\n{code}\n\n"
                "It works once and expires in 10 minutes. "
                "If you didn't ask for it, you can ignore this e-mail.\n"
            ),
        )
    except (SMTPException, OSError) as error:
        logger.warning("Sending a sign-in code failed: %r", error)
        await session.delete(record)
        await session.commit()
        raise MailUnavailableError from error


async def consume_code(session: AsyncSession, *, email: str, code: str, now: datetime) -> None:
    await lock_key(session, email)
    record = await session.scalar(
        select(SignInCode).where(SignInCode.email == email).order_by(SignInCode.id.desc()).limit(1)
    )
    if (
        record is None
        or record.used_at is not None
        or record.failed_attempt_count >= MAX_ATTEMPTS
        or now > record.created_at + CODE_LIFETIME
    ):
        raise CodeExpiredError

    is_correct = await asyncio.to_thread(pbkdf2_sha256.verify, code, record.code_hash)
    if is_correct:
        record.used_at = now
    else:
        record.failed_attempt_count += 1
    # The attempt counts even when the request goes on to fail.
    await session.commit()
    if not is_correct:
        raise WrongCodeError(remaining_attempts=MAX_ATTEMPTS - record.failed_attempt_count)
