import asyncio

import pytest

from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.files import build_pdf, build_photo, post_file
from tests.factories.notifications import list_notification_kinds

TITLE = "Winter safety rules"


@pytest.fixture
async def body(manager):
    uploaded = get_json(await post_file(manager, "pdf", build_pdf()))
    return {"id": generate_id(), "title": TITLE, "fileId": uploaded["id"]}


@pytest.fixture
async def announcement(manager, employee, body):
    return get_json(await manager.post("/announcements", json=body))


@pytest.fixture
def path(announcement):
    return f"/announcements/{announcement['id']}"


async def list_unread_titles(user):
    home = await user.get_record("/home")
    return [item["title"] for item in home["announcements"]["unread"]]


async def test_staff_can_download_the_pdf(employee, announcement):
    assert (await employee.get(announcement["fileUrl"])).content == build_pdf()


async def test_it_is_unread_for_everyone_but_its_author(manager, employee, announcement):
    assert await list_unread_titles(employee) == [TITLE]
    assert await list_unread_titles(manager) == []


async def test_repeated_create_notifies_staff_once(manager, employee, announcement, body):
    get_json(await manager.post("/announcements", json=body))

    assert await list_notification_kinds(employee) == ["announcement_published"]
    assert await list_notification_kinds(manager) == []


async def test_reading_takes_it_off_home(employee, path):
    await employee.post(f"{path}/read")

    assert await list_unread_titles(employee) == []


async def test_concurrent_openings_add_the_reader_once(manager, employee, path):
    await asyncio.gather(*(employee.post(f"{path}/read") for _ in range(3)))

    detail = await manager.get_record(path)
    assert (detail["readBy"], detail["readCount"], detail["unreadCount"]) == ([employee.id], 1, 0)


async def test_readers_are_paged_by_name(company, manager, employee, path):
    for user in (employee, await company.create_employee(fullName="Ada Berg")):
        await user.post(f"{path}/read")

    first_page = await manager.get_record(f"{path}/readers", limit=1)
    remaining = await manager.list_items(f"{path}/readers", cursor=first_page["nextCursor"])

    names = [reader["fullName"] for reader in first_page["items"] + remaining]
    assert names == ["Ada Berg", "Maya Demir"]


async def test_exited_staff_are_not_expected_to_read(company, manager, employee, path):
    await company.mark_exited(await company.create_employee())

    readers = await manager.list_items(f"{path}/readers", hasRead=False)

    assert [reader["id"] for reader in readers] == [employee.id]


@pytest.mark.parametrize("has_read", [True, False])
async def test_unread_count_leaves_out_exited_staff(company, manager, path, has_read):
    former_employee = await company.create_employee()
    if has_read:
        await former_employee.post(f"{path}/read")
    await company.mark_exited(former_employee)

    detail = await manager.get_record(path)

    assert detail["unreadCount"] == 1


async def test_counts_can_be_read_without_the_reader_ids(manager, employee, path):
    await employee.post(f"{path}/read")

    detail = await manager.get_record(path, includeReadBy=False)

    assert (detail["readBy"], detail["readCount"], detail["unreadCount"]) == (None, 1, 0)


async def test_removal_deletes_the_file(manager, announcement, path):
    await manager.delete(path)

    assert await manager.list_items("/announcements") == []
    assert get_refusal(await manager.get(announcement["fileUrl"])) == (404, "not_found")


async def test_queued_writes_to_a_removed_announcement_are_harmless(manager, employee, path):
    await manager.delete(path)

    responses = [await manager.delete(path), await employee.post(f"{path}/read")]

    assert [response.status_code for response in responses] == [204, 204]


async def test_photo_cannot_be_published(manager, body):
    photo = get_json(await post_file(manager, "photo", build_photo()))

    response = await manager.post("/announcements", json=body | {"fileId": photo["id"]})

    assert get_refusal(response) == (404, "not_found")


async def test_readers_are_hidden_from_employees(employee, path):
    detail = await employee.get_record(path)

    assert (detail["readBy"], detail["readCount"], detail["unreadCount"]) == (None, None, None)
