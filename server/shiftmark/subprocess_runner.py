"""Keeps decoding and rendering out of the API process.

Images, PDFs and staff lists need large libraries and up to hundreds of megabytes, which a Python
process does not give back. A function that runs here imports its library inside its body, so that
the API process can name the function without loading the library.

The pools of `concurrent.futures` and AnyIO keep an idle process, and with it that memory.
"""

import asyncio
import pickle
import signal
import sys
from collections.abc import Callable
from contextlib import suppress
from functools import partial
from pathlib import Path
from subprocess import PIPE, Popen
from typing import ParamSpec, TypeVar, cast

from anyio import to_thread

from shiftmark.errors import ApiError

SERVER_DIRECTORY = Path(__file__).parent.parent
# Spans the photos of one form, or an import's preview and its confirmation.
IDLE_TIMEOUT_SECONDS = 60.0
# Below the 180 seconds after which the app abandons a transfer.
CALL_TIMEOUT_SECONDS = 120.0
MEMORY_LIMIT_BYTES = 512 * 1024 * 1024

ParamsT = ParamSpec("ParamsT")
ResultT = TypeVar("ResultT")


class SubprocessAbortedError(Exception):
    """The subprocess crashed, or exceeded its time or memory limit."""


def _send_call(process: Popen[bytes], call: Callable[[], object]) -> object:
    assert process.stdin
    assert process.stdout
    pickle.dump(call, process.stdin)
    process.stdin.flush()
    return pickle.load(process.stdout)


class SubprocessRunner:
    """Owns one subprocess, which starts on demand and is stopped when it is idle."""

    def __init__(self) -> None:
        self._process: Popen[bytes] | None = None
        self._idle_timer: asyncio.TimerHandle | None = None
        # One call at a time bounds the memory, and a crash fails only the call that caused it.
        self._lock = asyncio.Lock()

    async def run_function(
        self, function: Callable[ParamsT, ResultT], *args: ParamsT.args, **kwargs: ParamsT.kwargs
    ) -> ResultT:
        """Raises the function's `ApiError`. Arguments and result are pickled, so prefer paths."""
        async with self._lock:
            process = self._ensure_process()
            try:
                async with asyncio.timeout(CALL_TIMEOUT_SECONDS):
                    call = partial(function, *args, **kwargs)
                    outcome = await to_thread.run_sync(
                        _send_call, process, call, abandon_on_cancel=True
                    )
            except (BrokenPipeError, EOFError, TimeoutError, pickle.UnpicklingError) as error:
                self.stop_process()
                raise SubprocessAbortedError(f"function={function.__name__}") from error
            except BaseException:
                # The next caller must not receive this call's result.
                self.stop_process()
                raise
            loop = asyncio.get_running_loop()
            self._idle_timer = loop.call_later(IDLE_TIMEOUT_SECONDS, self.stop_process)
        if isinstance(outcome, ApiError):
            raise outcome
        return cast(ResultT, outcome)

    def _ensure_process(self) -> Popen[bytes]:
        if self._idle_timer:
            self._idle_timer.cancel()
        if self._process is None or self._process.poll() is not None:
            self.stop_process()
            # In its own session, Ctrl-C does not reach it. It exits when its input closes.
            self._process = Popen(
                [sys.executable, "-m", __name__],
                stdin=PIPE,
                stdout=PIPE,
                cwd=SERVER_DIRECTORY,
                start_new_session=True,
            )
        return self._process

    def stop_process(self) -> None:
        process, self._process = self._process, None
        if process:
            # Leaving the block closes the pipes, whose unsent bytes have no reader.
            with suppress(BrokenPipeError), process:
                process.kill()


def _serve_calls() -> None:
    """The subprocess. Any exception but an `ApiError` ends it, with a traceback in the log."""
    # A process manager interrupts the whole tree, and the API process still finishes its calls.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    # Only Linux counts mapped memory towards this limit.
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    with open(sys.stdin.fileno(), "rb") as calls, open(sys.stdout.fileno(), "wb") as outcomes:
        # What a library prints must not mix with the outcomes.
        sys.stdout = sys.stderr
        while calls.peek():
            try:
                outcome = pickle.load(calls)()
            except ApiError as error:
                outcome = error
            pickle.dump(outcome, outcomes)
            outcomes.flush()


if __name__ == "__main__":
    _serve_calls()
