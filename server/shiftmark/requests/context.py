from datetime import datetime
from functools import cache

from babel.numbers import get_currency_name
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.clock import get_local_date
from shiftmark.companies.models import Company
from shiftmark.companies.regions import get_country_currency, get_country_names
from shiftmark.employees.queries import get_visible_employee
from shiftmark.leave.calendars import find_next_free_date
from shiftmark.requests.schemas import CurrencyOption, RequestContext, RequestContextQuery
from shiftmark.workflows.models import RequestType
from shiftmark.workflows.service import describe_steps, load_workflow_steps


@cache
def _list_currencies(first_code: str) -> list[CurrencyOption]:
    codes = {get_country_currency(country) for country in get_country_names()}
    return [
        CurrencyOption(code=code, name=get_currency_name(code, locale="en"))
        for code in [first_code, *sorted(codes - {first_code})]
    ]


async def get_request_context(
    session: AsyncSession, *, actor: Actor, query: RequestContextQuery, now: datetime
) -> RequestContext:
    await get_visible_employee(session, actor=actor, employee_id=query.employee_id)
    steps = await load_workflow_steps(session, company_id=actor.company_id, request_type=query.type)
    context = RequestContext(
        steps=await describe_steps(session, steps), next_free_date=None, currencies=[]
    )
    if query.type is RequestType.LEAVE:
        context.next_free_date = await find_next_free_date(
            session, employee_id=query.employee_id, today=get_local_date(now, actor.time_zone)
        )
    if query.type is RequestType.ADVANCE:
        company = await session.get_one(Company, actor.company_id)
        context.currencies = _list_currencies(company.currency)
    return context
