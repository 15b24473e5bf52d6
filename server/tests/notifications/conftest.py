from datetime import UTC, datetime
from uuid import UUID

import pytest

from shiftmark.employees.managers import list_manager_ids
from shiftmark.notifications.models import NotificationKind
from shiftmark.notifications.sending import send_notification


@pytest.fixture
def notify_managers(session_factory, company):
    async def send_to_managers(**options):
        async with session_factory.begin() as session:
            await send_notification(
                session,
                NotificationKind.ACCIDENT_REPORTED,
                company_id=UUID(company.id),
                recipient_ids=await list_manager_ids(session, company_id=UUID(company.id)),
                now=datetime.now(UTC),
                params={"personName": "Maya Demir"},
                **options,
            )

    return send_to_managers
