from datetime import UTC, datetime

from tests.factories.company import generate_id
from tests.factories.time import TODAY


async def post_task(manager, assignee, **fields):
    """Defaults to today at 16:00."""
    defaults = {
        "id": generate_id(),
        "title": "Check fire doors",
        "assigneeId": assignee.id,
        "dueDate": TODAY,
        "dueTime": "16:00",
    }
    return await manager.post("/tasks", json=defaults | fields)


async def post_completion(user, task, completed_at=None):
    body = {"completedAt": (completed_at or datetime.now(UTC)).isoformat()}
    return await user.post(f"/tasks/{task['id']}/complete", json=body)
