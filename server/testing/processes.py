"""Throwaway databases, ports and child processes, for tests and the benchmark."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def get_database_url(database_name: str) -> str:
    """Returns the URL of another database on the PostgreSQL server of DATABASE_URL."""
    url = make_url(os.environ.get("DATABASE_URL", "postgresql:///keyglot"))
    return url.set(drivername="postgresql", database=database_name).render_as_string(False)


@contextmanager
def create_temporary_database(name: str) -> Iterator[str]:
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield get_database_url(name)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 120) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_seconds} s")
        time.sleep(0.02)


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str]
) -> Iterator["subprocess.Popen[bytes]"]:
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, stdout=subprocess.DEVNULL
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
