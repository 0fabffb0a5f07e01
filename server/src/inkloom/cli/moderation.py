from typing import Annotated
from uuid import UUID

import typer

from inkloom.accounts.models import User
from inkloom.cli.runner import load_settings, run_transaction
from inkloom.designs.models import Design
from inkloom.moderation import operations
from inkloom.moderation.models import Report

app = typer.Typer(help="Review reports, remove designs and suspend users.", no_args_is_help=True)


def format_report(report: Report, user: User, design: Design | None, public_url: str) -> str:
    """`repr` quotes users' text and escapes its line breaks, controls and direction overrides."""
    lines = [
        f"Report      {report.id}  {report.created_at:%Y-%m-%d %H:%M} UTC",
        f"Reason      {report.reason}",
        f"User        {user.id}  {user.display_name!r}",
    ]
    if design is None:
        lines.append(f"Bio         {user.bio!r}")
    else:
        status = "deleted" if design.deleted else design.visibility
        lines.append(f"Design      {design.id}  ({status})  {design.title!r}")
        lines.append(f"Page        {public_url}/d/{design.id}")
    lines.append(f"Reporter    {report.reporter_id}")
    if report.details:
        lines.append(f"Details     {report.details!r}")
    if report.resolved_at:
        lines.append(f"Resolution  {report.resolution!r}")
    return "\n".join(lines)


@app.command("reports")
def list_reports(
    context: typer.Context,
    resolved: Annotated[bool, typer.Option("--resolved", help="List resolved reports.")] = False,
    limit: Annotated[int, typer.Option(min=1, max=10_000)] = 50,
) -> None:
    """List the open reports, oldest first."""
    rows = run_transaction(
        context, lambda session: operations.list_reports(session, resolved, limit + 1)
    )
    public_url = load_settings(context).public_url
    entries = [format_report(*row, public_url) for row in rows[:limit]]
    typer.echo("\n\n".join(entries) or "No reports.")
    if len(rows) > limit:
        typer.echo(f"\nThere are more than {limit} reports; raise --limit to list them.")


@app.command("resolve")
def resolve_report(
    context: typer.Context,
    report_id: UUID,
    note: Annotated[str, typer.Option(help="Stored as the resolution.")] = "No action needed",
) -> None:
    """Close a report without changing its design or user."""
    run_transaction(context, lambda session: operations.resolve_report(session, report_id, note))
    typer.echo(f"Resolved report {report_id}.")


@app.command("remove-design")
def remove_design(context: typer.Context, design_id: UUID) -> None:
    """Delete a design permanently. Orders and remixes that exist keep their copies."""
    count = run_transaction(context, lambda session: operations.remove_design(session, design_id))
    typer.echo(f"Removed design {design_id}. Reports resolved: {count}.")


@app.command("suspend")
def suspend_user(context: typer.Context, user_id: UUID) -> None:
    """Sign a user out, refuse their sign-in, and hide their profile and designs."""
    count = run_transaction(context, lambda session: operations.suspend_user(session, user_id))
    typer.echo(f"Suspended user {user_id}. Reports resolved: {count}.")


@app.command("reinstate")
def reinstate_user(context: typer.Context, user_id: UUID) -> None:
    """End a suspension."""
    run_transaction(context, lambda session: operations.reinstate_user(session, user_id))
    typer.echo(f"Reinstated user {user_id}.")
