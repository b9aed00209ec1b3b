from sqlalchemy import func, select

from tallyhoop.players.models import Player


def preview_roster(client, user, content):
    return client.post("/roster-imports/preview", user=user, files={"file": ("roster", content)})


def test_preview_returns_the_players(client, operator):
    response = preview_roster(client, operator, b"#00 Theo Banks")

    assert response.json() == {
        "players": [{"firstName": "Theo", "lastName": "Banks", "jersey": "00"}],
        "skippedRowCount": 0,
    }


def test_preview_stores_nothing(client, operator, session):
    preview_roster(client, operator, b"#00 Theo Banks")

    assert session.scalar(select(func.count(Player.id))) == 0


def test_ambiguous_row_is_an_error_on_the_file_field(client, operator):
    response = preview_roster(client, operator, b"5 Ana Lopez Vega")

    assert response.status_code == 422
    assert (response.json()["errorCode"], response.json()["field"]) == ("invalid_row", "file")
