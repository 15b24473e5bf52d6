"""Who may receive each of a sample company's values in a response."""

from tests.access.callers import (
    MANAGER,
    OWNER,
    OWNER_AND_MANAGER,
    REQUEST_PARTIES,
    SETUP_TOKEN,
    STAFF,
)

NAMES_BY_READERS = {
    MANAGER: [
        "qr_code",
        "point_tag_id",
        "beacon_uuid",
        "checkpoint_tag_id",
        "pending_transfer",
        "exited_employee",
    ],
    OWNER: ["notification"],
    OWNER_AND_MANAGER: [
        *("iban", "employee_email", "accident", "adjustment", "advance", "asset"),
        *("shift", "late_shift", "correction_request", "task", "run"),
        *("plan", "inspection", "inspection_item", "inspection_photo"),
    ],
    REQUEST_PARTIES: ["leave", "visit", "clinic_name", "visit_photo"],
    STAFF: [
        *("department", "unused_department", "title", "unused_title", "point", "unused_point"),
        *("colleague", "route", "scheduled_patrol", "announcement", "announcement_pdf"),
    ],
    STAFF + SETUP_TOKEN: ["company", "employee"],
}
READERS_BY_NAME = {name: readers for readers, names in NAMES_BY_READERS.items() for name in names}


def list_leaked_names(company, caller, request, response):
    """A value that the request itself holds is not a leak."""
    text, request_text = response.text, repr(request)
    return [
        name
        for name, readers in READERS_BY_NAME.items()
        if caller not in readers
        and company.values[name] in text
        and company.values[name] not in request_text
    ]
