import pytest

from tallyhoop.browse.search import MAX_RESULT_COUNT
from tallyhoop.orm import get_current_time


def search_names(client, query, kind="teams"):
    return [
        result["name"] for result in client.get("/search", params={"query": query}).json()[kind]
    ]


@pytest.mark.parametrize("query", ["aguilas", "ÁGUILAS", "jose agui"])
def test_search_ignores_case_accents_and_word_order(client, factory, organization, query):
    factory.create_team(organization, name="Águilas de San José")

    assert search_names(client, query) == ["Águilas de San José"]


def test_search_finds_events(client, factory, organization):
    factory.create_event(organization, name="Copa Montréal")

    assert search_names(client, "montreal", "events") == ["Copa Montréal"]


def test_a_name_that_starts_with_the_query_comes_first(client, factory, organization):
    factory.create_team(organization, name="Eastlake Storm")
    factory.create_team(organization, name="Storm Elite")

    assert search_names(client, "storm") == ["Storm Elite", "Eastlake Storm"]


@pytest.mark.parametrize("query", ["%", "_", " "])
def test_wildcards_and_blank_queries_match_nothing(client, team, query):
    assert search_names(client, query) == []


def test_teams_without_a_page_are_not_found(client, factory, organization):
    factory.create_team(organization, is_opponent=True)
    factory.create_team(organization, deleted_at=get_current_time())

    assert search_names(client, "harbor") == []


def test_search_never_matches_a_player(client, maya):
    assert client.get("/search?query=rivera").json() == {"teams": [], "events": []}


def test_search_results_are_limited(client, factory, organization):
    for _ in range(MAX_RESULT_COUNT + 1):
        factory.create_team(organization)

    assert len(search_names(client, "harbor")) == MAX_RESULT_COUNT


@pytest.mark.parametrize("query", ["a\0b", "a" * 81])
def test_an_invalid_query_is_refused(client, query):
    response = client.get("/search", params={"query": query})

    assert (response.status_code, response.json()["field"]) == (422, "query")
