from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from inkloom.accounts.dependencies import CurrentUser
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.dependencies import AppResources, DatabaseSession, IdempotencyKey
from inkloom.designs.previews import PreviewName, get_preview_key
from inkloom.media.responses import create_file_not_found_error, create_image_response
from inkloom.media.signing import has_valid_signature
from inkloom.orders import checkout_router, service, socket_router
from inkloom.orders.models import Order
from inkloom.orders.queries import get_buyer_order
from inkloom.orders.schemas import OrderChanges, OrderDetail, OrderInput, OrderPage
from inkloom.orders.serializers import load_detail, serialize_summary
from inkloom.pagination import (
    DEFAULT_PAGE_SIZE,
    CursorParameter,
    LimitParameter,
    load_page,
)

router = APIRouter(tags=["orders"])
router.include_router(checkout_router.router)
router.include_router(socket_router.router)


@router.get("/orders")
async def list_orders(
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> OrderPage:
    query = select(Order).where(Order.buyer_id == user.id, ~Order.hidden)
    sort_key = (Order.created_at, Order.id)
    rows, next_cursor = await load_page(session, query, sort_key, cursor, limit)
    items = [serialize_summary(resources.settings, order) for (order,) in rows]
    return OrderPage(items=items, next_cursor=next_cursor)


@router.post("/orders", status_code=201)
async def create_order(
    request: OrderInput,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    idempotency_key: IdempotencyKey = None,
) -> OrderDetail:
    await enforce_rate_limit(session, resources.settings, "orders_per_user", str(user.id))
    order = await service.create_order(session, resources, user.id, request, idempotency_key)
    return await load_detail(session, resources.settings, user.id, order.id)


@router.get("/orders/{order_id}")
async def get_order(
    order_id: UUID, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> OrderDetail:
    return await load_detail(session, resources.settings, user.id, order_id)


@router.patch("/orders/{order_id}")
async def update_order(
    order_id: UUID,
    request: OrderChanges,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
) -> OrderDetail:
    """Change an unpaid order and price it again."""
    order = await get_buyer_order(session, user.id, order_id, lock=True)
    await service.update_order(session, order, request)
    return await load_detail(session, resources.settings, user.id, order_id)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(
    order_id: UUID, user: CurrentUser, session: DatabaseSession, resources: AppResources
) -> OrderDetail:
    service.cancel_order(session, await get_buyer_order(session, user.id, order_id, lock=True))
    return await load_detail(session, resources.settings, user.id, order_id)


@router.post("/orders/{order_id}/hide", status_code=204)
async def hide_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    """Remove a declined order from the buyer's list. Its status does not change."""
    service.hide_order(await get_buyer_order(session, user.id, order_id, lock=True))


@router.get("/orders/{order_id}/previews/{name}.webp", include_in_schema=False)
async def get_order_preview(
    order_id: UUID,
    name: PreviewName,
    request: Request,
    session: DatabaseSession,
    resources: AppResources,
) -> Response:
    query = select(Order.preview_version).filter_by(id=order_id)
    version = has_valid_signature(resources.settings, request) and await session.scalar(query)
    if not version:
        raise create_file_not_found_error()
    return await create_image_response(resources.storage, get_preview_key(version, name))
