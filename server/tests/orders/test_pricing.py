import pytest
from hypothesis import given, seed, settings
from hypothesis.strategies import builds, integers, just

from inkloom.catalogue.models import ShippingZone, Style
from inkloom.orders.pricing import calculate_quote, format_price
from tests.fixtures.designs import STYLE_ID

PRICES = integers(0, 1_000_000)
ZONES = builds(
    ShippingZone,
    first_item_price=PRICES,
    additional_item_price=PRICES,
    currency=just("USD"),
    min_delivery_days=just(4),
    max_delivery_days=just(8),
)


@seed(1)
@settings(deadline=None, database=None)
@given(PRICES, ZONES)
def test_one_shirt_costs_its_price_plus_the_first_item_rate(unit_price, zone):
    assert calculate_quote(unit_price, 1, zone).total == unit_price + zone.first_item_price


@seed(1)
@settings(deadline=None, database=None)
@given(PRICES, integers(2, 20), ZONES)
def test_each_further_shirt_adds_its_price_and_the_additional_rate(unit_price, quantity, zone):
    smaller = calculate_quote(unit_price, quantity - 1, zone)
    larger = calculate_quote(unit_price, quantity, zone)

    assert larger.subtotal - smaller.subtotal == unit_price
    assert larger.shipping - smaller.shipping == zone.additional_item_price
    assert larger.total == larger.subtotal + larger.shipping


@pytest.mark.parametrize(("currency", "expected"), [("USD", "$54.50"), ("JPY", "¥5,450")])
def test_price_uses_the_minor_unit_of_its_currency(currency, expected):
    assert format_price(5450, currency) == expected


async def post_quote(client, design, **overrides):
    body = {"designId": design["id"], "quantity": 2, "countryCode": "US"}
    return await client.post("/orders/quote", json=body | overrides)


async def test_quote_uses_the_catalogue_rates(buyer_client, public_design, change_catalogue_row):
    await change_catalogue_row(Style, STYLE_ID, base_price=2100)
    await change_catalogue_row(
        ShippingZone, "united-states", first_item_price=400, additional_item_price=75
    )

    quote = (await post_quote(buyer_client, public_design)).json()

    assert (quote["subtotal"], quote["shipping"], quote["total"]) == (4200, 475, 4675)


@pytest.mark.parametrize("country_code", ["KP", "ZZ"])
async def test_unsupported_country_is_refused(buyer_client, public_design, country_code):
    response = await post_quote(buyer_client, public_design, countryCode=country_code)

    assert response.status_code == 422
    assert response.json()["message"] == "Shipping not available to this country"


@pytest.mark.parametrize("change", [{"active": False}, {"currency": "EUR"}])
async def test_unusable_zone_is_refused(buyer_client, public_design, change_catalogue_row, change):
    await change_catalogue_row(ShippingZone, "united-states", **change)

    assert (await post_quote(buyer_client, public_design)).json()["code"] == "shipping_unavailable"


async def test_checkout_marks_which_countries_have_shipping(buyer_client, public_design):
    checkout = (await buyer_client.get(f"/designs/{public_design['id']}/checkout")).json()

    assert sum(country["shippingAvailable"] for country in checkout["countries"]) >= 200
    assert {"code": "AQ", "name": "Antarctica", "shippingAvailable": False} in checkout["countries"]
