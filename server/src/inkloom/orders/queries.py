from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload, undefer

from inkloom.catalogue.models import Brand, Style, StyleColor
from inkloom.designs.models import Design
from inkloom.designs.queries import create_design_not_found_error, get_visible_design
from inkloom.errors import ConflictError, NotFoundError
from inkloom.orders.models import Order
from inkloom.orders.schemas import StoredSnapshot


def select_order_details() -> Select[Order]:
    return select(Order).options(undefer(Order.sides), selectinload(Order.timeline))


async def get_buyer_order(
    session: AsyncSession,
    buyer_id: UUID,
    order_id: UUID,
    *,
    lock: bool = False,
    with_details: bool = False,
) -> Order:
    query = select_order_details() if with_details else select(Order)
    query = query.filter_by(id=order_id, buyer_id=buyer_id).execution_options(
        populate_existing=True
    )
    order = await session.scalar(query.with_for_update() if lock else query)
    if order is None:
        raise NotFoundError("order_not_found", "We can't find this order.")
    return order


async def get_available_product(
    session: AsyncSession, color_id: str
) -> tuple[Brand, Style, StyleColor]:
    result = await session.execute(
        select(Brand, Style, StyleColor)
        .select_from(StyleColor)
        .join(Style)
        .join(Brand)
        .where(StyleColor.id == color_id)
    )
    brand, style, color = result.one()
    if not (brand.active and style.active and color.active):
        raise ConflictError(
            "product_unavailable", f"The {style.name} in {color.name} is no longer sold."
        )
    return brand, style, color


async def get_payable_style(session: AsyncSession, order: Order) -> Style:
    """Return the style of an unpaid order, or raise if its design or shirt has been withdrawn."""
    snapshot = StoredSnapshot.model_validate(order.design_snapshot)
    if snapshot.owner_id != order.buyer_id:
        await get_visible_design(session, order.buyer_id, order.design_id)
    elif await session.scalar(select(Design.is_removed).filter_by(id=order.design_id)):
        raise create_design_not_found_error()
    _, style, _ = await get_available_product(session, snapshot.color_id)
    return style
