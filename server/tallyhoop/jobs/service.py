"""Durable jobs. PostgreSQL holds each job, and the broker only prompts a worker to run it."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyhoop.database import Database, emit_after_commit
from tallyhoop.jobs.models import Job, JobKind
from tallyhoop.orm import get_current_time

logger = structlog.get_logger()

JobHandler = Callable[[Session, UUID], None]

_FIRST_RETRY_DELAY = timedelta(seconds=5)
_MAX_RETRY_DOUBLINGS = 10


@dataclass(frozen=True)
class DueJob:
    id: UUID
    kind: JobKind


def schedule_job(
    session: Session, *, kind: JobKind, subject_id: UUID, delay: timedelta = timedelta()
) -> None:
    """Add a job to the transaction. A delayed job is enqueued by the periodic sweep."""
    job = Job(id=uuid4(), kind=kind, subject_id=subject_id, due_at=get_current_time() + delay)
    session.add(job)
    if not delay:
        emit_after_commit(session, DueJob(job.id, kind))


def list_due_jobs(session: Session, *, limit: int) -> list[DueJob]:
    statement = (
        select(Job.id, Job.kind)
        .where(Job.due_at <= get_current_time())
        .order_by(Job.due_at)
        .limit(limit)
    )
    return [DueJob(job_id, kind) for job_id, kind in session.execute(statement)]


def run_job(database: Database, *, job_id: UUID, handlers: Mapping[JobKind, JobHandler]) -> None:
    """Run the job unless it is done, not due or running elsewhere.

    The row stays locked while its handler runs, so a worker that dies releases it for another.
    """
    with database.begin() as session:
        job = session.scalar(
            select(Job)
            .where(Job.id == job_id, Job.due_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return
        try:
            with session.begin_nested():
                handlers[job.kind](session, job.subject_id)
        except Exception:
            logger.exception("job_failed", job_id=str(job_id), kind=job.kind.value)
            delay = _FIRST_RETRY_DELAY * 2 ** min(job.failure_count, _MAX_RETRY_DOUBLINGS)
            job.due_at = get_current_time() + delay
            job.failure_count += 1
        else:
            session.delete(job)
