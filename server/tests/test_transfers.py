import pytest

from tests.factories.company import generate_id, get_json, get_refusal
from tests.factories.files import build_photo, post_file

UPLOAD_PATHS = ["/files", "/imports/staff", "/imports/staff/preview"]
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.mark.parametrize("path", UPLOAD_PATHS)
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x"}], ids=["none", "malformed"])
async def test_upload_without_a_valid_token_is_refused_unread(client, path, headers):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--boundary\r\n")
        yield read_chunks[0]

    response = await client.post(path, content=stream_body(), headers=FORM_HEADERS | headers)

    assert (get_refusal(response), read_chunks) == ((401, "invalid_token"), [])


async def test_form_with_a_second_file_is_refused(manager):
    files = [("file", ("upload", build_photo()))] * 2

    response = await manager.post(
        "/files", data={"id": generate_id(), "kind": "photo"}, files=files
    )

    assert get_refusal(response) == (422, "validation_failed")


async def test_upload_holds_no_connection_while_the_subprocess_runs(app, manager, monkeypatch):
    pool, connection_counts = app.state.session_factory.kw["bind"].pool, []

    async def count_connections(*_):
        connection_counts.append(pool.checkedout())

    monkeypatch.setattr(app.state.subprocess_runner, "run_function", count_connections)

    get_json(await post_file(manager, "photo", build_photo()))

    assert connection_counts == [0]
