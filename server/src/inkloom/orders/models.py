"""Triggers on `orders` enforce the transitions, append the events and send the notifications."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from inkloom.accounts.models import User
from inkloom.database import Base, CreationTime, UuidPrimaryKey
from inkloom.designs.models import Design

HAS_PENDING_JOBS = text("pending_jobs <> '{}'")


class OrderStatus(StrEnum):
    PENDING_PAYMENT = auto()
    PAID = auto()
    IN_PRODUCTION = auto()
    SHIPPED = auto()
    DELIVERED = auto()
    CANCELLED = auto()
    PAYMENT_FAILED = auto()


UNPAID_STATUSES = (OrderStatus.PENDING_PAYMENT, OrderStatus.PAYMENT_FAILED)


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint(
            "subtotal = unit_price * quantity AND total = subtotal + shipping", name="total"
        ),
        UniqueConstraint("buyer_id", "idempotency_key"),
        Index(None, "buyer_id", "created_at", "id"),
        Index(None, "status", "number"),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(BigInteger, Identity(start=10001), unique=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    idempotency_key: Mapped[str | None]
    design_id: Mapped[UUID] = mapped_column(ForeignKey(Design.id))
    # A `StoredSnapshot`, with the order's own copies of the design's sides and previews.
    design_snapshot: Mapped[dict[str, Any]]
    sides: Mapped[dict[str, Any]] = mapped_column(deferred=True, deferred_raiseload=True)
    preview_version: Mapped[str]
    size: Mapped[str]
    quantity: Mapped[int]
    # A `ShippingAddress`.
    shipping_address: Mapped[dict[str, Any]]
    unit_price: Mapped[int]
    subtotal: Mapped[int]
    shipping: Mapped[int]
    total: Mapped[int]
    currency: Mapped[str]
    min_delivery_days: Mapped[int]
    max_delivery_days: Mapped[int]
    status: Mapped[str] = mapped_column(server_default=OrderStatus.PENDING_PAYMENT)
    # The payment attempt whose outcome is unknown.
    pending_attempt_id: Mapped[UUID | None]
    payment_ref: Mapped[str | None]
    refunded_at: Mapped[datetime | None]
    tracking_number: Mapped[str | None]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    timeline: Mapped[list["OrderEvent"]] = relationship(
        lazy="raise", order_by="OrderEvent.id", viewonly=True
    )

    @property
    def payment_pending(self) -> bool:
        return self.pending_attempt_id is not None

    @property
    def is_editable(self) -> bool:
        return self.status in UNPAID_STATUSES and not self.payment_pending


class OrderEvent(Base):
    """One status of an order's timeline, and the outbox of the work that follows from it."""

    __tablename__ = "order_events"
    __table_args__ = (Index(None, "requeue_at", postgresql_where=HAS_PENDING_JOBS),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), index=True)
    status: Mapped[str]
    created_at: Mapped[CreationTime]
    # Keys of `orders.tasks.JOB_FUNCTIONS`.
    pending_jobs: Mapped[list[str]] = mapped_column(ARRAY(Text))
    requeue_at: Mapped[CreationTime]
