from datetime import UTC, date, datetime, time
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends


async def get_now() -> datetime:
    return datetime.now(UTC)


Now = Annotated[datetime, Depends(get_now)]


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def convert_to_utc(local_date: date, local_time: time, time_zone: ZoneInfo) -> datetime:
    """A time that daylight saving skips moves forward; a repeated one is its first occurrence."""
    return datetime.combine(local_date, local_time, time_zone).astimezone(UTC)
