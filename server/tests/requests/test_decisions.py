import asyncio

from tests.factories.company import get_invalid_field, get_json, get_refusal
from tests.factories.notifications import list_notification_kinds, list_queued_emails
from tests.factories.requests import (
    build_leave,
    build_resignation,
    create_approved_request,
    create_request,
    get_balance,
    get_request,
    post_approval,
    post_cancellation,
    post_rejection,
    save_workflow,
)

FORBIDDEN = (403, "forbidden")


async def list_ids(user, scope):
    return [item["id"] for item in await user.list_items("/requests", scope=scope)]


async def test_first_of_two_steps_leaves_the_request_pending(manager, employee, lead):
    request = await create_request(employee, build_leave())

    approved = get_json(await post_approval(lead, request))

    assert (approved["status"], approved["stepIndex"]) == ("pending", 1)
    assert await list_notification_kinds(manager) == ["request_awaiting"]
    assert await list_notification_kinds(employee) == []
    assert (await get_balance(employee))["used"] == 0


async def test_last_step_approves_the_request(session_factory, manager, employee, lead):
    request = get_json(await post_approval(lead, await create_request(employee, build_leave())))

    approved = get_json(await post_approval(manager, request))

    emails = await list_queued_emails(session_factory, employee)
    assert [entry["action"] for entry in approved["history"]] == ["requested", *["approved"] * 2]
    assert (approved["status"], (await get_balance(employee))["used"]) == ("approved", 1)
    assert [email.subject for email in emails] == ["Your leave request was approved"]


async def test_holder_cannot_approve_their_own_request(lead):
    request = await create_request(lead, build_leave())

    assert get_refusal(await post_approval(lead, request)) == FORBIDDEN
    assert (await get_request(lead, request))["status"] == "pending"


async def test_step_without_another_holder_goes_to_the_managers(manager, lead):
    request = await create_request(lead, build_leave())

    assert await list_ids(manager, "awaiting_me") == [request["id"]]


async def test_manager_cannot_decide_a_step_that_someone_holds(manager, employee, lead):
    request = await create_request(employee, build_leave())

    assert get_refusal(await post_approval(manager, request)) == FORBIDDEN


async def test_request_is_listed_for_its_holder_and_as_with_others(manager, employee, lead):
    request = await create_request(employee, build_leave())

    assert await list_ids(lead, "awaiting_me") == [request["id"]]
    assert await list_ids(manager, "with_others") == [request["id"]]
    assert await list_ids(manager, "awaiting_me") == []


async def test_home_counts_what_awaits_a_holder(employee, lead):
    await create_request(employee, build_leave())

    homes = [(await user.get_record("/home"))["requests"] for user in (lead, employee)]

    assert [(home["awaitingCount"], home["holdsStep"]) for home in homes] == [(1, True), (0, False)]


async def test_eligibility_is_evaluated_at_the_decision(company, manager, employee, lead):
    request = await create_request(employee, build_leave())
    await company.mark_exited(lead)

    assert get_json(await post_approval(manager, request))["stepIndex"] == 1


async def test_step_can_name_the_requesters_department(company, manager, lead, lead_step):
    await save_workflow(manager, {"titleId": lead_step["titleId"]})
    other_department = await manager.create_record("/departments", name="Facilities")
    await company.create_employee(departmentId=other_department["id"], titleId=lead_step["titleId"])
    employee = await company.create_employee(departmentId=lead_step["departmentId"])

    request = await create_request(employee, build_leave())

    assert (await get_request(employee, request))["approvers"]["names"] == ["Priya Nair"]


async def test_request_keeps_its_steps_when_the_workflow_changes(manager, employee, lead):
    request = await create_request(employee, build_leave())
    await save_workflow(manager)

    assert get_json(await post_approval(lead, request))["status"] == "pending"


async def test_sole_manager_approves_their_own_request_on_record(manager):
    approved = await create_approved_request(manager, manager, build_leave(leaveType="unpaid"))

    assert approved["history"][-1]["action"] == "self_approved"


async def test_one_of_two_managers_cannot_approve_their_own_request(company):
    second_manager = await company.create_employee(role="manager")
    request = await create_request(second_manager, build_leave())

    assert get_refusal(await post_approval(second_manager, request)) == FORBIDDEN


async def test_parallel_approvals_advance_one_step(company, employee, lead, lead_step):
    holders = [lead, await company.create_employee(fullName="Omar Haddad", **lead_step)]
    request = await create_request(employee, build_leave())

    responses = await asyncio.gather(*(post_approval(holder, request) for holder in holders))

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_refusal(refused) == (409, "request_already_decided")
    assert refused.json()["params"]["fullName"] == accepted.json()["history"][-1]["byName"]
    assert (await get_request(employee, request))["stepIndex"] == 1


async def test_decided_request_no_longer_counts_as_unread(manager, employee):
    request = await create_request(employee, build_leave())

    get_json(await post_approval(manager, request))

    assert (await manager.get_record("/home"))["unreadNotificationCount"] == 0


async def test_approver_is_told_whose_request_was_withdrawn(manager, employee):
    request = await create_request(employee, build_leave())

    get_json(await post_cancellation(employee, request))

    notifications = await manager.list_items("/notifications")
    names = {item["kind"]: item["params"]["personName"] for item in notifications}
    assert names == {"request_awaiting": "Maya Demir", "request_withdrawn": "Maya Demir"}


async def test_rejection_needs_a_reason(manager, employee):
    request = await create_request(employee, build_leave())

    assert get_invalid_field(await post_rejection(manager, request, reason=" ")) == "reason"


async def test_rejected_request_cannot_be_approved(manager, employee):
    request = await create_request(employee, build_leave())
    get_json(await post_rejection(manager, request))

    assert get_refusal(await post_approval(manager, request)) == (409, "request_already_decided")


async def test_cancelled_request_cannot_be_approved(manager, employee):
    request = await create_request(employee, build_leave())
    get_json(await post_cancellation(employee, request, reason=None))

    assert get_refusal(await post_approval(manager, request)) == (409, "request_cancelled")


async def test_repeated_cancellation_changes_nothing(employee):
    request = await create_request(employee, build_leave())
    cancelled = get_json(await post_cancellation(employee, request))

    assert get_json(await post_cancellation(employee, request)) == cancelled


async def test_requester_cannot_cancel_an_approved_request(manager, employee):
    request = await create_approved_request(manager, employee, build_leave())

    assert get_refusal(await post_cancellation(employee, request)) == (409, "request_not_pending")


async def test_manager_needs_a_reason_to_cancel(manager, employee):
    request = await create_request(employee, build_leave())

    assert get_invalid_field(await post_cancellation(manager, request, reason=None)) == "reason"


async def test_holder_cannot_cancel_a_request(employee, lead):
    request = await create_request(employee, build_leave())

    assert get_refusal(await post_cancellation(lead, request)) == FORBIDDEN


async def test_approved_resignation_schedules_the_exit(manager, employee):
    await create_approved_request(manager, employee, build_resignation("2027-06-30"))

    record = await manager.get_record(f"/employees/{employee.id}")
    assert (record["status"], record["exitDate"]) == ("active", "2027-06-30")


async def test_cancelled_resignation_withdraws_the_exit(manager, employee):
    request = await create_approved_request(manager, employee, build_resignation())

    get_json(await post_cancellation(manager, request))

    assert (await manager.get_record(f"/employees/{employee.id}"))["exitDate"] is None
