"""Fails if the models differ from the schema that the migrations build."""

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database
from dev.settings import DevSettings

if __name__ == "__main__":
    with create_temporary_database(DevSettings().database_url) as database_url:
        command.check(create_alembic_config(database_url))
