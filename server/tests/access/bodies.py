"""Valid bodies for `operations`. They set the optional fields too, so that tests vary those."""

from tests.access.case import NEW_ID
from tests.factories import requests
from tests.factories.auth import NEW_EMAIL
from tests.factories.inspections import FAILED_ITEM
from tests.factories.patrols import CHECKPOINTS, build_schedule
from tests.factories.scheduling import build_copy_plan, build_repeat_plan
from tests.factories.time import NOW, TODAY

INSTANT = NOW.isoformat()
FREE_DATE = "2027-06-07"
TIMES = {"startTime": "10:00", "endTime": "18:00"}
POSITION = {"lat": 52.53, "lng": 13.37}
UNITS = {"departmentId": "$unused_department", "titleId": "$unused_title"}

COMPANY = {"name": "Southwind", "country": "GB", "timeZone": "Europe/London"}
EMPLOYEE = {
    "email": NEW_EMAIL,
    "fullName": "Ada Novak",
    "role": "manager",
    "hireDate": "2026-01-01",
    "annualLeaveDays": 20,
    "workingDays": [1],
    **UNITS,
}
PLACEMENT = {"effectiveDate": TODAY, **UNITS}
REHIRE = {"employeeId": "$exited_employee", **PLACEMENT}
EXIT = {"effectiveDate": TODAY, "reason": "Moving abroad"}
ASSET = {"item": "Keys", "serial": "K-7", "givenAt": TODAY, "returnedAt": FREE_DATE}

POINT = {
    "name": "South Gate",
    "methods": ["gps"],
    "radiusM": 50,
    "qrCode": "south-gate-code",
    "nfcTagId": "04D4D4D4",
    "beaconUuid": "f7826da6-4fa2-4e98-8024-bc5b71e0893e",
    **POSITION,
}
ASSIGNMENT = {"employeeId": "$colleague", "pointId": "$point", **TIMES}
SHIFT = {"date": FREE_DATE, **ASSIGNMENT}
PUNCH = {"shiftId": "$shift", "kind": "in", "capturedAt": INSTANT}
QR_PUNCH = {"proof": {"method": "qr", "qrCode": "$qr_code"}, **PUNCH}
GPS_PUNCH = {
    "proof": {"method": "gps", "accuracyM": 5, "isMocked": False, "fixedAt": INSTANT, **POSITION},
    "isQueued": True,
    **PUNCH,
}
BATCHES = [
    {
        "plan": build_repeat_plan(
            {"id": "$point"}, employeeIds=["$employee"], departmentId="$department"
        )
    },
    {"plan": build_copy_plan(TODAY, FREE_DATE)},
    {"plan": {"action": "changeSeries", "shiftId": "$shift", **ASSIGNMENT}},
]
CORRECTION = {"startTime": "05:00", "endTime": "08:00", "breakMinutes": 15, "reason": "No signal"}
CORRECTION_DECLINE = {"requestId": "$correction_request", "reason": "The gate log differs"}


def _build_request_body(payload):
    return {"id": NEW_ID, "employeeId": "$employee", "payload": payload}


LEAVE_PERIOD = {"startDate": FREE_DATE, "endDate": FREE_DATE, "halfDay": "am"}
LEAVE_REQUEST = _build_request_body(requests.build_leave(**LEAVE_PERIOD, note="Dentist"))
OVERTIME_REQUEST = _build_request_body(requests.build_overtime(note="Event"))
ADVANCE_REQUEST = _build_request_body(requests.build_advance(amount=250, currency="EUR"))
VISIT_REQUEST = _build_request_body(requests.build_visit(photoFileId="$unattached_photo"))
RESIGNATION_REQUEST = _build_request_body(requests.build_resignation())
COVER = {"coverEmployeeId": "$colleague"}
ADJUSTMENT = {"days": 2, "reason": "Carry-over"}

ACCIDENT = {
    "date": TODAY,
    "time": "08:00",
    "location": "North Gate",
    "description": "Slipped on the ramp",
    "severity": "minor",
    "witnesses": ["Ada Novak"],
}
ACCIDENT_UPDATE = {"status": "closed", "note": "The ramp is gritted"}

TASK = {
    "title": "Fix door 3",
    "description": "It sticks",
    "assigneeId": "$colleague",
    "dueDate": TODAY,
    "dueTime": "16:00",
    "locationName": "Loading dock",
    **POSITION,
}
ROUTE = {"name": "Day round", "checkpoints": CHECKPOINTS[:1], "schedule": build_schedule("12:00")}
RUN = {
    "routeId": "$route",
    "routeVersion": 1,
    "startedAt": INSTANT,
    "endedAt": INSTANT,
    "scans": [{"tagId": "$checkpoint_tag_id", "at": INSTANT, **POSITION}],
    "skips": [{"checkpointIndex": 0, "at": INSTANT, "reason": "The door is locked"}],
    "track": [{"at": INSTANT, **POSITION}],
}
PLAN = {"name": "Lifts", "items": ["Alarm works"], "assigneeId": "$colleague", "dueDate": TODAY}
INSPECTION = {
    "title": "Lifts",
    "startedAt": INSTANT,
    "completedAt": INSTANT,
    "items": [FAILED_ITEM],
}
PHOTO_INSPECTION = INSPECTION | {"items": [FAILED_ITEM | {"photoId": "$unattached_photo"}]}
ANNOUNCEMENT = {"title": "Parking", "fileId": "$unattached_pdf"}
