from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from inkloom.database import Base, CreationTime, UuidPrimaryKey
from inkloom.orders.models import Order

# "expired": the gateway had no record of the attempt. "reversed": it charged an expired attempt
# later, and that charge was refunded.
AttemptStatus = Literal["pending", "succeeded", "declined", "expired", "reversed"]
# How long the gateway is still asked about an expired attempt.
LATE_CHARGE_WINDOW = timedelta(days=1)


class PaymentAttempt(Base):
    """Committed before the gateway is called. `id` is the idempotency key of the charge."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        CheckConstraint(
            "status IN ('pending', 'succeeded', 'declined', 'expired', 'reversed')", name="status"
        ),
        UniqueConstraint("order_id", "idempotency_key"),
        Index(
            "ix_payment_attempts_single_charge",
            "order_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'succeeded')"),
        ),
        Index(None, "status", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id))
    idempotency_key: Mapped[str | None]
    amount: Mapped[int]
    currency: Mapped[str]
    status: Mapped[AttemptStatus] = mapped_column(Text)
    charge_reference: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # When the gateway is next asked for the outcome, while it is unknown.
    reconcile_at: Mapped[datetime]
