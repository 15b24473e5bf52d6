import asyncio
from datetime import timedelta
from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image
from sqlalchemy import text

from shiftmark.files.jobs import delete_unattached_files
from shiftmark.files.storage import CHUNK_BYTES
from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.files import build_pdf, build_photo, post_file

MB = 1024 * 1024


async def upload_and_open_photo(user, content):
    uploaded = get_json(await post_file(user, "photo", content))
    return Image.open(BytesIO((await user.get(uploaded["fileUrl"])).content))


async def test_photo_metadata_is_stripped(employee):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    image = await upload_and_open_photo(employee, build_photo(exif=exif, comment="At home"))

    assert (dict(image.getexif()), image.info.get("comment")) == ({}, None)


async def test_rotated_photo_is_stored_upright(employee):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_open_photo(employee, build_photo((40, 20), exif=exif))

    assert image.size == (20, 40)


@pytest.mark.parametrize(
    ("kind", "build_content", "expected_refusal"),
    [
        ("photo", build_pdf, (422, "not_a_photo")),
        ("photo", lambda: build_photo((400, 400))[:700], (422, "not_a_photo")),
        ("photo", lambda: build_photo((4001, 4000), "PNG"), (422, "photo_resolution")),
        ("photo", lambda: bytes(10 * MB + 1), (413, "body_too_large")),
        ("pdf", build_photo, (422, "not_a_pdf")),
        ("pdf", lambda: build_pdf()[:150], (422, "damaged_pdf")),
        ("pdf", lambda: build_pdf(user_password="secret"), (422, "pdf_password")),
        ("pdf", lambda: bytes(21 * MB), (413, "body_too_large")),
    ],
)
async def test_bad_content_is_refused_with_its_cause(
    manager, kind, build_content, expected_refusal
):
    assert get_refusal(await post_file(manager, kind, build_content())) == expected_refusal


async def test_pdf_that_only_restricts_copying_is_stored_unchanged(manager):
    content = build_pdf(user_password="", owner_password="secret")

    uploaded = get_json(await post_file(manager, "pdf", content))

    assert (await manager.get(uploaded["fileUrl"])).content == content


async def test_file_of_several_chunks_is_stored_unchanged(manager):
    content = build_pdf() + Random(0).randbytes(2 * CHUNK_BYTES) + build_pdf()

    uploaded = get_json(await post_file(manager, "pdf", content))

    assert (await manager.get(uploaded["fileUrl"])).content == content


async def test_upload_leaves_no_large_object(manager, session_factory):
    get_json(await post_file(manager, "pdf", build_pdf()))

    async with session_factory() as session:
        assert await session.scalar(text("SELECT count(*) FROM pg_largeobject_metadata")) == 0


async def test_concurrent_copies_of_an_upload_both_succeed(employee):
    file_id = generate_id()

    responses = await asyncio.gather(
        *(post_file(employee, "photo", build_photo(), file_id) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [201, 201]


async def test_repeated_upload_keeps_the_first_content(manager):
    file_id, content = generate_id(), build_pdf()
    await post_file(manager, "pdf", content, file_id)

    uploaded = get_json(await post_file(manager, "pdf", content + b"\n", file_id))

    assert (await manager.get(uploaded["fileUrl"])).content == content


async def test_unattached_file_is_deleted_after_a_week(employee, clock, run_job):
    uploaded = get_json(await post_file(employee, "photo", build_photo()))
    clock.shift(timedelta(days=8))

    await run_job(delete_unattached_files)

    assert get_refusal(await employee.get(uploaded["fileUrl"])) == (404, "not_found")
