import json
from base64 import urlsafe_b64encode

import pytest

from tests.factories.company import generate_id, get_invalid_field
from tests.factories.shifts import create_point, create_shift

RECORD_ID = "00000000-0000-4000-8000-000000000000"


def encode_cursor(*values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


async def list_page_ids(user, path, **params):
    pages = [await user.get_record(path, **params)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await user.get_record(path, cursor=cursor, **params))
    return [[item["id"] for item in page["items"]] for page in pages]


async def test_rows_with_equal_sort_values_appear_once(manager):
    ids = sorted(generate_id() for _ in range(4))
    for point_id in reversed(ids):
        await create_point(manager, id=point_id, name="Tür")

    assert await list_page_ids(manager, "/points", limit=2) == [ids[:2], ids[2:]]


async def test_descending_pages_continue_backwards(manager):
    ids = [
        (await create_shift(manager, manager, date=f"2027-03-0{day}"))["id"] for day in (3, 2, 1)
    ]

    assert await list_page_ids(manager, "/shifts", limit=2, newestFirst=True) == [ids[:2], ids[2:]]


async def test_insert_before_the_cursor_repeats_no_row(manager):
    for name in ["B", "C"]:
        await create_point(manager, name=name)
    first_page = await manager.get_record("/points", limit=1)
    await create_point(manager, name="A")

    items = await manager.list_items("/points", cursor=first_page["nextCursor"])

    assert [item["name"] for item in items] == ["C"]


async def test_longest_folded_name_fits_in_a_cursor(company, manager):
    employee = await company.create_employee(fullName="👨" + "🕴" * 199)

    pages = await list_page_ids(manager, "/employees", limit=1)

    assert pages == [[employee.id], [manager.id]]


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        ("/points", "not a cursor"),
        ("/points", "ü"),
        ("/points", encode_cursor("name")),
        ("/points", encode_cursor("name", None)),
        ("/points", encode_cursor("na\x00me", RECORD_ID)),
        ("/shifts", encode_cursor("name", RECORD_ID)),
    ],
)
async def test_invalid_cursor_is_refused(manager, path, cursor):
    assert get_invalid_field(await manager.get(path, params={"cursor": cursor})) == "cursor"


@pytest.mark.parametrize("limit", [0, 201])
async def test_page_size_out_of_range_is_refused(manager, limit):
    assert get_invalid_field(await manager.get("/shifts", params={"limit": limit})) == "limit"
