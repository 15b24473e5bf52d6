from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.files.models import OwnerKind, StoredFile
from shiftmark.requests.approvers import can_see_request
from shiftmark.requests.models import StaffRequest


async def can_download_file(session: AsyncSession, *, actor: Actor, file: StoredFile) -> bool:
    """The uploader can, and so can whoever may see the record that the file is attached to."""
    if file.created_by == actor.employee_id:
        return True
    if file.owner_id is None:
        return False
    if file.owner_kind is OwnerKind.REQUEST:
        request = await session.get_one(StaffRequest, file.owner_id)
        return await can_see_request(session, actor=actor, request=request)
    return actor.is_manager or file.owner_kind is OwnerKind.ANNOUNCEMENT
