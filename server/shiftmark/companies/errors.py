from shiftmark.errors import ConflictError


class TimeZoneOverlapError(ConflictError):
    code = "time_zone_overlap"
    template = "In time_zone={time_zone}, a planned shift would overlap another shift"
    field = "timeZone"
