"""Runs the jobs that the `orders` trigger records in `order_events.pending_jobs`."""

import logging
from datetime import timedelta
from uuid import UUID

from aiosmtplib import SMTPRecipientsRefused
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User
from inkloom.designs.previews import get_preview_prefix
from inkloom.mail import send_mail
from inkloom.media.service import set_upload_references
from inkloom.media.tasks import schedule_file_deletion
from inkloom.orders.backoff import get_next_retry_time
from inkloom.orders.documents import render_document
from inkloom.orders.models import HAS_PENDING_JOBS, Order, OrderEvent, OrderStatus
from inkloom.orders.print_files import ensure_print_files
from inkloom.payments.models import LATE_CHARGE_WINDOW, PaymentAttempt
from inkloom.payments.refunds import refund_charge
from inkloom.resources import Resources
from inkloom.task_queue import enqueue_task, register_task

logger = logging.getLogger(__name__)

MIN_PERMANENT_SMTP_CODE = 500
MAIL_SUBJECTS: dict[str, str] = {
    OrderStatus.PAID: "Your Inkloom order {number} is confirmed",
    OrderStatus.SHIPPED: "Your Inkloom order {number} has shipped",
    OrderStatus.CANCELLED: "Your Inkloom order {number} is cancelled",
}


async def send_status_mail(
    session: AsyncSession, resources: Resources, order: Order, event: OrderEvent
) -> None:
    recipient = await session.scalar(select(User.email).filter_by(id=order.buyer_id))
    if recipient is None or order.payment_ref is None:
        return
    subject = MAIL_SUBJECTS[event.status].format(number=order.number)
    body = render_document(f"mail_{event.status}", order)
    try:
        await send_mail(resources.settings, recipient, subject, body)
    except SMTPRecipientsRefused as error:
        if error.recipients[0].code < MIN_PERMANENT_SMTP_CODE:
            raise
        logger.warning("The recipient of order %s was refused permanently", order.number)


async def write_print_files(
    session: AsyncSession, resources: Resources, order: Order, event: OrderEvent
) -> None:
    if order.status != OrderStatus.CANCELLED:
        await session.refresh(order, ["sides"])
        await ensure_print_files(resources.storage, order)


async def refund_order(
    session: AsyncSession, resources: Resources, order: Order, event: OrderEvent
) -> None:
    if order.payment_ref:
        await refund_charge(resources, order.payment_ref)
        order.refunded_at = func.now()


JOB_FUNCTIONS = {"mail": send_status_mail, "print_files": write_print_files, "refund": refund_order}


async def run_job(resources: Resources, event_id: int, job_name: str) -> None:
    """The event's row lock excludes other workers, and is released if this one is killed."""
    async with resources.begin_transaction() as session:
        event = await session.scalar(
            select(OrderEvent).filter_by(id=event_id).with_for_update(skip_locked=True)
        )
        if event is None or job_name not in event.pending_jobs:
            return
        order = await session.get_one(Order, event.order_id)
        # Whether a cancelled order needs a refund is unknown until its attempt is resolved.
        if order.payment_pending:
            return
        await JOB_FUNCTIONS[job_name](session, resources, order, event)
        event.pending_jobs = [name for name in event.pending_jobs if name != job_name]


@register_task()
async def process_order_events(resources: Resources, order_id: str) -> None:
    query = select(OrderEvent).filter_by(order_id=UUID(order_id)).where(HAS_PENDING_JOBS)
    async with resources.begin_transaction() as session:
        events = (await session.scalars(query.order_by(OrderEvent.id))).all()
    for event in events:
        for job_name in event.pending_jobs:
            try:
                await run_job(resources, event.id, job_name)
            except Exception:
                logger.exception("Job %s of order %s failed and stays pending", job_name, order_id)


@register_task(interval=timedelta(seconds=5))
async def requeue_order_events(resources: Resources) -> None:
    """Queue the events from SQL updates, lost messages and failed jobs."""
    due_ids = (
        select(OrderEvent.id)
        .where(HAS_PENDING_JOBS, OrderEvent.requeue_at <= func.now())
        .with_for_update(skip_locked=True)
    )
    async with resources.begin_transaction() as session:
        order_ids = await session.scalars(
            update(OrderEvent)
            .where(OrderEvent.id.in_(due_ids))
            .values(requeue_at=get_next_retry_time(OrderEvent.created_at))
            .returning(OrderEvent.order_id)
        )
        for order_id in set(order_ids):
            enqueue_task(session, process_order_events, str(order_id))


@register_task(interval=timedelta(hours=1))
async def delete_orphaned_orders(resources: Resources) -> None:
    """Erase the uncharged orders of deleted accounts, with their addresses and artwork."""
    query = (
        select(Order)
        .join(User)
        .where(User.deleted_at.is_not(None), Order.updated_at < func.now() - LATE_CHARGE_WINDOW)
        .where(Order.payment_ref.is_(None), Order.pending_attempt_id.is_(None))
    )
    async with resources.begin_transaction() as session:
        for order in await session.scalars(query):
            await session.execute(delete(PaymentAttempt).filter_by(order_id=order.id))
            await session.execute(delete(OrderEvent).filter_by(order_id=order.id))
            await set_upload_references(session, order.id, [])
            await schedule_file_deletion(session, [get_preview_prefix(order.preview_version)])
            await session.delete(order)
