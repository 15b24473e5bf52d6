from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from shiftmark.config import Settings

# Shorter than the app's 15-second request timeout.
SMTP_TIMEOUT_SECONDS = 10


async def send_email(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    """Sends plain text. Raises `aiosmtplib.SMTPException` or `OSError` on failure."""
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    # EmailMessage decodes an RFC 2047 encoded word in a name, line breaks included.
    message["Subject"] = " ".join(subject.replace("=?", "= ?").split())
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(body)
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
