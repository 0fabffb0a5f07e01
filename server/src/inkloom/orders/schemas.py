from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from inkloom.catalogue.schemas import PhotoCredit, SizeMeasurement
from inkloom.designs.side_schemas import Side
from inkloom.orders.address_schemas import Country, CountryCode, ShippingAddress
from inkloom.orders.models import OrderStatus
from inkloom.rendering.layers import SideName
from inkloom.schemas import SINGLE_LINE_TEXT, Page, RequestModel, ResponseModel

MAX_QUANTITY = 20

Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY)]
Size = Annotated[str, StringConstraints(min_length=1, max_length=20), SINGLE_LINE_TEXT]


class QuoteInput(RequestModel):
    design_id: UUID
    order_id: UUID | None = Field(None, description="Prices a change to this unpaid order.")
    quantity: Quantity
    country_code: CountryCode


class Quote(ResponseModel):
    """Amounts are minor units of `currency`."""

    unit_price: int
    quantity: int
    subtotal: int
    shipping: int
    total: int
    currency: str
    min_delivery_days: int
    max_delivery_days: int


class OrderInput(RequestModel):
    design_id: UUID
    expected_design_updated_at: AwareDatetime
    size: Size
    quantity: Quantity
    shipping_address: ShippingAddress


class OrderChanges(RequestModel):
    size: Size | None = None
    quantity: Quantity | None = None
    shipping_address: ShippingAddress | None = None


class DesignDescription(ResponseModel):
    id: UUID
    owner_id: UUID
    title: str
    style_id: str
    color_id: str
    brand_name: str
    style_name: str
    color_name: str
    printed_sides: list[SideName]
    photo_credits: list[PhotoCredit]
    updated_at: datetime


class StoredSnapshot(DesignDescription):
    color_hex: str
    # From the top of the shoulder to the top of each side's print area.
    print_top_cm: dict[SideName, float]


class DesignPreview(DesignDescription):
    preview_front_url: str
    preview_back_url: str
    thumb_url: str


class DesignSnapshot(DesignPreview):
    front: Side | None = Field(description="Returned to the design's owner only.")
    back: Side | None = Field(description="Returned to the design's owner only.")


class OrderSummary(Quote):
    id: UUID
    number: int
    buyer_id: UUID
    design_id: UUID
    design_snapshot: DesignPreview
    size: str
    shipping_address: ShippingAddress
    country_name: str
    status: OrderStatus
    payment_pending: bool = Field(description="The outcome of a payment is not yet known.")
    payment_ref: str | None
    refunded_at: datetime | None
    tracking_number: str | None
    created_at: datetime
    updated_at: datetime


class OrderPage(Page[OrderSummary]):
    pass


class TimelineEvent(ResponseModel):
    status: OrderStatus
    created_at: datetime


class OrderDetail(OrderSummary):
    design_snapshot: DesignSnapshot
    timeline: list[TimelineEvent]


class Checkout(ResponseModel):
    """What the app needs to show the checkout of one design."""

    design: DesignPreview
    size_chart: list[SizeMeasurement]
    unit_price: int
    currency: str
    max_quantity: int = MAX_QUANTITY
    countries: list[Country]
    last_address: ShippingAddress | None
    payments_available: bool
