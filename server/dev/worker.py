"""The development worker: `celery --app dev.worker worker --beat`."""

import os
from pathlib import Path

from celery.signals import setup_logging
from structlog.dev import ConsoleRenderer

from dev.push_gateway import FakePushGateway
from tallyhoop.logs import configure_logging
from tallyhoop.settings import load_worker_settings
from tallyhoop.worker import create_worker

setup_logging.connect(
    lambda **_: configure_logging(ConsoleRenderer(colors=False, pad_event_to=0)), weak=False
)

push_log_path = os.environ.get("PUSH_LOG_PATH")
app = create_worker(
    load_worker_settings(),
    push_gateway=FakePushGateway(Path(push_log_path) if push_log_path else None),
)
