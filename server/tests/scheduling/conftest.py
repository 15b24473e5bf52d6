import pytest

from tests.factories.shifts import create_point


@pytest.fixture
async def point(manager):
    return await create_point(manager)
