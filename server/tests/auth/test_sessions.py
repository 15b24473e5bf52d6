from datetime import timedelta

import jwt
import pytest

from tests.factories.company import User, get_refusal
from tests.factories.time import parse_local

ACCEPTED = (200, None)
INVALID_TOKEN = (401, "invalid_token")


async def get_account_outcome(user):
    return get_refusal(await user.get("/auth/account"))


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
async def test_malformed_authorization_is_refused(client, header):
    response = await client.get("/auth/account", headers={"Authorization": header})

    assert get_refusal(response) == INVALID_TOKEN


async def test_token_signed_with_another_secret_is_refused(app, manager):
    claims = jwt.decode(manager.token, options={"verify_signature": False})
    key = jwt.Key.load("another-secret-of-at-least-32-characters", "HS256")
    token = jwt.encode(claims, key, "HS256")

    assert await get_account_outcome(User(app, token)) == INVALID_TOKEN


@pytest.mark.parametrize(
    ("age", "expected"),
    [(timedelta(days=90, seconds=-1), ACCEPTED), (timedelta(days=90), INVALID_TOKEN)],
)
async def test_session_lasts_ninety_days(employee, clock, age, expected):
    await employee.get_record("/auth/account")
    clock.shift(age)

    assert await get_account_outcome(employee) == expected


async def test_sign_out_revokes_only_that_session(company, employee):
    second_session = await company.sign_in(employee.id)

    await employee.post("/auth/sign-out")

    assert await get_account_outcome(employee) == INVALID_TOKEN
    assert await get_account_outcome(second_session) == ACCEPTED


async def test_change_of_email_revokes_the_sessions(manager, employee):
    await manager.update_record(f"/employees/{employee.id}", email="changed@example.com")

    assert await get_account_outcome(employee) == INVALID_TOKEN


async def test_saving_the_same_email_keeps_the_sessions(manager, employee):
    await manager.update_record(f"/employees/{employee.id}", email=employee.email.upper())

    assert await get_account_outcome(employee) == ACCEPTED


async def test_token_of_an_exited_employee_is_refused(company, employee):
    await company.mark_exited(employee)

    assert await get_account_outcome(employee) == (403, "employee_exited")


async def test_role_is_read_on_each_request(company, manager):
    second_manager = await company.create_employee(role="manager")
    await second_manager.get_record("/employees")

    await manager.update_record(f"/employees/{second_manager.id}", role="employee")

    assert get_refusal(await second_manager.get("/employees")) == (403, "forbidden")


@pytest.mark.parametrize(("date", "expected"), [("2027-03-27", "60"), ("2027-03-28", "120")])
async def test_response_carries_the_current_utc_offset(employee, clock, date, expected):
    clock.move_to(parse_local(f"{date} 12:00"))

    response = await employee.get("/auth/account")

    assert response.headers["Company-Utc-Offset-Minutes"] == expected
