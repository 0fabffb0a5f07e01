from collections.abc import Collection
from pathlib import Path
from typing import Annotated

import typer

from inkloom.cli.runner import exit_with_error
from inkloom.errors import InvalidInputError
from inkloom.rendering.layers import SIDE_NAMES
from tools.mockups.contact_sheet import render_contact_sheet
from tools.mockups.export import export_heather, export_side
from tools.mockups.measurements import read_measurements
from tools.mockups.print_areas import read_style_sides

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
CATALOGUE_DIRECTORY = REPOSITORY_DIRECTORY / "catalogue"
MAP_DIRECTORY = CATALOGUE_DIRECTORY / "mockups"
CONTACT_SHEET_PATH = REPOSITORY_DIRECTORY / "out" / "garments.png"

StyleIds = Annotated[list[str] | None, typer.Argument(help="The default is every style.")]

app = typer.Typer(help="Generate and review garment mock-up maps.", add_completion=False)


def select_style_ids(requested_ids: list[str] | None, known_ids: Collection[str]) -> list[str]:
    if unknown_ids := set(requested_ids or ()).difference(known_ids):
        exit_with_error(f"Unknown style id: {', '.join(sorted(unknown_ids))}")
    return requested_ids or list(known_ids)


@app.command("generate")
def generate_maps(style_ids: StyleIds = None) -> None:
    """Write catalogue/mockups/ from catalogue/measurements.csv."""
    measurements = read_measurements(CATALOGUE_DIRECTORY / "measurements.csv")
    for style_id in select_style_ids(style_ids, measurements):
        for side_name in SIDE_NAMES:
            typer.echo(export_side(measurements[style_id], side_name, MAP_DIRECTORY))
    if not style_ids:
        export_heather(MAP_DIRECTORY)


@app.command("review")
def write_contact_sheet(style_ids: StyleIds = None) -> None:
    """Write out/garments.png, which shows each side with its print area."""
    sides = read_style_sides(CATALOGUE_DIRECTORY)
    selected_ids = select_style_ids(style_ids, {side.style_id for side in sides})
    sheet = render_contact_sheet(
        [side for side in sides if side.style_id in selected_ids],
        (CATALOGUE_DIRECTORY / "shaders" / "fabric.sksl").read_text(),
    )
    CONTACT_SHEET_PATH.parent.mkdir(exist_ok=True)
    sheet.save(CONTACT_SHEET_PATH)
    typer.echo(CONTACT_SHEET_PATH)


if __name__ == "__main__":
    try:
        app()
    except InvalidInputError as error:
        raise SystemExit(error.body.message) from None
