from enum import StrEnum


class Caller(StrEnum):
    """The sample records belong to EMPLOYEE. APPROVER decides their leave and medical visits."""

    ANONYMOUS = "anonymous"
    SETUP_TOKEN = "setup_token"
    EMPLOYEE = "employee"
    COLLEAGUE = "colleague"
    APPROVER = "approver"
    MANAGER = "manager"
    FOREIGN_MANAGER = "foreign_manager"
    EXITED_EMPLOYEE = "exited_employee"


# The first caller of each group sends the requests that test something other than the caller.
MANAGER = (Caller.MANAGER,)
OWNER = (Caller.EMPLOYEE,)
APPROVER = (Caller.APPROVER,)
SETUP_TOKEN = (Caller.SETUP_TOKEN,)
OWNER_AND_MANAGER = OWNER + MANAGER
REQUEST_PARTIES = OWNER_AND_MANAGER + APPROVER
STAFF = (*REQUEST_PARTIES, Caller.COLLEAGUE)
PUBLIC = tuple(Caller)
