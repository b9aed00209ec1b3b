from dev.push_gateway import FakePushGateway
from tallyhoop.jobs.service import list_due_jobs, run_job
from tallyhoop.settings import WorkerSettings
from tallyhoop.worker import build_job_handlers


class InlineWorker:
    """Runs the real job handlers when a test says so, without Celery."""

    def __init__(self, database, settings, *, smtp_port):
        self.database = database
        self.push_gateway = FakePushGateway()
        self.settings = WorkerSettings(
            **dict(settings),
            smtp_host="127.0.0.1",
            smtp_port=smtp_port,
            smtp_security="none",
            mail_sender="Tallyhoop <sheets@example.com>",
            mail_retry_delay_seconds=0,
        )

    def change_settings(self, **changes):
        self.settings = WorkerSettings(**dict(self.settings) | changes)

    def list_due_jobs(self):
        with self.database.begin() as session:
            return list_due_jobs(session, limit=1000)

    def run_job(self, job):
        handlers = build_job_handlers(self.settings, push_gateway=self.push_gateway)
        run_job(self.database, job_id=job.id, handlers=handlers)

    def run_due_jobs(self):
        """Run jobs, and the jobs that they schedule, until none is due."""
        while jobs := self.list_due_jobs():
            for job in jobs:
                self.run_job(job)
