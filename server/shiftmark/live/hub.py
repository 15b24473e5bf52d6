import asyncio
import logging
import time
from collections import defaultdict, deque
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg

from shiftmark.auth.actor import Actor
from shiftmark.database import build_database_url
from shiftmark.live.schemas import Collection
from shiftmark.live.service import CHANNEL, Change

RECONNECT_DELAY_SECONDS = 1
# The app fetches its screen while its socket connects, so a new socket gets these changes too.
REPLAY_WINDOW_SECONDS = 5

logger = logging.getLogger(__name__)


class Subscription:
    """The changes that one socket has yet to send. A slow client costs one bounded set."""

    def __init__(self, actor: Actor) -> None:
        self.actor = actor
        self._collections: set[Collection] = set()
        self._has_changes = asyncio.Event()

    def is_recipient(self, change: Change) -> bool:
        return (
            change.to_everyone
            or (change.to_managers and self.actor.is_manager)
            or self.actor.employee_id in change.employee_ids
        )

    def add_changes(self, collections: Iterable[Collection]) -> None:
        self._collections.update(collections)
        self._has_changes.set()

    async def wait_for_changes(self, timeout_seconds: float) -> list[Collection]:
        """Returns an empty list when `timeout_seconds` pass without a change."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._has_changes.wait(), timeout_seconds)
        collections = sorted(self._collections)
        self._collections.clear()
        self._has_changes.clear()
        return collections


class LiveHub:
    """Fans the notifications of one LISTEN connection out to this process's sockets."""

    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        # With the monotonic time of their arrival, oldest first.
        self._recent_changes: deque[tuple[float, Change]] = deque()

    @contextmanager
    def open_subscription(self, actor: Actor) -> Iterator[Subscription]:
        subscription = Subscription(actor)
        self._remove_expired_changes()
        for _, change in self._recent_changes:
            if change.company_id == actor.company_id and subscription.is_recipient(change):
                subscription.add_changes([change.collection])
        self._subscriptions[actor.company_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[actor.company_id].discard(subscription)

    async def listen_for_changes(self, database_url: str) -> None:
        url = build_database_url(database_url, "postgresql").render_as_string(hide_password=False)
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    url, autocommit=True, keepalives_idle=30
                ) as connection:
                    await connection.execute(f"LISTEN {CHANNEL}")
                    self._invalidate_all_collections()
                    async for notification in connection.notifies():
                        self.dispatch_change(Change.model_validate_json(notification.payload))
            except Exception:
                logger.exception("LISTEN on channel=%s failed; reconnecting", CHANNEL)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _remove_expired_changes(self) -> None:
        window_start = time.monotonic() - REPLAY_WINDOW_SECONDS
        while self._recent_changes and self._recent_changes[0][0] <= window_start:
            self._recent_changes.popleft()

    def dispatch_change(self, change: Change) -> None:
        self._remove_expired_changes()
        self._recent_changes.append((time.monotonic(), change))
        for subscription in self._subscriptions.get(change.company_id, ()):
            if subscription.is_recipient(change):
                subscription.add_changes([change.collection])

    def _invalidate_all_collections(self) -> None:
        """Notifications sent while no connection listened are lost."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_changes(Collection)
