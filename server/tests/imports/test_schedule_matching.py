import pytest

from tallyhoop.imports.schedule.matching import CourtMatcher


@pytest.mark.parametrize("text", ["2", "2.0", "#2", "court 2"])
def test_court_number_matches_the_events_court(text):
    assert CourtMatcher(["Court 1", "Court 2"]).match_court(1, text) == "Court 2"
