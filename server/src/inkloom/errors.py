"""The error hierarchy. `message` is shown to the app's users, so it is in their words."""

from inkloom.schemas import RequestModel


class ErrorBody(RequestModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        # Passing every argument keeps the error picklable across the process pool.
        super().__init__(code, message, field_errors)
        self.body = ErrorBody(code=code, message=message, field_errors=field_errors)


class UnauthorizedError(ApiError):
    status_code = 401


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class ContentTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
