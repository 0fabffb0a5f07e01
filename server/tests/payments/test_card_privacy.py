import logging

from dev.payment_gateway import ACCEPTED_CARD, DECLINED_CARD
from inkloom.database import Base
from tests.fixtures.orders import post_payment


async def test_database_holds_no_card_number(resources, buyer_client, declined_order):
    order = (await post_payment(buyer_client, declined_order)).json()

    async with resources.engine.connect() as connection:
        dump = str(
            [
                (await connection.execute(table.select())).mappings().all()
                for table in Base.metadata.tables.values()
            ]
        )

    assert order["paymentRef"] in dump
    assert ACCEPTED_CARD not in dump
    assert DECLINED_CARD not in dump


async def test_log_omits_a_gateway_error_that_quotes_the_card(
    gateway, monkeypatch, caplog, buyer_client, unpaid_order
):
    async def raise_error_with_card(card, *arguments):
        raise RuntimeError(f"Rejected {card.number}")

    monkeypatch.setattr(gateway, "charge_card", raise_error_with_card)
    caplog.set_level(logging.DEBUG)

    await post_payment(buyer_client, unpaid_order)

    assert "RuntimeError" in caplog.text
    assert ACCEPTED_CARD not in caplog.text


async def test_error_bodies_omit_the_card_number(buyer_client, unpaid_order):
    responses = [
        await post_payment(buyer_client, unpaid_order, DECLINED_CARD),
        await post_payment(buyer_client, unpaid_order, f"{DECLINED_CARD}x"),
        await post_payment(buyer_client, unpaid_order, int(DECLINED_CARD)),
        await post_payment(buyer_client, unpaid_order, DECLINED_CARD, expiryYear=2020),
        await post_payment(buyer_client, unpaid_order, DECLINED_CARD, cvc=DECLINED_CARD),
    ]

    assert [response.status_code for response in responses] == [402, 422, 422, 422, 422]
    assert not any(DECLINED_CARD in response.text for response in responses)
