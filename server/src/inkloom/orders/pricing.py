from babel.numbers import format_currency, get_currency_precision
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.catalogue.models import ShippingCountry, ShippingZone, Style
from inkloom.errors import InvalidInputError
from inkloom.orders.address_schemas import Country
from inkloom.orders.countries import LOCALE, get_country_names
from inkloom.orders.schemas import Quote


def calculate_quote(unit_price: int, quantity: int, zone: ShippingZone) -> Quote:
    subtotal = unit_price * quantity
    shipping = zone.first_item_price + zone.additional_item_price * (quantity - 1)
    return Quote(
        unit_price=unit_price,
        quantity=quantity,
        subtotal=subtotal,
        shipping=shipping,
        total=subtotal + shipping,
        currency=zone.currency,
        min_delivery_days=zone.min_delivery_days,
        max_delivery_days=zone.max_delivery_days,
    )


def select_active_zones(currency: str) -> Select[ShippingZone]:
    return (
        select(ShippingZone)
        .join(ShippingCountry)
        .where(ShippingZone.active, ShippingCountry.active, ShippingZone.currency == currency)
    )


async def get_quote(session: AsyncSession, style: Style, quantity: int, country_code: str) -> Quote:
    zone = await session.scalar(
        select_active_zones(style.currency).where(ShippingCountry.id == country_code)
    )
    if zone is None or country_code not in get_country_names():
        raise InvalidInputError("shipping_unavailable", "Shipping not available to this country")
    return calculate_quote(style.base_price, quantity, zone)


async def list_countries(session: AsyncSession, currency: str) -> list[Country]:
    query = select_active_zones(currency).with_only_columns(ShippingCountry.id)
    available_codes = set(await session.scalars(query))
    return [
        Country(code=code, name=name, shipping_available=code in available_codes)
        for code, name in get_country_names().items()
    ]


def format_price(minor_units: int, currency: str) -> str:
    amount = minor_units / 10 ** get_currency_precision(currency)
    return format_currency(amount, currency, locale=LOCALE)
