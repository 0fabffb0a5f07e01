import pytest
from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis.strategies import lists, sampled_from
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.fixtures.orders import execute_sql, set_statuses

NEXT_STATUSES = {
    "pending_payment": {"paid", "payment_failed", "cancelled"},
    "payment_failed": {"pending_payment"},
    "paid": {"in_production", "cancelled"},
    "in_production": {"shipped"},
    "shipped": {"delivered"},
    "delivered": set(),
    "cancelled": set(),
}
CANDIDATE_STATUSES = [*NEXT_STATUSES, "Shipped"]
SET_STATUS = text("UPDATE orders SET status = :status")


@pytest.fixture
async def charged_order(resources, unresolved_order):
    """A pending order with a successful attempt, so that only the transition rules apply."""
    await execute_sql(resources, "UPDATE payment_attempts SET status = 'succeeded'")
    await execute_sql(resources, "UPDATE orders SET pending_attempt_id = NULL")
    return unresolved_order


async def is_status_accepted(connection, status):
    savepoint = await connection.begin_nested()
    try:
        await connection.execute(SET_STATUS, {"status": status})
    except IntegrityError:
        return False
    finally:
        await savepoint.rollback()
    return True


# Each example rolls its transaction back, so the examples can share one order.
@seed(1)
@settings(
    max_examples=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(statuses=lists(sampled_from(CANDIDATE_STATUSES), max_size=15))
@example(statuses=["paid"])
@example(statuses=["paid", "in_production"])
@example(statuses=["paid", "in_production", "shipped"])
@example(statuses=["paid", "in_production", "shipped", "delivered"])
async def test_sql_updates_follow_the_transition_table(resources, charged_order, statuses):
    expected_timeline = ["pending_payment"]
    async with resources.engine.connect() as connection:
        for status in statuses:
            if status in NEXT_STATUSES[expected_timeline[-1]]:
                expected_timeline.append(status)
            if await is_status_accepted(connection, status):
                await connection.execute(SET_STATUS, {"status": status})
        timeline = await connection.scalars(text("SELECT status FROM order_events ORDER BY id"))
        accepted_statuses = {
            status for status in CANDIDATE_STATUSES if await is_status_accepted(connection, status)
        }

    assert timeline.all() == expected_timeline
    assert accepted_statuses == {expected_timeline[-1], *NEXT_STATUSES[expected_timeline[-1]]}


async def test_sql_cannot_mark_an_uncharged_order_paid(resources, unpaid_order):
    with pytest.raises(IntegrityError, match="without a successful payment"):
        await set_statuses(resources, unpaid_order, "paid")


async def test_sql_cannot_mark_an_order_paid_by_a_short_charge(resources, charged_order):
    await execute_sql(resources, "UPDATE payment_attempts SET amount = amount - 1")

    with pytest.raises(IntegrityError, match="without a successful payment"):
        await set_statuses(resources, charged_order, "paid")


async def test_sql_cannot_fail_an_unresolved_payment(resources, unresolved_order):
    with pytest.raises(IntegrityError, match="payment is unresolved"):
        await set_statuses(resources, unresolved_order, "payment_failed")


async def test_sql_cannot_reprice_an_order_during_its_payment(resources, unresolved_order):
    with pytest.raises(IntegrityError, match="once payment has begun"):
        await execute_sql(resources, "UPDATE orders SET shipping = 0, total = subtotal")
