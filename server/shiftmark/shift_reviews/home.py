from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel
from shiftmark.shift_reviews.queries import is_awaiting_review_by


class ShiftReviewsHome(ResponseModel):
    pending_count: int


async def get_shift_reviews_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> ShiftReviewsHome:
    result = await session.execute(select(func.count()).where(is_awaiting_review_by(actor)))
    return ShiftReviewsHome(pending_count=result.scalar_one())
