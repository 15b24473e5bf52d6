from datetime import timedelta
from functools import partial

import pytest

from shiftmark.notifications.jobs import send_queued_emails
from shiftmark.notifications.sending import EmailText


@pytest.fixture
def send_emails(run_job, settings):
    return partial(run_job, partial(send_queued_emails, settings=settings))


async def test_queued_email_is_sent_once(notify_managers, send_emails, mailbox, manager):
    await notify_managers(email=EmailText("Accident reported", "Open Shiftmark."))

    await send_emails()
    await send_emails()

    assert [message["To"] for message in mailbox.messages] == [manager.email]


async def test_smtp_outage_delays_an_email_without_losing_it(
    notify_managers, send_emails, mailbox, clock
):
    await notify_managers(email=EmailText("Accident reported", "Open Shiftmark."))
    mailbox.is_available = False
    await send_emails()
    mailbox.is_available = True
    clock.shift(timedelta(minutes=2))

    await send_emails()

    assert [message["Subject"] for message in mailbox.messages] == ["Accident reported"]


async def test_line_breaks_in_a_subject_add_no_header(notify_managers, send_emails, mailbox):
    await notify_managers(email=EmailText("Maya\r\nBcc: other@example.com", "Open Shiftmark."))

    await send_emails()

    assert mailbox.messages[0]["Subject"] == "Maya Bcc: other@example.com"


async def test_encoded_word_in_a_subject_adds_no_header(notify_managers, send_emails, mailbox):
    await notify_managers(email=EmailText("=?utf-8?q?a=0D=0AReply-To:_b?=", "Open Shiftmark."))

    await send_emails()

    assert "Reply-To" not in mailbox.messages[0]


async def test_refused_recipient_does_not_hold_up_other_emails(
    company, manager, notify_managers, send_emails, mailbox, clock, monkeypatch
):
    async def refuse_first_manager(server, session, envelope, address, options):
        if address == manager.email:
            return "550 5.1.2 Unknown domain"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    monkeypatch.setattr(mailbox, "handle_RCPT", refuse_first_manager, raising=False)
    await notify_managers(email=EmailText("Accident reported", "Open Shiftmark."))
    clock.shift(timedelta(seconds=1))
    newcomer = await company.create_employee(sendInvitation=True)

    await send_emails()

    assert [message["To"] for message in mailbox.messages] == [newcomer.email]
