"""Base models of CSV rows, and the checks that span rows."""

from collections import Counter
from collections.abc import Collection, Iterator, Sequence
from typing import Any

from pydantic import BaseModel, ConfigDict, Field

from inkloom.catalogue.importing.cells import normalize_label
from inkloom.catalogue.importing.problems import Location
from inkloom.schemas import Identifier

# The column values of one database row.
EntryValues = dict[str, Any]


class Row(BaseModel):
    """Each field other than `location` is a column. An empty cell takes the field's default."""

    model_config = ConfigDict(allow_inf_nan=False, defer_build=True)

    location: Location = Field(exclude=True)


class EntryRow(Row):
    id: Identifier
    active: bool = True


class CategorizedRow(EntryRow):
    category: str


def unify_categories(rows: Sequence[CategorizedRow]) -> None:
    """Give categories that differ only in case or punctuation their most frequent spelling."""
    spellings: dict[str, str] = {}
    for category, _ in Counter(row.category for row in rows).most_common():
        spellings.setdefault(normalize_label(category), category)
    for row in rows:
        row.category = spellings[normalize_label(row.category)]


def find_duplicates(rows: Sequence[Row], *fields: str) -> Iterator[str]:
    first_rows: dict[tuple[object, ...], Row] = {}
    for row in rows:
        values = tuple(getattr(row, field) for field in fields)
        first_row = first_rows.setdefault(values, row)
        if first_row is not row:
            reason = f"{values[-1]!r} is already in row {first_row.location.row_number}"
            yield row.location.describe_problem(fields[-1], reason)


def find_unknown_references(
    rows: Sequence[Row], field: str, targets: Collection[EntryRow]
) -> Iterator[str]:
    target_ids = {None, *(target.id for target in targets)}
    target_file_name = next(iter(targets)).location.path.name
    for row in rows:
        if (value := getattr(row, field)) not in target_ids:
            yield row.location.describe_problem(field, f"{value!r} is not in {target_file_name}")
