"""Gives private players unique names, and searches everything that leaves the server for them."""

import json

import pytest

from tallyhoop.players.models import PrivacyMode
from tests.access.crawler import crawl_routes
from tests.access.scenario import Role
from tests.support.mail import get_attachment
from tests.support.servers import open_stream
from tests.support.sheets import extract_pdf_text

HIDDEN_NAMES = ["Xanthippe", "Quillfeather"]
JERSEY_ONLY_NAMES = ["Ysolde", "Wrenhollow"]
PRIVATE_NAMES = HIDDEN_NAMES + JERSEY_ONLY_NAMES
PLAY_TYPES = ["sub_in", "fg3_made", "ast", "fg2_miss", "dreb", "stl", "to", "foul"]
OUTSIDE_ROLES = [role for role in Role if role not in (Role.OPERATOR, Role.GUARDIAN)]


class PrivacyScenario:
    """Two players who lead a full-names event in every statistic, and who then go private."""

    def __init__(self, scenario):
        self.scenario = scenario
        self.client = scenario.client
        scenario.event.publish_full_names = True
        self.hidden_player = self._create_player(HIDDEN_NAMES, jersey="77")
        self.jersey_only_player = self._create_player(JERSEY_ONLY_NAMES, jersey="7")
        self.live_device = scenario.create_device(scenario.live_game)
        follower = scenario.users[Role.FOLLOWER]
        scenario.follow_team(Role.FOLLOWER)
        self.client.post("/me/push-tokens", user=follower, json={"token": "phone"})

    def _create_player(self, names, *, jersey):
        first_name, last_name = names
        player = self.scenario.factory.create_player(
            self.scenario.team, first_name=first_name, last_name=last_name, jersey=jersey
        )
        self.scenario.add_guardian(player, Role.GUARDIAN)
        return player

    def play_games(self):
        final_device = self.scenario.create_device(self.scenario.final_game)
        for device in (self.live_device, final_device):
            device.record("fg2_made", self.scenario.player)
            for player in (self.jersey_only_player, self.hidden_player):
                plays = [device.build_play(each, player, x=0.5, y=0.6) for each in PLAY_TYPES]
                device.upload(*plays)
            device.record("fg3_made", self.hidden_player, period=4, clock_sec=0)
        final_device.finalize()
        self.verified_copy = self.scenario.export_verified_copy()

    def restrict_players(self):
        guardian = self.scenario.users[Role.GUARDIAN]
        for player, mode in (
            (self.jersey_only_player, PrivacyMode.JERSEY_ONLY),
            (self.hidden_player, PrivacyMode.HIDDEN),
        ):
            path = f"/players/{player.id}/privacy"
            self.client.put(path, user=guardian, json={"privacyMode": mode}).raise_for_status()

    def crawl_as(self, role):
        scenario = self.scenario
        games = [scenario.scheduled_game, scenario.live_game, scenario.final_game]
        players = [scenario.player, self.jersey_only_player, self.hidden_player]
        opponent_sheets = self.client.get("/sheets", user=scenario.users[Role.OPPONENT_OPERATOR])
        parameter_values = {
            "organization_id": [scenario.organization.id, scenario.opponent_organization.id],
            "team_id": [scenario.team.id, scenario.away_team.id],
            "player_id": [player.id for player in players],
            "event_id": [scenario.event.id],
            "slug": [scenario.event.slug],
            "game_id": [game.id for game in games],
            "slug_or_id": [game.share_slug for game in games],
            "sheet_id": [
                scenario.get_sheet()["id"],
                self.verified_copy["id"],
                opponent_sheets.json()["items"][0]["id"],
            ],
            "code": [self.verified_copy["verificationCode"], self.hidden_player.claim_code],
            "status": ["scheduled", "live", "final"],
            "query": ["Northside", *(name[:5] for name in PRIVATE_NAMES)],
            "name": ["Spring Jam"],
        }
        user = scenario.users.get(role)
        return crawl_routes(self.client, user=user, parameter_values=parameter_values)

    def list_secrets(self):
        player = self.hidden_player
        jersey_forms = [f'"jersey":"{player.jersey}"', f"#{player.jersey} "]
        return [*PRIVATE_NAMES, *jersey_forms, str(player.id), str(player.profile_id)]


@pytest.fixture
def privacy(scenario):
    return PrivacyScenario(scenario)


def find_leaks(texts, secrets):
    """Return the source and the secret of each occurrence, in any case."""
    return [
        (source, secret)
        for source, text in texts.items()
        for secret in secrets
        if secret.lower() in text.lower()
    ]


def test_crawler_finds_the_names_while_they_are_public(privacy):
    privacy.play_games()
    scenario = privacy.scenario

    texts = privacy.crawl_as(Role.ANONYMOUS) | privacy.crawl_as(Role.COACH)

    assert {source for source, _ in find_leaks(texts, HIDDEN_NAMES)} >= {
        f"/games/{scenario.live_game.share_slug}/stream",
        f"/g/{scenario.live_game.share_slug}/stream",
        f"/g/{scenario.final_game.share_slug}",
        f"/events/{scenario.event.slug}",
        f"/sheets/{privacy.verified_copy['id']}/pdf",
        f"/teams/{scenario.team.id}/exports/season.csv",
    }


def test_no_route_reveals_a_private_player(privacy, worker):
    privacy.play_games()
    worker.run_due_jobs()
    # These reads fill every cache and stored PDF with the names.
    for role in (Role.ANONYMOUS, Role.COACH, Role.OPPONENT_OPERATOR):
        privacy.crawl_as(role)

    privacy.restrict_players()

    for role in OUTSIDE_ROLES:
        # A scorer needs a hidden player's id and jersey to record their plays.
        secrets = PRIVATE_NAMES if role is Role.SCORER else privacy.list_secrets()
        assert find_leaks(privacy.crawl_as(role), secrets) == [], role


def test_no_public_route_reveals_a_last_name_outside_a_full_names_event(factory, privacy):
    privacy.scenario.event.publish_full_names = False
    factory.save(privacy.scenario.event)
    privacy.play_games()

    last_names = [HIDDEN_NAMES[1], JERSEY_ONLY_NAMES[1], privacy.scenario.player.last_name]
    assert find_leaks(privacy.crawl_as(Role.ANONYMOUS), last_names) == []


def test_no_public_route_reveals_a_code_or_an_account(privacy):
    privacy.play_games()
    scenario = privacy.scenario
    codes = [scenario.player.claim_code, scenario.team.invite_code, scenario.scorer_code.code]
    accounts = [
        text
        for user in scenario.users.values()
        for text in (user.email, user.display_name, str(user.id))
    ]

    assert find_leaks(privacy.crawl_as(Role.ANONYMOUS), codes + accounts) == []


def test_open_stream_stops_naming_players_who_go_private(client, privacy):
    privacy.play_games()

    with open_stream(client, privacy.scenario.live_game) as stream:
        document = stream.read_document()
        privacy.restrict_players()
        restricted_version = privacy.live_device.get_box()["gameVersion"]
        while document["gameVersion"] < restricted_version:
            document = stream.read_document()
        privacy.live_device.record("fg2_made", privacy.hidden_player)
        documents = [document, stream.read_document()]

    assert find_leaks({"stream": json.dumps(documents)}, privacy.list_secrets()) == []


def test_queued_mail_does_not_name_players_who_went_private(privacy, worker, mail_server):
    privacy.play_games()
    privacy.restrict_players()

    worker.run_due_jobs()

    texts = {
        message["To"]: " ".join(
            [
                *message.values(),
                *(
                    part.get_content()
                    for part in message.walk()
                    if part.get_content_maintype() == "text"
                ),
                extract_pdf_text(get_attachment(message)),
            ]
        )
        for message in mail_server.messages
    }
    assert len(find_leaks(texts, ["Maya"])) == 2
    assert find_leaks(texts, privacy.list_secrets()) == []


def test_push_notifications_name_no_player(privacy, worker):
    privacy.play_games()

    worker.run_due_jobs()

    texts = {"push": repr(worker.push_gateway.pushes)}
    assert find_leaks(texts, ["Northside Hawks"]) != []
    assert find_leaks(texts, privacy.list_secrets()) == []
