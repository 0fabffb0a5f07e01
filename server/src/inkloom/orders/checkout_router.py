"""What the buyer reads before an order is placed or changed."""

from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.dependencies import CurrentUser
from inkloom.catalogue.models import Style
from inkloom.dependencies import AppResources, DatabaseSession
from inkloom.designs.queries import get_visible_design
from inkloom.designs.serializers import get_preview_url
from inkloom.errors import NotFoundError
from inkloom.orders import countries, pricing
from inkloom.orders.address_schemas import AddressRules, CountryCode
from inkloom.orders.models import Order
from inkloom.orders.queries import get_buyer_order, get_payable_style
from inkloom.orders.schemas import Checkout, DesignPreview, Quote, QuoteInput
from inkloom.orders.serializers import serialize_order_preview, serialize_preview
from inkloom.orders.service import create_snapshot
from inkloom.settings import Settings

router = APIRouter()


async def load_checkout_item(
    session: AsyncSession,
    settings: Settings,
    buyer_id: UUID,
    design_id: UUID,
    order_id: UUID | None,
) -> tuple[DesignPreview, Style]:
    """Return the snapshot of the order `order_id`, or without it the current design."""
    if order_id:
        order = await get_buyer_order(session, buyer_id, order_id)
        return serialize_order_preview(settings, order), await get_payable_style(session, order)
    design = await get_visible_design(session, buyer_id, design_id)
    snapshot, style = await create_snapshot(session, design)
    return serialize_preview(snapshot, partial(get_preview_url, settings, design)), style


@router.get("/designs/{design_id}/checkout")
async def get_checkout(
    design_id: UUID,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    order_id: Annotated[UUID | None, Query(alias="orderId")] = None,
) -> Checkout:
    """Start a checkout, or with `orderId` resume that of an unpaid order."""
    design, style = await load_checkout_item(
        session, resources.settings, user.id, design_id, order_id
    )
    last_address = await session.scalar(
        select(Order.shipping_address)
        .filter_by(buyer_id=user.id)
        .order_by(Order.created_at.desc())
        .limit(1)
    )
    return Checkout(
        design=design,
        size_chart=style.size_chart,
        unit_price=style.base_price,
        currency=style.currency,
        countries=await pricing.list_countries(session, style.currency),
        last_address=last_address,
        payments_available=resources.payment_gateway is not None,
    )


@router.post("/orders/quote")
async def get_quote(
    request: QuoteInput, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> Quote:
    _, style = await load_checkout_item(
        session, resources.settings, user.id, request.design_id, request.order_id
    )
    return await pricing.get_quote(session, style, request.quantity, request.country_code)


@router.get("/countries/{country_code}/address-rules")
async def get_address_rules(country_code: Annotated[CountryCode, Path()]) -> AddressRules:
    if country_code not in countries.get_country_names():
        raise NotFoundError("country_not_found", "Choose a country from the list.")
    return countries.get_address_rules(country_code)
