import pytest

from tests.factories.patrols import create_route


@pytest.fixture
async def route(manager):
    return await create_route(manager)
