"""Create accounts."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("""
        CREATE TABLE users (
            id uuid PRIMARY KEY,
            auth_subject text NOT NULL UNIQUE,
            email text,
            display_name text,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ON users (email);
    """)
