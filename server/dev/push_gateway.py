import json
from collections.abc import Mapping, Sequence
from dataclasses import asdict, dataclass
from pathlib import Path


@dataclass(frozen=True)
class Push:
    tokens: list[str]
    title: str
    body: str
    data: dict[str, str]


class FakePushGateway:
    """Logs each send to memory, and to `log_path` for tests that run in another process."""

    def __init__(self, log_path: Path | None = None) -> None:
        self.pushes: list[Push] = []
        self._log_path = log_path

    def send(self, tokens: Sequence[str], title: str, body: str, data: Mapping[str, str]) -> None:
        push = Push(list(tokens), title, body, dict(data))
        self.pushes.append(push)
        if self._log_path:
            with self._log_path.open("a") as log_file:
                log_file.write(f"{json.dumps(asdict(push))}\n")
