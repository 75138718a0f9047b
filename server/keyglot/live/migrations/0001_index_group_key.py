from django.db import migrations


class Migration(migrations.Migration):
    """Each update looks its group up, which would otherwise scan the rows of every open socket."""

    dependencies = [("channels_postgres", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "CREATE INDEX live_group_key_index ON channels_postgres_groupchannel (group_key)",
            reverse_sql="DROP INDEX live_group_key_index",
        ),
    ]
