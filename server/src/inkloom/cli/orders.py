from typer import Typer

app = Typer(help="Fulfil orders.", no_args_is_help=True)
