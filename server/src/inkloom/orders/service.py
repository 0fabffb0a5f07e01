from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import Style
from inkloom.database import acquire_advisory_lock
from inkloom.designs.models import Design
from inkloom.designs.previews import copy_previews, reserve_preview_version
from inkloom.designs.queries import get_visible_design
from inkloom.designs.stored_side import (
    STORED_SIDES,
    list_photo_credits,
    list_printed_sides,
    list_upload_ids,
)
from inkloom.errors import ConflictError, InvalidInputError
from inkloom.media.service import set_upload_references
from inkloom.orders.address_schemas import ShippingAddress
from inkloom.orders.addresses import normalize_address
from inkloom.orders.models import Order, OrderStatus
from inkloom.orders.pricing import get_quote
from inkloom.orders.queries import get_available_product, get_payable_style
from inkloom.orders.schemas import OrderChanges, OrderInput, StoredSnapshot
from inkloom.orders.tasks import process_order_events
from inkloom.resources import Resources
from inkloom.task_queue import enqueue_task


async def create_snapshot(session: AsyncSession, design: Design) -> tuple[StoredSnapshot, Style]:
    brand, style, color = await get_available_product(session, design.color_id)
    sides = STORED_SIDES.validate_python(design.sides)
    snapshot = StoredSnapshot(
        id=design.id,
        owner_id=design.owner_id,
        title=design.title,
        style_id=style.id,
        color_id=color.id,
        brand_name=brand.name,
        style_name=style.name,
        color_name=color.name,
        printed_sides=list_printed_sides(sides),
        photo_credits=list_photo_credits(sides),
        updated_at=design.updated_at,
        color_hex=color.hex,
        print_top_cm=style.print_top_cm,
    )
    return snapshot, style


def validate_size(style: Style, size: str) -> None:
    if size not in style.sizes:
        message = f"This shirt comes in {', '.join(style.sizes)}."
        raise InvalidInputError("unknown_size", message, {"size": message})


async def apply_changes(
    session: AsyncSession, order: Order, style: Style, changes: OrderInput | OrderChanges
) -> None:
    """Validate and set the size, quantity and address, and price them at the current rates."""
    size = changes.size or order.size
    validate_size(style, size)
    address = changes.shipping_address or ShippingAddress.model_validate(order.shipping_address)
    quote = await get_quote(
        session, style, changes.quantity or order.quantity, address.country_code
    )
    order.shipping_address = normalize_address(address).model_dump()
    order.size = size
    for field_name, value in quote:
        setattr(order, field_name, value)


async def update_order(
    session: AsyncSession, order: Order, changes: OrderInput | OrderChanges
) -> None:
    if order.payment_pending:
        raise ConflictError(
            "payment_pending", "We're still confirming your payment, so this order can't change."
        )
    if not order.is_editable:
        raise ConflictError("order_not_editable", "This order can no longer be changed.")
    await apply_changes(session, order, await get_payable_style(session, order), changes)


async def find_repeated_order(
    session: AsyncSession, buyer_id: UUID, idempotency_key: str
) -> Order | None:
    """Lock the order that has `idempotency_key`, after any concurrent request with it ends."""
    await acquire_advisory_lock(session, f"order:{buyer_id}:{idempotency_key}")
    query = select(Order).filter_by(buyer_id=buyer_id, idempotency_key=idempotency_key)
    return await session.scalar(query.with_for_update())


async def create_order(
    session: AsyncSession,
    resources: Resources,
    buyer_id: UUID,
    request: OrderInput,
    idempotency_key: str | None,
) -> Order:
    """A repeated `idempotency_key` updates its unpaid order, so edits between retries are kept."""
    preview_version = await reserve_preview_version(session)
    if idempotency_key and (order := await find_repeated_order(session, buyer_id, idempotency_key)):
        if order.design_id != request.design_id:
            raise ConflictError("idempotency_key_reused", "Start this order again.")
        if order.is_editable:
            await update_order(session, order, request)
        return order

    design = await get_visible_design(session, buyer_id, request.design_id, lock=True)
    if design.updated_at != request.expected_design_updated_at:
        raise ConflictError(
            "design_changed", "This design has just been edited. Check it before you order."
        )
    snapshot, style = await create_snapshot(session, design)
    order = Order(
        id=uuid4(),
        buyer_id=buyer_id,
        idempotency_key=idempotency_key,
        design_id=design.id,
        design_snapshot=snapshot.model_dump(mode="json"),
        sides=design.sides,
        preview_version=preview_version,
    )
    await apply_changes(session, order, style, request)
    await copy_previews(resources.storage, design.preview_version, preview_version)
    upload_ids = list_upload_ids(STORED_SIDES.validate_python(design.sides))
    await set_upload_references(session, order.id, upload_ids)
    session.add(order)
    return order


def cancel_order(session: AsyncSession, order: Order) -> None:
    """`order` must be locked. Any charge, even one that succeeds later, is refunded by a task."""
    if order.status == OrderStatus.CANCELLED:
        return
    if order.status == OrderStatus.PAYMENT_FAILED:
        raise ConflictError("not_cancellable", "This order wasn't paid, so it won't be printed.")
    if order.status not in (OrderStatus.PENDING_PAYMENT, OrderStatus.PAID):
        raise ConflictError("not_cancellable", "Printing has started, so it's too late to cancel.")
    order.status = OrderStatus.CANCELLED
    enqueue_task(session, process_order_events, str(order.id))


def hide_order(order: Order) -> None:
    if order.status != OrderStatus.PAYMENT_FAILED:
        raise ConflictError("not_hideable", "Only an order whose payment failed can be hidden.")
    order.hidden = True
