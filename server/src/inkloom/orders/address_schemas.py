from typing import Annotated, Literal

from pydantic import AfterValidator, Field, StringConstraints

from inkloom.schemas import SINGLE_LINE_TEXT, RequestModel, ResponseModel

CountryCode = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True), SINGLE_LINE_TEXT
]
RequiredLine = Annotated[str, StringConstraints(min_length=1, max_length=100), SINGLE_LINE_TEXT]
OptionalLine = Annotated[
    Annotated[str, StringConstraints(max_length=100)] | None,
    SINGLE_LINE_TEXT,
    AfterValidator(lambda line: line or None),
]
FieldLabel = Literal[
    "area",
    "city",
    "county",
    "department",
    "district",
    "do_si",
    "eircode",
    "emirate",
    "island",
    "oblast",
    "parish",
    "pin",
    "post_town",
    "postal",
    "prefecture",
    "province",
    "state",
    "suburb",
    "zip",
]


class ShippingAddress(RequestModel):
    """The country's `AddressRules` say whether city, region and postcode are required."""

    name: RequiredLine
    line1: RequiredLine
    line2: OptionalLine = None
    city: OptionalLine = None
    region: OptionalLine = None
    postcode: OptionalLine = None
    country_code: CountryCode


class FieldRule(ResponseModel):
    label: FieldLabel
    required: bool


class RegionRule(FieldRule):
    choices: list[str]


class PostcodeRule(FieldRule):
    example: str | None
    numeric: bool = Field(description="Digits suffice; the server adds the separators.")


class AddressRules(ResponseModel):
    """A rule is null where the country's addresses have no such field."""

    city: FieldRule
    region: RegionRule | None
    postcode: PostcodeRule | None


class Country(ResponseModel):
    code: str
    name: str
    shipping_available: bool
