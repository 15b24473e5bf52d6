"""Replaces one value at a time in each valid request."""

import json
import re
from base64 import urlsafe_b64decode, urlsafe_b64encode

import pytest

from tests.access.case import OPERATIONS, get_case_name, list_leaves, replace_leaf
from tests.access.operations import CASES, INPUT_CASES, find_case
from tests.factories.company import get_invalid_field, get_json, get_refusal

PAGED_CASES = [
    case
    for case in CASES
    if any(item["name"] == "cursor" for item in OPERATIONS[case.operation_id].get("parameters", []))
]
LONE_SURROGATE = "\ud800"


def list_bad_values(location, value):
    if isinstance(value, int | float):
        return [10**30, -(10**30), "1e999999999", float("nan")]
    if not isinstance(value, str):
        return []
    bad_values = [f"{value}\0", value.ljust(5001, "x")]
    # In a URL its bytes are decoded to U+FFFD, which is valid text.
    if location[0] == "body":
        bad_values.append(value + LONE_SURROGATE)
    if re.match(r"\d{4}-\d\d(-|$)", value):
        bad_values += ["9999" + value[4:], "0001" + value[4:]]
    return bad_values


@pytest.mark.parametrize("case", INPUT_CASES, ids=get_case_name)
async def test_bad_value_in_any_field_is_refused(sample_company, isolate_changes, case):
    request = case.build_request(sample_company.values, is_filtered=True)
    client = sample_company.clients[case.allowed_callers[0]]
    statuses = {}

    async with isolate_changes():
        for location, value in list_leaves(request):
            for bad_value in list_bad_values(location, value):
                response = await case.send_request(
                    client, replace_leaf(request, location, bad_value)
                )
                statuses[location, ascii(bad_value)[:50]] = response.status_code

    assert {key: status for key, status in statuses.items() if status != 422} == {}


@pytest.mark.parametrize("name", ["\0", LONE_SURROGATE], ids=["NUL", "lone surrogate"])
async def test_unknown_field_with_a_bad_name_is_refused(sample_company, send_isolated, name):
    case = find_case("create_department")
    request = replace_leaf(case.build_request(sample_company.values), ("body", name), 1)

    assert get_refusal(await send_isolated(case, request)) == (422, "validation_failed")


async def test_deeply_nested_json_is_refused(sample_company, clock):
    response = await sample_company.factory.manager.post(
        "/departments", content="[" * 100_000, headers={"Content-Type": "application/json"}
    )

    assert get_refusal(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("operation_id", "index", "value"),
    [
        ("list_employees", 0, "\0"),
        ("list_employees", 0, LONE_SURROGATE),
        ("list_employees", 1, "not an id"),
        ("list_employment_entries", 1, 10**30),
        ("list_shifts", 0, "2027-02-30"),
    ],
    ids=ascii,
)
async def test_altered_cursor_is_refused(sample_company, send_isolated, operation_id, index, value):
    case = find_case(operation_id)
    request = replace_leaf(case.build_request(sample_company.values), ("params", "limit"), 1)
    key = json.loads(urlsafe_b64decode(get_json(await send_isolated(case, request))["nextCursor"]))
    cursor = urlsafe_b64encode(json.dumps(replace_leaf(key, [index], value)).encode()).decode()

    response = await send_isolated(case, replace_leaf(request, ("params", "cursor"), cursor))

    assert get_invalid_field(response) == "cursor"


@pytest.mark.parametrize("case", PAGED_CASES, ids=get_case_name)
async def test_page_size_is_limited_to_200(sample_company, send_isolated, case):
    request = replace_leaf(case.build_request(sample_company.values), ("params", "limit"), 201)

    assert get_invalid_field(await send_isolated(case, request)) == "limit"


def build_checkpoints(count):
    return [{"name": "Gate", "nfcTagId": f"{i:08X}", "lat": 0, "lng": 0} for i in range(count)]


def build_track(count):
    return [{"at": "2027-03-01T08:00:00Z", "lat": 52.53, "lng": 13.37}] * count


def build_text(length):
    """Distinct emoji take the most bytes, both as stored and once transliterated for searching."""
    return "".join(chr(0x1F400 + index * 7 % 500) for index in range(length))


@pytest.mark.parametrize(
    ("operation_id", "field", "limit", "build_value"),
    [
        ("create_department", "name", 200, build_text),
        ("create_employee", "fullName", 200, build_text),
        ("create_task", "description", 5000, build_text),
        ("create_patrol_route", "checkpoints", 500, build_checkpoints),
        ("sync_patrol", "track", 10_000, build_track),
        ("create_inspection_plan", "items", 500, lambda count: ["Exit"] * count),
        (
            "sync_inspection",
            "items",
            500,
            lambda count: [{"label": "Exit", "result": "na"}] * count,
        ),
    ],
)
async def test_limit_is_the_largest_accepted_size(
    sample_company, send_isolated, operation_id, field, limit, build_value
):
    case = find_case(operation_id)
    request = case.build_request(sample_company.values)

    at_limit, past_limit = [
        await send_isolated(case, replace_leaf(request, ("body", field), build_value(size)))
        for size in (limit, limit + 1)
    ]

    assert at_limit.is_success, at_limit.text
    assert get_invalid_field(past_limit) == field


@pytest.mark.parametrize("path", ["/imports/staff", "/imports/staff/preview"])
async def test_import_is_limited_to_five_megabytes(sample_company, clock, path):
    file = ("staff.csv", bytes(6 * 1024 * 1024))

    response = await sample_company.factory.manager.post(path, files={"file": file})

    assert get_refusal(response) == (413, "body_too_large")
