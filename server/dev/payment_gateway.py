"""A card processor for development and tests. Any number that is not listed here is declined."""

import asyncio
import sqlite3
from contextlib import closing
from pathlib import Path
from secrets import token_hex
from typing import Any

from inkloom.payments.gateway import Card, Charge

ACCEPTED_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
# Charges, then raises a timeout.
TIMEOUT_CARD = "4000000000000119"
# Charges, then never answers.
UNRESPONSIVE_CARD = "4000000000000259"
# Fails before the processor receives the request.
UNREACHABLE_CARD = "4000000000000127"

CHARGED_CARDS = (ACCEPTED_CARD, TIMEOUT_CARD, UNRESPONSIVE_CARD)
LOCK_TIMEOUT_SECONDS = 30
SCHEMA = """
PRAGMA synchronous = OFF;
CREATE TABLE IF NOT EXISTS charges (idempotency_key PRIMARY KEY, reference, status, amount);
CREATE TABLE IF NOT EXISTS refunds (idempotency_key PRIMARY KEY, reference);
"""


class FakePaymentGateway:
    """Keeps its records under `data_directory`, so that every process sees the same charges."""

    def __init__(self, data_directory: Path) -> None:
        self.database_path = data_directory / "payments.sqlite"

    async def charge_card(
        self, card: Card, amount: int, currency: str, idempotency_key: str
    ) -> Charge:
        if card.number == UNREACHABLE_CARD:
            raise ConnectionRefusedError
        await self._execute_statement(
            "INSERT OR IGNORE INTO charges VALUES (?, ?, ?, ?)",
            idempotency_key,
            f"fake_{token_hex(8)}",
            "succeeded" if card.number in CHARGED_CARDS else "declined",
            amount,
        )
        if card.number == UNRESPONSIVE_CARD:
            await asyncio.Event().wait()
        if card.number == TIMEOUT_CARD:
            raise TimeoutError
        charge = await self.get_charge(idempotency_key)
        assert charge is not None
        return charge

    async def get_charge(self, idempotency_key: str) -> Charge | None:
        rows = await self._execute_statement(
            "SELECT status, reference FROM charges WHERE idempotency_key = ?", idempotency_key
        )
        return Charge(*rows[0]) if rows else None

    async def refund_charge(self, reference: str, idempotency_key: str) -> None:
        await self._execute_statement(
            "INSERT OR IGNORE INTO refunds VALUES (?, ?)", idempotency_key, reference
        )

    async def list_charged_amounts(self) -> list[int]:
        rows = await self._execute_statement(
            "SELECT amount FROM charges WHERE status = 'succeeded'"
        )
        return [amount for (amount,) in rows]

    async def list_refunded_amounts(self) -> list[int]:
        rows = await self._execute_statement(
            "SELECT amount FROM refunds LEFT JOIN charges USING (reference)"
        )
        return [amount for (amount,) in rows]

    async def _execute_statement(self, statement: str, *parameters: str | int) -> list[Any]:
        def execute_in_transaction() -> list[Any]:
            connection = sqlite3.connect(self.database_path, timeout=LOCK_TIMEOUT_SECONDS)
            with closing(connection), connection:
                connection.executescript(SCHEMA)
                return connection.execute(statement, parameters).fetchall()

        return await asyncio.to_thread(execute_in_transaction)
