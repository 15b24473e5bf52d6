from functools import partial
from typing import Any, ClassVar

from pydantic.alias_generators import to_camel

ErrorParam = str | int | float | bool | list[str] | None


class ApiError(Exception):
    """A refusal with a stable `code`, which the app maps to text for users.

    A subclass sets `code` and a `template` that names its keyword arguments. With `field`, the app
    shows the refusal beside that request field. With `constraint`, a violation of that database
    constraint is answered with this error.
    """

    status: ClassVar[int]
    code: ClassVar[str]
    template: ClassVar[str]
    field: ClassVar[str | None] = None
    constraint: ClassVar[str | None] = None

    classes_by_code: ClassVar[dict[str, type["ApiError"]]] = {}
    classes_by_constraint: ClassVar[dict[str, type["ApiError"]]] = {}

    def __init_subclass__(cls) -> None:
        if "code" in vars(cls):
            ApiError.classes_by_code[cls.code] = cls
        if cls.constraint:
            ApiError.classes_by_constraint[cls.constraint] = cls

    def __init__(self, **params: ErrorParam) -> None:
        super().__init__(self.template.format(**params))
        self._keyword_arguments = params
        self.params = {to_camel(name): value for name, value in params.items()}
        if self.field:
            self.params["field"] = self.field

    def __reduce__(self) -> tuple[Any, ...]:
        """A subprocess pickles its refusals, and the default passes positional arguments only."""
        return partial(type(self), **self._keyword_arguments), ()


class ConflictError(ApiError):
    """The request contradicts the current state of a record."""

    status = 409


class RuleError(ApiError):
    """The request breaks a business rule."""

    status = 422


class ValidationFailedError(RuleError):
    code = "validation_failed"
    template = "field={field} is invalid: {detail}"


class InvalidTokenError(ApiError):
    status = 401
    code = "invalid_token"
    template = "The bearer token is missing, malformed, expired or revoked"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    template = "The caller lacks the permission for this operation"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    template = "No record in collection={collection} has id={id}"


class UnknownRouteError(ApiError):
    status = 404
    code = "unknown_route"
    template = "No operation matches method={method} and path={path}"


class IdConflictError(ConflictError):
    code = "id_conflict"
    template = "The client-generated id belongs to another record"


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"
    template = "The request body exceeds limit_mb={limit_mb}"


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    template = "The server raised an unexpected exception"


class DatabaseUnavailableError(ApiError):
    status = 503
    code = "database_unavailable"
    template = "The database did not complete the transaction; repeat the request"
