from pathlib import Path


class FakePaymentGateway:
    """Keeps its records under `data_directory`, so that every process sees the same charges."""

    def __init__(self, data_directory: Path) -> None:
        self._data_directory = data_directory

    async def refund(self, payment_reference: str, idempotency_key: str) -> None:
        raise NotImplementedError
