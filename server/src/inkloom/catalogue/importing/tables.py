"""Reads a CSV file, as a person or a spreadsheet saves it, into validated rows."""

import csv
from collections.abc import Iterator
from difflib import get_close_matches
from io import StringIO
from pathlib import Path
from typing import TypeVar

from pydantic import ValidationError

from inkloom.catalogue.importing.cells import normalize_label
from inkloom.catalogue.importing.problems import Location, raise_problems, read_source_file
from inkloom.catalogue.importing.rows import (
    CategorizedRow,
    EntryRow,
    Row,
    find_duplicates,
    unify_categories,
)
from inkloom.schemas import normalize_line

RowT = TypeVar("RowT", bound=Row)

DELIMITERS = ",;\t|"
HEADER_SEARCH_LINE_COUNT = 20
HEADER_SEARCH_LINE_LENGTH = 10_000
OPTIONAL_COLUMNS = {"active"}


def read_lines(path: Path) -> list[str]:
    content = read_source_file(path)
    try:
        return StringIO(content.decode("utf-8-sig"), newline=None).readlines()
    except UnicodeDecodeError as error:
        location = Location(path, content.count(b"\n", 0, error.start) + 1)
        raise location.create_error(None, "not UTF-8; save the file as “CSV UTF-8”") from error


def parse_header(line: str, delimiter: str, columns: list[str]) -> list[str]:
    """Return the cells of `line`, with each of `columns` in its own spelling."""
    columns_by_key = {normalize_label(column): column for column in columns}
    cells = next(csv.reader([line[:HEADER_SEARCH_LINE_LENGTH]], delimiter=delimiter))
    return [columns_by_key.get(normalize_label(cell), cell.strip()) for cell in cells]


def find_header(lines: list[str], columns: list[str]) -> tuple[int, str, list[str]]:
    """Return the line number, delimiter and cells of the line that names the most columns."""
    candidates = [
        (line_number, delimiter, parse_header(line, delimiter, columns))
        for line_number, line in enumerate(lines[:HEADER_SEARCH_LINE_COUNT] or [""], 1)
        for delimiter in DELIMITERS
    ]
    return max(candidates, key=lambda candidate: len(set(columns) & set(candidate[2])))


def find_header_problems(
    location: Location, header: list[str], columns: list[str]
) -> Iterator[str]:
    unknown_names = [name.casefold() for name in header if name not in columns]
    for column in columns:
        if header.count(column) > 1:
            yield location.describe_problem(column, "the column appears more than once")
        elif column in header:
            continue
        elif similar_names := get_close_matches(column, unknown_names, cutoff=0.8):
            reason = f"the column is missing; rename {similar_names[0]!r} if it is this one"
            yield location.describe_problem(column, reason)
        elif column not in OPTIONAL_COLUMNS:
            yield location.describe_problem(column, "the column is missing")


def parse_records(
    path: Path, lines: list[str], header_row_number: int, delimiter: str
) -> Iterator[tuple[Location, list[str]]]:
    """Yield the location and the trimmed cells of each non-empty record below the header."""
    reader = csv.reader(
        lines[header_row_number:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = header_row_number
    try:
        for row_number, record in enumerate(reader, header_row_number + 1):
            cells = [str(normalize_line(cell)) for cell in record]
            if any(cells):
                yield Location(path, row_number), cells
    except csv.Error as error:
        reason = f"invalid CSV ({error}); check the quotation marks"
        raise Location(path, row_number + 1).create_error(None, reason) from error


def read_table(path: Path, row_type: type[RowT]) -> list[RowT]:
    """Return at least one row, or raise an error that lists the file's problems."""
    columns = [name for name in row_type.model_fields if name != "location"]
    lines = read_lines(path)
    header_row_number, delimiter, header = find_header(lines, columns)
    raise_problems(find_header_problems(Location(path, header_row_number), header, columns))
    column_count = max(index for index, name in enumerate(header, 1) if name)

    rows, problems = [], []
    for location, cells in parse_records(path, lines, header_row_number, delimiter):
        if any(cells[column_count:]):
            reason = f"more cells follow this last column; quote a value that has {delimiter!r}"
            problems.append(location.describe_problem(header[column_count - 1], reason))
            continue
        values = {name: cell for name, cell in zip(header, cells, strict=False) if cell}
        try:
            rows.append(row_type.model_validate({**values, "location": location}))
        except ValidationError as error:
            problems += location.describe_validation_error(error)
    if issubclass(row_type, EntryRow):
        problems += find_duplicates(rows, "id")
    raise_problems(problems)
    if not rows:
        raise Location(path).create_error(None, "there are no rows below the header")
    unify_categories([row for row in rows if isinstance(row, CategorizedRow)])
    return rows
