from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import MAIN_COMPANY
from demo.people import PEOPLE_BY_NAME
from demo.points import CAR_PARK, CONTROL_ROOM, LOBBY, NORTH_GATE, SOUTH_GATE, WAREHOUSE, DemoPoint
from demo.records import insert_missing
from shiftmark.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class DemoTask:
    title: str
    assignee_name: str
    due_in_hours: int
    point: DemoPoint
    description: str = ""
    is_done: bool = False


TASKS = [
    DemoTask(
        "Check fire doors",
        "Maya Demir",
        3,
        WAREHOUSE,
        "Make sure that all six doors close by themselves and that nothing blocks them.",
    ),
    DemoTask(
        "Hand over gate keys",
        "Maya Demir",
        24,
        NORTH_GATE,
        "The contractor signs for keys 4 and 7 in the key book.",
    ),
    DemoTask(
        "Test car park cameras",
        "Maya Demir",
        72,
        CAR_PARK,
        "Walk both levels while the control room confirms each picture.",
    ),
    DemoTask("Restock visitor badges", "Maya Demir", -48, LOBBY, is_done=True),
    DemoTask("Replace barrier lamp", "Sofia Rossi", -26, SOUTH_GATE, "Spares are in the workshop."),
    DemoTask(
        "Count lost property", "Jonas Silva", -3, LOBBY, "List everything older than a month."
    ),
    DemoTask("Escort lift engineer", "Jonas Silva", 26, LOBBY),
    DemoTask("Charge spare radios", "Lena Fischer", 5, CONTROL_ROOM),
    DemoTask("Grit the loading ramp", "Mateo García", -24, WAREHOUSE, is_done=True),
    DemoTask("Service the generator", "Linh Nguyen", 120, WAREHOUSE, "Run it for 30 minutes."),
]


def _build_task(task: DemoTask, now: datetime) -> Task:
    due_at = now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=task.due_in_hours)
    return Task(
        **MAIN_COMPANY.build_author_fields(min(due_at, now) - timedelta(days=2)),
        id=MAIN_COMPANY.derive_id("task", task.title),
        assignee_id=PEOPLE_BY_NAME[task.assignee_name].id,
        title=task.title,
        description=task.description,
        due_at=due_at,
        location_name=task.point.name,
        lat=task.point.lat,
        lng=task.point.lng,
        status=TaskStatus.DONE if task.is_done else TaskStatus.OPEN,
        completed_at=due_at - timedelta(minutes=35) if task.is_done else None,
    )


async def seed_tasks(session: AsyncSession, now: datetime) -> None:
    tasks = [_build_task(task, now) for task in TASKS]
    await insert_missing(session, tasks)
    # An upcoming task whose time has passed since the last start becomes upcoming again.
    for task in tasks:
        if task.due_at > now:
            await session.execute(
                update(Task)
                .where(Task.id == task.id, Task.status == TaskStatus.OPEN, Task.due_at < now)
                .values(due_at=task.due_at)
            )
