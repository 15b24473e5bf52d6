"""Every operation of the API: who may call it, and a request that is valid for them."""

from tests.access import bodies
from tests.access.callers import (
    APPROVER,
    MANAGER,
    OWNER,
    OWNER_AND_MANAGER,
    PUBLIC,
    REQUEST_PARTIES,
    SETUP_TOKEN,
    STAFF,
)
from tests.access.case import NEW_ID, Case
from tests.access.sample_company import APPROVED_LEAVE_DATE
from tests.factories.auth import NEW_EMAIL
from tests.factories.files import build_pdf, build_photo
from tests.factories.imports import HEADER, build_csv, build_row
from tests.factories.time import TODAY

NEW = {"id": NEW_ID}
NAME = {"name": "North"}
BY_EMPLOYEE = {"employeeId": "$employee"}
BY_DEPARTMENT = {"departmentId": "$department"}
BY_POINT = {"pointId": "$point"}
BY_ROUTE = {"routeId": "$route"}
YEAR = {"year": 2027}
MONTH = {"month": "2027-03"}
PERIOD = {"fromDate": TODAY, "toDate": "2027-03-31"}
SEARCH = {"search": "jonas"}
APPROVAL = {"stepIndex": 0, "note": "Agreed"}
REJECTION = {"stepIndex": 0, "reason": "Too few staff"}
STAFF_CSV = build_csv([HEADER, build_row()])

CASES = [
    # Sign-in and the company
    Case("check_liveness", PUBLIC),
    Case("check_readiness", PUBLIC),
    Case("get_regions", PUBLIC),
    Case("send_code", PUBLIC, body={"email": NEW_EMAIL}),
    Case("verify_code", PUBLIC, body={"email": NEW_EMAIL, "code": "$code", "role": "manager"}),
    Case("select_company", SETUP_TOKEN, body={"companyId": "$company"}),
    Case("create_company", SETUP_TOKEN, body=NEW | bodies.COMPANY | {"managerName": "Ada"}),
    Case("get_account", STAFF),
    Case("sign_out", STAFF),
    Case("get_company", STAFF),
    Case("update_company", MANAGER, body=bodies.COMPANY),
    Case("get_home", STAFF),
    Case("list_notifications", STAFF),
    Case("mark_notification_read", OWNER, {"id": "$notification"}, {"includeOlder": True}),
    # Staff
    Case("list_departments", MANAGER),
    Case("create_department", MANAGER, body=NEW | NAME),
    Case("get_department", MANAGER, {"id": "$department"}),
    Case("update_department", MANAGER, {"id": "$department"}, NAME),
    Case("delete_department", MANAGER, {"id": "$unused_department"}),
    Case("list_titles", MANAGER),
    Case("create_title", MANAGER, body=NEW | NAME),
    Case("get_title", MANAGER, {"id": "$title"}),
    Case("update_title", MANAGER, {"id": "$title"}, NAME),
    Case("delete_title", MANAGER, {"id": "$unused_title"}),
    Case("list_colleagues", STAFF, filters=SEARCH),
    Case("list_employees", MANAGER, filters=BY_DEPARTMENT | SEARCH),
    Case("create_employee", MANAGER, body=NEW | bodies.EMPLOYEE),
    Case("get_employee", OWNER_AND_MANAGER, {"id": "$employee"}),
    Case("update_employee", MANAGER, {"id": "$employee"}, bodies.EMPLOYEE),
    Case("get_bank_account", OWNER_AND_MANAGER, {"id": "$employee"}),
    Case("update_bank_account", OWNER, {"id": "$employee"}, {"iban": "NL91ABNA0417164300"}),
    Case("list_employment_entries", MANAGER, BY_EMPLOYEE),
    Case("cancel_employment_entry", MANAGER, {"id": "$pending_transfer"}),
    Case("create_transfer", MANAGER, body=NEW | BY_EMPLOYEE | bodies.PLACEMENT),
    Case("create_exit", MANAGER, body=NEW | BY_EMPLOYEE | bodies.EXIT),
    Case("create_rehire", MANAGER, body=NEW | bodies.REHIRE),
    Case("download_staff_template", MANAGER),
    Case("preview_staff_import", MANAGER, body={"dateOrder": "day_first"}, file=STAFF_CSV),
    Case("import_staff", MANAGER, body={"dateOrder": "day_first"}, file=STAFF_CSV),
    Case("list_assets", STAFF, filters=BY_EMPLOYEE | SEARCH),
    Case("create_asset", MANAGER, body=NEW | BY_EMPLOYEE | bodies.ASSET),
    Case("get_asset", OWNER_AND_MANAGER, {"id": "$asset"}),
    Case("update_asset", MANAGER, {"id": "$asset"}, bodies.ASSET),
    Case("delete_asset", MANAGER, {"id": "$asset"}),
    # Points, shifts and punches
    Case("list_points", MANAGER),
    Case("create_point", MANAGER, body=NEW | bodies.POINT),
    Case("get_point", MANAGER, {"id": "$point"}),
    Case("update_point", MANAGER, {"id": "$point"}, bodies.POINT),
    Case("delete_point", MANAGER, {"id": "$unused_point"}),
    Case("get_duration", STAFF, {"date": TODAY, "startTime": "22:00", "endTime": "06:00"}),
    Case("list_shifts", STAFF, filters=BY_EMPLOYEE | BY_POINT | BY_DEPARTMENT | PERIOD),
    Case("create_shift", MANAGER, body=NEW | bodies.SHIFT),
    Case("get_shift", OWNER_AND_MANAGER, {"id": "$shift"}),
    Case("update_shift", MANAGER, {"id": "$shift"}, bodies.SHIFT),
    Case("delete_shift", MANAGER, {"id": "$shift"}),
    Case("create_punch", OWNER, body=NEW | bodies.QR_PUNCH),
    Case("create_punch", OWNER, body=NEW | bodies.GPS_PUNCH),
    Case("get_schedule_week", MANAGER, {"firstDate": TODAY}, filters=BY_DEPARTMENT | BY_POINT),
    Case("list_schedule_shifts", MANAGER, {"date": TODAY}, filters=BY_DEPARTMENT | BY_POINT),
    Case("list_schedule_absences", MANAGER, {"date": APPROVED_LEAVE_DATE}, filters=BY_DEPARTMENT),
    *(Case("preview_shift_batch", MANAGER, body=batch) for batch in bodies.BATCHES),
    *(Case("create_shift_batch", MANAGER, body=NEW | batch) for batch in bodies.BATCHES),
    Case("get_series_rest", MANAGER, {"id": "$shift"}),
    Case("delete_series_rest", MANAGER, {"id": "$shift"}),
    Case("list_flagged_shifts", MANAGER),
    Case("get_shift_review", OWNER_AND_MANAGER, {"id": "$late_shift"}),
    Case("request_correction", OWNER, {"id": "$late_shift"}, NEW | bodies.CORRECTION),
    Case("correct_shift", MANAGER, {"id": "$late_shift"}, NEW | bodies.CORRECTION),
    Case("approve_shift", MANAGER, {"id": "$late_shift"}, {"requestId": "$correction_request"}),
    Case("decline_correction", MANAGER, {"id": "$late_shift"}, bodies.CORRECTION_DECLINE),
    Case("send_late_report", MANAGER, {"id": "$late_shift"}),
    # Requests. Leave and visits have a workflow; an advance has none, so it goes to the managers.
    Case("list_requests", STAFF, filters=BY_EMPLOYEE),
    Case("list_requests", STAFF, {"scope": "awaiting_me"}),
    Case("list_requests", MANAGER, {"scope": "with_others"}),
    Case("list_requests", MANAGER, {"scope": "decided"}),
    Case("create_request", OWNER_AND_MANAGER, body=bodies.LEAVE_REQUEST),
    Case("create_request", OWNER_AND_MANAGER, body=bodies.OVERTIME_REQUEST),
    Case("create_request", OWNER, body=bodies.ADVANCE_REQUEST),
    Case("create_request", OWNER, body=bodies.VISIT_REQUEST),
    Case("create_request", OWNER, body=bodies.RESIGNATION_REQUEST),
    Case("get_request", REQUEST_PARTIES, {"id": "$leave"}),
    Case("get_request", REQUEST_PARTIES, {"id": "$visit"}),
    Case("get_request", OWNER_AND_MANAGER, {"id": "$advance"}),
    Case("approve_request", APPROVER, {"id": "$leave"}, APPROVAL | bodies.COVER),
    Case("approve_request", MANAGER, {"id": "$advance"}, APPROVAL),
    Case("reject_request", APPROVER, {"id": "$visit"}, REJECTION),
    Case("reject_request", MANAGER, {"id": "$advance"}, REJECTION),
    Case("cancel_request", OWNER_AND_MANAGER, {"id": "$leave"}, {"reason": "Plans changed"}),
    Case("get_cover_availability", APPROVER, {"id": "$leave", "employeeId": "$colleague"}),
    Case("get_request_context", OWNER_AND_MANAGER, BY_EMPLOYEE | {"type": "leave"}),
    Case("get_leave_balance", OWNER_AND_MANAGER, BY_EMPLOYEE | YEAR),
    Case("preview_leave", OWNER_AND_MANAGER, BY_EMPLOYEE | bodies.LEAVE_PERIOD),
    Case("list_leave_adjustments", OWNER_AND_MANAGER, BY_EMPLOYEE | YEAR),
    Case("create_leave_adjustment", MANAGER, body=NEW | BY_EMPLOYEE | YEAR | bodies.ADJUSTMENT),
    Case("list_holidays", STAFF, YEAR),
    Case("save_holiday", MANAGER, {"date": "2027-06-01"}, NAME),
    Case("delete_holiday", MANAGER, {"date": "2027-05-01"}),
    Case("list_workflows", MANAGER),
    Case("save_workflow", MANAGER, {"type": "leave"}, {"steps": [bodies.UNITS]}),
    Case("get_step_holders", MANAGER, bodies.UNITS),
    # Accidents. Anyone can report a colleague's.
    Case("list_accidents", STAFF),
    Case("create_accident", STAFF, body=NEW | BY_EMPLOYEE | bodies.ACCIDENT),
    Case("get_accident", OWNER_AND_MANAGER, {"id": "$accident"}),
    Case("create_accident_update", MANAGER, {"id": "$accident"}, NEW | bodies.ACCIDENT_UPDATE),
    # Tasks, patrols and inspections
    Case("list_tasks", STAFF, filters={"assigneeId": "$employee"}),
    Case("create_task", MANAGER, body=NEW | bodies.TASK | {"inspectionItemId": "$inspection_item"}),
    Case("get_task", OWNER_AND_MANAGER, {"id": "$task"}),
    Case("update_task", MANAGER, {"id": "$task"}, bodies.TASK),
    Case("delete_task", MANAGER, {"id": "$task"}),
    Case("complete_task", OWNER_AND_MANAGER, {"id": "$task"}, {"completedAt": bodies.INSTANT}),
    Case("reopen_task", OWNER_AND_MANAGER, {"id": "$task"}),
    Case("list_patrol_routes", STAFF),
    Case("create_patrol_route", MANAGER, body=NEW | bodies.ROUTE),
    Case("get_patrol_route", MANAGER, {"id": "$route"}),
    Case("update_patrol_route", MANAGER, {"id": "$route"}, bodies.ROUTE),
    Case("delete_patrol_route", MANAGER, {"id": "$route"}),
    Case("sync_patrol", STAFF, body=NEW | bodies.RUN),
    Case("list_patrol_runs", STAFF, filters=BY_ROUTE | BY_EMPLOYEE | PERIOD),
    Case("get_patrol_run", OWNER_AND_MANAGER, {"id": "$run"}),
    Case("list_scheduled_patrols", MANAGER, {"status": "pending"}, filters=BY_ROUTE | PERIOD),
    Case("get_scheduled_patrol", MANAGER, {"id": "$scheduled_patrol"}),
    Case("export_patrol_report", MANAGER, BY_ROUTE | PERIOD),
    Case("list_inspection_plans", STAFF),
    Case("create_inspection_plan", MANAGER, body=NEW | bodies.PLAN),
    Case("get_inspection_plan", OWNER_AND_MANAGER, {"id": "$plan"}),
    Case("update_inspection_plan", MANAGER, {"id": "$plan"}, bodies.PLAN),
    Case("delete_inspection_plan", MANAGER, {"id": "$plan"}),
    # A plan can be reassigned while a run of it waits on a phone.
    Case("sync_inspection", STAFF, body=NEW | bodies.INSPECTION | {"planId": "$plan"}),
    # Only its uploader can attach a file.
    Case("sync_inspection", OWNER, body=NEW | bodies.PHOTO_INSPECTION, refusal_status=404),
    Case("list_inspections", STAFF, filters={"planId": "$plan"}),
    Case("get_inspection", OWNER_AND_MANAGER, {"id": "$inspection"}),
    # Announcements and files
    Case("list_announcements", STAFF),
    Case("create_announcement", MANAGER, body=NEW | bodies.ANNOUNCEMENT),
    Case("get_announcement", STAFF, {"id": "$announcement"}),
    Case("delete_announcement", MANAGER, {"id": "$announcement"}),
    Case("mark_announcement_read", STAFF, {"id": "$announcement"}),
    Case("list_announcement_readers", MANAGER, {"id": "$announcement"}),
    Case("create_file", STAFF, body=NEW | {"kind": "photo"}, file=build_photo()),
    Case("create_file", MANAGER, body=NEW | {"kind": "pdf"}, file=build_pdf()),
    Case("download_file", STAFF, {"id": "$announcement_pdf"}),
    Case("download_file", REQUEST_PARTIES, {"id": "$visit_photo"}),
    Case("download_file", OWNER_AND_MANAGER, {"id": "$inspection_photo"}),
    Case("download_file", OWNER, {"id": "$unattached_photo"}),
    Case("download_file", MANAGER, {"id": "$unattached_pdf"}),
    # Reports
    Case("get_report", MANAGER, PERIOD | {"interval": "day"}),
    Case("get_report", MANAGER, PERIOD | BY_DEPARTMENT | {"interval": "month"}),
    Case("list_timesheets", MANAGER, MONTH, filters=BY_DEPARTMENT | SEARCH),
    Case("get_timesheet", OWNER_AND_MANAGER, MONTH | {"id": "$employee"}),
    Case("export_payroll_xlsx", MANAGER, MONTH),
    Case("export_payroll_csv", MANAGER, MONTH | {"table": "summary"}),
    Case("export_payroll_csv", MANAGER, MONTH | {"table": "shifts"}),
]
INPUT_CASES = [case for case in CASES if case.params or case.body or case.filters]


def find_case(operation_id):
    return next(case for case in CASES if case.operation_id == operation_id)
