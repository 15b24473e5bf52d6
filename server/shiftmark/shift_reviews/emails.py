from datetime import datetime
from zoneinfo import ZoneInfo

from shiftmark.auth.actor import Actor
from shiftmark.notifications.sending import EmailText
from shiftmark.shift_reviews.models import LateReport
from shiftmark.shifts.models import Shift


def _format_instant(instant: datetime, time_zone: ZoneInfo) -> str:
    local = instant.astimezone(time_zone)
    return f"{local:%H:%M} on {local:%a} {local.day} {local:%b}"


def build_late_report_email(report: LateReport, shift: Shift, *, sender: Actor) -> EmailText:
    return EmailText(
        subject="Late-arrival report",
        body=(
            f"{sender.full_name} sent you a late-arrival report.\n\n"
            f"Your shift was planned for {_format_instant(shift.planned_start, sender.time_zone)}. "
            f"You clocked in at {report.clock_in_at.astimezone(sender.time_zone):%H:%M}, "
            f"{report.minutes_late} minutes late.\n\n"
            "If this is wrong, open the shift in Shiftmark and request a correction.\n"
        ),
    )


def build_absence_email(
    shift: Shift, *, employee_name: str, point_name: str, time_zone: ZoneInfo
) -> EmailText:
    return EmailText(
        subject=f"{employee_name} has not clocked in",
        body=(
            f"{employee_name} has not clocked in at {point_name} for the shift that began at "
            f"{_format_instant(shift.planned_start, time_zone)}.\n\n"
            "A clock-in without signal can still arrive later. Open Shiftmark to see the shift.\n"
        ),
    )
