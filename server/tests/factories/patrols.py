from tests.factories.company import generate_id, get_json
from tests.factories.time import TODAY, parse_local

TAG_IDS = ["04A1A1A1", "04B2B2B2", "04C3C3C3"]
CHECKPOINTS = [
    {"name": name, "nfcTagId": tag_id, "lat": 52.53, "lng": 13.37}
    for name, tag_id in zip(["Main gate", "Loading dock", "Roof access"], TAG_IDS, strict=True)
]


def build_instant(time, date=TODAY):
    return parse_local(f"{date} {time}").isoformat()


def build_schedule(*start_times, **fields):
    """Defaults to Mondays, with a window of 30 minutes."""
    return {"weekdays": [1], "startTimes": list(start_times), "windowMinutes": 30} | fields


async def create_route(manager, **fields):
    defaults = {"name": "Night perimeter", "checkpoints": CHECKPOINTS}
    return await manager.create_record("/patrol-routes", **defaults | fields)


def build_scans(count):
    """The first `count` checkpoints, a minute apart from 08:01."""
    return [
        {"tagId": tag_id, "at": build_instant(f"08:0{index + 1}")}
        for index, tag_id in enumerate(TAG_IDS[:count])
    ]


def build_run(route, **fields):
    """Defaults to a complete run from 08:00 to 08:20 today."""
    return {
        "id": generate_id(),
        "routeId": route["id"],
        "routeVersion": route["version"],
        "startedAt": build_instant("08:00"),
        "endedAt": build_instant("08:20"),
        "scans": build_scans(3),
        "skips": [],
        "track": [],
    } | fields


async def sync_run(guard, run):
    """Returns the run as the server now has it."""
    response = await guard.post("/sync/patrols", json=run)
    assert response.status_code == 204, response.text
    return get_json(await guard.get(f"/patrol-runs/{run['id']}"))
