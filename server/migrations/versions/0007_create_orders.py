"""Create the orders tables and the triggers that apply the rules to every writer."""

from datetime import datetime

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

VALIDATE_ORDER_CHANGE = """
CREATE FUNCTION validate_order_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.status <> OLD.status AND (OLD.status, NEW.status) NOT IN (
        ('pending_payment', 'paid'),
        ('pending_payment', 'payment_failed'),
        ('pending_payment', 'cancelled'),
        ('payment_failed', 'pending_payment'),
        ('paid', 'in_production'),
        ('paid', 'cancelled'),
        ('in_production', 'shipped'),
        ('shipped', 'delivered')
    ) THEN
        RAISE check_violation USING MESSAGE = format(
            'Order %s cannot change from %s to %s', OLD.number, OLD.status, NEW.status);
    END IF;

    IF NEW.status = 'paid' AND NOT EXISTS (
        SELECT FROM payment_attempts
        WHERE order_id = NEW.id AND status = 'succeeded'
            AND amount = NEW.total AND currency = NEW.currency
    ) THEN
        RAISE check_violation USING MESSAGE = format(
            'Order %s cannot be paid without a successful payment of its total', OLD.number);
    END IF;

    IF NEW.status = 'payment_failed' AND NEW.pending_attempt_id IS NOT NULL THEN
        RAISE check_violation USING MESSAGE = format(
            'Order %s cannot be payment_failed while its payment is unresolved', OLD.number);
    END IF;

    IF (NEW.quantity, NEW.total, NEW.currency) <> (OLD.quantity, OLD.total, OLD.currency) AND (
        OLD.status NOT IN ('pending_payment', 'payment_failed')
        OR OLD.pending_attempt_id IS NOT NULL
    ) THEN
        RAISE check_violation USING MESSAGE = format(
            'Order %s cannot change its quantity or total once payment has begun', OLD.number);
    END IF;

    NEW.updated_at = clock_timestamp();
    RETURN NEW;
END $$
"""

PUBLISH_ORDER_CHANGE = """
CREATE FUNCTION publish_order_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.status IS DISTINCT FROM OLD.status THEN
        INSERT INTO order_events (order_id, status, created_at, pending_jobs)
        VALUES (NEW.id, NEW.status, NEW.updated_at, CASE NEW.status
            WHEN 'paid' THEN ARRAY['mail', 'print_files']
            WHEN 'shipped' THEN ARRAY['mail']
            WHEN 'cancelled' THEN ARRAY['refund', 'mail']
            ELSE '{}'
        END);
    END IF;
    PERFORM pg_notify('order_changes', json_build_object(
        'buyerId', NEW.buyer_id, 'orderId', NEW.id, 'status', NEW.status)::text);
    RETURN NULL;
END $$
"""


def create_time_column(name: str) -> sa.Column[datetime]:
    return sa.Column(name, sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False)


def upgrade() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("number", sa.BigInteger(), sa.Identity(start=10001), nullable=False, unique=True),
        sa.Column("buyer_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("idempotency_key", sa.Text()),
        sa.Column("design_id", sa.Uuid(), sa.ForeignKey("designs.id"), nullable=False),
        sa.Column("design_snapshot", postgresql.JSONB(), nullable=False),
        sa.Column("sides", postgresql.JSONB(), nullable=False),
        sa.Column("preview_version", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("shipping_address", postgresql.JSONB(), nullable=False),
        sa.Column("unit_price", sa.Integer(), nullable=False),
        sa.Column("subtotal", sa.Integer(), nullable=False),
        sa.Column("shipping", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("min_delivery_days", sa.Integer(), nullable=False),
        sa.Column("max_delivery_days", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), server_default="pending_payment", nullable=False),
        sa.Column("pending_attempt_id", sa.Uuid()),
        sa.Column("payment_ref", sa.Text()),
        sa.Column("refunded_at", sa.DateTime(timezone=True)),
        sa.Column("tracking_number", sa.Text()),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        create_time_column("created_at"),
        create_time_column("updated_at"),
        sa.CheckConstraint(
            "subtotal = unit_price * quantity AND total = subtotal + shipping", name="total"
        ),
        sa.UniqueConstraint("buyer_id", "idempotency_key"),
    )
    op.create_index(None, "orders", ["buyer_id", "created_at", "id"])
    op.create_index(None, "orders", ["status", "number"])

    op.create_table(
        "order_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("order_id", sa.Uuid(), sa.ForeignKey("orders.id"), nullable=False, index=True),
        sa.Column("status", sa.Text(), nullable=False),
        create_time_column("created_at"),
        sa.Column("pending_jobs", postgresql.ARRAY(sa.Text()), nullable=False),
        create_time_column("requeue_at"),
    )
    op.create_index(
        None, "order_events", ["requeue_at"], postgresql_where=sa.text("pending_jobs <> '{}'")
    )

    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("order_id", sa.Uuid(), sa.ForeignKey("orders.id"), nullable=False),
        sa.Column("idempotency_key", sa.Text()),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("charge_reference", sa.Text()),
        create_time_column("created_at"),
        sa.Column("reconcile_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('pending', 'succeeded', 'declined', 'expired', 'reversed')", name="status"
        ),
        sa.UniqueConstraint("order_id", "idempotency_key"),
    )
    op.create_index(
        "ix_payment_attempts_single_charge",
        "payment_attempts",
        ["order_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'succeeded')"),
    )
    op.create_index(None, "payment_attempts", ["status", "created_at"])

    op.execute(VALIDATE_ORDER_CHANGE)
    op.execute(
        "CREATE TRIGGER validate_change BEFORE UPDATE ON orders "
        "FOR EACH ROW EXECUTE FUNCTION validate_order_change()"
    )
    op.execute(PUBLISH_ORDER_CHANGE)
    op.execute(
        "CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON orders "
        "FOR EACH ROW EXECUTE FUNCTION publish_order_change()"
    )


def downgrade() -> None:
    op.drop_table("payment_attempts")
    op.drop_table("order_events")
    op.drop_table("orders")
    op.execute("DROP FUNCTION validate_order_change, publish_order_change")
