import os
import subprocess
import sys

import pytest
from django.core.management import CommandError, call_command

from testing.api_client import EMAIL
from testing.processes import SERVER_DIRECTORY


def run_production_command(*arguments, **variables):
    environment = {"PATH": os.environ["PATH"], "DATABASE_URL": os.environ["DATABASE_URL"]}
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**environment, **variables},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("variables", [{}, {"SECRET_KEY": ""}])
def test_the_server_refuses_to_start_without_a_secret_key(variables):
    result = run_production_command("check", **variables)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_the_deployment_check_is_clean(settings):
    result = run_production_command(
        "check",
        "--deploy",
        "--fail-level=WARNING",
        SECRET_KEY=settings.SECRET_KEY,
        ALLOWED_HOSTS="api.example.org",
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_creating_a_superuser_with_a_taken_address_names_the_cause(free_client):
    with pytest.raises(CommandError, match="already has an account"):
        call_command("createsuperuser", interactive=False, email=EMAIL.upper())


def test_the_migrations_match_the_models(capsys):
    call_command("makemigrations", "--check", "--dry-run")

    assert "No changes detected" in capsys.readouterr().out


@pytest.mark.parametrize("path", ["/ai", "/auth/signin"])
def test_plain_http_is_redirected_to_https(client, settings, path):
    settings.SECURE_SSL_REDIRECT = True

    response = client.post(path, headers={"Host": "127.0.0.1"})

    assert response.headers["Location"] == f"https://127.0.0.1{path}"


def test_health_needs_no_token(api):
    assert api.get("/health").json() == {"ok": True}


def test_an_unknown_path_gets_the_error_format(api):
    assert api.get("/unknown").json()["code"] == "not_found"
