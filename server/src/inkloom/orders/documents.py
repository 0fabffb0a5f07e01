"""The plain-text documents about an order: mail to the buyer, and the operator's job sheet."""

from jinja2 import Environment, PackageLoader, StrictUndefined

from inkloom.orders.address_schemas import ShippingAddress
from inkloom.orders.addresses import format_address_label
from inkloom.orders.models import Order
from inkloom.orders.pricing import format_price
from inkloom.orders.schemas import StoredSnapshot

ENVIRONMENT = Environment(
    loader=PackageLoader("inkloom.orders"),
    undefined=StrictUndefined,
    trim_blocks=True,
    keep_trailing_newline=True,
)


def render_document(template_name: str, order: Order, **variables: object) -> str:
    return ENVIRONMENT.get_template(f"{template_name}.txt").render(
        order=order,
        design=StoredSnapshot.model_validate(order.design_snapshot),
        address=format_address_label(ShippingAddress.model_validate(order.shipping_address)),
        format_price=lambda minor_units: format_price(minor_units, order.currency),
        **variables,
    )
