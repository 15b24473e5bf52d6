from shiftmark.errors import ConflictError, RuleError


class MethodIncompleteError(RuleError):
    code = "method_incomplete"
    template = "method={method} requires a value for field={field}"


class PointInUseError(ConflictError):
    code = "point_in_use"
    template = "name={name} has count={count} active or upcoming shifts"
