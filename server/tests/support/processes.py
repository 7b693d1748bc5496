import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from app.settings import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


@dataclass
class Service:
    process: subprocess.Popen[bytes]
    port: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def wait_until_ready(self, path: str = "/ready") -> None:
        def is_ready() -> bool:
            try:
                return httpx2.get(self.url + path, trust_env=False).is_success
            except httpx2.TransportError:
                return False

        self._wait_until(is_ready)

    def wait_for_log(self, text: str) -> None:
        self._wait_until(lambda: text in self.log_path.read_text())

    def _wait_until(self, condition: Callable[[], bool]) -> None:
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while self.process.poll() is None and time.monotonic() < deadline:
            if condition():
                return
            time.sleep(POLL_INTERVAL_SECONDS)
        assert condition(), f"{self.process.args} printed:\n{self.log_path.read_text()}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_service(
    command: list[str], environment: dict[str, str], port: int, log_directory: Path
) -> Iterator[Service]:
    log_path = log_directory / f"{port}.log"
    with log_path.open("wb") as log:
        process = subprocess.Popen(
            command, cwd=SERVER_DIRECTORY, env=os.environ | environment, stdout=log, stderr=log
        )
    try:
        yield Service(process, port, log_path)
    finally:
        process.kill()
        process.wait()


@contextmanager
def run_production_server(environment: dict[str, str], log_directory: Path) -> Iterator[Service]:
    """Starts `python -m app` without waiting for it."""
    port = find_free_port()
    environment = environment | {"HOST": "127.0.0.1", "PORT": str(port)}
    with run_service([sys.executable, "-m", "app"], environment, port, log_directory) as service:
        yield service
