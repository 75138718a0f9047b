"""Settings for pytest, mypy and schema generation: production's, on plain HTTP."""

import os
import secrets

from testing.processes import get_database_url

# conftest.py creates this database. Django's test databases would not reach the broker or the
# channel layer, which connect by themselves.
os.environ["DATABASE_URL"] = get_database_url(f"keyglot_test_{secrets.token_hex(8)}")
os.environ.setdefault("SECRET_KEY", "keyglot-test-key-that-is-public-and-protects-nothing-at-all")

from keyglot.settings import *  # noqa: F403

ALLOWED_HOSTS = ["127.0.0.1"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
