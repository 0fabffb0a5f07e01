"""Charges an order once. Every write to an attempt happens under its order's row lock."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.errors import ConflictError, PaymentRequiredError, ServiceUnavailableError
from inkloom.orders.models import Order, OrderStatus
from inkloom.orders.queries import get_buyer_order, get_payable_style
from inkloom.orders.service import validate_size
from inkloom.orders.tasks import process_order_events
from inkloom.payments.gateway import Card, Charge
from inkloom.payments.models import PaymentAttempt
from inkloom.payments.schemas import PaymentInput
from inkloom.resources import Resources
from inkloom.settings import Settings
from inkloom.task_queue import enqueue_task

logger = logging.getLogger(__name__)


async def record_outcome(
    session: AsyncSession, attempt: PaymentAttempt, charge: Charge | None
) -> None:
    """Resolve a pending attempt with `charge`, or expire it with None. A repeat has no effect."""
    order = await session.get_one(
        Order, attempt.order_id, with_for_update=True, populate_existing=True
    )
    attempt = await session.get_one(PaymentAttempt, attempt.id, populate_existing=True)
    status = charge.status if charge else "expired"
    if attempt.status != "pending" or status == "processing":
        return
    attempt.status = status
    attempt.charge_reference = charge.reference if charge else None
    # The trigger on orders reads the attempt, so the attempt is written first.
    await session.flush()

    order.pending_attempt_id = None
    is_charged = status == "succeeded"
    if order.status == OrderStatus.PENDING_PAYMENT:
        order.status = OrderStatus.PAID if is_charged else OrderStatus.PAYMENT_FAILED
    if is_charged:
        order.payment_ref = attempt.charge_reference
        enqueue_task(session, process_order_events, str(order.id))


async def find_existing_attempt(
    session: AsyncSession, order: Order, idempotency_key: str | None
) -> PaymentAttempt | None:
    """Find the pending or successful attempt, or else the one that this request repeats."""
    query = select(PaymentAttempt).filter_by(order_id=order.id)
    attempt = await session.scalar(query.where(PaymentAttempt.status.in_(("pending", "succeeded"))))
    if attempt is None and idempotency_key:
        attempt = await session.scalar(query.filter_by(idempotency_key=idempotency_key))
    return attempt


async def create_attempt(
    session: AsyncSession,
    settings: Settings,
    order: Order,
    expected_total: int,
    idempotency_key: str | None,
) -> PaymentAttempt:
    validate_size(await get_payable_style(session, order), order.size)
    if expected_total != order.total:
        raise ConflictError("total_changed", "The total has changed. Check it before you pay.")
    attempt = PaymentAttempt(
        id=uuid4(),
        order_id=order.id,
        idempotency_key=idempotency_key,
        amount=order.total,
        currency=order.currency,
        status="pending",
        reconcile_at=datetime.now(UTC) + timedelta(seconds=settings.payment_timeout_seconds),
    )
    session.add(attempt)
    order.status = OrderStatus.PENDING_PAYMENT
    order.pending_attempt_id = attempt.id
    order.hidden = False
    return attempt


async def pay_order(
    session: AsyncSession,
    resources: Resources,
    buyer_id: UUID,
    order_id: UUID,
    request: PaymentInput,
    idempotency_key: str | None,
) -> None:
    """Commit each step. Raise on a decline; if the outcome is unknown, leave the order pending."""
    gateway = resources.payment_gateway
    if gateway is None:
        raise ServiceUnavailableError("payments_unavailable", "Payments are not available")
    order = await get_buyer_order(session, buyer_id, order_id, lock=True)
    if order.status == OrderStatus.CANCELLED:
        raise ConflictError("order_cancelled", "This order has been cancelled.")
    existing_attempt = await find_existing_attempt(session, order, idempotency_key)
    attempt = existing_attempt or await create_attempt(
        session, resources.settings, order, request.expected_total, idempotency_key
    )
    await session.commit()

    if attempt.status == "pending":
        try:
            async with asyncio.timeout(resources.settings.payment_timeout_seconds):
                if existing_attempt:
                    charge = await gateway.get_charge(str(attempt.id))
                else:
                    charge = await gateway.charge_card(
                        Card(**dict(request.card)),
                        attempt.amount,
                        attempt.currency,
                        str(attempt.id),
                    )
        except Exception as error:
            # Only the type is logged, because an adapter's message can quote the card.
            logger.warning("Attempt %s is unresolved after %s", attempt.id, type(error).__name__)
            return
        if charge:
            await record_outcome(session, attempt, charge)
            await session.commit()

    if attempt.status not in ("pending", "succeeded"):
        raise PaymentRequiredError("card_declined", "Your card was declined")
