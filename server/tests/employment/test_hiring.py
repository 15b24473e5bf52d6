import pytest

from tests.factories.auth import verify_email
from tests.factories.company import get_json, get_refusal
from tests.factories.employment import (
    get_employee_field,
    list_entries,
    list_history,
    post_cancellation,
    post_exit,
    post_rehire,
    post_transfer,
)
from tests.factories.notifications import list_queued_emails
from tests.factories.time import TODAY


@pytest.fixture
async def former_employee(manager, employee):
    get_json(await post_exit(manager, employee, "2026-10-31"))
    return employee


async def test_founder_has_a_hire_entry(manager):
    assert await list_history(manager, manager) == [("hire", TODAY, None)]


async def test_invitation_names_the_company(company, session_factory):
    newcomer = await company.create_employee(sendInvitation=True)

    emails = await list_queued_emails(session_factory, newcomer)

    assert [email.subject for email in emails] == ["Northwind Security has added you to Shiftmark"]


async def test_cancelling_a_future_hire_ends_access(company, manager):
    newcomer = await company.create_employee(hireDate="2027-04-01")
    [hire] = await list_entries(manager, newcomer)

    await post_cancellation(manager, hire)

    assert get_refusal(await newcomer.get("/auth/account")) == (403, "employee_exited")


async def test_editing_the_hire_date_moves_the_hire_entry(manager, employee):
    await manager.update_record(f"/employees/{employee.id}", hireDate="2025-05-01")

    assert await list_history(manager, employee) == [("hire", "2025-05-01", "Security")]


async def test_hire_date_cannot_pass_a_transfer(manager, employee, cleaning):
    await post_transfer(manager, employee, cleaning, "2026-06-01")

    response = await manager.patch(f"/employees/{employee.id}", json={"hireDate": "2026-06-02"})

    assert get_refusal(response) == (422, "hire_date_out_of_order")


async def test_rehire_continues_the_history(manager, former_employee):
    await post_rehire(manager, former_employee)

    assert await list_history(manager, former_employee) == [
        ("hire", "2026-01-01", "Security"),
        ("exit", "2026-10-31", None),
        ("rehire", TODAY, None),
    ]


async def test_rehired_employee_signs_in_again(client, mailbox, manager, former_employee):
    await post_rehire(manager, former_employee)

    signed_in = get_json(await verify_email(client, mailbox, former_employee.email))

    assert signed_in["account"]["employeeId"] == former_employee.id


async def test_rehire_does_not_revive_old_tokens(manager, former_employee):
    await post_rehire(manager, former_employee)

    assert get_refusal(await former_employee.get("/auth/account")) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("local_time", "expected"), [("2027-03-09 23:59", "exited"), ("2027-03-10 00:00", "active")]
)
async def test_future_rehire_applies_on_its_date(
    manager, former_employee, run_job_at, local_time, expected
):
    await post_rehire(manager, former_employee, "2027-03-10")

    await run_job_at(local_time)

    assert await get_employee_field(manager, former_employee, "status") == expected


async def test_active_employee_cannot_be_rehired(manager, employee):
    assert get_refusal(await post_rehire(manager, employee)) == (409, "employee_still_active")
