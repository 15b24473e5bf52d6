"""Covers every operation of the OpenAPI document, so a new one is checked without a new test."""

import pytest

from shiftmark.openapi import build_openapi_document
from tests.factories.company import generate_id, get_refusal

PUBLIC_OPERATIONS = {"send_code", "verify_code", "get_regions", "check_liveness", "check_readiness"}
MANAGER_OPERATIONS = {
    *(f"list_{noun}s" for noun in ("department", "title", "point", "employee")),
    *(f"get_{noun}" for noun in ("department", "title", "point")),
    *(f"create_{noun}" for noun in ("department", "title", "point", "employee", "shift")),
    *(f"update_{noun}" for noun in ("department", "title", "point", "employee", "shift")),
    *(f"delete_{noun}" for noun in ("department", "title", "point", "shift")),
}


@pytest.fixture(scope="module")
def routes():
    return {
        operation["operationId"]: (method, path.replace("{id}", generate_id()))
        for path, operations in build_openapi_document()["paths"].items()
        for method, operation in operations.items()
    }


async def test_only_public_operations_answer_without_a_token(client, routes):
    responses = {name: await client.request(*route) for name, route in routes.items()}

    public_names = {name for name, response in responses.items() if response.status_code != 401}
    assert public_names == PUBLIC_OPERATIONS


async def test_manager_operations_refuse_an_employee(employee, routes):
    refusals = {
        name: get_refusal(await employee.request(*routes[name])) for name in MANAGER_OPERATIONS
    }

    assert refusals == dict.fromkeys(MANAGER_OPERATIONS, (403, "forbidden"))
