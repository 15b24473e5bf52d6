"""Countries, currencies and time zones, from the CLDR and IANA databases."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies

from shiftmark.text import fold_text


@cache
def get_country_names() -> dict[str, str]:
    """Maps ISO 3166 codes to English names, sorted by name, for countries with a currency."""
    inhabited_codes = get_global("territory_zones")
    names = {
        code: name
        for code, name in Locale("en").territories.items()
        if code.isalpha() and code in inhabited_codes and get_territory_currencies(code)
    }
    return dict(sorted(names.items(), key=lambda entry: fold_text(entry[1])))


def get_country_currency(country: str) -> str:
    return get_territory_currencies(country)[0]


@cache
def get_time_zone_names() -> list[str]:
    """Includes aliases such as Asia/Calcutta, because phones still report them."""
    return sorted(name for name in available_timezones() if "/" in name or name == "UTC")
