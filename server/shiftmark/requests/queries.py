from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.errors import ForbiddenError
from shiftmark.pagination import Page, fetch_page
from shiftmark.records import get_record
from shiftmark.requests.approvers import AWAITS_APPROVER, Approver, Requester, can_see_request
from shiftmark.requests.models import RequestStatus, StaffRequest
from shiftmark.requests.schemas import RequestQuery, RequestScope, RequestSummary

SUMMARY_COLUMNS = [
    column for column in StaffRequest.__table__.columns if column.key in RequestSummary.model_fields
]
REQUEST_SUMMARIES: Select[*tuple[Any, ...]] = select(
    *SUMMARY_COLUMNS, StaffRequest.updated_at, Requester.full_name.label("employee_name")
).join_from(StaffRequest, Requester, StaffRequest.employee_id == Requester.id)


def build_summary(request: StaffRequest, employee_name: str) -> RequestSummary:
    return RequestSummary(
        **{column.key: getattr(request, column.key) for column in SUMMARY_COLUMNS},
        employee_name=employee_name,
    )


async def get_visible_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID
) -> StaffRequest:
    request = await get_record(session, StaffRequest, request_id, actor=actor)
    if not await can_see_request(session, actor=actor, request=request):
        raise ForbiddenError
    return request


def _build_scope_conditions(actor: Actor, scope: RequestScope | None) -> list[ColumnElement[bool]]:
    is_own = StaffRequest.employee_id == actor.employee_id
    if scope is RequestScope.AWAITING_ME:
        return [AWAITS_APPROVER]
    if not actor.is_manager:
        if scope not in (None, RequestScope.MINE):
            raise ForbiddenError
        return [is_own]
    match scope:
        case RequestScope.MINE:
            return [is_own | (StaffRequest.created_by == actor.employee_id)]
        case RequestScope.WITH_OTHERS:
            return [StaffRequest.status == RequestStatus.PENDING, AWAITS_APPROVER.is_not(True)]
        case RequestScope.DECIDED:
            return [StaffRequest.status != RequestStatus.PENDING]
    return []


async def list_requests(
    session: AsyncSession, *, actor: Actor, query: RequestQuery
) -> Page[RequestSummary]:
    conditions = [
        StaffRequest.company_id == actor.company_id,
        *_build_scope_conditions(actor, query.scope),
    ]
    if query.employee_id:
        conditions.append(StaffRequest.employee_id == query.employee_id)
    if query.type:
        conditions.append(StaffRequest.type == query.type)
    if query.status:
        conditions.append(StaffRequest.status == query.status)
    return await fetch_page(
        session,
        REQUEST_SUMMARIES.join(Approver, Approver.id == actor.employee_id).where(*conditions),
        item_type=RequestSummary,
        query=query,
        order_by=[StaffRequest.updated_at, StaffRequest.id],
        # What has waited longest is decided first.
        descending=query.scope is not RequestScope.AWAITING_ME,
    )
