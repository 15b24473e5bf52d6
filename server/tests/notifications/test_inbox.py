from datetime import timedelta

import pytest

from tests.factories.notifications import list_notification_kinds


async def test_only_matching_employees_of_the_company_are_notified(
    notify_managers, manager, employee, other_company
):
    await notify_managers()

    inboxes = [
        await list_notification_kinds(user) for user in (manager, employee, other_company.manager)
    ]

    assert inboxes == [["accident_reported"], [], []]


@pytest.mark.parametrize(("include_older", "expected_count"), [(False, 2), (True, 1)])
async def test_reading_the_middle_of_three_lowers_the_unread_count(
    notify_managers, manager, clock, include_older, expected_count
):
    for _ in range(3):
        await notify_managers()
        clock.shift(timedelta(minutes=1))
    middle = (await manager.list_items("/notifications"))[1]

    await manager.post(f"/notifications/{middle['id']}/read", json={"includeOlder": include_older})

    assert (await manager.get_record("/home"))["unreadNotificationCount"] == expected_count
