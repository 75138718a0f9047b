"""Production settings, read from the environment. docs/deployment.md lists every variable."""

from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from sqlalchemy import make_url

django_stubs_ext.monkeypatch()
env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[])
ROOT_URLCONF = "keyglot.urls"
TIME_ZONE = "UTC"
USE_I18N = False

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "channels_postgres",
    "drf_spectacular",
    "keyglot.core",
    "keyglot.accounts",
    "keyglot.usage",
    "keyglot.billing",
    "keyglot.ai",
    "keyglot.live",
]

MIDDLEWARE = [
    "keyglot.ai.middleware.dispatch_ai_requests",
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

STATIC_URL = "static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))

# Transport

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
# 4,000 code points take at most 48,000 bytes as JSON escapes.
DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

# Database

DATABASE_URL = env.str("DATABASE_URL", default="postgresql:///keyglot")
DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=5)
_database = {"OPTIONS": {}, **env.db_url_config(DATABASE_URL)}
DATABASES = {
    "default": {
        **_database,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            **_database["OPTIONS"],
            "pool": {"min_size": 1, "max_size": DATABASE_POOL_SIZE, "timeout": 10},
            # Prepares repeated statements, so that neither side parses them again.
            "server_side_binding": True,
            "prepare_threshold": 5,
        },
    },
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = ["keyglot.accounts.backends.EmailBackend"]
# User.email is unique among verified accounts only, which EmailBackend handles.
SILENCED_SYSTEM_CHECKS = ["auth.W004"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
LOGIN_SESSION_IDLE_LIFETIME = timedelta(days=365)
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=30),
    "REFRESH_TOKEN_LIFETIME": LOGIN_SESSION_IDLE_LIFETIME,
}
EMAIL_CODE_COOLDOWN = timedelta(seconds=60)

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["keyglot.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["keyglot.core.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "keyglot.core.exception_handler.handle_exception",
    # An error message can quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Keyglot API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "keyglot.core.errors.ErrorCode",
        "LanguageCode": "keyglot.ai.languages.LANGUAGE_CHOICES",
    },
}

# Scope: (request count, window). The suffix names what the requests are counted by.
RATE_LIMITS = {
    "signup_ip": (20, timedelta(hours=1)),
    "signin_ip": (60, timedelta(minutes=10)),
    "signin_email": (10, timedelta(minutes=10)),
    "reset_ip": (30, timedelta(hours=1)),
    "reset_email": (5, timedelta(days=1)),
    "resend_account": (10, timedelta(days=1)),
    "purchase_account": (30, timedelta(hours=1)),
    "ai_account": (env.int("AI_REQUESTS_PER_MINUTE", default=60), timedelta(minutes=1)),
}

# Plans

FREE_AI_LIMIT = env.int("FREE_AI_LIMIT", default=0)
PRO_AI_LIMITS = {
    "translate": env.int("PRO_TRANSLATE_LIMIT", default=3000),
    "grammar": env.int("PRO_GRAMMAR_LIMIT", default=1000),
    "rewrite": env.int("PRO_REWRITE_LIMIT", default=1000),
    "ask": env.int("PRO_ASK_LIMIT", default=500),
}
PURCHASE_VERIFIER = env.str("PURCHASE_VERIFIER", default="")

# Model

AI_BASE_URL = env.str("AI_BASE_URL", default="")
AI_API_KEY = env.str("AI_API_KEY", default="")
AI_MODEL = env.str("AI_MODEL", default="")
AI_MAX_TOKENS = env.int("AI_MAX_TOKENS", default=8192)
AI_MAX_TOKENS_PARAMETER = env.str("AI_MAX_TOKENS_PARAMETER", default="max_completion_tokens")
AI_REASONING_EFFORT = env.str("AI_REASONING_EFFORT", default="")
# Below the app's 20 s timeout, so that a result which the app no longer awaits is not counted.
AI_DEADLINE_SECONDS = 17.0

# Mail

EMAIL_HOST = env.str("EMAIL_HOST", default="localhost")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Keyglot <no-reply@localhost>")

# Jobs

_sqlalchemy_url = (
    make_url(DATABASE_URL).set(drivername="postgresql+psycopg").render_as_string(False)
)
CELERY_BROKER_URL = f"sqla+{_sqlalchemy_url}"
CELERY_BROKER_POOL_LIMIT = 1
CELERY_BROKER_TRANSPORT_OPTIONS = {"pool_pre_ping": True}
CELERY_RESULT_BACKEND = f"db+{_sqlalchemy_url}"
CELERY_RESULT_EXPIRES = timedelta(days=1)
# Both periodic tasks are idempotent, so beat needs no state file.
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
CELERY_BEAT_SCHEDULE = {
    "enqueue-unsent-mail": {"task": "keyglot.accounts.tasks.enqueue_unsent_mail", "schedule": 60},
    "purge-expired-rows": {"task": "keyglot.core.tasks.purge_expired_rows", "schedule": 600},
}

# Live updates

LIVE_CONNECTION_LIFETIME_SECONDS = 24 * 60 * 60
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "keyglot.live.layer.ChannelLayer",
        "CONFIG": {
            **_database,
            "TIME_ZONE": None,
            "group_expiry": LIVE_CONNECTION_LIFETIME_SECONDS,
            # The layer never releases its advisory locks; replacing the connection does.
            "PSYCOPG_OPTIONS": {"min_size": 1, "max_size": 1, "max_lifetime": 120, "timeout": 2},
        },
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
}
