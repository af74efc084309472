from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from visitseal.modules.verification.archive import verify_archive
from visitseal.settings import PublicKey

PUBLIC_KEYS_ADAPTER = TypeAdapter(list[PublicKey])
MAX_LINE_LENGTH = 400


def _parse_public_keys(public_keys: list[str]) -> list[str]:
    try:
        return PUBLIC_KEYS_ADAPTER.validate_python([key.strip(' \r\n"') for key in public_keys])
    except ValidationError:
        message = "must be a publicKey from /attestation-keys: 32 bytes in base64"
        raise typer.BadParameter(message) from None


def report_archive_verification(
    archive_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    public_keys: Annotated[
        list[str],
        typer.Option(
            "--public-key",
            callback=_parse_public_keys,
            help="A publicKey from the server's /attestation-keys. Repeat it for each key.",
        ),
    ],
) -> None:
    """Check an export archive without a server or a database. Exits with 1 if anything fails."""
    report = verify_archive(archive_path, public_keys)
    for problem in report.problems:
        # Escaped, because a name from the archive could hold line breaks or terminal commands.
        typer.echo(f"FAILED {problem[:MAX_LINE_LENGTH].encode('unicode_escape').decode()}")
    if report.problems or report.signature is None:
        typer.echo(f"Not verified. Problems: {len(report.problems)}.")
        raise typer.Exit(1)
    typer.echo(
        f"Verified. Sessions: {len(report.signature.session_ids)}. Files: {report.file_count}."
        f" Signed at {report.signature.created_at} with key {report.signature.key_id}."
    )
