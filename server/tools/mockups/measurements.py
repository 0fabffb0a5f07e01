from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field

from inkloom.catalogue.importing.cells import LOWER_CASE, SPACE_SEPARATED, Centimetres, Number
from inkloom.catalogue.importing.problems import raise_problems
from inkloom.catalogue.importing.rows import Row, find_duplicates
from inkloom.catalogue.importing.tables import read_table
from inkloom.schemas import Identifier

MIN_GATHERED_CUFF_LENGTH = 3.0
# In each pair, the first measurement must be less than the second.
ORDERED_MEASUREMENTS = (
    ("neck_width", "shoulder_width"),
    ("shoulder_width", "chest_width"),
    ("shoulder_drop", "armhole_depth"),
    ("back_neck_drop", "front_neck_drop"),
    ("front_neck_drop", "armhole_depth"),
    ("armhole_depth", "body_length"),
)

TrimPart = Literal["collar", "cuff", "sleeve"]
SleeveAngle = Annotated[Number, Field(gt=0, le=90)]
OptionalLength = Annotated[Number, Field(ge=0, le=15)]
Gain = Annotated[Number, Field(ge=0, le=2)]


class Measurements(Row):
    """One row of measurements.csv; docs/garments.md describes the columns."""

    style_id: Identifier
    chest_width: Centimetres
    waist_width: Centimetres
    hem_width: Centimetres
    body_length: Centimetres
    shoulder_width: Centimetres
    shoulder_drop: Centimetres
    armhole_depth: Centimetres
    neck_width: Centimetres
    front_neck_drop: Centimetres
    back_neck_drop: Centimetres
    collar_width: Centimetres
    neckline: Annotated[Literal["crew", "v"], LOWER_CASE]
    sleeve_type: Annotated[Literal["set_in", "raglan", "none"], LOWER_CASE]
    sleeve_length: Centimetres
    sleeve_opening: Centimetres
    sleeve_start_angle: SleeveAngle
    sleeve_end_angle: SleeveAngle
    cuff_length: OptionalLength
    waistband_length: OptionalLength
    hem_drop: OptionalLength
    thickness: Number = Field(ge=0.5, le=2)
    fold_gain: Gain
    wrinkle_gain: Gain
    has_hood: bool
    has_drawcords: bool
    has_pouch_pocket: bool
    trim_parts: Annotated[frozenset[TrimPart], SPACE_SEPARATED, LOWER_CASE] = frozenset()
    fold_seed: str

    @property
    def has_gathered_cuffs(self) -> bool:
        return self.cuff_length > MIN_GATHERED_CUFF_LENGTH


def find_proportion_problems(styles: list[Measurements]) -> Iterator[str]:
    for style in styles:
        for name, limit_name in ORDERED_MEASUREMENTS:
            value, limit = getattr(style, name), getattr(style, limit_name)
            if value >= limit:
                reason = f"must be less than {limit_name} ({limit:g}), got {value:g}"
                yield style.location.describe_problem(name, reason)


def read_measurements(path: Path) -> dict[str, Measurements]:
    """Return the rows of the CSV file at `path` by style id."""
    styles = read_table(path, Measurements)
    raise_problems([*find_duplicates(styles, "style_id"), *find_proportion_problems(styles)])
    return {style.style_id: style for style in styles}
