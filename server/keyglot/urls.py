from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

from keyglot.accounts import views as accounts
from keyglot.ai.views import AiView
from keyglot.billing.views import PurchaseView
from keyglot.core.views import HealthView
from keyglot.usage.views import UsageView

urlpatterns = [
    path("ai", AiView.as_view()),
    path("usage", UsageView.as_view()),
    path("account", accounts.AccountView.as_view()),
    path("auth/signup", accounts.SignUpView.as_view()),
    path("auth/signin", accounts.SignInView.as_view()),
    path("auth/refresh", accounts.RefreshView.as_view()),
    path("auth/signout", accounts.SignOutView.as_view()),
    path("auth/verify", accounts.VerifyView.as_view()),
    path("auth/resend", accounts.ResendView.as_view()),
    path("auth/password-reset", accounts.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", accounts.PasswordResetConfirmView.as_view()),
    path("billing/purchases", PurchaseView.as_view()),
    path("health", HealthView.as_view()),
    path("admin", RedirectView.as_view(url="/admin/")),
    path("admin/", admin.site.urls),
]

handler404 = "keyglot.core.views.render_not_found"
handler500 = "keyglot.core.views.render_server_error"
