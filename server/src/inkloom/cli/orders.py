from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from inkloom.accounts.models import User
from inkloom.cli.runner import exit_with_error, run_command, run_transaction
from inkloom.orders import fulfilment
from inkloom.orders.documents import render_document
from inkloom.orders.models import Order, OrderStatus
from inkloom.orders.pricing import format_price
from inkloom.resources import Resources

app = typer.Typer(help="Fulfil orders.", no_args_is_help=True)

ROW_FORMAT = "{:<8} {:<16}  {:<15} {:>10}  {:<7} {:<9} {}"

OrderReference = Annotated[str, typer.Argument(metavar="ORDER", help="The order's number or id.")]


@app.command("list")
def list_orders(
    context: typer.Context,
    status: Annotated[OrderStatus | None, typer.Option(help="List only this status.")] = None,
    limit: Annotated[int, typer.Option(min=1, max=100_000)] = 100,
) -> None:
    """List orders, newest first."""

    async def load_orders(session: AsyncSession) -> Sequence[Order]:
        query = select(Order).filter_by(status=status) if status else select(Order)
        return (await session.scalars(query.order_by(Order.number.desc()).limit(limit + 1))).all()

    orders = run_transaction(context, load_orders)
    typer.echo(
        ROW_FORMAT.format(
            "Number", "Placed (UTC)", "Status", "Total", "Country", "Shirts", "Design"
        )
    )
    for order in orders[:limit]:
        typer.echo(
            ROW_FORMAT.format(
                order.number,
                f"{order.created_at:%Y-%m-%d %H:%M}",
                order.status,
                format_price(order.total, order.currency),
                order.shipping_address["countryCode"],
                f"{order.quantity} x {order.size}",
                order.design_snapshot["title"],
            )
        )
    if len(orders) > limit:
        typer.echo(f"Showing the newest {limit}; raise --limit for older orders.", err=True)


@app.command("show")
def show_order(context: typer.Context, order_reference: OrderReference) -> None:
    """Show an order with its timeline and any pending jobs."""

    async def describe_order(session: AsyncSession) -> str:
        order = await fulfilment.get_order(session, order_reference)
        buyer = await session.get_one(User, order.buyer_id)
        return render_document("summary", order, buyer_email=buyer.email)

    typer.echo(run_transaction(context, describe_order), nl=False)


@app.command("set-status")
def set_status(
    context: typer.Context,
    order_reference: OrderReference,
    status: OrderStatus,
    tracking_number: Annotated[str | None, typer.Option(help="Shown to the buyer.")] = None,
) -> None:
    """Move an order to its next status. Cancelling a paid order refunds it."""

    async def update_order(session: AsyncSession) -> int:
        order = await fulfilment.get_order(session, order_reference)
        await fulfilment.set_order_status(session, order, status, tracking_number)
        return order.number

    typer.echo(f"Order {run_transaction(context, update_order)} is {status}")


@app.command("export")
def export_order(
    context: typer.Context,
    order_reference: OrderReference,
    output_directory: Annotated[Path, typer.Argument(file_okay=False, resolve_path=True)],
) -> None:
    """Write the print files, previews and job sheet to OUTPUT_DIRECTORY/<order number>/."""

    async def load_files(resources: Resources) -> tuple[int, dict[str, bytes]]:
        async with resources.begin_transaction() as session:
            order = await fulfilment.get_order(session, order_reference)
        return order.number, await fulfilment.build_job_files(resources.storage, order)

    order_number, files = run_command(context, load_files)
    order_directory = output_directory / str(order_number)
    try:
        order_directory.mkdir(parents=True, exist_ok=True)
        for file_name, content in files.items():
            (order_directory / file_name).write_bytes(content)
            typer.echo(order_directory / file_name)
    except OSError as error:
        exit_with_error(f"Cannot write to {order_directory}: {error.strerror}")
