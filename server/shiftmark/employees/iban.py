"""The IBAN has routes of its own, so that no list or cached record carries it."""

from datetime import datetime
from uuid import UUID

from schwifty import IBAN
from schwifty.exceptions import SchwiftyException
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.employees.changes import publish_employee_change
from shiftmark.employees.errors import InvalidIbanError
from shiftmark.employees.models import Employee
from shiftmark.employees.queries import get_visible_employee
from shiftmark.employees.schemas import BankAccount, BankAccountUpdate
from shiftmark.errors import ForbiddenError
from shiftmark.notifications.sending import EmailText, queue_email
from shiftmark.records import get_record


def normalize_iban(text: str) -> str:
    """Checks the country's length and format and the mod-97 digits of ISO 13616."""
    try:
        return IBAN(text).compact
    except SchwiftyException as error:
        raise InvalidIbanError from error


def _build_change_email(iban: str | None) -> EmailText:
    change = f"changed to one that ends in {iban[-4:]}" if iban else "removed"
    return EmailText(
        subject="Your IBAN in Shiftmark was changed",
        body=f"Your IBAN was {change}.\n\nIf this was not you, tell your manager at once.\n",
    )


async def get_bank_account(
    session: AsyncSession, *, actor: Actor, employee_id: UUID
) -> BankAccount:
    employee = await get_visible_employee(session, actor=actor, employee_id=employee_id)
    return BankAccount.model_validate(employee)


async def update_bank_account(
    session: AsyncSession,
    *,
    actor: Actor,
    employee_id: UUID,
    body: BankAccountUpdate,
    now: datetime,
) -> BankAccount:
    employee = await get_record(session, Employee, employee_id, actor=actor, lock=True)
    if employee_id != actor.employee_id:
        raise ForbiddenError
    iban = None if body.iban is None else normalize_iban(body.iban)
    if iban != employee.iban:
        employee.iban = iban
        await queue_email(
            session,
            _build_change_email(iban),
            company_id=actor.company_id,
            recipient_ids=[employee_id],
            now=now,
        )
        await publish_employee_change(session, employee)
    return BankAccount.model_validate(employee)
