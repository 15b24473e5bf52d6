import json

import pytest
from pydantic import ValidationError

from shiftmark.patrols.schemas import PatrolRunSync
from tests.factories.company import generate_id, get_invalid_field, get_json
from tests.factories.patrols import build_run
from tests.factories.records import build_create_body, post_record
from tests.factories.shifts import post_punch


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/departments", "id", "1"),
        ("/departments", "name", "a\x00b"),
        ("/departments", "name", "a\nb"),
        ("/departments", "name", "\ud800"),
        pytest.param("/departments", "name", "x" * 201, id="long name"),
        ("/employees", "email", "a\x00@example.com"),
        ("/employees", "email", "\ud800@example.com"),
        ("/employees", "email", "a@example.com\r\nBcc: b@example.com"),
        ("/employees", "email", "=?utf-8?q??=@example.com"),
        ("/employees", "hireDate", "0001-01-01"),
        ("/employees", "annualLeaveDays", -1),
        ("/employees", "annualLeaveDays", 0.3),
        ("/employees", "annualLeaveDays", "1e999999999"),
        ("/employees", "workingDays", []),
        ("/employees", "status", "exited"),
        ("/points", "methods", []),
        ("/points", "lat", 90.1),
        ("/points", "lng", float("nan")),
        ("/points", "radiusM", 2**31),
        ("/points", "qrCode", "a\x00b"),
        ("/points", "nfcTagId", "not hex"),
        ("/shifts", "date", "9999-12-31"),
        ("/shifts", "startTime", "24:00"),
        ("/shifts", "startTime", "09:00+05:00"),
        ("/shifts", "startTime", 900),
    ],
)
async def test_invalid_create_field_is_named(manager, path, field, value):
    # json.dumps escapes lone surrogates and allows NaN, which httpx's encoder refuses.
    content = json.dumps(await build_create_body(manager, path, **{field: value}))

    response = await manager.post(
        path, content=content, headers={"Content-Type": "application/json"}
    )

    assert get_invalid_field(response) == field


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/employees", "fullName", None),
        ("/employees", "status", "exited"),
        ("/points", "methods", None),
        ("/shifts", "date", None),
        ("/shifts", "status", "completed"),
        ("/shifts", "late", False),
    ],
)
async def test_patch_cannot_clear_a_required_field_or_set_a_derived_one(
    manager, path, field, value
):
    record = get_json(await post_record(manager, path))

    response = await manager.patch(f"{path}/{record['id']}", json={field: value})

    assert get_invalid_field(response) == field


@pytest.mark.parametrize(
    ("url", "field"),
    [
        ("/employees?search=%00", "search"),
        ("/shifts?fromDate=2027-02-30", "fromDate"),
        ("/shifts?unknown=1", "unknown"),
        ("/shifts/%00", "id"),
    ],
)
async def test_invalid_url_parameter_is_named(manager, url, field):
    assert get_invalid_field(await manager.get(url)) == field


@pytest.mark.parametrize("value", ["2027-03-01T09:00:00", "0001-01-01T00:00:00+14:00"])
async def test_capture_time_without_an_offset_or_out_of_range_is_refused(employee, shift, value):
    response = await post_punch(employee, shift, "in", capturedAt=value)

    assert get_invalid_field(response) == "capturedAt"


async def test_zero_with_a_huge_negative_exponent_is_stored_as_zero(manager):
    response = await post_record(manager, "/employees", annualLeaveDays="0e-999999999")

    assert get_json(response)["annualLeaveDays"] == 0


async def test_text_is_stored_trimmed_and_otherwise_as_typed(manager):
    name = "O'Brien; <b>%s</b> {x} 警備"

    assert (await manager.create_record("/departments", name=f" {name} "))["name"] == name


@pytest.mark.parametrize(
    "fields",
    [dict.fromkeys(map(str, range(1000))), {"track": [None] * 1000}],
    ids=["unknown fields", "invalid items"],
)
def test_many_faults_in_a_body_build_one_error(fields):
    with pytest.raises(ValidationError) as refusal:
        PatrolRunSync.model_validate(build_run({"id": generate_id(), "version": 1}, **fields))

    assert refusal.value.error_count() == 1
