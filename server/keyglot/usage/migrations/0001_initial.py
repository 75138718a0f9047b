import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Quota",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "plan",
                    models.CharField(
                        choices=[
                            ("free", "Free"),
                            ("proMonthly", "Pro monthly"),
                            ("proAnnual", "Pro annual"),
                        ],
                        default="free",
                        max_length=16,
                    ),
                ),
                (
                    "plan_expires_at",
                    models.DateTimeField(
                        blank=True,
                        help_text="Leave empty for a plan that does not expire.",
                        null=True,
                    ),
                ),
                ("plan_started_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("period_index", models.PositiveIntegerField(default=0)),
                ("translate_used", models.PositiveIntegerField(default=0)),
                ("grammar_used", models.PositiveIntegerField(default=0)),
                ("rewrite_used", models.PositiveIntegerField(default=0)),
                ("ask_used", models.PositiveIntegerField(default=0)),
                ("reservations", models.JSONField(default=dict, editable=False)),
            ],
            options={
                "verbose_name": "plan and usage",
                "verbose_name_plural": "plans and usage",
            },
        ),
    ]
