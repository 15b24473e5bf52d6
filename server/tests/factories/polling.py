import asyncio

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(is_ready):
    """Polls the state of another process, which offers no event to await."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await is_ready():  # noqa: ASYNC110 (see the docstring)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
