from shiftmark.errors import ConflictError


class DuplicateDepartmentError(ConflictError):
    code = "duplicate_department"
    template = "Another department of the company has this name"
    field = "name"
    constraint = "uq_departments_name"


class DuplicateTitleError(ConflictError):
    code = "duplicate_title"
    template = "Another title of the company has this name"
    field = "name"
    constraint = "uq_titles_name"


class UsedByStaffError(ConflictError):
    code = "used_by_staff"
    template = "name={name} is held by count={count} active employees"


class UsedByWorkflowError(ConflictError):
    code = "used_by_workflow"
    template = "name={name} is a step of count={count} approval workflows"


class UsedByRequestError(ConflictError):
    code = "used_by_request"
    template = "name={name} is a step of count={count} pending requests"


class UsedByTransferError(ConflictError):
    code = "used_by_transfer"
    template = "name={name} is the target of count={count} pending transfers"
