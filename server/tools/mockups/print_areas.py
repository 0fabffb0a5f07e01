"""Reads each side of each style as the catalogue import does, for review and for tests."""

from dataclasses import dataclass
from pathlib import Path

from inkloom.catalogue.importing.garments import ColorRow, compute_print_area, read_garment_tables
from inkloom.catalogue.importing.mockup_maps import read_map_metadata
from inkloom.rendering.layers import SIDE_NAMES
from inkloom.rendering.scene import Rectangle


@dataclass(frozen=True)
class StyleSide:
    style_id: str
    map_directory: Path
    pixels_per_cm: float
    print_area: Rectangle
    colors: list[ColorRow]

    def get_print_box(self, margin_cm: float = 0) -> tuple[float, float, float, float]:
        """Return the (left, top, right, bottom) of the print area in mock-up pixels."""
        area, margin = self.print_area, margin_cm * self.pixels_per_cm
        return area.x - margin, area.y - margin, area.x + area.w + margin, area.y + area.h + margin


def read_style_sides(catalogue_directory: Path) -> list[StyleSide]:
    tables = read_garment_tables(catalogue_directory)
    sides = []
    for style in tables.styles:
        colors = [color for color in tables.colors if color.style_id == style.id]
        for side_name in SIDE_NAMES:
            directory = catalogue_directory / "mockups" / f"{style.id}-{side_name}"
            metadata = read_map_metadata(directory, style)
            print_area = compute_print_area(style, side_name, metadata)
            sides.append(StyleSide(style.id, directory, metadata.pixels_per_cm, print_area, colors))
    return sides
