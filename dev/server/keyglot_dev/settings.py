"""Development settings: plain HTTP on loopback, stand-ins and generous rate limits."""

import os

os.environ.setdefault("SECRET_KEY", "keyglot-development-key-that-is-public-and-protects-nothing")
os.environ.setdefault("ALLOWED_HOSTS", "127.0.0.1,localhost")
os.environ.setdefault("AI_MODEL", "fake")
os.environ.setdefault("EMAIL_HOST", "127.0.0.1")
os.environ.setdefault("EMAIL_USE_TLS", "false")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Keyglot <no-reply@keyglot.test>")
os.environ.setdefault("PURCHASE_VERIFIER", "keyglot_dev.purchases.verify_fake_purchase")

from keyglot import settings as production
from keyglot.settings import *  # noqa: F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "keyglot_dev"]
ROOT_URLCONF = "keyglot_dev.urls"

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
RATE_LIMITS = {scope: (100_000, window) for scope, (_, window) in production.RATE_LIMITS.items()}
