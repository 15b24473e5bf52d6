import httpx
import pytest

from shiftmark.main import create_app
from tests.factories.company import get_refusal
from tooling.databases import get_database_url


@pytest.fixture(scope="module")
async def client_without_database(settings):
    database_url = get_database_url("shiftmark_absent")
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    async with app.router.lifespan_context(app):
        yield httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


async def test_readiness_succeeds_with_the_database(client):
    assert (await client.get("/health/ready")).status_code == 204


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_liveness_needs_no_database(client_without_database, method):
    assert (await client_without_database.request(method, "/health")).status_code == 204


async def test_readiness_fails_without_the_database(client_without_database):
    response = await client_without_database.get("/health/ready")

    assert get_refusal(response) == (503, "database_unavailable")
