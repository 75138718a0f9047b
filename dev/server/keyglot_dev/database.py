"""Checks, creates or drops the database in DATABASE_URL for the development launcher."""

import os
import sys
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def execute_for_database(url: str, statement: sql.SQL) -> None:
    """Runs `statement` with the database's name, from the maintenance database."""
    name = urlsplit(url).path.removeprefix("/")
    with psycopg.connect(
        url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(statement.format(sql.Identifier(name)))


def check_database(url: str) -> None:
    psycopg.connect(url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()


def create_database(url: str) -> None:
    try:
        check_database(url)
    except psycopg.OperationalError:
        execute_for_database(url, sql.SQL("CREATE DATABASE {}"))


def drop_database(url: str) -> None:
    execute_for_database(url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


ACTIONS = {"check": check_database, "create": create_database, "drop": drop_database}

if __name__ == "__main__":
    try:
        ACTIONS[sys.argv[1]](os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
