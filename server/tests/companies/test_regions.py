import pytest

from tests.factories.company import get_json


@pytest.fixture
async def regions(client):
    return get_json(await client.get("/regions"))


async def test_countries_are_sorted_ignoring_accents(regions):
    assert regions["countries"][:3] == [
        {"code": "AF", "name": "Afghanistan"},
        {"code": "AX", "name": "Åland Islands"},
        {"code": "AL", "name": "Albania"},
    ]


async def test_groupings_are_not_countries(regions):
    assert {country["code"] for country in regions["countries"]} & {"EU", "UN", "ZZ"} == set()


async def test_time_zones_include_the_aliases_that_phones_report(regions):
    assert {"Europe/Berlin", "Asia/Calcutta", "UTC"} <= set(regions["timeZones"])
