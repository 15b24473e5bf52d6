import asyncio

from sqlalchemy import text

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
WAITING_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(is_ready):
    """Polls the state of another process, which offers no event to await."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await is_ready():  # noqa: ASYNC110 (see the docstring)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_blocked(session_factory):
    """Returns once some transaction of the test database waits for a lock."""

    async def count_waiting_transactions():
        async with session_factory() as session:
            return await session.scalar(WAITING_COUNT)

    await wait_until(count_waiting_transactions)
