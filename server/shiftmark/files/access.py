from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.files.models import OwnerKind, StoredFile


async def can_download_file(session: AsyncSession, *, actor: Actor, file: StoredFile) -> bool:
    """The uploader can, and so can whoever may see the record that the file is attached to."""
    if file.created_by == actor.employee_id:
        return True
    if file.owner_id is None:
        return False
    return actor.is_manager or file.owner_kind is OwnerKind.ANNOUNCEMENT
