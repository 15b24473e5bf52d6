"""A company with one record of every kind, created through the API."""

import secrets
from dataclasses import dataclass
from datetime import date, timedelta

from shiftmark.auth.tokens import SetupClaims, encode_setup_token
from tests.access.callers import Caller
from tests.factories import requests
from tests.factories.company import CompanyFactory, User, generate_id, get_json
from tests.factories.employment import post_exit, post_transfer
from tests.factories.files import build_pdf, build_photo, post_file
from tests.factories.inspections import FAILED_ITEM, create_plan, post_inspection
from tests.factories.patrols import (
    CHECKPOINTS,
    build_instant,
    build_run,
    build_schedule,
    create_route,
    sync_run,
)
from tests.factories.scheduling import build_repeat_plan, create_batch
from tests.factories.shift_reviews import request_correction
from tests.factories.shifts import create_point, create_shift, post_punch
from tests.factories.tasks import post_task
from tests.factories.time import NOW, TODAY
from tests.factories.timesheets import record_accident

APPROVED_LEAVE_DATE = "2027-03-03"


@dataclass(frozen=True)
class SampleCompany:
    factory: CompanyFactory
    clients: dict
    # Ids and confidential text, by name. No two companies share a value.
    values: dict


def add_days(iso_date, day_count):
    return (date.fromisoformat(iso_date) + timedelta(days=day_count)).isoformat()


async def upload_file(user, kind):
    content = build_pdf() if kind == "pdf" else build_photo()
    return get_json(await post_file(user, kind, content))["id"]


async def create_shared_records(manager):
    """Creates the records that belong to no employee."""
    name = generate_id()
    values = {
        "qr_code": secrets.token_hex(),
        "point_tag_id": secrets.token_hex(7).upper(),
        "beacon_uuid": generate_id(),
        "checkpoint_tag_id": secrets.token_hex(7).upper(),
        "announcement_pdf": await upload_file(manager, "pdf"),
        "unattached_pdf": await upload_file(manager, "pdf"),
    }
    records = {
        "department": await manager.create_record("/departments", name=name),
        "unused_department": await manager.create_record("/departments", name=f"Unused {name}"),
        "title": await manager.create_record("/titles", name=name),
        "unused_title": await manager.create_record("/titles", name=f"Unused {name}"),
        "point": await create_point(
            manager,
            methods=["gps", "qr", "nfc", "bluetooth"],
            lat=52.53,
            lng=13.37,
            radiusM=50,
            qrCode=values["qr_code"],
            nfcTagId=values["point_tag_id"],
            beaconUuid=values["beacon_uuid"],
        ),
        "unused_point": await create_point(manager),
        "route": await create_route(
            manager,
            checkpoints=[CHECKPOINTS[0] | {"nfcTagId": values["checkpoint_tag_id"]}],
            schedule=build_schedule("22:00"),
        ),
        "announcement": await manager.create_record(
            "/announcements", title="Site rules", fileId=values["announcement_pdf"]
        ),
        "scheduled_patrol": (await manager.list_items("/scheduled-patrols", status="pending"))[0],
    }
    return values | {name: record["id"] for name, record in records.items()}


async def _create_shifts(manager, employee, shared, week_index):
    """A series from 09:00 today, and an earlier shift that is late and awaits a correction."""
    first_date, worked_date = add_days(TODAY, 7 * week_index), add_days(TODAY, -week_index)
    dates = {"firstDate": first_date, "lastDate": add_days(first_date, 1)}
    await create_batch(manager, build_repeat_plan({"id": shared["point"]}, employee, **dates))
    shift, *_ = await employee.list_items("/shifts", fromDate=first_date)

    times = {"startTime": "05:00", "endTime": "08:00"}
    late_shift = await create_shift(
        manager, employee, pointId=shared["point"], date=worked_date, **times
    )
    proof = {"method": "qr", "qrCode": shared["qr_code"]}
    for kind, time in [("in", "05:25"), ("out", "08:00")]:
        capture = {"capturedAt": build_instant(time, worked_date), "isQueued": True}
        get_json(await post_punch(employee, late_shift, kind, proof=proof, **capture))
    return {
        "shift": shift["id"],
        "late_shift": late_shift["id"],
        "correction_request": await request_correction(employee, late_shift, **times),
    }


async def _create_requests(approver, employee, week_index):
    values = {"clinic_name": generate_id(), "visit_photo": await upload_file(employee, "photo")}
    payloads = {
        "leave": requests.build_leave(add_days("2027-04-07", 7 * week_index)),
        "visit": requests.build_visit(
            clinicName=values["clinic_name"], photoFileId=values["visit_photo"]
        ),
        "advance": requests.build_advance(),
    }
    for name, payload in payloads.items():
        values[name] = (await requests.create_request(employee, payload))["id"]
    approved_leave = requests.build_leave(add_days(APPROVED_LEAVE_DATE, 7 * week_index))
    await requests.create_approved_request(approver, employee, approved_leave)
    return values


async def create_employee_records(clients, employee, shared, week_index=0):
    """Each `week_index` uses other dates, so one employee can have several sets."""
    manager = clients[Caller.MANAGER]
    values = {
        "inspection_photo": await upload_file(employee, "photo"),
        "unattached_photo": await upload_file(employee, "photo"),
        **await _create_shifts(manager, employee, shared, week_index),
        **await _create_requests(clients[Caller.APPROVER], employee, week_index),
    }
    plan = await create_plan(manager, assigneeId=employee.id)
    items = [FAILED_ITEM | {"photoId": values["inspection_photo"]}]
    inspection = get_json(await post_inspection(employee, planId=plan["id"], items=items))
    scans = [{"tagId": shared["checkpoint_tag_id"], "at": build_instant("08:01")}]
    run = build_run({"id": shared["route"], "version": 1}, scans=scans)
    await employee.post(f"/announcements/{shared['announcement']}/read")
    records = {
        "plan": plan,
        "inspection": inspection,
        "inspection_item": inspection["items"][0],
        "run": await sync_run(employee, run),
        "task": get_json(await post_task(manager, employee)),
        "accident": await record_accident(manager, employee, TODAY, "08:00"),
        "asset": await manager.create_record(
            "/assets", employeeId=employee.id, item="Radio", givenAt=TODAY
        ),
        "adjustment": await manager.create_record(
            "/leave-adjustments", employeeId=employee.id, year=2027, days=1, reason="Carry-over"
        ),
        "notification": (await employee.list_items("/notifications"))[0],
    }
    return values | {name: record["id"] for name, record in records.items()}


def _create_setup_client(app, employee):
    claims = SetupClaims(email=employee.email, employee_ids=[employee.id], can_create_company=True)
    return User(app, encode_setup_token(claims, settings=app.state.settings, now=NOW))


async def create_sample_company(app, *, iban):
    company = await CompanyFactory.create_company(app)
    manager = company.manager
    shared = await create_shared_records(manager)
    step = await requests.create_step(manager, "Supervisor")
    for request_type in ("leave", "visit"):
        await requests.save_workflow(manager, step, request_type=request_type)

    employee = await company.create_employee(
        departmentId=shared["department"], titleId=shared["title"]
    )
    colleague = await company.create_employee(departmentId=shared["department"])
    exited_employee = await company.create_employee()
    clients = {
        Caller.SETUP_TOKEN: _create_setup_client(app, employee),
        Caller.EMPLOYEE: employee,
        Caller.COLLEAGUE: colleague,
        Caller.APPROVER: await company.create_employee(**step),
        Caller.MANAGER: manager,
        Caller.EXITED_EMPLOYEE: exited_employee,
    }
    get_json(await post_exit(manager, exited_employee))
    get_json(await employee.put(f"/employees/{employee.id}/iban", json={"iban": iban}))
    transfer = await post_transfer(manager, employee, {"id": step["departmentId"]}, "2027-06-01")

    values = {
        **shared,
        **await create_employee_records(clients, employee, shared),
        "company": company.id,
        "employee": employee.id,
        "employee_email": employee.email,
        "iban": iban,
        "colleague": colleague.id,
        "exited_employee": exited_employee.id,
        "pending_transfer": get_json(transfer)["id"],
    }
    return SampleCompany(company, clients, values)
