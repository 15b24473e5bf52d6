from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.actor import Actor
from shiftmark.schemas import ResponseModel


class ShiftReviewsHome(ResponseModel):
    pass


async def get_shift_reviews_home(
    session: AsyncSession, *, actor: Actor, now: datetime
) -> ShiftReviewsHome:
    return ShiftReviewsHome()
