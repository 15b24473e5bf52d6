"""Routes with two weeks of runs: mostly complete, some incomplete, one missed and one under way."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, TIME_ZONE
from demo.people import PEOPLE_BY_NAME
from demo.points import derive_tag_id
from demo.records import derive_id, insert_missing
from shiftmark.patrols.models import (
    JsonObject,
    PatrolRoute,
    PatrolRouteVersion,
    PatrolRun,
    ScheduledPatrol,
    ScheduledPatrolStatus,
)
from shiftmark.patrols.rules import resolve_run_status
from shiftmark.patrols.scheduling import extend_schedule
from shiftmark.patrols.schemas import CheckpointVisit, PatrolSchedule

HISTORY = timedelta(days=14)
WALK_TIME = timedelta(minutes=4)
TRACK_POINTS_PER_LEG = 6
TRACK_NOISE_DEGREES = 0.00007
GUARD_NAMES = ["Maya Demir", "Emre Öztürk", "Amara Diallo", "Felix Braun", "Viktor Petrenko"]
SKIP_REASONS = ["Tag missing or damaged", "Area locked or blocked"]
EVERY_DAY = list(range(1, 8))


@dataclass(frozen=True)
class DemoRoute:
    name: str
    positions: dict[str, tuple[float, float]]
    schedule: PatrolSchedule | None = None

    @property
    def id(self) -> UUID:
        return MAIN_COMPANY.derive_id("patrol route", self.name)


PERIMETER = DemoRoute(
    "Night perimeter",
    {
        "Main gate": (52.5281, 13.3655),
        "Loading dock": (52.5299, 13.3661),
        "Generator room": (52.5304, 13.3691),
        "East stairwell": (52.5290, 13.3710),
        "Roof access": (52.5299, 13.3738),
        "Fuel store": (52.5280, 13.3742),
    },
    PatrolSchedule(weekdays=EVERY_DAY, start_times=["02:00", "22:00"], window_minutes=60),
)
# Its windows fill the day, so that a patrol is due at any hour.
WAREHOUSE = DemoRoute(
    "Warehouse round",
    {
        "Goods entrance": (52.5297, 13.3716),
        "Cold store": (52.5305, 13.3720),
        "Sprinkler room": (52.5304, 13.3736),
        "Fire exit C": (52.5296, 13.3733),
    },
    PatrolSchedule(
        weekdays=EVERY_DAY, start_times=["00:00", "06:00", "12:00", "18:00"], window_minutes=360
    ),
)
CAR_PARK = DemoRoute(
    "Car park levels",
    {
        "Barrier": (52.5284, 13.3654),
        "Pay station": (52.5290, 13.3660),
        "Level 2 stairs": (52.5286, 13.3670),
    },
)
ROUTES = [PERIMETER, WAREHOUSE, CAR_PARK]


def _build_route(route: DemoRoute) -> PatrolRoute:
    return PatrolRoute(
        **MAIN_COMPANY.build_author_fields(),
        id=route.id,
        name=route.name,
        version=1,
        schedule=route.schedule.model_dump(by_alias=False) if route.schedule else None,
    )


def _build_version(route: DemoRoute) -> PatrolRouteVersion:
    checkpoints = [
        {
            "name": name,
            "nfc_tag_id": derive_tag_id(derive_id(route.id, name)),
            "lat": lat,
            "lng": lng,
        }
        for name, (lat, lng) in route.positions.items()
    ]
    return PatrolRouteVersion(
        id=derive_id(route.id, "version"),
        company_id=MAIN_COMPANY.id,
        route_id=route.id,
        version=1,
        checkpoints=checkpoints,
    )


def _build_track(
    route: DemoRoute, visits: list[CheckpointVisit], random: Random
) -> list[JsonObject]:
    positions = list(route.positions.values())[: len(visits)]
    track = []
    for visit, (start, end) in zip(visits, pairwise(positions), strict=False):
        for step in range(TRACK_POINTS_PER_LEG + 1):
            share = step / TRACK_POINTS_PER_LEG
            lat, lng = (
                first + (second - first) * share + random.gauss(0, TRACK_NOISE_DEGREES)
                for first, second in zip(start, end, strict=True)
            )
            track.append({"at": (visit.at + WALK_TIME * share).isoformat(), "lat": lat, "lng": lng})
    return track


def _build_run(
    route: DemoRoute,
    started_at: datetime,
    *,
    guard_name: str,
    is_incomplete: bool = False,
    is_ended: bool = True,
) -> PatrolRun:
    random = Random(f"{route.name}/{started_at}")
    checkpoint_count = len(route.positions)
    visits = [
        CheckpointVisit(
            checkpoint_index=index, at=started_at + WALK_TIME * (index + random.random())
        )
        for index in range(checkpoint_count - (is_incomplete or not is_ended))
    ]
    if is_incomplete:
        visits[-1].skip_reason = random.choice(SKIP_REASONS)
    scanned_count = sum(visit.skip_reason is None for visit in visits)
    last_at = started_at + WALK_TIME * len(visits)
    return PatrolRun(
        id=derive_id(route.id, "run", started_at),
        company_id=MAIN_COMPANY.id,
        created_by=PEOPLE_BY_NAME[guard_name].id,
        created_at=started_at,
        route_id=route.id,
        route_version=1,
        status=resolve_run_status(
            is_ended=is_ended, scanned_count=scanned_count, checkpoint_count=checkpoint_count
        ),
        started_at=started_at,
        ended_at=last_at if is_ended else None,
        synced_at=last_at,
        checkpoint_count=checkpoint_count,
        scanned_count=scanned_count,
        visits=[visit.model_dump(mode="json") for visit in visits],
        track=_build_track(route, visits, random),
    )


async def _walk_closed_windows(session: AsyncSession, route: DemoRoute, now: datetime) -> None:
    """The perimeter's latest window is missed, and the one before it is incomplete."""
    patrols = await session.scalars(
        select(ScheduledPatrol)
        .where(
            ScheduledPatrol.route_id == route.id,
            ScheduledPatrol.status == ScheduledPatrolStatus.PENDING,
            ScheduledPatrol.ends_at <= now,
        )
        .order_by(ScheduledPatrol.starts_at.desc())
    )
    runs = []
    for index, patrol in enumerate(patrols.all()):
        if route is PERIMETER and index == 0:
            patrol.status = ScheduledPatrolStatus.MISSED
            continue
        patrol.status = ScheduledPatrolStatus.STARTED
        runs.append(
            _build_run(
                route,
                patrol.starts_at + timedelta(minutes=index * 7 % 15),
                guard_name=GUARD_NAMES[index % len(GUARD_NAMES)],
                is_incomplete=route is PERIMETER and index % 12 == 1,
            )
        )
    await insert_missing(session, runs)


async def seed_patrols(session: AsyncSession, now: datetime) -> None:
    new_routes = await insert_missing(session, [_build_route(route) for route in ROUTES])
    await insert_missing(session, [_build_version(route) for route in ROUTES])
    for new_route in new_routes:
        new_route.scheduled_until = now - HISTORY if new_route.schedule else None
    for route in ROUTES:
        stored_route = await session.get_one(PatrolRoute, route.id)
        # An edited route is the user's own.
        if stored_route.version == 1 and stored_route.schedule:
            await extend_schedule(session, stored_route, time_zone=TIME_ZONE, now=now)
            await _walk_closed_windows(session, route, now)

    running = _build_run(CAR_PARK, now - WALK_TIME * 2, guard_name="Jonas Silva", is_ended=False)
    running.id = derive_id(CAR_PARK.id, "run", now.date())
    await insert_missing(session, [running])
