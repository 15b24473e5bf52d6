import re

from tests.factories.company import get_json

NEW_EMAIL = "new@example.com"


async def request_code(client, mailbox, email):
    """Returns the code from the e-mail that the server sent."""
    response = await client.post("/auth/code", json={"email": email})
    assert response.status_code == 204, response.text
    return re.search(r"\d{6}", mailbox.messages[-1].get_content()).group()


async def post_code(client, email, code, role="employee"):
    return await client.post("/auth/verify", json={"email": email, "code": code, "role": role})


async def verify_email(client, mailbox, email, role="employee"):
    return await post_code(client, email, await request_code(client, mailbox, email), role)


async def request_setup_token(client, mailbox, email, role="manager"):
    return get_json(await verify_email(client, mailbox, email, role))["setupToken"]
