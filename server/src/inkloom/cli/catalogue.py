from pathlib import Path
from typing import Annotated

import typer

from inkloom.catalogue.importing.entries import TableChanges
from inkloom.catalogue.importing.service import import_catalogue
from inkloom.cli.runner import exit_with_error, run_command

app = typer.Typer(help="Maintain the catalogue.", no_args_is_help=True)


def find_catalogue_directory() -> Path:
    """Return the `catalogue` directory in the working directory or its nearest ancestor."""
    for parent in (Path.cwd(), *Path.cwd().parents):
        if (parent / "catalogue" / "styles.csv").is_file():
            return parent / "catalogue"
    exit_with_error(f"There is no catalogue directory in or above {Path.cwd()}; pass its path.")


def print_changes(changes: TableChanges) -> None:
    typer.echo(
        f"{changes.table_name}: {changes.added_count} added, {changes.updated_count} updated, "
        f"{changes.deactivated_count} deactivated, {changes.unchanged_count} unchanged"
    )


@app.command("import")
def import_directory(
    context: typer.Context,
    directory: Annotated[
        Path | None,
        typer.Argument(exists=True, file_okay=False, help="Default: the repository's catalogue/."),
    ] = None,
) -> None:
    """Validate the catalogue's files and make the database match them."""
    source_directory = directory or find_catalogue_directory()
    tables = run_command(context, lambda resources: import_catalogue(resources, source_directory))
    for changes in tables:
        print_changes(changes)
