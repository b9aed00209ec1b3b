from datetime import UTC, datetime
from itertools import count
from uuid import uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python


class ScorerDevice:
    """Scores one game through the API, as the console does. Fields are given in snake case."""

    def __init__(self, client, game, user, device_id="tablet"):
        self.client = client
        self.game = game
        self.user = user
        self.device_id = device_id
        self._sequence_numbers = count(1)

    def build_play(self, play_type, player=None, *, team=None, **fields):
        defaults = {
            "id": uuid4(),
            "action_id": uuid4(),
            "device_id": self.device_id,
            "seq": next(self._sequence_numbers),
            "device_ts": datetime.now(UTC),
            "period": 1,
            "clock_sec": 400,
            "type": play_type,
            "team_id": player.team_id if player else team and team.id,
            "player_id": player and player.id,
        }
        return _convert_to_json(defaults | fields)

    def build_clock(self, **fields):
        defaults = {
            "period": 1,
            "clock_sec": 400,
            "is_running": False,
            "device_ts": datetime.now(UTC),
        }
        return _convert_to_json(defaults | fields)

    def upload(self, *plays, **fields):
        """Send a batch and return the response's body."""
        body = _convert_to_json({"device_id": self.device_id, "plays": plays, **fields})
        response = self.request("POST", "plays", json=body)
        assert response.status_code == 200, response.text
        return response.json()

    def record(self, play_type, player=None, **fields):
        """Upload one play, which must be accepted, and return it."""
        play = self.build_play(play_type, player, **fields)
        [result] = self.upload(play)["results"]
        assert result["status"] == "accepted", result
        return play

    def get_log(self, **params):
        return self.request("GET", "log", params=params).json()

    def get_box(self):
        return self.client.get(f"/games/{self.game.id}/box").json()

    def get_feed(self):
        return self.client.get(f"/games/{self.game.id}/feed").json()

    def finalize(self):
        return self.request("POST", "finalize", json={"playCount": self.get_log()["playCount"]})

    def request(self, method, route, **options):
        path = f"/games/{self.game.id}/{route}"
        return self.client.request(method, path, user=self.user, **options)


def get_outcomes(results):
    """Reduce upload results to each one's error code, or its status if it has none."""
    return [result["errorCode"] or result["status"] for result in results]


def _convert_to_json(fields):
    return {to_camel(name): to_jsonable_python(value) for name, value in fields.items()}
