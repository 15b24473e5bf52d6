from datetime import datetime
from zoneinfo import ZoneInfo

TIME_ZONE = "Europe/Berlin"


def parse_local(text):
    """Reads `2027-03-01 09:00` as company time."""
    local = datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(TIME_ZONE))
    return datetime.fromisoformat(local.isoformat())


# A Monday.
TODAY = "2027-03-01"
NOW = parse_local(f"{TODAY} 09:00")
