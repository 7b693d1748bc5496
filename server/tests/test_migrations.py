from alembic import command

from app.database.migrations import create_alembic_config


def test_migrations_build_the_schema_of_the_models(shared_server):
    command.check(create_alembic_config(shared_server.context.settings.database_url))
