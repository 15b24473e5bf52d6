from io import BytesIO

from pypdf import PdfReader

from shiftmark.patrols import report
from tests.factories.company import get_refusal
from tests.factories.patrols import (
    build_instant,
    build_run,
    build_scans,
    build_schedule,
    create_route,
    sync_run,
)
from tests.factories.time import TODAY, parse_local


def request_report(user, route):
    params = {"routeId": route["id"], "fromDate": TODAY, "toDate": TODAY}
    return user.get("/exports/patrol-report", params=params)


async def read_report(manager, route):
    response = await request_report(manager, route)
    assert response.status_code == 200, response.text
    pages = PdfReader(BytesIO(response.content)).pages
    return " ".join(" ".join(page.extract_text() for page in pages).split())


async def test_completion_rate_counts_incomplete_and_missed_patrols(manager, clock):
    route = await create_route(manager, schedule=build_schedule("09:00"))
    await sync_run(manager, build_run(route))
    await sync_run(manager, build_run(route, scans=[]))
    await sync_run(manager, build_run(route, endedAt=None))
    clock.move_to(parse_local(f"{TODAY} 10:00"))

    text = await read_report(manager, route)

    assert "33% Completion rate 1 Complete 1 Incomplete 1 Missed" in text
    assert "Mon 1 March 2027, 09:00 – 09:30 Missed" in text


async def test_patrol_lists_its_guard_scans_and_exceptions(manager, employee, route):
    skip = {"checkpointIndex": 1, "at": build_instant("08:05"), "reason": "Door locked"}
    await sync_run(employee, build_run(route, scans=build_scans(1), skips=[skip]))

    assert (
        "08:00 – 08:20 Incomplete Maya Demir · 1 of 3 scanned 08:01 Main gate "
        "Unverified at 08:05: Loading dock (Door locked) Missed: Roof access"
    ) in await read_report(manager, route)


async def test_latin_greek_and_cyrillic_names_print(company, manager, route):
    name = "Łukasz Çağla Nguyễn Παπαδόπουλος Ґалина Ђорђевић"
    await sync_run(await company.create_employee(fullName=name), build_run(route))

    assert name in await read_report(manager, route)


async def test_name_that_looks_like_markup_prints_as_typed(manager):
    route = await create_route(manager, name="**Gate** <b>{nb}</b>")

    assert "**Gate** <b>{nb}</b>" in await read_report(manager, route)


async def test_empty_period_says_so(manager, route):
    assert "No patrols were walked or due in this period." in await read_report(manager, route)


async def test_period_past_the_limit_is_refused(manager, route, monkeypatch):
    monkeypatch.setattr(report, "MAX_ENTRY_COUNT", 2)
    await sync_run(manager, build_run(route))

    assert get_refusal(await request_report(manager, route)) == (422, "patrol_report_too_large")
