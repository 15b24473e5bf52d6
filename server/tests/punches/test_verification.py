from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from shiftmark.punches.verification import compute_distance_m
from tests.factories.company import get_json, get_refusal
from tests.factories.shifts import QR_CODE, QR_PROOF, create_point, create_shift, post_punch
from tests.factories.time import NOW

LAT, LNG = 52.52, 13.405
BEACON_UUID = "f7826da6-4fa2-4e98-8024-bc5b71e0893e"
METERS_PER_DEGREE = 111_195

latitudes = st.floats(-90, 90)
longitudes = st.floats(-180, 180)
positions = st.tuples(latitudes, longitudes)


def build_gps_proof(age_seconds=0, **fields):
    return {
        "method": "gps",
        "lat": LAT,
        "lng": LNG,
        "accuracyM": 10,
        "isMocked": False,
        "fixedAt": (NOW - timedelta(seconds=age_seconds)).isoformat(),
    } | fields


@pytest.fixture
async def shift(manager, employee):
    point = await create_point(
        manager,
        methods=["gps", "qr", "nfc", "bluetooth"],
        lat=LAT,
        lng=LNG,
        radiusM=100,
        nfcTagId="04A21B3C",
        beaconUuid=BEACON_UUID,
    )
    return await create_shift(manager, employee, pointId=point["id"])


@pytest.mark.parametrize(
    "proof",
    [
        QR_PROOF,
        {"method": "nfc", "nfcTagId": "04:a2:1b:3c"},
        {"method": "bluetooth", "beaconUuid": BEACON_UUID.upper()},
        build_gps_proof(lat=LAT + 0.0008),
        build_gps_proof(age_seconds=60),
        build_gps_proof(accuracyM=None),
    ],
)
async def test_matching_proof_creates_a_punch(employee, shift, proof):
    result = get_json(await post_punch(employee, shift, "in", proof=proof))

    [punch] = result["punches"]
    assert (punch["method"], punch["lat"]) == (proof["method"], proof.get("lat"))


@pytest.mark.parametrize(
    ("proof", "expected_code"),
    [
        ({"method": "qr", "qrCode": QR_CODE.upper()}, "wrong_qr_code"),
        ({"method": "nfc", "nfcTagId": "04A21B3D"}, "wrong_nfc_tag"),
        ({"method": "bluetooth", "beaconUuid": BEACON_UUID.replace("f", "0")}, "wrong_beacon"),
        (build_gps_proof(lat=LAT + 0.001), "too_far"),
        (build_gps_proof(lat=LAT + 0.001, accuracyM=500), "poor_accuracy"),
        (build_gps_proof(lat=LAT + 0.1, accuracyM=500), "too_far"),
        (build_gps_proof(isMocked=True), "mocked_location"),
        (build_gps_proof(age_seconds=61), "stale_location"),
    ],
)
async def test_failing_proof_creates_no_punch(employee, shift, proof, expected_code):
    response = await post_punch(employee, shift, "in", proof=proof)

    assert get_refusal(response) == (422, expected_code)
    assert await employee.get_record(f"/shifts/{shift['id']}") == shift


async def test_gps_refusal_names_the_distance(employee, shift):
    response = await post_punch(employee, shift, "in", proof=build_gps_proof(lat=LAT + 0.001))

    assert response.json()["params"] == {
        "distanceM": 112,
        "radiusM": 100,
        "pointName": "North Gate",
    }


async def test_live_punch_captured_the_previous_day_is_stale(employee, shift):
    proof = build_gps_proof(age_seconds=24 * 3600)

    response = await post_punch(employee, shift, "in", proof=proof, capturedAt=proof["fixedAt"])

    assert get_refusal(response) == (422, "stale_location")


async def test_fix_of_a_queued_punch_is_judged_at_its_capture_time(employee, shift, clock):
    clock.shift(timedelta(hours=3))

    response = await post_punch(
        employee, shift, "in", proof=build_gps_proof(), capturedAt=NOW.isoformat(), isQueued=True
    )

    assert response.status_code == 201


@pytest.mark.parametrize("kind", ["breakIn", "out"])
async def test_later_punches_are_verified_too(employee, shift, kind):
    await post_punch(employee, shift, "in")

    response = await post_punch(employee, shift, kind, proof=QR_PROOF | {"qrCode": "wrong"})

    assert get_refusal(response) == (422, "wrong_qr_code")


@pytest.mark.parametrize(
    ("patch", "expected_code"),
    [({"methods": ["nfc"]}, "method_not_allowed"), ({"qrCode": "regenerated"}, "wrong_qr_code")],
)
async def test_change_of_the_point_applies_at_once(manager, employee, shift, patch, expected_code):
    await manager.update_record(f"/points/{shift['pointId']}", **patch)

    assert get_refusal(await post_punch(employee, shift, "in")) == (422, expected_code)


def test_distance_crosses_the_antimeridian():
    assert compute_distance_m(0, 179.9995, 0, -179.9995) == pytest.approx(111.2, abs=0.1)


@given(latitudes, latitudes, longitudes)
def test_distance_along_a_meridian_is_proportional_to_latitude(lat_a, lat_b, lng):
    expected_m = abs(lat_a - lat_b) * METERS_PER_DEGREE

    assert compute_distance_m(lat_a, lng, lat_b, lng) == pytest.approx(expected_m, rel=1e-5, abs=1)


@given(positions, positions, positions)
def test_distance_satisfies_the_triangle_inequality(start, via, end):
    indirect_m = compute_distance_m(*start, *via) + compute_distance_m(*via, *end)

    assert compute_distance_m(*start, *end) <= indirect_m + 1
