from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from tallyhoop.jobs.models import Job, JobKind
from tallyhoop.jobs.service import DueJob, list_due_jobs, run_job, schedule_job
from tallyhoop.organizations.models import Organization, ProgramType

KIND = JobKind.BUILD_STAT_SHEET


@pytest.fixture
def enqueued_jobs(database):
    jobs = []
    database.add_commit_handler(DueJob, jobs.append)
    return jobs


@pytest.fixture
def job_id(database, enqueued_jobs):
    with database.begin() as session:
        schedule_job(session, kind=KIND, subject_id=uuid4())
    return enqueued_jobs[0].id


def fail_after_write(session, _subject_id):
    session.add(Organization(name="Half done", type=ProgramType.CLUB))
    session.flush()
    raise RuntimeError("the handler failed")


def test_job_is_enqueued_only_after_its_transaction_commits(database, enqueued_jobs):
    with database.begin() as session:
        schedule_job(session, kind=KIND, subject_id=uuid4())
        assert enqueued_jobs == []

    assert len(enqueued_jobs) == 1


def test_delayed_job_is_left_to_the_sweep_once_it_is_due(database, enqueued_jobs, session):
    with database.begin() as transaction:
        schedule_job(transaction, kind=KIND, subject_id=uuid4(), delay=timedelta(minutes=5))

    assert enqueued_jobs == list_due_jobs(session, limit=10) == []
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=6)):
        assert len(list_due_jobs(session, limit=10)) == 1


def test_job_that_is_enqueued_twice_runs_once(database, job_id):
    subject_ids = []
    handlers = {KIND: lambda _, subject_id: subject_ids.append(subject_id)}

    run_job(database, job_id=job_id, handlers=handlers)
    run_job(database, job_id=job_id, handlers=handlers)

    assert len(subject_ids) == 1


def test_second_worker_skips_a_running_job(database, job_id):
    second_runs = []

    def start_second_worker(*_):
        run_job(database, job_id=job_id, handlers={KIND: lambda *_: second_runs.append(job_id)})

    run_job(database, job_id=job_id, handlers={KIND: start_second_worker})

    assert second_runs == []


def test_failed_job_leaves_no_writes(database, job_id, session):
    run_job(database, job_id=job_id, handlers={KIND: fail_after_write})

    assert session.scalars(select(Organization)).all() == []


def test_failed_job_is_kept_for_a_later_attempt(database, job_id, session):
    run_job(database, job_id=job_id, handlers={KIND: fail_after_write})

    job = session.get(Job, job_id)
    assert job.failure_count == 1
    assert list_due_jobs(session, limit=10) == []


def test_job_stays_due_when_its_worker_exits(database, job_id, session):
    def exit_worker(*_):
        raise SystemExit

    with pytest.raises(SystemExit):
        run_job(database, job_id=job_id, handlers={KIND: exit_worker})

    assert list_due_jobs(session, limit=10) == [DueJob(job_id, KIND)]
