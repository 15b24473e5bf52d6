from datetime import UTC, datetime
from uuid import UUID, uuid4

import httpx

from shiftmark.auth.sessions import create_auth_session
from shiftmark.auth.tokens import SetupClaims, encode_setup_token
from shiftmark.employees.models import Employee, EmployeeStatus
from shiftmark.live.service import publish_account_change
from tests.factories.time import TIME_ZONE


def generate_id():
    return str(uuid4())


def generate_email():
    return f"{uuid4().hex[:12]}@example.com"


def get_json(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    """Returns the status and the error code."""
    return response.status_code, response.json().get("code")


def get_invalid_field(response):
    assert get_refusal(response) == (422, "validation_failed"), response.text
    return response.json()["params"]["field"]


class User(httpx.AsyncClient):
    """An API client with a real token."""

    def __init__(self, app, token, employee_id=None, email=None):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.token = token
        self.id = employee_id
        self.email = email

    async def create_record(self, path, **fields):
        return get_json(await self.post(path, json={"id": generate_id(), **fields}))

    async def get_record(self, path, **params):
        return get_json(await self.get(path, params=params))

    async def update_record(self, path, **fields):
        return get_json(await self.patch(path, json=fields))

    async def list_items(self, path, **params):
        return (await self.get_record(path, **params))["items"]


class CompanyFactory:
    def __init__(self, app, company_id, manager):
        self.app = app
        self.id = company_id
        self.manager = manager

    @classmethod
    async def create_company(cls, app, **fields):
        email = generate_email()
        claims = SetupClaims(email=email, employee_ids=[], can_create_company=True)
        setup_token = encode_setup_token(claims, settings=app.state.settings, now=datetime.now(UTC))
        defaults = {
            "name": "Northwind Security",
            "country": "DE",
            "timeZone": TIME_ZONE,
            "managerName": "Daniel Okafor",
        }
        signed_in = await User(app, setup_token).create_record("/companies", **defaults | fields)
        account = signed_in["account"]
        manager = User(app, signed_in["token"], account["employeeId"], email)
        return cls(app, account["companyId"], manager)

    async def create_employee(self, **fields):
        """Returns the new employee, signed in."""
        defaults = {
            "email": generate_email(),
            "fullName": "Jonas Silva",
            "hireDate": "2026-01-01",
            "annualLeaveDays": 14,
        }
        record = await self.manager.create_record("/employees", **defaults | fields)
        return await self.sign_in(record["id"])

    async def sign_in(self, employee_id):
        """Returns a client with a new token, for tests that move the clock past the old one."""
        async with self.app.state.session_factory.begin() as session:
            employee = await session.get_one(Employee, UUID(employee_id))
            signed_in = await create_auth_session(
                session, employee=employee, settings=self.app.state.settings, now=datetime.now(UTC)
            )
        return User(self.app, signed_in.token, employee_id, employee.email)

    async def mark_exited(self, user):
        async with self.app.state.session_factory.begin() as session:
            employee = await session.get_one(Employee, UUID(user.id))
            employee.status = EmployeeStatus.EXITED
            await publish_account_change(
                session, company_id=employee.company_id, employee_id=employee.id
            )
