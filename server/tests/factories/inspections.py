from datetime import UTC, datetime

from tests.factories.company import generate_id

PASSED_ITEM = {"label": "Exit signs are lit", "result": "pass"}
FAILED_ITEM = {"label": "Doors close", "result": "fail", "note": "Door 3 sticks"}


async def create_plan(manager, **fields):
    defaults = {"name": "Fire safety", "items": [PASSED_ITEM["label"], FAILED_ITEM["label"]]}
    return await manager.create_record("/inspection-plans", **defaults | fields)


async def post_inspection(user, **fields):
    """Defaults to a quick inspection with one passed and one failed item."""
    now = datetime.now(UTC).isoformat()
    defaults = {
        "id": generate_id(),
        "title": "Fire safety",
        "startedAt": now,
        "completedAt": now,
        "items": [PASSED_ITEM, FAILED_ITEM],
    }
    return await user.post("/sync/inspections", json=defaults | fields)
