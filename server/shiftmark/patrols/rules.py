"""How copies of a run merge, and when a schedule expects a patrol."""

from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

from shiftmark.clock import convert_to_utc, get_local_date
from shiftmark.patrols.errors import (
    DuplicateCheckpointTagError,
    PatrolTimeInFutureError,
    UnknownCheckpointError,
)
from shiftmark.patrols.models import JsonObject, PatrolRunStatus
from shiftmark.patrols.schemas import (
    CheckpointVisit,
    PatrolCheckpointFields,
    PatrolCheckpointResult,
    PatrolRunSync,
    PatrolSchedule,
    PatrolTrackPoint,
)
from shiftmark.punches.rules import MAX_CLOCK_SKEW


class Window(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def validate_tags_unique(checkpoints: Sequence[PatrolCheckpointFields]) -> None:
    names_by_tag: dict[str, str] = {}
    for checkpoint in checkpoints:
        if first_name := names_by_tag.get(checkpoint.nfc_tag_id):
            raise DuplicateCheckpointTagError(first_name=first_name, second_name=checkpoint.name)
        names_by_tag[checkpoint.nfc_tag_id] = checkpoint.name


def validate_capture_times(body: PatrolRunSync, *, now: datetime) -> None:
    """A phone whose clock runs ahead must not fill a window that has not opened."""
    latest_at = max(
        body.started_at,
        body.ended_at or body.started_at,
        *(scan.at for scan in body.scans),
        *(skip.at for skip in body.skips),
    )
    if latest_at > now + MAX_CLOCK_SKEW:
        raise PatrolTimeInFutureError(captured_at=latest_at.isoformat())


def resolve_visits(body: PatrolRunSync, checkpoints: Sequence[JsonObject]) -> list[CheckpointVisit]:
    """Matches the scanned tag ids against the real ones."""
    indexes_by_tag = {item["nfc_tag_id"]: index for index, item in enumerate(checkpoints)}
    has_unknown_tag = any(scan.tag_id not in indexes_by_tag for scan in body.scans)
    if has_unknown_tag or any(skip.checkpoint_index >= len(checkpoints) for skip in body.skips):
        raise UnknownCheckpointError(route_version=body.route_version)
    scans = [
        CheckpointVisit(
            checkpoint_index=indexes_by_tag[scan.tag_id], at=scan.at, lat=scan.lat, lng=scan.lng
        )
        for scan in body.scans
    ]
    skips = [
        CheckpointVisit(checkpoint_index=skip.checkpoint_index, at=skip.at, skip_reason=skip.reason)
        for skip in body.skips
    ]
    return scans + skips


def merge_visits(visits: Iterable[CheckpointVisit]) -> list[CheckpointVisit]:
    """Keeps one visit per checkpoint: its earliest scan, or else its earliest skip."""
    merged: dict[int, CheckpointVisit] = {}
    for visit in sorted(visits, key=lambda visit: (visit.skip_reason is not None, visit.at)):
        merged.setdefault(visit.checkpoint_index, visit)
    return [merged[index] for index in sorted(merged)]


def merge_tracks(stored: list[JsonObject], sent: Sequence[PatrolTrackPoint]) -> list[JsonObject]:
    """The app thins its track as it grows, so the copy that reaches furthest replaces the other."""
    if not sent or (stored and datetime.fromisoformat(stored[-1]["at"]) >= sent[-1].at):
        return stored
    return [point.model_dump(mode="json") for point in sent]


def resolve_run_status(
    *, is_ended: bool, scanned_count: int, checkpoint_count: int
) -> PatrolRunStatus:
    if not is_ended:
        return PatrolRunStatus.IN_PROGRESS
    is_complete = scanned_count == checkpoint_count
    return PatrolRunStatus.COMPLETE if is_complete else PatrolRunStatus.INCOMPLETE


def build_checkpoint_results(
    checkpoints: Sequence[JsonObject], visits: Sequence[JsonObject]
) -> list[PatrolCheckpointResult]:
    results = [PatrolCheckpointResult.model_validate(checkpoint) for checkpoint in checkpoints]
    for visit in map(CheckpointVisit.model_validate, visits):
        results[visit.checkpoint_index].visited_at = visit.at
        results[visit.checkpoint_index].skip_reason = visit.skip_reason
    return results


def list_windows(
    schedule: PatrolSchedule, time_zone: ZoneInfo, *, after: datetime, until: datetime
) -> list[Window]:
    """Returns the windows that end after `after` and start before `until`.

    A window closes early when the next one opens, so a run never counts for two.
    """
    # One more day on each side holds the window still open and the one that follows the last.
    first_date = get_local_date(after, time_zone) - timedelta(days=1)
    day_count = (get_local_date(until, time_zone) - first_date).days + 2
    dates = [first_date + timedelta(days=offset) for offset in range(day_count)]
    starts = sorted(
        {
            convert_to_utc(date, time.fromisoformat(start_time), time_zone)
            for date in dates
            if date.isoweekday() in schedule.weekdays
            for start_time in schedule.start_times
        }
    )
    length = timedelta(minutes=schedule.window_minutes)
    windows = [
        Window(start, min(start + length, next_start))
        for start, next_start in pairwise([*starts, until + length])
    ]
    return [window for window in windows if window.ends_at > after and window.starts_at < until]
