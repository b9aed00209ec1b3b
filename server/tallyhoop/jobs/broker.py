"""Sends due jobs to the Celery workers through Redis."""

import queue
import threading
from contextlib import suppress

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from tallyhoop.jobs.models import JobKind
from tallyhoop.jobs.service import DueJob
from tallyhoop.redis_client import REDIS_TIMEOUT_SECONDS
from tallyhoop.settings import Settings

logger = structlog.get_logger()

RUN_JOB_TASK_NAME = "run_job"
# Separate queues let a deployment keep alerts clear of a slow mail server.
ALERTS_QUEUE = "alerts"
SHEETS_QUEUE = "sheets"

_QUEUE_BY_KIND = {
    JobKind.CHECK_CLOSE_FINISH: ALERTS_QUEUE,
    JobKind.DELIVER_GAME_ALERTS: ALERTS_QUEUE,
    JobKind.BUILD_STAT_SHEET: SHEETS_QUEUE,
    JobKind.MAIL_STAT_SHEET: SHEETS_QUEUE,
}
_MAX_BUFFERED_JOBS = 1000


def create_celery(settings: Settings, **transport_options: float) -> Celery:
    celery = Celery("tallyhoop", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            **transport_options,
        },
        task_ignore_result=True,
        task_publish_retry=False,
    )
    return celery


def enqueue_job(celery: Celery, job: DueJob) -> None:
    """Never raises for a broker outage, because the sweep enqueues the job again."""
    try:
        celery.send_task(RUN_JOB_TASK_NAME, args=[str(job.id)], queue=_QUEUE_BY_KIND[job.kind])
    except OperationalError:
        logger.warning("job_not_enqueued", job_id=str(job.id))


class BackgroundEnqueuer:
    """Enqueues jobs from its own thread, so that no request waits for Redis."""

    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(
            settings,
            max_retries=0,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self._buffer: queue.Queue[DueJob | None] = queue.Queue(_MAX_BUFFERED_JOBS)
        self._thread = threading.Thread(target=self._drain_buffer, name="jobs", daemon=True)

    def start(self) -> None:
        self._thread.start()

    def submit(self, job: DueJob) -> None:
        """Drops `job` when the buffer is full, which leaves it to the sweep."""
        with suppress(queue.Full):
            self._buffer.put_nowait(job)

    def stop(self) -> None:
        with suppress(queue.Full):
            self._buffer.put_nowait(None)
        self._thread.join(timeout=REDIS_TIMEOUT_SECONDS)

    def _drain_buffer(self) -> None:
        while job := self._buffer.get():
            enqueue_job(self._celery, job)
        self._celery.close()
