import asyncio

import pytest

from tests.factories.auth import NEW_EMAIL, request_setup_token
from tests.factories.company import User, generate_id, get_invalid_field, get_json, get_refusal


@pytest.fixture
async def founder(app, client, mailbox):
    return User(app, await request_setup_token(client, mailbox, NEW_EMAIL))


async def post_company(user, **fields):
    defaults = {
        "id": generate_id(),
        "name": "Anadolu Güvenlik",
        "country": "TR",
        "timeZone": "Europe/Istanbul",
        "managerName": "Elif Kaya",
    }
    return await user.post("/companies", json=defaults | fields)


async def test_founder_is_signed_in_as_the_first_manager(founder):
    account = get_json(await post_company(founder))["account"]

    assert (account["fullName"], account["role"]) == ("Elif Kaya", "manager")


async def test_currency_follows_the_country(app, founder):
    signed_in = get_json(await post_company(founder))

    assert await User(app, signed_in["token"]).get_record("/company") == {
        "id": signed_in["account"]["companyId"],
        "name": "Anadolu Güvenlik",
        "country": "TR",
        "currency": "TRY",
        "timeZone": "Europe/Istanbul",
        "createdAt": "2027-03-01T11:00:00+03:00",
    }


@pytest.mark.parametrize(
    ("field", "value"), [("country", "ZZ"), ("timeZone", "Europe/Nowhere"), ("name", "  ")]
)
async def test_invalid_field_is_named(founder, field, value):
    assert get_invalid_field(await post_company(founder, **{field: value})) == field


async def test_parallel_copies_create_one_company(founder):
    company_id = generate_id()

    first, second = await asyncio.gather(*(post_company(founder, id=company_id) for _ in range(2)))

    assert get_json(first)["account"] == get_json(second)["account"]


async def test_id_of_an_existing_company_is_refused(founder, company):
    assert get_refusal(await post_company(founder, id=company.id)) == (409, "id_conflict")


async def test_token_for_choosing_a_company_cannot_create_one(
    app, client, mailbox, employee, other_company
):
    await other_company.create_employee(email=employee.email)
    setup_token = await request_setup_token(client, mailbox, employee.email, "employee")

    assert get_refusal(await post_company(User(app, setup_token))) == (403, "forbidden")
