"""Create stat sheets, export counts and entitlements."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE stat_sheets (
            id uuid PRIMARY KEY,
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
            verification_code text UNIQUE,
            season_key text NOT NULL,
            created_by_user_id uuid REFERENCES users ON DELETE SET NULL,
            created_at timestamptz NOT NULL,
            finalized_at timestamptz NOT NULL,
            home_score integer NOT NULL,
            away_score integer NOT NULL,
            is_correction boolean NOT NULL,
            is_superseded boolean NOT NULL
        );
        CREATE INDEX ON stat_sheets (game_id);
        CREATE INDEX ON stat_sheets (team_id, finalized_at);
        CREATE INDEX ON stat_sheets (created_by_user_id);

        CREATE TABLE sheet_deliveries (
            id uuid PRIMARY KEY,
            sheet_id uuid NOT NULL REFERENCES stat_sheets ON DELETE CASCADE,
            email text NOT NULL,
            status varchar(32) NOT NULL,
            failure_count integer NOT NULL,
            UNIQUE (sheet_id, email)
        );

        CREATE TABLE sheet_pdfs (
            sheet_id uuid PRIMARY KEY REFERENCES stat_sheets ON DELETE CASCADE,
            fingerprint text NOT NULL,
            content bytea NOT NULL
        );

        CREATE TABLE entitlements (
            user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
            subscription_id text NOT NULL UNIQUE,
            expires_at timestamptz NOT NULL
        );

        CREATE TABLE export_counts (
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            season_key text NOT NULL,
            count integer NOT NULL,
            PRIMARY KEY (user_id, season_key)
        );
    """)
