from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY, TIME_ZONE
from demo.inspection_photo import draw_blocked_exit
from demo.people import PEOPLE_BY_NAME
from demo.records import derive_id, insert_missing
from shiftmark.clock import get_local_date
from shiftmark.files.models import FileKind, OwnerKind, StoredFile
from shiftmark.inspections.models import (
    Inspection,
    InspectionItem,
    InspectionPlan,
    InspectionResult,
)

BLOCKED_EXIT_ITEM = "Escape routes are clear"


@dataclass(frozen=True)
class DemoChecklist:
    name: str
    items: tuple[str, ...]
    assignee_name: str | None = None
    due_in_days: int | None = None

    @property
    def id(self) -> UUID:
        return MAIN_COMPANY.derive_id("inspection plan", self.name)


@dataclass(frozen=True)
class DemoRun:
    checklist: DemoChecklist
    inspector_name: str
    hours_ago: int
    notes_by_failed_item: dict[str, str] = field(default_factory=dict)

    @property
    def id(self) -> UUID:
        return derive_id(self.checklist.id, "run", self.hours_ago)


FIRE_SAFETY = DemoChecklist(
    "Fire safety round",
    (
        BLOCKED_EXIT_ITEM,
        "Fire doors close by themselves",
        "Extinguishers are sealed and in date",
        "Exit signs are lit",
        "Alarm panel shows no faults",
    ),
    "Maya Demir",
    1,
)
GATEHOUSE = DemoChecklist(
    "Gatehouse handover",
    ("All keys are on their hooks", "Radios are charged", "Barrier opens and closes"),
)
PLANT_ROOM = DemoChecklist(
    "Plant room check",
    ("No leaks under the pumps", "Boiler pressure is in range", "Generator tank is full"),
    "Sofia Rossi",
    -1,
)
PLANS = [FIRE_SAFETY, GATEHOUSE, PLANT_ROOM]
# Not a plan, so its run is a quick inspection.
STORM_CHECK = DemoChecklist("Fence after the storm", ("East fence is intact", "Gates lock"))

RUNS = [
    DemoRun(
        FIRE_SAFETY,
        "Jonas Silva",
        26,
        {
            BLOCKED_EXIT_ITEM: "Boxes are stacked in front of exit 3 in Warehouse B.",
            "Exit signs are lit": "The sign above the east stairwell is dark.",
        },
    ),
    DemoRun(STORM_CHECK, "Maya Demir", 50, {"East fence is intact": "One panel is loose."}),
    DemoRun(GATEHOUSE, "Lena Fischer", 4),
    DemoRun(GATEHOUSE, "Maya Demir", 28),
    DemoRun(PLANT_ROOM, "Sofia Rossi", 192),
]


def _build_plan(plan: DemoChecklist, now: datetime) -> InspectionPlan:
    today = get_local_date(now, TIME_ZONE)
    hours_since_last_run = min(run.hours_ago for run in RUNS if run.checklist is plan)
    return InspectionPlan(
        **MAIN_COMPANY.build_author_fields(),
        id=plan.id,
        name=plan.name,
        items=list(plan.items),
        assignee_id=PEOPLE_BY_NAME[plan.assignee_name].id if plan.assignee_name else None,
        due_date=None if plan.due_in_days is None else today + timedelta(days=plan.due_in_days),
        scheduled_at=now,
        last_inspected_at=now - timedelta(hours=hours_since_last_run),
    )


def _build_inspection(run: DemoRun, now: datetime) -> Inspection:
    completed_at = now - timedelta(hours=run.hours_ago)
    return Inspection(
        id=run.id,
        company_id=MAIN_COMPANY.id,
        created_by=PEOPLE_BY_NAME[run.inspector_name].id,
        created_at=completed_at,
        plan_id=run.checklist.id if run.checklist in PLANS else None,
        title=run.checklist.name,
        started_at=completed_at - timedelta(minutes=18),
        completed_at=completed_at,
        item_count=len(run.checklist.items),
        fail_count=len(run.notes_by_failed_item),
        has_failures=bool(run.notes_by_failed_item),
    )


def _build_photo(run: DemoRun, now: datetime) -> StoredFile:
    content = draw_blocked_exit()
    return StoredFile(
        id=derive_id(run.id, "photo"),
        company_id=MAIN_COMPANY.id,
        created_by=PEOPLE_BY_NAME[run.inspector_name].id,
        created_at=now - timedelta(hours=run.hours_ago),
        kind=FileKind.PHOTO,
        size_bytes=len(content),
        content=content,
        owner_kind=OwnerKind.INSPECTION,
        owner_id=run.id,
    )


def _build_item(run: DemoRun, position: int, label: str) -> InspectionItem:
    note = run.notes_by_failed_item.get(label, "")
    return InspectionItem(
        id=derive_id(run.id, position),
        company_id=MAIN_COMPANY.id,
        inspection_id=run.id,
        position=position,
        label=label,
        result=InspectionResult.FAIL if note else InspectionResult.PASS,
        note=note,
        photo_id=derive_id(run.id, "photo") if note and label == BLOCKED_EXIT_ITEM else None,
    )


async def seed_inspections(session: AsyncSession, now: datetime) -> None:
    runs_with_photo = [run for run in RUNS if BLOCKED_EXIT_ITEM in run.notes_by_failed_item]
    items = [
        _build_item(run, position, label)
        for run in RUNS
        for position, label in enumerate(run.checklist.items)
    ]
    await insert_missing(session, [_build_plan(plan, now) for plan in PLANS])
    await insert_missing(session, [_build_inspection(run, now) for run in RUNS])
    await insert_missing(session, [_build_photo(run, now) for run in runs_with_photo])
    await insert_missing(session, items)
