import pytest

from shiftmark.database import create_database_engine, create_session_factory
from tooling.databases import create_temporary_database


@pytest.fixture
def database_url():
    with create_temporary_database("dev_test") as url:
        yield url


@pytest.fixture
async def session(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    async with create_session_factory(engine)() as session:
        yield session
    await engine.dispose()
