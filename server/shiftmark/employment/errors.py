from shiftmark.errors import ConflictError, RuleError


class EntryTooEarlyError(RuleError):
    code = "entry_too_early"
    template = "effective_date precedes the latest history entry, which has date={date}"
    field = "effectiveDate"


class TransferAfterExitError(RuleError):
    code = "transfer_after_exit"
    template = "effective_date follows the scheduled exit, which has date={date}"
    field = "effectiveDate"


class TransferUnchangedError(RuleError):
    code = "transfer_unchanged"
    template = "department_id and title_id equal the employee's current ones"
    field = "departmentId"


class HireDateOutOfOrderError(RuleError):
    code = "hire_date_out_of_order"
    template = "hire_date would pass the history entry with date={date}"
    field = "hireDate"


class EmployeeStillActiveError(ConflictError):
    code = "employee_still_active"
    template = "The employee with full_name={full_name} has status=active"


class EntryAlreadyAppliedError(ConflictError):
    code = "entry_already_applied"
    template = "entry_id={entry_id} has taken effect"


class ExitFromResignationError(ConflictError):
    code = "exit_from_resignation"
    template = "The exit is cancelled through its resignation, which has request_id={request_id}"
