import re
from uuid import UUID

import pytest

from tests.support.scoring import ScorerDevice

MARKUP = '<img src=x onerror="alert(1)">'


@pytest.fixture
def page_paths(factory, session, organization, team, game):
    game.event = factory.create_event(organization)
    session.commit()
    return [f"/g/{game.share_slug}", f"/e/{game.event.slug}", f"/t/{team.id}"]


@pytest.fixture
def load_pages(client, page_paths):
    return lambda: [client.get(path).text for path in page_paths]


def test_game_page_shows_the_latest_play(client, factory, operator, team, game):
    ScorerDevice(client, game, operator).record("fg3_made", factory.create_player(team))

    assert "Maya R. makes a three" in client.get(f"/g/{game.share_slug}").text


def test_event_and_team_pages_link_to_their_games(load_pages, game):
    for html in load_pages()[1:]:
        assert f'href="/g/{game.share_slug}"' in html


def test_pages_open_the_same_path_in_the_app(load_pages, page_paths):
    for path, html in zip(page_paths, load_pages(), strict=True):
        assert f'href="com.tallyhoop.app:/{path}"' in html


def test_pages_have_a_link_preview(load_pages):
    titles = [re.search(r'"og:title" content="(.*?)"', html)[1] for html in load_pages()]

    assert titles == ["River City Storm at Northside Hawks", "Winter Showcase", "Northside Hawks"]


def test_pages_ask_not_to_be_indexed(load_pages):
    assert all('<meta name="robots" content="noindex">' in html for html in load_pages())


def test_markup_in_names_stays_text(client, load_pages, factory, session, operator, team, game):
    team.name = game.event.name = game.court = MARKUP
    session.commit()
    ScorerDevice(client, game, operator).record(
        "foul", factory.create_player(team, first_name=MARKUP)
    )

    for html in load_pages():
        assert "&lt;img" in html
        assert "<img" not in html


def test_game_page_with_full_rosters_is_under_50_kb(client, factory, operator, game):
    device = ScorerDevice(client, game, operator)
    players = [
        factory.create_player(team, jersey=str(jersey))
        for team in (game.home_team, game.away_team)
        for jersey in range(20)
    ]
    device.upload(*(device.build_play("fg2_made", player) for player in players))

    assert len(client.get(f"/g/{game.share_slug}").content) < 50_000


@pytest.mark.parametrize("path", ["/g/missing", "/e/missing", f"/t/{UUID(int=0)}", "/t/truncated"])
def test_link_to_something_deleted_says_so(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "is no longer available</h1>" in response.text


@pytest.mark.parametrize("prefix", ["claim", "join"])
def test_code_page_groups_the_code_as_the_app_does(client, prefix):
    assert ">7KQ2M-X9PTD<" in client.get(f"/{prefix}/7kq2mx9ptd").text


def test_event_page_shows_a_scheduled_start_time_once(load_pages):
    assert len(re.findall(r"\d:\d\d [AP]M", load_pages()[1])) == 1
