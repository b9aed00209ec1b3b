"""Creates the Celery application that runs jobs and sweeps for those that are due."""

from collections.abc import Mapping
from functools import partial
from uuid import UUID

from celery import Celery
from kombu import Queue

from tallyhoop.alerts.push import PushGateway
from tallyhoop.alerts.tasks import check_close_finish, deliver_game_alerts
from tallyhoop.database import Database
from tallyhoop.jobs import service
from tallyhoop.jobs.broker import (
    ALERTS_QUEUE,
    RUN_JOB_TASK_NAME,
    SHEETS_QUEUE,
    create_celery,
    enqueue_job,
)
from tallyhoop.jobs.models import JobKind
from tallyhoop.settings import WorkerSettings
from tallyhoop.sheets.tasks import build_stat_sheet, mail_stat_sheet

SWEEP_TASK_NAME = "enqueue_due_jobs"
MAX_JOBS_PER_SWEEP = 500


def build_job_handlers(
    settings: WorkerSettings, *, push_gateway: PushGateway
) -> Mapping[JobKind, service.JobHandler]:
    return {
        JobKind.CHECK_CLOSE_FINISH: check_close_finish,
        JobKind.DELIVER_GAME_ALERTS: partial(deliver_game_alerts, push_gateway=push_gateway),
        JobKind.BUILD_STAT_SHEET: partial(build_stat_sheet, settings=settings),
        JobKind.MAIL_STAT_SHEET: partial(mail_stat_sheet, settings=settings),
    }


def create_worker(settings: WorkerSettings, *, push_gateway: PushGateway) -> Celery:
    celery = create_celery(settings)
    database = Database(settings)
    database.add_commit_handler(service.DueJob, partial(enqueue_job, celery))
    handlers = build_job_handlers(settings, push_gateway=push_gateway)

    @celery.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job(job_id: str) -> None:
        service.run_job(database, job_id=UUID(job_id), handlers=handlers)

    @celery.task(name=SWEEP_TASK_NAME, shared=False)
    def enqueue_due_jobs() -> None:
        with database.begin() as session:
            due_jobs = service.list_due_jobs(session, limit=MAX_JOBS_PER_SWEEP)
        for job in due_jobs:
            enqueue_job(celery, job)

    interval = settings.job_sweep_interval_seconds
    celery.conf.update(
        task_queues=[Queue(name, routing_key=name) for name in (ALERTS_QUEUE, SHEETS_QUEUE)],
        task_default_queue=ALERTS_QUEUE,
        worker_concurrency=4,
        broker_connection_max_retries=None,
        # The sweep has no state worth a schedule file, and a late one is replaced by the next.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            "sweep": {
                "task": SWEEP_TASK_NAME,
                "schedule": interval,
                "options": {"expires": interval},
            }
        },
    )
    return celery
