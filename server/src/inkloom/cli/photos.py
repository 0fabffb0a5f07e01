from typer import Typer

app = Typer(help="Maintain the photo library.", no_args_is_help=True)
