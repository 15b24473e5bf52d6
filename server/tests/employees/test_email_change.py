from tests.factories.notifications import list_queued_emails


async def test_previous_address_is_told_of_the_change(manager, employee, session_factory):
    await manager.patch(f"/employees/{employee.id}", json={"email": "new@example.com"})

    emails = await list_queued_emails(session_factory, employee)

    assert [email.subject for email in emails] == ["Your Shiftmark sign-in address was changed"]
