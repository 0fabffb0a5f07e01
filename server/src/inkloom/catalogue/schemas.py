from typing import Literal

from pydantic import Field

from inkloom.designs.side_schemas import Side
from inkloom.rendering.scene import EffectKind, Rectangle
from inkloom.schemas import ResponseModel

Gender = Literal["men", "women", "kids"]


class Brand(ResponseModel):
    id: str
    name: str
    description: str
    active: bool


class PrintArea(ResponseModel):
    front: Rectangle
    back: Rectangle


class SizeMeasurement(ResponseModel):
    size: str
    chest_cm: float = Field(description="Width across the chest, laid flat.")
    length_cm: float


class Style(ResponseModel):
    id: str
    brand_id: str
    name: str
    description: str
    gender: Gender
    sizes: list[str]
    size_chart: list[SizeMeasurement]
    base_price: int = Field(description="Minor units.")
    currency: str
    print_area: PrintArea
    pixels_per_cm: float
    active: bool


class StyleColor(ResponseModel):
    id: str
    style_id: str
    name: str
    hex: str
    trim_hex: str | None
    heather: bool
    front_mockup_url: str
    back_mockup_url: str
    front_thumb_url: str
    back_thumb_url: str
    active: bool


class PhotoCredit(ResponseModel):
    title: str
    author: str
    license: str
    source: str


class StockPhoto(PhotoCredit):
    id: str
    url: str = Field(description="The editor-size copy.")
    thumb_url: str
    width: int = Field(description="Width of the original, which the print file uses.")
    height: int
    category: str
    tags: list[str]


class Font(ResponseModel):
    id: str
    family: str
    designer: str
    category: str
    license: str
    file_url: str
    active: bool


class FallbackFont(ResponseModel):
    id: str
    family: str
    designer: str
    scripts: list[str] = Field(description="Unicode script names, or 'Emoji'.")
    license: str
    file_url: str
    active: bool


class Effect(ResponseModel):
    id: str
    name: str
    category: str
    kind: EffectKind
    shader_id: str | None
    params: list[float]
    thumb_url: str
    active: bool


class Filter(ResponseModel):
    id: str
    name: str
    matrix: list[float]
    active: bool


class Shader(ResponseModel):
    id: str
    source: str
    sample_size: int | None = Field(description="Long side of the image copy that it samples.")


class Template(ResponseModel):
    id: str
    title: str
    category: str
    style_id: str
    color_id: str
    front: Side
    back: Side
    thumb_url: str


class Catalogue(ResponseModel):
    """Entries with `active` false are not offered, but existing designs still refer to them."""

    brands: list[Brand]
    styles: list[Style]
    style_colors: list[StyleColor]
    stock_photos: list[StockPhoto]
    fonts: list[Font]
    fallback_fonts: list[FallbackFont]
    effects: list[Effect]
    filters: list[Filter]
    shaders: list[Shader]
    templates: list[Template]
