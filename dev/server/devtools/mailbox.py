"""The fake SMTP server. It keeps the latest messages in memory and delivers nothing."""

import email.policy
import logging
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from email.parser import BytesParser

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from shiftmark.schemas import ResponseModel

MESSAGE_LIMIT = 2000

logger = logging.getLogger(__name__)


class Mail(ResponseModel):
    email: str
    subject: str
    body: str
    received_at: datetime


class Mailbox:
    def __init__(self) -> None:
        self._messages: deque[Mail] = deque(maxlen=MESSAGE_LIMIT)

    def list_messages(self, recipient: str | None) -> list[Mail]:
        """Newest first."""
        messages = self._messages.copy()
        return [mail for mail in messages if not recipient or mail.email == recipient.lower()]

    async def handle_DATA(  # noqa: N802 (aiosmtpd's hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        parser = BytesParser(policy=email.policy.default)
        message = parser.parsebytes(envelope.original_content or b"")
        text_part = message.get_body(preferencelist=("plain",))
        for recipient in envelope.rcpt_tos:
            mail = Mail(
                email=recipient.lower(),
                subject=str(message["Subject"]),
                body=text_part.get_content() if text_part else "",
                received_at=datetime.now(UTC),
            )
            self._messages.appendleft(mail)
            logger.info("Mail to %s: %s", mail.email, mail.subject)
        return "250 OK"


@contextmanager
def run_smtp_server(port: int) -> Iterator[Mailbox]:
    mailbox = Mailbox()
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=port, server_hostname="localhost", ready_timeout=30
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
