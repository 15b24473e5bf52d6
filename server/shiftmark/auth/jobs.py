from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import AuthSession, SignInCode

# The daily rate limit counts codes of this age.
CODE_RETENTION = timedelta(days=1)


async def delete_expired_credentials(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.created_at < now - CODE_RETENTION))
    await session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
