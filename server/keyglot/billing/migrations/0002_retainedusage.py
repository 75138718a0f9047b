from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("billing", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="RetainedUsage",
            fields=[
                ("token_hash", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("plan_started_at", models.DateTimeField()),
                ("used_counts", models.JSONField()),
                ("expires_at", models.DateTimeField()),
            ],
        ),
    ]
