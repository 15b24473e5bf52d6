from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftmark.employees.models import Role
from shiftmark.schemas import Email, RequestModel, ResponseModel


class CodeRequest(RequestModel):
    email: Email


class CodeVerification(RequestModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    role: Role = Field(description="The sign-in toggle. It never grants a role.")


class CompanySelection(RequestModel):
    company_id: UUID


class Account(ResponseModel):
    """Who is signed in."""

    employee_id: UUID
    full_name: str
    role: Role
    company_id: UUID
    company_name: str


class Membership(ResponseModel):
    company_id: UUID
    company_name: str
    role: Role


class SignedIn(ResponseModel):
    status: Literal["signed_in"] = "signed_in"
    token: str
    account: Account


class SetupRequired(ResponseModel):
    """The address is verified, and the user has to choose or create a company."""

    status: Literal["setup_required"] = "setup_required"
    setup_token: str
    memberships: list[Membership]
    can_create_company: bool


VerificationResult = Annotated[SignedIn | SetupRequired, Field(discriminator="status")]
