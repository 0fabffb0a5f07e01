"""The operator's actions. An `order_reference` is an order's number or its id."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.designs.previews import get_preview_key
from inkloom.designs.stored_side import STORED_SIDES
from inkloom.errors import ConflictError, NotFoundError
from inkloom.media.storage import Storage
from inkloom.orders.documents import render_document
from inkloom.orders.models import UNPAID_STATUSES, Order, OrderStatus
from inkloom.orders.print_files import ensure_print_files
from inkloom.orders.queries import select_order_details
from inkloom.orders.tasks import process_order_events
from inkloom.task_queue import enqueue_task

MAX_NUMBER_DIGITS = 18


def match_order_reference(order_reference: str) -> ColumnElement[bool]:
    text = order_reference.strip().removeprefix("#")
    if text.isdecimal() and len(text) <= MAX_NUMBER_DIGITS:
        return Order.number == int(text)
    try:
        return Order.id == UUID(text)
    except ValueError:
        return false()


async def get_order(session: AsyncSession, order_reference: str) -> Order:
    query = select_order_details().where(match_order_reference(order_reference))
    order = await session.scalar(query)
    if order is None:
        raise NotFoundError("order_not_found", f"No order has the number or id {order_reference!r}")
    return order


async def set_order_status(
    session: AsyncSession, order: Order, status: OrderStatus, tracking_number: str | None
) -> None:
    """Issue the same UPDATE as an operator would; the trigger applies the rules."""
    statement = update(Order).filter_by(id=order.id).values(status=status)
    if tracking_number is not None:
        statement = statement.values(tracking_number=tracking_number.strip() or None)
    try:
        await session.execute(statement)
    except IntegrityError as error:
        raise ConflictError("illegal_transition", str(error.driver_exception)) from error
    enqueue_task(session, process_order_events, str(order.id))


async def build_job_files(storage: Storage, order: Order) -> dict[str, bytes]:
    """Return the job sheet, and the print file and preview of each printed side, by file name."""
    if order.status in (*UNPAID_STATUSES, OrderStatus.CANCELLED):
        raise ConflictError(
            "order_not_paid", f"Order {order.number} is {order.status} and must not be printed"
        )
    sides = STORED_SIDES.validate_python(order.sides)
    files = {"job-sheet.txt": render_document("job_sheet", order, sides=sides).encode()}
    for name, key in (await ensure_print_files(storage, order)).items():
        files[f"{name}.png"] = await storage.read_file(key)
        files[f"{name}-preview.webp"] = await storage.read_file(
            get_preview_key(order.preview_version, name)
        )
    return files
