"""Create the play log and the totals of final games."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE plays (
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            position integer NOT NULL,
            id uuid NOT NULL,
            action_id uuid NOT NULL,
            device_id text NOT NULL,
            scorer_user_id uuid REFERENCES users ON DELETE SET NULL,
            seq integer NOT NULL,
            device_ts timestamptz NOT NULL,
            period integer NOT NULL,
            clock_sec integer NOT NULL,
            type varchar(32) NOT NULL,
            team_id uuid REFERENCES teams,
            player_id uuid REFERENCES players,
            x double precision,
            y double precision,
            point_delta integer,
            target_play_id uuid,
            replaces_play_id uuid,
            insert_after_play_id uuid,
            PRIMARY KEY (game_id, position),
            UNIQUE (game_id, id)
        );
        CREATE INDEX ON plays (scorer_user_id);

        CREATE TABLE scoring_devices (
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            device_id text NOT NULL,
            user_id uuid REFERENCES users ON DELETE SET NULL,
            last_sync_at timestamptz NOT NULL,
            is_retired boolean NOT NULL,
            PRIMARY KEY (game_id, device_id)
        );
        CREATE INDEX ON scoring_devices (user_id);

        CREATE TABLE game_reopenings (
            id uuid PRIMARY KEY,
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            user_id uuid REFERENCES users ON DELETE SET NULL,
            reason text NOT NULL,
            home_score integer NOT NULL,
            away_score integer NOT NULL,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ON game_reopenings (game_id);
        CREATE INDEX ON game_reopenings (user_id);

        CREATE TABLE player_game_totals (
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            player_id uuid NOT NULL REFERENCES players,
            team_id uuid NOT NULL REFERENCES teams,
            points integer NOT NULL,
            fg2_made integer NOT NULL,
            fg2_attempted integer NOT NULL,
            fg3_made integer NOT NULL,
            fg3_attempted integer NOT NULL,
            ft_made integer NOT NULL,
            ft_attempted integer NOT NULL,
            offensive_rebounds integer NOT NULL,
            defensive_rebounds integer NOT NULL,
            rebounds integer NOT NULL,
            assists integer NOT NULL,
            steals integer NOT NULL,
            blocks integer NOT NULL,
            turnovers integer NOT NULL,
            fouls integer NOT NULL,
            technical_fouls integer NOT NULL,
            charges integer NOT NULL,
            deflections integer NOT NULL,
            seconds_played integer,
            plus_minus integer,
            shots jsonb NOT NULL,
            PRIMARY KEY (game_id, player_id)
        );
        CREATE INDEX ON player_game_totals (player_id);
        CREATE INDEX ON player_game_totals (team_id);

        CREATE TABLE team_game_totals (
            game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
            team_id uuid NOT NULL REFERENCES teams,
            points integer NOT NULL,
            fg2_made integer NOT NULL,
            fg2_attempted integer NOT NULL,
            fg3_made integer NOT NULL,
            fg3_attempted integer NOT NULL,
            ft_made integer NOT NULL,
            ft_attempted integer NOT NULL,
            offensive_rebounds integer NOT NULL,
            defensive_rebounds integer NOT NULL,
            rebounds integer NOT NULL,
            assists integer NOT NULL,
            steals integer NOT NULL,
            blocks integer NOT NULL,
            turnovers integer NOT NULL,
            fouls integer NOT NULL,
            technical_fouls integer NOT NULL,
            charges integer NOT NULL,
            deflections integer NOT NULL,
            seconds_played integer,
            plus_minus integer,
            PRIMARY KEY (game_id, team_id)
        );
        CREATE INDEX ON team_game_totals (team_id);
    """)
