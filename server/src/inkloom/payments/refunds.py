import asyncio

from inkloom.resources import Resources


async def refund_charge(resources: Resources, charge_reference: str) -> None:
    """The idempotency key derives from `charge_reference`, so a repeated call refunds nothing."""
    if resources.payment_gateway is None:
        raise RuntimeError(f"PAYMENT_GATEWAY must be set to refund charge {charge_reference}")
    async with asyncio.timeout(resources.settings.payment_timeout_seconds):
        await resources.payment_gateway.refund_charge(
            charge_reference, f"refund-{charge_reference}"
        )
