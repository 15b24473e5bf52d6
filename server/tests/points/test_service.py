import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.records import post_record
from tests.factories.shifts import create_point, post_punch
from tests.factories.time import TODAY, parse_local


@pytest.mark.parametrize(
    ("fields", "missing_field"),
    [
        ({"methods": ["gps"]}, "lat"),
        ({"methods": ["gps"], "lat": 0, "lng": 0}, "radiusM"),
        ({"methods": ["qr", "nfc"]}, "nfcTagId"),
        ({"methods": ["bluetooth"]}, "beaconUuid"),
    ],
)
async def test_each_method_requires_its_values(manager, fields, missing_field):
    response = await post_record(manager, "/points", **fields)

    assert get_refusal(response) == (422, "method_incomplete")
    assert response.json()["params"]["field"] == missing_field


async def test_default_qr_codes_differ(manager):
    first, second = [get_json(await post_record(manager, "/points")) for _ in range(2)]

    assert first["qrCode"] != second["qrCode"]


async def test_tag_id_is_normalized_when_saved(manager):
    assert (await create_point(manager, nfcTagId="04:a2-1b 3c"))["nfcTagId"] == "04A21B3C"


async def test_null_clears_the_value_of_an_unused_method(manager):
    point = await create_point(manager, nfcTagId="04A21B3C")

    await manager.update_record(f"/points/{point['id']}", nfcTagId=None)

    assert await manager.get_record(f"/points/{point['id']}") == point | {"nfcTagId": None}


async def test_value_of_an_allowed_method_cannot_be_cleared(manager):
    point = await create_point(manager, methods=["nfc"], nfcTagId="04A21B3C")

    response = await manager.patch(f"/points/{point['id']}", json={"nfcTagId": None})

    assert get_refusal(response) == (422, "method_incomplete")
    assert await manager.get_record(f"/points/{point['id']}") == point


async def test_point_of_an_upcoming_shift_cannot_be_deleted(manager, shift):
    assert get_refusal(await manager.delete(f"/points/{shift['pointId']}")) == (409, "point_in_use")


async def test_point_of_an_overdue_active_shift_cannot_be_deleted(manager, employee, shift, clock):
    await post_punch(employee, shift, "in")
    clock.move_to(parse_local(f"{TODAY} 18:00"))

    assert get_refusal(await manager.delete(f"/points/{shift['pointId']}")) == (409, "point_in_use")


async def test_past_shift_keeps_the_name_of_a_deleted_point(manager, shift, clock):
    clock.move_to(parse_local(f"{TODAY} 18:00"))

    await manager.delete(f"/points/{shift['pointId']}")

    assert await manager.list_items("/points") == []
    assert (await manager.get_record(f"/shifts/{shift['id']}"))["pointName"] == "North Gate"
