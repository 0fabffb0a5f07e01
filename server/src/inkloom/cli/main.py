from typer import Typer

from inkloom.cli import catalogue, moderation, orders, photos

app = Typer(help="Operator commands for Inkloom.", no_args_is_help=True, add_completion=False)
app.add_typer(catalogue.app, name="catalogue")
app.add_typer(photos.app, name="photos")
app.add_typer(orders.app, name="orders")
app.add_typer(moderation.app, name="moderation")
