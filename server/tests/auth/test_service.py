import pytest

from tests.factories.auth import NEW_EMAIL, request_setup_token, verify_email
from tests.factories.company import User, get_json, get_refusal


async def select_company(app, setup_token, company):
    return await User(app, setup_token).post("/auth/select-company", json={"companyId": company.id})


async def test_employee_gets_a_token_for_their_account(app, client, mailbox, company, employee):
    signed_in = get_json(await verify_email(client, mailbox, employee.email))

    assert await User(app, signed_in["token"]).get_record("/auth/account") == {
        "employeeId": employee.id,
        "fullName": "Maya Demir",
        "role": "employee",
        "companyId": company.id,
        "companyName": "Northwind Security",
    }


@pytest.mark.parametrize("toggle", ["manager", "employee"])
async def test_manager_signs_in_as_a_manager_under_either_toggle(client, mailbox, manager, toggle):
    signed_in = get_json(await verify_email(client, mailbox, manager.email, toggle))

    assert signed_in["account"]["role"] == "manager"


async def test_unknown_address_is_told_to_ask_a_manager(client, mailbox):
    response = await verify_email(client, mailbox, NEW_EMAIL)

    assert get_refusal(response) == (404, "unknown_email")
    assert response.json()["message"] == "Ask your manager to add you."


@pytest.mark.parametrize("toggle", ["manager", "employee"])
async def test_exited_employee_cannot_sign_in(client, mailbox, company, employee, toggle):
    await company.mark_exited(employee)

    response = await verify_email(client, mailbox, employee.email, toggle)

    assert get_refusal(response) == (403, "employee_exited")


async def test_unknown_address_under_manager_may_create_a_company(client, mailbox):
    result = get_json(await verify_email(client, mailbox, NEW_EMAIL, "manager"))

    assert (result["canCreateCompany"], result["memberships"]) == (True, [])


async def test_employee_under_manager_chooses_to_continue_or_create(
    client, mailbox, company, employee
):
    result = get_json(await verify_email(client, mailbox, employee.email, "manager"))

    assert result["canCreateCompany"] is True
    assert result["memberships"] == [
        {"companyId": company.id, "companyName": "Northwind Security", "role": "employee"}
    ]


async def test_manager_toggle_grants_no_role(app, client, mailbox, company, employee):
    setup_token = await request_setup_token(client, mailbox, employee.email)

    signed_in = get_json(await select_company(app, setup_token, company))

    assert signed_in["account"]["role"] == "employee"


async def test_member_of_two_companies_chooses_one(app, client, mailbox, employee, other_company):
    other_employee = await other_company.create_employee(email=employee.email)
    setup_token = await request_setup_token(client, mailbox, employee.email, "employee")

    signed_in = get_json(await select_company(app, setup_token, other_company))

    assert signed_in["account"]["employeeId"] == other_employee.id


async def test_exit_from_one_company_leaves_the_other(
    client, mailbox, company, employee, other_company
):
    await other_company.create_employee(email=employee.email)
    await company.mark_exited(employee)

    signed_in = get_json(await verify_email(client, mailbox, employee.email))

    assert signed_in["account"]["companyId"] == other_company.id


async def test_company_without_a_membership_cannot_be_selected(
    app, client, mailbox, employee, other_company
):
    setup_token = await request_setup_token(client, mailbox, employee.email)

    assert get_refusal(await select_company(app, setup_token, other_company)) == (404, "not_found")


async def test_exit_after_the_code_blocks_the_selection(app, client, mailbox, company, employee):
    setup_token = await request_setup_token(client, mailbox, employee.email)
    await company.mark_exited(employee)

    assert get_refusal(await select_company(app, setup_token, company)) == (403, "employee_exited")


async def test_setup_token_expires_after_thirty_minutes(
    app, client, mailbox, company, employee, clock
):
    setup_token = await request_setup_token(client, mailbox, employee.email)
    clock.shift(30 * 60)

    assert get_refusal(await select_company(app, setup_token, company)) == (401, "invalid_token")


async def test_setup_token_is_not_a_session_token(app, client, mailbox):
    setup_token = await request_setup_token(client, mailbox, NEW_EMAIL)

    assert get_refusal(await User(app, setup_token).get("/home")) == (401, "invalid_token")


async def test_session_token_is_not_a_setup_token(app, company, manager):
    assert get_refusal(await select_company(app, manager.token, company)) == (401, "invalid_token")
