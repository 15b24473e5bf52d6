import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from shiftmark.auth import codes
from shiftmark.auth.models import SignInCode
from tests.factories.auth import NEW_EMAIL, post_code, request_code, verify_email
from tests.factories.company import generate_email, get_json, get_refusal


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def post_email(client, email):
    return await client.post("/auth/code", json={"email": email})


async def test_known_unknown_and_exited_addresses_get_the_same_answer(
    client, mailbox, company, employee
):
    await company.mark_exited(employee)
    emails = [company.manager.email, NEW_EMAIL, employee.email]

    responses = [await post_email(client, email) for email in emails]

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert [message["To"] for message in mailbox.messages] == emails


async def test_code_is_stored_as_a_hash(client, mailbox, session_factory):
    await request_code(client, mailbox, NEW_EMAIL)

    async with session_factory() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_address_is_trimmed_and_case_insensitive(client, mailbox, employee):
    code = await request_code(client, mailbox, f"  {employee.email.upper()} ")

    signed_in = get_json(await post_code(client, employee.email.title(), code))

    assert signed_in["account"]["employeeId"] == employee.id


async def test_code_works_once_even_in_parallel(client, mailbox, employee):
    code = await request_code(client, mailbox, employee.email)

    responses = await asyncio.gather(*(post_code(client, employee.email, code) for _ in range(2)))

    assert sorted(map(get_refusal, responses)) == [(200, None), (422, "code_expired")]


async def test_new_code_replaces_the_previous_one(client, mailbox, employee, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _: next(numbers))
    previous_code = await request_code(client, mailbox, employee.email)
    await request_code(client, mailbox, employee.email)

    response = await post_code(client, employee.email, previous_code)

    assert get_refusal(response) == (422, "wrong_code")


async def test_code_is_valid_only_for_its_address(client, mailbox, employee):
    code = await request_code(client, mailbox, NEW_EMAIL)

    assert get_refusal(await post_code(client, employee.email, code)) == (422, "code_expired")


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(600, (200, None)), (601, (422, "code_expired"))]
)
async def test_code_lasts_ten_minutes(client, mailbox, employee, clock, age_seconds, expected):
    code = await request_code(client, mailbox, employee.email)
    clock.shift(age_seconds)

    assert get_refusal(await post_code(client, employee.email, code)) == expected


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (422, "code_expired"))]
)
async def test_code_allows_five_attempts(client, mailbox, employee, failure_count, expected):
    code = await request_code(client, mailbox, employee.email)
    for _ in range(failure_count):
        await post_code(client, employee.email, build_wrong_code(code))

    assert get_refusal(await post_code(client, employee.email, code)) == expected


async def test_parallel_failed_attempts_are_all_counted(client, mailbox):
    wrong_code = build_wrong_code(await request_code(client, mailbox, NEW_EMAIL))

    responses = await asyncio.gather(*(post_code(client, NEW_EMAIL, wrong_code) for _ in range(8)))

    errors = [response.json() for response in responses]
    remaining_attempts = [
        error["params"]["remainingAttempts"] for error in errors if error["code"] == "wrong_code"
    ]
    assert sorted(remaining_attempts) == [0, 1, 2, 3, 4]


async def test_sixth_unused_code_in_an_hour_is_refused(client, mailbox):
    responses = await asyncio.gather(*(post_email(client, NEW_EMAIL) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429]


async def test_twenty_first_unused_code_in_a_day_is_refused(client, mailbox, clock):
    for _ in range(20):
        await request_code(client, mailbox, NEW_EMAIL)
        clock.shift(timedelta(hours=1))

    response = await post_email(client, NEW_EMAIL)

    assert response.json()["params"] == {"limit": 20, "windowHours": 24}


async def test_used_codes_do_not_count_toward_the_limit(client, mailbox, employee):
    for _ in range(5):
        await verify_email(client, mailbox, employee.email)

    assert (await post_email(client, employee.email)).status_code == 204


@pytest.mark.parametrize(("client_address", "expected"), [("127.0.0.1", 429), ("127.0.0.2", 204)])
async def test_codes_are_limited_per_client_address(
    app, client, mailbox, monkeypatch, client_address, expected
):
    monkeypatch.setattr(codes, "HOURLY_LIMIT_PER_CLIENT", 1)
    await request_code(client, mailbox, generate_email())
    transport = httpx.ASGITransport(app, client=(client_address, 1024))
    second_client = httpx.AsyncClient(transport=transport, base_url="http://test")

    assert (await post_email(second_client, NEW_EMAIL)).status_code == expected


async def test_smtp_failure_is_reported(client, mailbox):
    mailbox.is_available = False

    assert get_refusal(await post_email(client, NEW_EMAIL)) == (503, "mail_unavailable")


async def test_undelivered_code_does_not_replace_the_delivered_one(client, mailbox, employee):
    code = await request_code(client, mailbox, employee.email)
    mailbox.is_available = False
    await post_email(client, employee.email)

    assert get_json(await post_code(client, employee.email, code))["status"] == "signed_in"
