import json
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated

import typer

from visitseal.app import build_api
from visitseal.database import begin_standalone_transaction
from visitseal.errors import NotFoundError
from visitseal.migrations import upgrade_database
from visitseal.modules.attestations.keyring import Keyring, generate_private_key
from visitseal.modules.deletion.service import reschedule_pending_deletions
from visitseal.modules.deletion.tasks import purge_due_accounts
from visitseal.modules.plans import service as plans
from visitseal.modules.plans.rules import Plan
from visitseal.modules.sessions import changes
from visitseal.modules.verification.command import report_archive_verification
from visitseal.settings import DatabaseSettings

app = typer.Typer(
    help="Operate a VisitSeal server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("verify-archive")(report_archive_verification)


@app.command()
def migrate() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with begin_standalone_transaction(DatabaseSettings().database_url) as db:
        upgrade_database(db.connection())


@app.command()
def grant_plan(
    email: str,
    plan: Plan,
    until: Annotated[datetime, typer.Option(formats=["%Y-%m-%d"], help="The last day, in UTC.")],
) -> None:
    """Give an existing account a plan without a store purchase."""
    ends_at = until.replace(tzinfo=UTC) + timedelta(days=1)
    try:
        with begin_standalone_transaction(DatabaseSettings().database_url) as db:
            plans.grant_plan(db, email, plan, ends_at)
    except NotFoundError as error:
        raise typer.BadParameter(error.detail, param_hint="EMAIL") from None
    typer.echo(f"Granted {plan} until the end of {until:%Y-%m-%d} UTC.")


@app.command()
def generate_signing_key() -> None:
    """Print a new attestation key: the setting on stdout, its public key on stderr."""
    private_key = generate_private_key()
    keyring = Keyring(private_key)
    typer.echo(f"ATTESTATION_SIGNING_KEY={private_key}")
    typer.echo(f"Public key: {keyring.public_keys[keyring.key_id]}", err=True)


@app.command()
def rotate_sync_epoch() -> None:
    """Run after a restore: devices send their records again; pending deletions are postponed."""
    with begin_standalone_transaction(DatabaseSettings().database_url) as db:
        reschedule_pending_deletions(db)
        typer.echo(f"Sync epoch: {changes.rotate_epoch(db)}")


@app.command()
def purge_accounts() -> None:
    """Purge the deleted accounts that are due, without waiting for beat. Needs every setting."""
    purge_due_accounts()


@app.command()
def write_openapi(
    path: Path,
    check: Annotated[bool, typer.Option("--check", help="Compare instead of writing.")] = False,
) -> None:
    """Write the OpenAPI description to PATH."""
    description = json.dumps(build_api().openapi(), indent=2) + "\n"
    if not check:
        path.write_text(description)
    elif not path.exists() or path.read_text() != description:
        typer.echo(f"{path} is out of date; run `npm run api:generate`.", err=True)
        raise typer.Exit(1)
