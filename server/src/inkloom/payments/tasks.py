"""Resolves the attempts whose request ended without an answer from the gateway."""

import asyncio
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, update

from inkloom.orders.backoff import get_next_retry_time
from inkloom.payments.models import LATE_CHARGE_WINDOW, PaymentAttempt
from inkloom.payments.refunds import refund_charge
from inkloom.payments.service import record_outcome
from inkloom.resources import Resources
from inkloom.task_queue import enqueue_task, register_task


@register_task()
async def reconcile_attempt(resources: Resources, attempt_id: str) -> None:
    settings = resources.settings
    async with resources.begin_transaction() as session:
        attempt = await session.get_one(PaymentAttempt, UUID(attempt_id))
    if resources.payment_gateway is None or attempt.status not in ("pending", "expired"):
        return
    age_seconds = (datetime.now(UTC) - attempt.created_at).total_seconds()
    is_expired = age_seconds > settings.payment_timeout_seconds + settings.payment_expiry_seconds
    async with asyncio.timeout(settings.payment_timeout_seconds):
        charge = await resources.payment_gateway.get_charge(attempt_id)

    async with resources.begin_transaction() as session:
        if attempt.status == "expired" and charge and charge.status == "succeeded":
            # The buyer was told that this attempt failed and may have paid again.
            await refund_charge(resources, charge.reference)
            await session.execute(
                update(PaymentAttempt)
                .filter_by(id=attempt.id)
                .values(status="reversed", charge_reference=charge.reference)
            )
        elif charge or is_expired:
            await record_outcome(session, attempt, charge)


@register_task(interval=timedelta(seconds=5))
async def requeue_unresolved_attempts(resources: Resources) -> None:
    can_be_charged_late = (PaymentAttempt.status == "expired") & (
        PaymentAttempt.created_at > func.now() - LATE_CHARGE_WINDOW
    )
    async with resources.begin_transaction() as session:
        attempt_ids = await session.scalars(
            update(PaymentAttempt)
            .where((PaymentAttempt.status == "pending") | can_be_charged_late)
            .where(PaymentAttempt.reconcile_at <= func.now())
            .values(reconcile_at=get_next_retry_time(PaymentAttempt.created_at))
            .returning(PaymentAttempt.id)
        )
        for attempt_id in attempt_ids:
            enqueue_task(session, reconcile_attempt, str(attempt_id))
