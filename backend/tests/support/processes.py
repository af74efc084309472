import subprocess
import sys
from contextlib import contextmanager

from typer.testing import CliRunner

from visitseal.cli import app as cli
from visitseal.settings import Settings

START_TIMEOUT_SECONDS = 60
WORKER_ARGUMENTS = ("celery", "-A", "visitseal.worker", "worker", "--pool", "solo")


@contextmanager
def run_module(log_path, *arguments):
    """Run `python -m` with its output in `log_path`, and send it SIGKILL on exit."""
    command = [sys.executable, "-m", *arguments]
    with log_path.open("w") as log, subprocess.Popen(command, stdout=log, stderr=log) as process:
        try:
            yield
        finally:
            process.kill()


def run_cli(*arguments, env=None):
    """Run the `visitseal` command in this process."""
    return CliRunner().invoke(cli, list(map(str, arguments)), env=env, catch_exceptions=False)


def run_cli_without_settings(*arguments):
    return run_cli(*arguments, env={name.upper(): None for name in Settings.model_fields})
