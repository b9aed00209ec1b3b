from collections.abc import Mapping, Sequence
from typing import Protocol


class PushGateway(Protocol):
    """The sending half of push. The app's `PushGateway` registers the tokens."""

    def send(self, tokens: Sequence[str], title: str, body: str, data: Mapping[str, str]) -> None:
        """Send one notification to every device in `tokens`, or raise."""


class PushNotConfiguredError(Exception):
    pass


class UnconfiguredPushGateway:
    """Production's gateway until it has a vendor. Alerts are still listed in the app."""

    def send(self, tokens: Sequence[str], title: str, body: str, data: Mapping[str, str]) -> None:
        raise PushNotConfiguredError("no push vendor is configured")
