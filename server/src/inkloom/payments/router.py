from uuid import UUID

from fastapi import APIRouter

from inkloom.accounts.dependencies import CurrentUser
from inkloom.accounts.rate_limits import enforce_rate_limit
from inkloom.dependencies import AppResources, DatabaseSession, IdempotencyKey
from inkloom.orders.schemas import OrderDetail
from inkloom.orders.serializers import load_detail
from inkloom.payments import service
from inkloom.payments.schemas import PaymentInput

router = APIRouter(tags=["payments"])


@router.post("/orders/{order_id}/payment")
async def pay_order(
    order_id: UUID,
    request: PaymentInput,
    user: CurrentUser,
    session: DatabaseSession,
    resources: AppResources,
    idempotency_key: IdempotencyKey = None,
) -> OrderDetail:
    """Charge the order's total. A decline is 402; a slow gateway leaves `paymentPending` set."""
    await enforce_rate_limit(session, resources.settings, "payments_per_user", str(user.id))
    await service.pay_order(session, resources, user.id, order_id, request, idempotency_key)
    return await load_detail(session, resources.settings, user.id, order_id)
