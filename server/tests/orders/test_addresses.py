import re

import pytest

from inkloom.errors import InvalidInputError
from inkloom.orders.address_schemas import ShippingAddress
from inkloom.orders.addresses import (
    find_region,
    format_address_label,
    normalize_address,
    normalize_postcode,
)
from inkloom.orders.countries import get_address_rules, get_country_names, get_country_record


def normalize_fields(country_code, **fields):
    defaults = {"name": "Ana Silva", "line1": "12 Mill Lane", "city": "Rivertown"}
    return normalize_address(ShippingAddress(country_code=country_code, **defaults | fields))


def get_field_errors(country_code, **fields):
    with pytest.raises(InvalidInputError) as caught:
        normalize_fields(country_code, **fields)
    return caught.value.body.field_errors


def test_hong_kong_needs_no_postcode():
    assert normalize_fields("HK", region="Kowloon").postcode is None


def test_united_states_needs_a_postcode():
    assert list(get_field_errors("US", region="OR", postcode=" ")) == ["shippingAddress.postcode"]


@pytest.mark.parametrize(
    ("country_code", "region", "typed", "expected"),
    [
        ("GB", None, "ng348tu", "NG34 8TU"),
        ("GB", None, " sw1a\u00a0 1aa ", "SW1A 1AA"),
        ("US", "MA", "02134", "02134"),
        ("US", "MA", "021341234", "02134-1234"),
        ("CA", "QC", "h3z-2y7", "H3Z 2Y7"),
        ("NL", None, "1234ab", "1234 AB"),
        ("PL", None, "00950", "00-950"),
        ("CH", None, "CH-8001", "8001"),
        ("LU", None, "L-4750", "4750"),
        ("LV", None, "1073", "LV-1073"),
        ("JP", "Tokyo", "〒１５４－００２３", "154-0023"),
        ("EG", None, "١١٥١١", "11511"),
    ],
)
def test_postcode_is_written_in_the_standard_form(country_code, region, typed, expected):
    assert normalize_fields(country_code, region=region, postcode=typed).postcode == expected


def test_every_example_postcode_is_accepted_without_its_separators():
    rejected = [
        (country_code, example)
        for country_code in get_country_names()
        for example in get_country_record(country_code).get("zipex", "").split(",")
        if example
        and re.fullmatch(get_country_record(country_code)["zip"], example)
        and not normalize_postcode(get_country_record(country_code), re.sub("[ -]", "", example))
    ]

    assert rejected == []


def test_malformed_postcode_error_shows_an_example():
    errors = get_field_errors("US", region="MA", postcode="2134")

    assert errors == {"shippingAddress.postcode": "It should look like 95014."}


def test_postcode_of_another_region_is_rejected():
    errors = get_field_errors("US", region="OR", postcode="02134")

    assert errors == {"shippingAddress.postcode": "This code isn't in Oregon."}


@pytest.mark.parametrize(
    ("country_code", "postcode", "typed", "expected"),
    [
        ("US", "97205", "oregon", "Oregon"),
        ("US", "10001", "n.y.", "NY"),
        ("CA", "H3Z 2Y7", "Québec", "Quebec"),
        ("BR", "01310-100", "sao paulo", "São Paulo"),
        ("JP", "154-0023", "東京都", "東京都"),
        ("IN", "400001", "MH", "Maharashtra"),
    ],
)
def test_region_is_matched_by_name_or_code(country_code, postcode, typed, expected):
    assert normalize_fields(country_code, region=typed, postcode=postcode).region == expected


def test_every_offered_region_is_accepted():
    rejected = [
        (country_code, name)
        for country_code in get_country_names()
        if (rule := get_address_rules(country_code).region)
        for name in rule.choices
        if find_region(country_code, name) is None
    ]

    assert rejected == []


def test_unknown_required_region_is_rejected():
    assert list(get_field_errors("US", region="Orgon", postcode="97205")) == [
        "shippingAddress.region"
    ]


def test_unlisted_optional_region_is_kept():
    assert normalize_fields("IE", region="Dublin").region == "Dublin"


def test_field_that_the_country_lacks_is_dropped():
    assert normalize_fields("DE", region="Oregon", postcode="10115").region is None


def test_pasted_line_break_becomes_a_space():
    assert normalize_fields("IE", line1="12 Mill Lane\r\nFlat 2 ").line1 == "12 Mill Lane Flat 2"


def test_label_follows_the_destination_format():
    label = format_address_label(normalize_fields("de", city="Berlin", postcode="10115"))

    assert label.splitlines() == ["Ana Silva", "12 Mill Lane", "10115 BERLIN", "GERMANY"]


def test_label_keeps_a_city_that_the_format_omits():
    address = normalize_fields("JP", city="Setagaya", region="Tokyo", postcode="1540023")

    assert "Setagaya" in format_address_label(address)


async def test_address_rules_describe_the_fields(guest_client):
    rules = (await guest_client.get("/countries/us/address-rules")).json()

    assert rules["postcode"] == {
        "label": "zip",
        "required": True,
        "example": "95014",
        "numeric": True,
    }
    assert "Oregon" in rules["region"]["choices"]


async def test_address_rules_of_an_unknown_country_are_not_found(guest_client):
    assert (await guest_client.get("/countries/ZZ/address-rules")).status_code == 404
