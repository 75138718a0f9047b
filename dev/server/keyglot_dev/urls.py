from django.contrib.staticfiles.views import serve
from django.urls import path

from keyglot import urls as production
from keyglot_dev.views import SeedAccountView

urlpatterns = [
    *production.urlpatterns,
    path("dev/accounts", SeedAccountView.as_view()),
    # In production the reverse proxy serves the admin's static files.
    path("static/<path:path>", serve, {"insecure": True}),
]
handler404 = production.handler404
handler500 = production.handler500
