from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tallyhoop.players.identity import HIDDEN_IDENTITY, get_public_identity, get_scorer_name
from tallyhoop.players.models import Player, PlayerProfile, PrivacyMode


def build_player(privacy_mode=PrivacyMode.DEFAULT, **columns):
    defaults = {"first_name": "Maya", "last_name": "Rivera", "jersey": "7"}
    profile = PlayerProfile(privacy_mode=privacy_mode)
    return Player(id=uuid4(), profile=profile, **defaults | columns)


@pytest.mark.parametrize(
    ("last_name", "expected"),
    [("Rivera", "Maya R."), ("van der Kolm", "Maya V."), ("'Ofa", "Maya O."), ("", "Maya")],
)
def test_default_mode_shows_the_last_initial(last_name, expected):
    assert get_public_identity(build_player(last_name=last_name)).display_name == expected


def test_default_mode_shows_the_full_name_on_request():
    assert get_public_identity(build_player(), show_full_name=True).display_name == "Maya Rivera"


def test_jersey_only_mode_overrides_full_names():
    player = build_player(PrivacyMode.JERSEY_ONLY)

    assert get_public_identity(player, show_full_name=True).display_name == "#7"


def test_hidden_player_has_no_identity():
    assert get_public_identity(build_player(PrivacyMode.HIDDEN)) == HIDDEN_IDENTITY


def test_deleted_player_has_no_identity():
    assert get_public_identity(build_player(deleted_at=datetime.now(UTC))) == HIDDEN_IDENTITY


def test_scorer_sees_a_hidden_player_by_jersey():
    assert get_scorer_name(build_player(PrivacyMode.HIDDEN), jersey="00") == "#00"
