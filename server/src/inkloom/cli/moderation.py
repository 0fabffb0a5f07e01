from typer import Typer

app = Typer(help="Review reports.", no_args_is_help=True)
