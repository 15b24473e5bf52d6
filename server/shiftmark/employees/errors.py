from shiftmark.errors import ConflictError, RuleError


class DuplicateEmailError(ConflictError):
    code = "duplicate_email"
    template = "Another employee of the company has this e-mail address"
    field = "email"
    constraint = "uq_employees_email_company_id"


class LastManagerError(ConflictError):
    code = "last_manager"
    template = "employee_id={employee_id} is the company's only active manager without an exit date"


class EmployeeNotActiveError(ConflictError):
    code = "employee_not_active"
    template = "The employee with full_name={full_name} has status=exited"


class InvalidIbanError(RuleError):
    code = "invalid_iban"
    template = "iban fails the format or the mod-97 check of ISO 13616"
    field = "iban"
