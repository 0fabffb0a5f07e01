"""Catalogue rows are deactivated and never deleted, because designs refer to them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Double, ForeignKey, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from inkloom.database import Base

COMMON_SHADER_ID = "common"
FABRIC_SHADER_ID = "fabric"
CUTOUT_SHADER_ID = "cutout"


class CatalogueRevision(Base):
    """One row, whose id a trigger replaces on each write to any other catalogue table."""

    __tablename__ = "catalogue_revision"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class CatalogueEntry(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    position: Mapped[int]
    active: Mapped[bool]


class Brand(CatalogueEntry):
    __tablename__ = "brands"

    name: Mapped[str]
    description: Mapped[str]


class Style(CatalogueEntry):
    __tablename__ = "styles"
    __table_args__ = (
        CheckConstraint("gender IN ('men', 'women', 'kids')", name="gender"),
        CheckConstraint("base_price > 0", name="base_price"),
    )

    brand_id: Mapped[str] = mapped_column(ForeignKey(Brand.id))
    name: Mapped[str]
    description: Mapped[str]
    gender: Mapped[str]
    # A list of `SizeMeasurement`.
    size_chart: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    base_price: Mapped[int]
    currency: Mapped[str]
    # A `Rectangle` for each side name.
    print_area: Mapped[dict[str, Any]]
    # The distance from the shoulder down to the print area, for each side name.
    print_top_cm: Mapped[dict[str, Any]]
    pixels_per_cm: Mapped[float]
    # A `GarmentMaps` for each side name.
    map_keys: Mapped[dict[str, Any]]

    @property
    def sizes(self) -> list[str]:
        return [measurement["size"] for measurement in self.size_chart]


class StyleColor(CatalogueEntry):
    __tablename__ = "style_colors"
    __table_args__ = (
        CheckConstraint("hex ~ '^#[0-9A-Fa-f]{6}$'", name="hex"),
        CheckConstraint("trim_hex ~ '^#[0-9A-Fa-f]{6}$'", name="trim_hex"),
    )

    style_id: Mapped[str] = mapped_column(ForeignKey(Style.id))
    name: Mapped[str]
    hex: Mapped[str]
    trim_hex: Mapped[str | None]
    heather: Mapped[bool]


class StockPhoto(CatalogueEntry):
    __tablename__ = "stock_photos"

    title: Mapped[str]
    category: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    author: Mapped[str]
    license: Mapped[str]
    source: Mapped[str]
    # The name of the directory that supplied the file.
    pack: Mapped[str]
    source_digest: Mapped[str]
    original_key: Mapped[str]
    editor_key: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]


class Font(CatalogueEntry):
    __tablename__ = "fonts"

    family: Mapped[str]
    designer: Mapped[str]
    category: Mapped[str]
    is_fallback: Mapped[bool]
    scripts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    license: Mapped[str]
    file_key: Mapped[str]


class Shader(CatalogueEntry):
    __tablename__ = "shaders"

    source: Mapped[str]
    sample_size: Mapped[int | None]


class Effect(CatalogueEntry):
    __tablename__ = "effects"
    __table_args__ = (
        CheckConstraint(
            "kind = CASE WHEN shader_id IS NULL THEN 'colorMatrix' ELSE 'shader' END", name="kind"
        ),
        CheckConstraint("kind = 'shader' OR cardinality(params) = 20", name="params"),
    )

    name: Mapped[str]
    category: Mapped[str]
    kind: Mapped[str]
    shader_id: Mapped[str | None] = mapped_column(ForeignKey(Shader.id))
    params: Mapped[list[float]] = mapped_column(ARRAY(Double))


class Filter(CatalogueEntry):
    __tablename__ = "filters"
    __table_args__ = (CheckConstraint("cardinality(matrix) = 20", name="matrix"),)

    name: Mapped[str]
    matrix: Mapped[list[float]] = mapped_column(ARRAY(Double))


class Template(CatalogueEntry):
    __tablename__ = "templates"

    title: Mapped[str]
    category: Mapped[str]
    style_id: Mapped[str] = mapped_column(ForeignKey(Style.id))
    color_id: Mapped[str] = mapped_column(ForeignKey(StyleColor.id))
    front: Mapped[dict[str, Any]]
    back: Mapped[dict[str, Any]]


class ShippingZone(CatalogueEntry):
    __tablename__ = "shipping_zones"
    __table_args__ = (
        CheckConstraint("first_item_price >= 0 AND additional_item_price >= 0", name="prices"),
    )

    currency: Mapped[str]
    first_item_price: Mapped[int]
    additional_item_price: Mapped[int]
    min_delivery_days: Mapped[int]
    max_delivery_days: Mapped[int]


class ShippingCountry(CatalogueEntry):
    """`id` is the ISO 3166-1 alpha-2 code."""

    __tablename__ = "shipping_countries"

    zone_id: Mapped[str] = mapped_column(ForeignKey(ShippingZone.id))
