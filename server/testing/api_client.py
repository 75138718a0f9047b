"""An HTTP client that acts as the app."""

import re

import requests
from django.core import mail

EMAIL = "ana@example.org"
PASSWORD = "violet-kettle-81"
TRANSLATION = {"feature": "translate", "text": "Hi, how are you?", "targetLang": "es"}


class ApiClient:
    def __init__(self, url, access=None, refresh=None):
        self.url = url
        self.access = access
        self.refresh = refresh

    def request(self, method, path, headers=None, timeout=30, **options):
        authorization = {"Authorization": f"Bearer {self.access}"} if self.access else {}
        return requests.request(
            method,
            self.url + path,
            headers={**authorization, **(headers or {})},
            timeout=timeout,
            **options,
        )

    def get(self, path):
        return self.request("GET", path)

    def post(self, path, body=None, **options):
        return self.request("POST", path, json=body, **options)

    def post_raw(self, path, data):
        return self.request("POST", path, {"Content-Type": "application/json"}, data=data)

    def delete(self, path):
        return self.request("DELETE", path)

    def translate(self, **fields):
        return self.post("/ai", {**TRANSLATION, **fields})

    def get_usage(self):
        return self.get("/usage").json()

    def sign_up(self, email=EMAIL, password=PASSWORD):
        return self.open_session("/auth/signup", {"email": email, "password": password})

    def sign_in(self, email=EMAIL, password=PASSWORD):
        return self.open_session("/auth/signin", {"email": email, "password": password})

    def refresh_session(self):
        return self.open_session("/auth/refresh", {"refresh": self.refresh})

    def open_session(self, path, body):
        """Returns a new client that holds the response's tokens."""
        response = self.post(path, body)
        response.raise_for_status()
        return ApiClient(self.url, response.json()["access"], response.json()["refresh"])


def read_mailed_code():
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"
