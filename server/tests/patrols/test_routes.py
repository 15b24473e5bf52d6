from hashlib import sha256

from tests.factories.company import generate_id, get_refusal
from tests.factories.patrols import CHECKPOINTS, TAG_IDS, create_route


async def get_routes_version(user):
    return (await user.get_record("/home"))["patrols"]["routesVersion"]


async def test_employee_gets_digests_in_place_of_tag_ids(employee, route):
    [listed] = await employee.list_items("/patrol-routes")

    digest = sha256(TAG_IDS[0].encode()).hexdigest()
    expected = {"name": "Main gate", "lat": 52.53, "lng": 13.37, "nfcTagDigest": digest}
    assert listed["checkpoints"][0] == expected


async def test_repeated_create_returns_the_first_route(manager, route):
    assert await create_route(manager, id=route["id"], name="Other") == route


async def test_two_checkpoints_cannot_share_a_tag(manager):
    checkpoints = [CHECKPOINTS[0], CHECKPOINTS[1] | {"nfcTagId": "04:a1:a1:a1"}]
    body = {"id": generate_id(), "name": "Night perimeter", "checkpoints": checkpoints}

    response = await manager.post("/patrol-routes", json=body)

    assert get_refusal(response) == (422, "duplicate_checkpoint_tag")


async def test_renaming_keeps_the_checkpoints(manager, route):
    renamed = await manager.update_record(f"/patrol-routes/{route['id']}", name="Day round")

    assert renamed == route | {"name": "Day round", "version": 2}


async def test_each_route_change_gives_home_a_new_routes_version(manager, route):
    versions = [await get_routes_version(manager)]
    await manager.update_record(f"/patrol-routes/{route['id']}", checkpoints=CHECKPOINTS[:1])
    versions.append(await get_routes_version(manager))
    await manager.delete(f"/patrol-routes/{route['id']}")

    assert [*versions, await get_routes_version(manager)] == [1, 2, 3]


async def test_deleted_route_leaves_the_list(manager, route):
    await manager.delete(f"/patrol-routes/{route['id']}")

    assert await manager.list_items("/patrol-routes") == []
