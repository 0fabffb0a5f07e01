from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.designs.stored_side import STORED_SIDES, serialize_side
from inkloom.media.signing import sign_url
from inkloom.orders.countries import get_country_names
from inkloom.orders.models import Order
from inkloom.orders.queries import get_buyer_order
from inkloom.orders.schemas import (
    DesignPreview,
    DesignSnapshot,
    OrderDetail,
    OrderSummary,
    StoredSnapshot,
)
from inkloom.settings import Settings


def serialize_preview(snapshot: StoredSnapshot, get_url: Callable[[str], str]) -> DesignPreview:
    return DesignPreview(
        **dict(snapshot),
        preview_front_url=get_url("front"),
        preview_back_url=get_url("back"),
        thumb_url=get_url(f"{snapshot.printed_sides[0]}-thumb"),
    )


def serialize_order_preview(settings: Settings, order: Order) -> DesignPreview:
    return serialize_preview(
        StoredSnapshot.model_validate(order.design_snapshot),
        lambda name: sign_url(settings, f"/orders/{order.id}/previews/{name}.webp"),
    )


def serialize_summary(settings: Settings, order: Order) -> OrderSummary:
    fields: dict[str, Any] = {
        "design_snapshot": serialize_order_preview(settings, order),
        "country_name": get_country_names()[order.shipping_address["countryCode"]],
    }
    columns = {name: getattr(order, name) for name in OrderSummary.model_fields.keys() - fields}
    return OrderSummary(**columns, **fields)


async def load_detail(
    session: AsyncSession, settings: Settings, buyer_id: UUID, order_id: UUID
) -> OrderDetail:
    order = await get_buyer_order(session, buyer_id, order_id, with_details=True)
    summary = serialize_summary(settings, order)
    snapshot = DesignSnapshot(**dict(summary.design_snapshot), front=None, back=None)
    if snapshot.owner_id == buyer_id:
        sides = STORED_SIDES.validate_python(order.sides)
        snapshot.front = serialize_side(settings, sides["front"])
        snapshot.back = serialize_side(settings, sides["back"])
    return OrderDetail(**dict(summary, design_snapshot=snapshot), timeline=order.timeline)
