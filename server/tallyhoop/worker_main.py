"""The production worker: `celery --app tallyhoop.worker_main worker --beat`."""

from celery.signals import setup_logging

from tallyhoop.alerts.push import UnconfiguredPushGateway
from tallyhoop.logs import configure_logging
from tallyhoop.settings import load_worker_settings
from tallyhoop.worker import create_worker

setup_logging.connect(lambda **_: configure_logging(), weak=False)

app = create_worker(load_worker_settings(), push_gateway=UnconfiguredPushGateway())
