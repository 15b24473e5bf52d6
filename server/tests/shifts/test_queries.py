from hashlib import sha256

import pytest

from tests.factories.shifts import QR_CODE, create_point, create_shift, post_punch

BEACON_UUID = "f7826da6-4fa2-4e98-8024-bc5b71e0893e"


async def list_shift_ids(user, **params):
    return [item["id"] for item in await user.list_items("/shifts", **params)]


async def test_list_row_matches_the_detail(manager, employee, shift):
    await post_punch(employee, shift, "in")
    detail = await manager.get_record(f"/shifts/{shift['id']}")

    [row] = await manager.list_items("/shifts")

    assert row == {name: detail[name] for name in row}


async def test_employee_lists_only_their_own_shifts(manager, employee, shift):
    await create_shift(manager, manager)

    assert await list_shift_ids(employee) == [shift["id"]]
    assert await list_shift_ids(employee, employeeId=manager.id) == []


async def test_employee_gets_digests_in_place_of_secrets(manager, employee):
    point = await create_point(manager, nfcTagId="04:a2:1b:3c", beaconUuid=BEACON_UUID.upper())
    shift = await create_shift(manager, employee, pointId=point["id"])

    detail = await employee.get_record(f"/shifts/{shift['id']}")

    assert detail["point"] == {
        "id": point["id"],
        "name": "North Gate",
        "methods": ["qr"],
        "lat": None,
        "lng": None,
        "radiusM": None,
        "qrCodeDigest": sha256(QR_CODE.encode()).hexdigest(),
        "nfcTagDigest": sha256(b"04A21B3C").hexdigest(),
        "beaconDigest": sha256(BEACON_UUID.encode()).hexdigest(),
    }


@pytest.mark.parametrize("name", ["employeeId", "pointId", "departmentId", "status"])
async def test_list_applies_the_filter(manager, employee, shift, name):
    department = await manager.create_record("/departments", name="Security")
    await manager.update_record(f"/employees/{employee.id}", departmentId=department["id"])
    await post_punch(manager, await create_shift(manager, manager), "in")
    values = shift | {"departmentId": department["id"]}

    assert await list_shift_ids(manager, **{name: values[name]}) == [shift["id"]]


async def test_date_range_is_inclusive_and_uses_the_local_start_date(manager, employee):
    shifts = [
        await create_shift(manager, employee, date=f"2027-03-0{day}", startTime="00:30")
        for day in (1, 2, 3, 4)
    ]

    shift_ids = await list_shift_ids(manager, fromDate="2027-03-02", toDate="2027-03-03")

    assert shift_ids == [shifts[1]["id"], shifts[2]["id"]]
