"""The interface to a card processor."""

from typing import Protocol


class PaymentGateway(Protocol):
    async def refund(self, payment_reference: str, idempotency_key: str) -> None: ...
