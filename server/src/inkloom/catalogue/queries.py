from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import Brand, CatalogueEntry, CatalogueRevision, Style, StyleColor

EntryT = TypeVar("EntryT", bound=CatalogueEntry)

AVAILABLE_COLORS = (
    select(StyleColor).join(Style).join(Brand).where(StyleColor.active, Style.active, Brand.active)
)


async def list_entries(session: AsyncSession, model: type[EntryT]) -> Sequence[EntryT]:
    """Return every row in display order, deactivated rows included."""
    return (await session.scalars(select(model).order_by(model.position, model.id))).all()


async def get_revision(session: AsyncSession) -> UUID:
    return (await session.scalars(select(CatalogueRevision.id))).one()


async def lock_catalogue(session: AsyncSession) -> None:
    """Make other writers of catalogue tables wait until the transaction ends."""
    await session.execute(select(CatalogueRevision.id).with_for_update())
