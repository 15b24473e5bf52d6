import asyncio
import os
import signal
import subprocess
import sys
import time

import pytest

from shiftmark import subprocess_runner
from shiftmark.subprocess_runner import SubprocessAbortedError, SubprocessRunner

SUBPROCESS_LIBRARIES = {
    *("PIL", "chardet", "clevercsv", "fpdf", "pypdfium2", "python_calamine", "xlsxwriter")
}


@pytest.fixture
def runner():
    runner = SubprocessRunner()
    yield runner
    runner.stop_process()


async def test_consecutive_calls_share_one_subprocess(runner):
    first_id, second_id = await runner.run_function(os.getpid), await runner.run_function(os.getpid)

    assert first_id == second_id != os.getpid()


async def test_concurrent_calls_get_their_own_results(runner):
    results = await asyncio.gather(*(runner.run_function(abs, -index) for index in range(5)))

    assert results == [0, 1, 2, 3, 4]


async def test_idle_subprocess_is_stopped(runner, monkeypatch):
    monkeypatch.setattr(subprocess_runner, "IDLE_TIMEOUT_SECONDS", 0)
    process_id = await runner.run_function(os.getpid)

    await asyncio.sleep(0.001)

    with pytest.raises(ProcessLookupError):
        os.kill(process_id, 0)


async def test_crash_fails_only_its_own_call(runner):
    crash, result = await asyncio.gather(
        runner.run_function(os._exit, 1), runner.run_function(abs, -1), return_exceptions=True
    )

    assert (type(crash), result) == (SubprocessAbortedError, 1)


async def test_subprocess_ignores_an_interrupt(runner):
    assert await runner.run_function(signal.raise_signal, signal.SIGINT) is None


async def test_call_past_the_timeout_is_aborted(runner, monkeypatch):
    monkeypatch.setattr(subprocess_runner, "CALL_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(SubprocessAbortedError):
        await runner.run_function(time.sleep, 60)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the limit")
async def test_call_past_the_memory_limit_is_aborted(runner):
    with pytest.raises(SubprocessAbortedError):
        await runner.run_function(bytearray, subprocess_runner.MEMORY_LIMIT_BYTES)


async def test_cancelled_call_leaves_no_result_for_the_next(runner):
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(runner.run_function(time.sleep, 60), timeout=0.01)

    assert await runner.run_function(abs, -1) == 1


def test_api_process_loads_none_of_the_subprocess_libraries():
    script = "import sys, shiftmark.main; print(*sys.modules)"

    module_names = subprocess.check_output(
        [sys.executable, "-c", script], cwd=subprocess_runner.SERVER_DIRECTORY, text=True
    ).split()

    assert SUBPROCESS_LIBRARIES & set(module_names) == set()
