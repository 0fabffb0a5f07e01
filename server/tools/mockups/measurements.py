import csv
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    BaseModel,
    BeforeValidator,
    Field,
    NonNegativeFloat,
    PositiveFloat,
    ValidationError,
    model_validator,
)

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
SleeveAngle = Annotated[float, Field(gt=0, le=90)]
Gain = Annotated[float, Field(ge=0, le=2)]


class Measurements(BaseModel, frozen=True):
    """One row of measurements.csv; docs/garments.md describes the columns."""

    style_id: str
    chest_width: PositiveFloat
    waist_width: PositiveFloat
    hem_width: PositiveFloat
    body_length: PositiveFloat
    shoulder_width: PositiveFloat
    shoulder_drop: PositiveFloat
    armhole_depth: PositiveFloat
    neck_width: PositiveFloat
    front_neck_drop: PositiveFloat
    back_neck_drop: PositiveFloat
    collar_width: PositiveFloat
    neckline: Literal["crew", "v"]
    sleeve_type: Literal["set_in", "raglan", "none"]
    sleeve_length: PositiveFloat
    sleeve_opening: PositiveFloat
    sleeve_start_angle: SleeveAngle
    sleeve_end_angle: SleeveAngle
    cuff_length: NonNegativeFloat
    waistband_length: NonNegativeFloat
    hem_drop: NonNegativeFloat
    thickness: float = Field(ge=0.5, le=2)
    fold_gain: Gain
    wrinkle_gain: Gain
    has_hood: bool
    has_drawcords: bool
    has_pouch_pocket: bool
    trim_parts: Annotated[frozenset[TrimPart], BeforeValidator(lambda cell: cell.split())]
    fold_seed: str

    @model_validator(mode="after")
    def validate_proportions(self) -> Self:
        for smaller_name, larger_name in ORDERED_MEASUREMENTS:
            smaller, larger = getattr(self, smaller_name), getattr(self, larger_name)
            if smaller >= larger:
                raise ValueError(
                    f"{smaller_name} must be less than {larger_name}, got {smaller} and {larger}"
                )
        return self

    @property
    def has_gathered_cuffs(self) -> bool:
        return self.cuff_length > MIN_GATHERED_CUFF_LENGTH


def read_measurements(path: Path) -> dict[str, Measurements]:
    """Return the rows of the CSV file at `path` by style id."""
    measurements = {}
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file)
        for row in reader:
            try:
                style = Measurements.model_validate(row)
            except ValidationError as error:
                raise ValueError(f"{path.name}, row {reader.line_num}: {error}") from None
            measurements[style.style_id] = style
    return measurements
