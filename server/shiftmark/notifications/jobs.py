import logging
from datetime import datetime, timedelta

from aiosmtplib import SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.config import Settings
from shiftmark.mail import send_email
from shiftmark.notifications.models import QueuedEmail

RETRY_DELAY = timedelta(minutes=2)
# Bounds one run, so that the invitations of a large import do not hold up the other jobs.
MAX_EMAILS_PER_RUN = 200
# The enhanced status code of RFC 3463 for a mailbox that does not exist.
UNKNOWN_MAILBOX_STATUS = "5.1.1"
# The second is raised for a non-ASCII address when the server lacks SMTPUTF8.
RECIPIENT_ERRORS = (SMTPRecipientsRefused, SMTPNotSupported)

logger = logging.getLogger(__name__)


def _is_unknown_mailbox(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        refusal.message.startswith(UNKNOWN_MAILBOX_STATUS) for refusal in error.recipients
    )


async def send_queued_emails(
    session: AsyncSession, *, now: datetime, settings: Settings | None = None
) -> None:
    """Commits after each e-mail, so a killed worker loses none and repeats at most one."""
    settings = settings or Settings()
    next_email = (
        select(QueuedEmail)
        .where(QueuedEmail.next_attempt_at <= now)
        .order_by(QueuedEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    for _ in range(MAX_EMAILS_PER_RUN):
        email = await session.scalar(next_email)
        if email is None:
            return
        try:
            await send_email(
                settings, recipient=email.recipient, subject=email.subject, body=email.body
            )
        except (SMTPException, OSError) as error:
            logger.warning("Sending queued_email_id=%s failed: %r", email.id, error)
            if not _is_unknown_mailbox(error):
                email.next_attempt_at = now + RETRY_DELAY
                if isinstance(error, RECIPIENT_ERRORS):
                    await session.commit()
                    continue
                # The server may be down, so the other e-mails wait for the next run.
                return
        await session.delete(email)
        await session.commit()
