from sqlalchemy import select

from tallyhoop.games.models import ScorerAssignment


def test_a_deleted_accounts_token_stops_working(client, operator):
    assert client.delete("/me", user=operator).status_code == 204

    response = client.get("/me", user=operator)

    assert (response.status_code, response.json()["errorCode"]) == (401, "session_expired")


def test_deletion_removes_only_the_users_address_from_a_games_scorers(
    client, factory, session, game
):
    scorer, other_scorer = factory.create_scorer(game), factory.create_scorer(game)

    client.delete("/me", user=scorer)

    assert session.scalars(select(ScorerAssignment.email)).all() == [other_scorer.email]
