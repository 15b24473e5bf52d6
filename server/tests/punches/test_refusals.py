from tests.factories.company import generate_id, get_refusal
from tests.factories.shift_reviews import format_today, list_notifications, post_queued_punch
from tests.factories.shifts import post_punch

OLD_PROOF = {"method": "qr", "qrCode": "old-code"}


async def test_retried_queued_punch_notifies_the_managers_once(manager, employee, shift):
    punch_id = generate_id()

    for _ in range(2):
        await post_queued_punch(employee, shift, "in", "08:55", id=punch_id, proof=OLD_PROOF)

    [notification] = await list_notifications(manager, "punch_refused")
    assert (notification["recordId"], notification["at"], notification["params"]) == (
        shift["id"],
        format_today("08:55"),
        {"personName": "Maya Demir", "punchKind": "in", "code": "wrong_qr_code"},
    )


async def test_queued_punch_for_a_deleted_shift_notifies_the_managers(manager, employee, shift):
    await manager.delete(f"/shifts/{shift['id']}")

    response = await post_queued_punch(employee, shift, "in", "08:55")

    [notification] = await list_notifications(manager, "punch_refused")
    assert get_refusal(response) == (404, "not_found")
    assert notification["recordId"] is None


async def test_refused_live_punch_notifies_nobody(manager, employee, shift):
    await post_punch(employee, shift, "in", proof=OLD_PROOF)

    assert await list_notifications(manager, "punch_refused") == []
