from django.db import connection


def dump_database() -> str:
    """Returns every row of every table as text."""
    rows = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            cursor.execute(f"SELECT entry::text FROM {table_name} AS entry")
            rows += [row for (row,) in cursor.fetchall()]
    return "\n".join(rows)
