from typer import Typer

app = Typer(help="Maintain the catalogue.", no_args_is_help=True)
