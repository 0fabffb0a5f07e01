from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from reprlib import Repr

from pydantic import ValidationError

from inkloom.errors import InvalidInputError

MAX_LISTED_PROBLEM_COUNT = 20

VALUE_FORMATTER = Repr()
VALUE_FORMATTER.maxstring = 60


@dataclass(frozen=True)
class Location:
    """`row_number` counts from 1, as a spreadsheet does, so the first data row is usually 2."""

    path: Path
    row_number: int | None = None

    def describe_problem(self, field: str | None, reason: str) -> str:
        row_part = f", row {self.row_number}" if self.row_number else ""
        field_part = f", field {field}" if field else ""
        return f"{self.path}{row_part}{field_part}: {reason}"

    def create_error(self, field: str | None, reason: str) -> InvalidInputError:
        return create_import_error([self.describe_problem(field, reason)])

    def describe_validation_error(self, error: ValidationError) -> list[str]:
        problems = []
        for detail in error.errors():
            message = detail["msg"].removeprefix("Value error, ")
            reason = (
                "a value is required"
                if detail["type"] == "missing"
                else f"{message}, got {VALUE_FORMATTER.repr(detail['input'])}"
            )
            problems.append(self.describe_problem(".".join(map(str, detail["loc"])), reason))
        return problems


def create_import_error(problems: list[str]) -> InvalidInputError:
    lines = problems[:MAX_LISTED_PROBLEM_COUNT]
    if omitted_count := len(problems) - len(lines):
        lines.append(f"and {omitted_count} more")
    return InvalidInputError("invalid_catalogue", "\n".join([*lines, "Nothing was changed."]))


def raise_problems(problems: Iterable[str]) -> None:
    if problem_list := list(problems):
        raise create_import_error(problem_list)


def read_source_file(
    path: Path, referrer: Location | None = None, field: str | None = None
) -> bytes:
    """`referrer` and `field` are the cell that names `path`, if one does."""
    try:
        return path.read_bytes()
    except OSError as error:
        if referrer:
            raise referrer.create_error(field, f"cannot read {path}: {error.strerror}") from error
        raise Location(path).create_error(None, str(error.strerror)) from error
