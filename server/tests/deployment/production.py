"""Runs the commands of docs/operations.md as real processes with production settings."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from io import StringIO
from pathlib import Path

from dotenv import dotenv_values

from dev_environment import PROJECT_DIRECTORY, generate_temporary_database_url
from tabbas.config import Settings

SERVER_DIRECTORY = PROJECT_DIRECTORY / "server"
GUIDE = (PROJECT_DIRECTORY / "docs" / "operations.md").read_text()
COMMAND_TIMEOUT_SECONDS = 120


class Deployment:
    def __init__(self, directory):
        self.log_path = directory / "server.log"
        self.processes = []
        self.environment = {
            **os.environ,
            # The example's empty values replace the development keys in os.environ.
            **dotenv_values(SERVER_DIRECTORY / ".env.example"),
            "PATH": f"{Path(sys.executable).parent}{os.pathsep}{os.environ['PATH']}",
            "FLASK_SKIP_DOTENV": "1",
            # pg_dump does not accept SQLAlchemy's driver suffix.
            "DATABASE_URL": generate_temporary_database_url().replace("+psycopg", ""),
            "REDIS_URL": os.environ["REDIS_URL"],
            "MEDIA_DIRECTORY": str(directory / "media"),
            "BACKUP_DIRECTORY": str(directory),
            "OPERATOR_NAME": "Example Services Ltd",
            "OPERATOR_CONTACT": "privacy@operator.example",
        }

    def add_variables(self, environment_file_text):
        self.environment |= dotenv_values(stream=StringIO(environment_file_text))

    def build_settings(self):
        values = {name: self.environment[name.upper()] or None for name in Settings.model_fields}
        return Settings(**values)

    def run_command(self, command):
        """Run a command that the guide contains, and return its standard output."""
        assert command in GUIDE
        return subprocess.check_output(
            command,
            shell=True,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            text=True,
            timeout=COMMAND_TIMEOUT_SECONDS,
        )

    def start_process(self, command, options, pass_fds=()):
        """Start a command that the guide contains, with options appended."""
        assert command in GUIDE
        with self.log_path.open("a") as log_file:
            process = subprocess.Popen(
                f"{command} {options}",
                shell=True,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                pass_fds=pass_fds,
                start_new_session=True,
            )
        self.processes.append(process)

    def start_api(self):
        """Return the API's URL. Its socket queues requests until gunicorn has started."""
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.start_process(
                "gunicorn --config gunicorn_config.py",
                f"--workers 1 --bind fd://{listener.fileno()}",
                pass_fds=[listener.fileno()],
            )
            return f"http://127.0.0.1:{listener.getsockname()[1]}"

    def kill_processes(self):
        for process in self.processes:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()
