"""Create events, games and scorer assignments."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE events (
            id uuid PRIMARY KEY,
            organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
            slug text NOT NULL UNIQUE,
            start_date date NOT NULL,
            end_date date NOT NULL,
            time_zone text NOT NULL,
            courts text[] NOT NULL,
            publish_full_names boolean NOT NULL,
            created_at timestamptz NOT NULL,
            name text NOT NULL,
            search_name text NOT NULL,
            periods integer NOT NULL,
            period_minutes integer NOT NULL,
            overtime_minutes integer NOT NULL,
            one_and_one_foul_count integer,
            bonus_foul_count integer NOT NULL,
            foul_out_count integer NOT NULL,
            timeout_count integer NOT NULL,
            overtime_timeout_count integer NOT NULL,
            three_point_arc varchar(32) NOT NULL
        );
        CREATE INDEX ON events (organization_id);

        CREATE TABLE games (
            id uuid PRIMARY KEY,
            organization_id uuid REFERENCES organizations ON DELETE SET NULL,
            event_id uuid REFERENCES events ON DELETE SET NULL,
            home_team_id uuid NOT NULL REFERENCES teams,
            away_team_id uuid NOT NULL REFERENCES teams,
            share_slug text NOT NULL UNIQUE,
            court text,
            start_at timestamptz NOT NULL,
            time_zone text NOT NULL,
            status varchar(32) NOT NULL,
            result_type varchar(32) NOT NULL,
            finalized_at timestamptz,
            created_at timestamptz NOT NULL,
            revoked_team_ids uuid[] NOT NULL DEFAULT '{}',
            tracks_clock boolean NOT NULL,
            tracks_substitutions boolean NOT NULL,
            clock_period integer NOT NULL,
            clock_sec integer NOT NULL,
            clock_is_running boolean NOT NULL,
            clock_device_ts timestamptz,
            home_score integer NOT NULL,
            away_score integer NOT NULL,
            current_period integer NOT NULL,
            is_period_break boolean NOT NULL,
            last_activity_at timestamptz,
            game_version integer NOT NULL,
            feed_version integer NOT NULL,
            periods integer NOT NULL,
            period_minutes integer NOT NULL,
            overtime_minutes integer NOT NULL,
            one_and_one_foul_count integer,
            bonus_foul_count integer NOT NULL,
            foul_out_count integer NOT NULL,
            timeout_count integer NOT NULL,
            overtime_timeout_count integer NOT NULL,
            three_point_arc varchar(32) NOT NULL
        );
        CREATE INDEX ON games (away_team_id);
        CREATE INDEX ON games (event_id);
        CREATE INDEX ON games (home_team_id);
        CREATE INDEX ON games (organization_id);
        CREATE INDEX ON games (status, start_at);

        CREATE TABLE game_players (
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            player_id uuid NOT NULL REFERENCES players,
            jersey text NOT NULL,
            PRIMARY KEY (game_id, player_id)
        );
        CREATE INDEX ON game_players (player_id);

        CREATE TABLE scorer_codes (
            id uuid PRIMARY KEY,
            game_id uuid REFERENCES games ON DELETE CASCADE,
            event_id uuid REFERENCES events ON DELETE CASCADE,
            code text NOT NULL UNIQUE,
            created_at timestamptz NOT NULL,
            court text
        );
        CREATE INDEX ON scorer_codes (event_id);
        CREATE INDEX ON scorer_codes (game_id);

        CREATE TABLE scorer_assignments (
            id uuid PRIMARY KEY,
            scorer_code_id uuid REFERENCES scorer_codes ON DELETE CASCADE,
            user_id uuid REFERENCES users ON DELETE CASCADE,
            game_id uuid REFERENCES games ON DELETE CASCADE,
            event_id uuid REFERENCES events ON DELETE CASCADE,
            created_at timestamptz NOT NULL,
            email text,
            court text
        );
        CREATE INDEX ON scorer_assignments (email);
        CREATE INDEX ON scorer_assignments (event_id);
        CREATE INDEX ON scorer_assignments (game_id);
        CREATE INDEX ON scorer_assignments (scorer_code_id);
        CREATE INDEX ON scorer_assignments (user_id);
    """)
