from pathlib import Path
from typing import Annotated

import typer
from rich.progress import MofNCompleteColumn, Progress

from inkloom.catalogue.importing.photo_download import DownloadRow, download_photo_pack
from inkloom.catalogue.importing.service import (
    EXTENDED_LIST_PATH,
    EXTENDED_PACK_PATH,
    import_photo_pack,
)
from inkloom.catalogue.importing.tables import read_table
from inkloom.cli.catalogue import find_catalogue_directory, print_changes
from inkloom.cli.runner import exit_with_error, run_command
from inkloom.errors import InvalidInputError

app = typer.Typer(help="Maintain the photo library.", no_args_is_help=True)


@app.command("import")
def import_pack(
    context: typer.Context,
    directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, help="Images and a manifest.csv.")
    ],
) -> None:
    """Add a pack to the library, or update the pack that has this directory's name."""
    print_changes(run_command(context, lambda resources: import_photo_pack(resources, directory)))


@app.command("download")
def download_pack(
    list_path: Annotated[
        Path | None, typer.Option("--list", help=f"Default: catalogue/{EXTENDED_LIST_PATH}.")
    ] = None,
    output_directory: Annotated[
        Path | None,
        typer.Option("--output", file_okay=False, help=f"Default: catalogue/{EXTENDED_PACK_PATH}."),
    ] = None,
) -> None:
    """Download the extended pack from its publishers. Run it again to resume."""
    list_path = list_path or find_catalogue_directory() / EXTENDED_LIST_PATH
    output_directory = output_directory or find_catalogue_directory() / EXTENDED_PACK_PATH
    try:
        rows = [row for row in read_table(list_path, DownloadRow) if row.active]
    except InvalidInputError as error:
        exit_with_error(error.body.message)
    with Progress(*Progress.get_default_columns(), MofNCompleteColumn()) as progress:
        task_id = progress.add_task("Downloading", total=len(rows))
        result = download_photo_pack(rows, output_directory, lambda: progress.advance(task_id))
    typer.echo(f"{result.photo_count} of {len(rows)} photos are in {output_directory}.")
    if result.photo_count:
        typer.echo(f"To add them to the library: inkloom photos import {output_directory}")
    if result.problems:
        exit_with_error("\n".join([*result.problems, "Run the command again to retry the rest."]))
