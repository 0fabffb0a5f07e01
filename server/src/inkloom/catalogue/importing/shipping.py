from collections.abc import Iterator, Sequence
from pathlib import Path
from statistics import mode

from babel import Locale
from pydantic import field_validator

from inkloom.catalogue.importing.cells import Currency, WholeNumber
from inkloom.catalogue.importing.garments import StyleRow
from inkloom.catalogue.importing.problems import raise_problems
from inkloom.catalogue.importing.rows import EntryRow, find_unknown_references
from inkloom.catalogue.importing.tables import read_table

# Territory codes in CLDR that are not countries.
GROUP_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}


class ZoneRow(EntryRow):
    currency: Currency
    first_item_price: WholeNumber
    additional_item_price: WholeNumber
    min_delivery_days: WholeNumber
    max_delivery_days: WholeNumber


class CountryRow(EntryRow):
    zone_id: str

    @field_validator("id")
    @classmethod
    def normalize_country_code(cls, text: str) -> str:
        code = text.upper()
        if not code.isalpha() or code in GROUP_CODES or code not in Locale("en").territories:
            raise ValueError("expected an ISO 3166-1 alpha-2 country code")
        return code


def find_currency_conflicts(rows: Sequence[StyleRow | ZoneRow]) -> Iterator[str]:
    """An order adds a style's price to a zone's, so every active row needs the same currency."""
    currency = mode(row.currency for row in rows if row.active)
    for row in rows:
        if row.active and row.currency != currency:
            reason = f"expected {currency}, like the other styles and zones, got {row.currency}"
            yield row.location.describe_problem("currency", reason)


def find_reversed_delivery_ranges(zones: list[ZoneRow]) -> Iterator[str]:
    for zone in zones:
        if zone.max_delivery_days < zone.min_delivery_days:
            reason = f"expected at least {zone.min_delivery_days}, got {zone.max_delivery_days}"
            yield zone.location.describe_problem("max_delivery_days", reason)


def read_shipping_tables(
    directory: Path, styles: list[StyleRow]
) -> tuple[list[ZoneRow], list[CountryRow]]:
    zones = read_table(directory / "shipping_zones.csv", ZoneRow)
    countries = read_table(directory / "shipping_countries.csv", CountryRow)
    raise_problems(
        [
            *find_unknown_references(countries, "zone_id", zones),
            *find_reversed_delivery_ranges(zones),
            *find_currency_conflicts([*styles, *zones]),
        ]
    )
    return zones, countries
