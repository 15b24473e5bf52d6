from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from shiftmark.companies.regions import get_country_names, get_time_zone_names
from shiftmark.schemas import UNSET, Instant, Name, RequestModel, ResponseModel


def validate_country(country: str) -> str:
    if country not in get_country_names():
        raise ValueError("country is not an ISO 3166 alpha-2 code")
    return country


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError("time_zone is not an IANA time zone name")
    return time_zone


CountryCode = Annotated[str, AfterValidator(validate_country)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class CompanyCreate(RequestModel):
    id: UUID
    name: Name
    country: CountryCode
    time_zone: TimeZoneName
    manager_name: Name


class CompanyPatch(RequestModel):
    name: Name = UNSET
    country: CountryCode = UNSET
    time_zone: TimeZoneName = UNSET


class CompanyDetail(ResponseModel):
    id: UUID
    name: str
    country: str
    currency: str
    time_zone: str
    created_at: Instant


class Country(ResponseModel):
    code: str
    name: str


class Regions(ResponseModel):
    countries: list[Country]
    time_zones: list[str]
