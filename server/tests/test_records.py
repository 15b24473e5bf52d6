"""Idempotent creation and archiving, which every collection shares."""

import asyncio

import pytest

from tests.factories.company import get_json, get_refusal
from tests.factories.records import COLLECTION_PATHS, build_create_body, post_record

for_each_collection = pytest.mark.parametrize("path", COLLECTION_PATHS)
NOT_FOUND = (404, "not_found")


@pytest.fixture
async def record(manager, path):
    return get_json(await post_record(manager, path))


@for_each_collection
async def test_repeated_create_returns_the_first_result(manager, path, record):
    assert get_json(await post_record(manager, path, id=record["id"])) == record


@for_each_collection
async def test_parallel_copies_of_a_create_return_one_record(manager, path):
    body = await build_create_body(manager, path)

    responses = await asyncio.gather(*(manager.post(path, json=body) for _ in range(3)))

    stored = await manager.get_record(f"{path}/{body['id']}")
    assert [get_json(response) for response in responses] == [stored] * 3


@for_each_collection
async def test_id_that_someone_else_created_is_refused(company, other_company, path, record):
    authors = [await company.create_employee(role="manager"), other_company.manager]

    responses = [await post_record(author, path, id=record["id"]) for author in authors]

    assert [get_refusal(response) for response in responses] == [(409, "id_conflict")] * 2
    assert await company.manager.get_record(f"{path}/{record['id']}") == record


async def test_create_cannot_refer_to_an_archived_record(manager):
    point = get_json(await post_record(manager, "/points"))
    await manager.delete(f"/points/{point['id']}")

    assert get_refusal(await post_record(manager, "/shifts", pointId=point["id"])) == NOT_FOUND
