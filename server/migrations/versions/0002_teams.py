"""Create organizations, teams and players."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE organizations (
            id uuid PRIMARY KEY,
            name text NOT NULL,
            type varchar(32) NOT NULL,
            created_at timestamptz NOT NULL
        );

        CREATE TABLE organization_owners (
            id uuid PRIMARY KEY,
            organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
            user_id uuid REFERENCES users ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            email text
        );
        CREATE INDEX ON organization_owners (email);
        CREATE INDEX ON organization_owners (organization_id);
        CREATE INDEX ON organization_owners (user_id);

        CREATE TABLE teams (
            id uuid PRIMARY KEY,
            organization_id uuid REFERENCES organizations ON DELETE SET NULL,
            is_opponent boolean NOT NULL,
            program_type varchar(32) NOT NULL,
            age_group varchar(32),
            season text NOT NULL,
            color varchar(32) NOT NULL,
            logo_version text,
            social_links jsonb NOT NULL,
            coach_emails text[] NOT NULL,
            invite_code text NOT NULL UNIQUE,
            created_at timestamptz NOT NULL,
            deleted_at timestamptz,
            name text NOT NULL,
            search_name text NOT NULL
        );
        CREATE INDEX ON teams USING gin (coach_emails);
        CREATE INDEX ON teams (organization_id);

        CREATE TABLE team_logos (
            team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
            media_type text NOT NULL,
            content bytea NOT NULL
        );

        CREATE TABLE team_grants (
            team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
            organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            PRIMARY KEY (team_id, organization_id)
        );
        CREATE INDEX ON team_grants (organization_id);

        CREATE TABLE player_profiles (
            id uuid PRIMARY KEY,
            privacy_mode varchar(32) NOT NULL,
            guardian_privacy_mode varchar(32),
            deciding_guardian_id uuid REFERENCES users ON DELETE SET NULL
        );
        CREATE INDEX ON player_profiles (deciding_guardian_id);

        CREATE TABLE players (
            id uuid PRIMARY KEY,
            team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
            profile_id uuid NOT NULL REFERENCES player_profiles,
            first_name text NOT NULL,
            last_name text NOT NULL,
            jersey text NOT NULL,
            claim_code text NOT NULL UNIQUE,
            created_at timestamptz NOT NULL,
            deleted_at timestamptz
        );
        CREATE INDEX ON players (profile_id);
        CREATE INDEX ON players (team_id);

        CREATE TABLE guardians (
            profile_id uuid NOT NULL REFERENCES player_profiles ON DELETE CASCADE,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            PRIMARY KEY (profile_id, user_id)
        );
        CREATE INDEX ON guardians (user_id);
    """)
