from tests.factories.company import generate_id, get_json

# A Wednesday without a holiday.
LEAVE_DATE = "2027-03-10"


def build_leave(start_date=LEAVE_DATE, end_date=None, **fields):
    dates = {"startDate": start_date, "endDate": end_date or start_date}
    return {"type": "leave", "leaveType": "annual", **dates, **fields}


def build_overtime(**fields):
    times = {"date": LEAVE_DATE, "startTime": "17:00", "endTime": "19:00"}
    return {"type": "overtime", "overtimeType": "weekday", **times, **fields}


def build_advance(**fields):
    return {"type": "advance", "amount": "250.50", "reason": "Car repair", **fields}


def build_visit(**fields):
    return {"type": "visit", "date": LEAVE_DATE, "clinicName": "Charité", "reportDays": 2, **fields}


def build_resignation(last_working_day="2027-06-30"):
    return {"type": "resignation", "lastWorkingDay": last_working_day, "reason": "Moving abroad"}


async def post_request(user, payload, **fields):
    return await user.post("/requests", json={"id": generate_id(), "payload": payload, **fields})


async def create_request(user, payload, **fields):
    return get_json(await post_request(user, payload, **fields))


async def post_approval(user, request, **fields):
    body = {"stepIndex": request["stepIndex"], **fields}
    return await user.post(f"/requests/{request['id']}/approve", json=body)


async def post_rejection(user, request, reason="Too few staff that week"):
    body = {"stepIndex": request["stepIndex"], "reason": reason}
    return await user.post(f"/requests/{request['id']}/reject", json=body)


async def post_cancellation(user, request, reason="Plans changed"):
    return await user.post(f"/requests/{request['id']}/cancel", json={"reason": reason})


async def create_approved_request(manager, employee, payload, **approval):
    request = await create_request(employee, payload)
    return get_json(await post_approval(manager, request, **approval))


async def get_request(user, request):
    return await user.get_record(f"/requests/{request['id']}")


async def get_balance(employee, year=2027):
    return await employee.get_record("/leave-balance", employeeId=employee.id, year=year)


async def create_step(manager, title_name):
    """Returns a new department and title, as the fields of a step or of its holder."""
    department = await manager.create_record("/departments", name=f"{title_name} Office")
    title = await manager.create_record("/titles", name=title_name)
    return {"departmentId": department["id"], "titleId": title["id"]}


async def save_workflow(manager, *steps, request_type="leave"):
    return get_json(await manager.put(f"/workflows/{request_type}", json={"steps": steps}))
