from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.importing.rows import EntryValues
from inkloom.catalogue.models import CatalogueEntry


@dataclass
class TableChanges:
    table_name: str
    added_count: int = 0
    updated_count: int = 0
    deactivated_count: int = 0
    unchanged_count: int = 0


async def synchronize_entries(
    session: AsyncSession,
    model: type[CatalogueEntry],
    rows: Sequence[EntryValues],
    scope: ColumnElement[bool] | None = None,
) -> TableChanges:
    """Store `rows` in their order, and deactivate the other entries that match `scope`."""
    changes = TableChanges(model.__tablename__)
    entries = {entry.id: entry for entry in await session.scalars(select(model))}
    scope_ids = await session.scalars(
        select(model.id).where(model.active, true() if scope is None else scope)
    )
    values_by_id: dict[str, EntryValues] = {entry_id: {"active": False} for entry_id in scope_ids}
    values_by_id |= {row["id"]: {"position": index, **row} for index, row in enumerate(rows)}

    for entry_id, values in values_by_id.items():
        entry = entries.get(entry_id)
        if entry is None:
            session.add(model(**values))
            changes.added_count += 1
            continue
        changed_names = {name for name, value in values.items() if getattr(entry, name) != value}
        for name in changed_names:
            setattr(entry, name, values[name])
        if "active" in changed_names and not entry.active:
            changes.deactivated_count += 1
        elif changed_names - {"position"}:
            changes.updated_count += 1
        else:
            changes.unchanged_count += 1
    await session.flush()
    return changes
