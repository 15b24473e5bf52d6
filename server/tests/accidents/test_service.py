import pytest

from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.notifications import list_notification_kinds, list_queued_emails
from tests.factories.time import TODAY


async def post_accident(reporter, **fields):
    defaults = {
        "id": generate_id(),
        "employeeId": reporter.id,
        "date": TODAY,
        "time": "08:30",
        "location": "Loading dock",
        "description": "Sprained an ankle on ice",
        "severity": "lostTime",
        "witnesses": ["Lena Fischer"],
    }
    return await reporter.post("/accidents", json=defaults | fields)


@pytest.fixture
async def accident(employee):
    return get_json(await post_accident(employee))


async def test_new_accident_is_open_at_company_time(accident):
    assert (accident["status"], accident["occurredAt"]) == ("open", f"{TODAY}T08:30:00+01:00")


async def test_repeated_report_notifies_the_managers_once(manager, employee, accident):
    assert get_json(await post_accident(employee, id=accident["id"])) == accident
    assert await list_notification_kinds(manager) == ["accident_reported"]


async def test_email_holds_no_medical_detail(manager, accident, session_factory):
    [email] = await list_queued_emails(session_factory, manager)

    assert "ankle" not in email.body
    assert "Maya" not in email.subject + email.body


async def test_accident_in_the_future_is_refused(employee):
    assert get_refusal(await post_accident(employee, time="10:00")) == (422, "accident_in_future")


async def test_only_the_reporter_and_the_injured_list_an_accident(company, employee):
    injured, bystander = await company.create_employee(), await company.create_employee()

    await post_accident(employee, employeeId=injured.id)

    counts = [len(await user.list_items("/accidents")) for user in (employee, injured, bystander)]
    assert counts == [1, 1, 0]


@pytest.mark.parametrize(("status", "expected_count"), [("investigating", 1), ("closed", 0)])
async def test_accident_counts_as_open_until_it_is_closed(
    manager, accident, status, expected_count
):
    await manager.create_record(f"/accidents/{accident['id']}/updates", status=status, note="")

    home = await manager.get_record("/home")
    assert home["manager"]["accidents"] == {"openCount": expected_count}
    assert len(await manager.list_items("/accidents", isClosed=False)) == expected_count


async def test_only_managers_read_the_notes(manager, employee, accident):
    path = f"/accidents/{accident['id']}"

    updated = await manager.create_record(f"{path}/updates", status="closed", note="Dock gritted")

    assert [update["note"] for update in updated["updates"]] == ["Dock gritted"]
    assert (await employee.get_record(path))["updates"] == []
