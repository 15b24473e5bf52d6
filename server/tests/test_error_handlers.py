import httpx
import pytest

from shiftmark.companies import service
from tests.factories.company import generate_id, get_invalid_field, get_refusal


async def test_refusal_has_a_code_a_message_and_params(manager):
    point_id = generate_id()

    response = await manager.get(f"/points/{point_id}")

    assert response.json() == {
        "code": "not_found",
        "message": f"No record in collection=verification_points has id={point_id}",
        "params": {"collection": "verification_points", "id": point_id},
    }


@pytest.mark.parametrize(("method", "path"), [("GET", "/absent"), ("PUT", "/health")])
async def test_unknown_route_has_the_error_shape(client, method, path):
    assert get_refusal(await client.request(method, path)) == (404, "unknown_route")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b'{"email": ',
        b"[]",
        b"\xff\xfe\xfd",
        b'{"email": "a@example.com", "\\ud800": 1}',
        pytest.param(b"[" * 100_000, id="deeply nested"),
    ],
)
async def test_malformed_body_is_refused_without_naming_a_field(client, content):
    response = await client.post(
        "/auth/code", content=content, headers={"Content-Type": "application/json"}
    )

    assert get_invalid_field(response) == ""


async def test_unexpected_exception_reveals_no_detail(app, monkeypatch):
    def raise_error():
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "get_regions", raise_error)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    response = await httpx.AsyncClient(transport=transport).get("http://test/regions")

    assert get_refusal(response) == (500, "internal_error")
    assert "internal detail" not in response.text
