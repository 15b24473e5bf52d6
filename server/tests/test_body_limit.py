import pytest

from tests.factories.company import get_refusal

BYTES_PER_MB = 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
async def test_limit_is_two_megabytes(client, mailbox, excess_bytes, expected_status):
    content = b'{"email": "a@example.com"}'.ljust(2 * BYTES_PER_MB + excess_bytes)

    response = await client.post("/auth/code", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("headers", "expected_read_mb"),
    [({"Content-Length": str(10 * BYTES_PER_MB)}, 0), ({}, 3)],
    ids=["declared", "chunked"],
)
async def test_large_body_is_refused_before_it_is_buffered(client, headers, expected_read_mb):
    read_mb = 0

    async def stream_body():
        nonlocal read_mb
        while read_mb < 10:
            read_mb += 1
            yield b" " * BYTES_PER_MB

    response = await client.post(
        "/auth/code", content=stream_body(), headers=JSON_HEADERS | headers
    )

    assert get_refusal(response) == (413, "body_too_large")
    assert read_mb == expected_read_mb


async def test_small_body_with_too_many_values_is_refused_before_it_is_parsed(client):
    response = await client.post("/auth/code", json={"email": [{}] * 50_001})

    assert get_refusal(response) == (422, "validation_failed")
    assert response.json()["params"]["detail"] == "The body exceeds limit_values=100000"
