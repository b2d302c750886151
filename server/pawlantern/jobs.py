"""The jobs that a worker runs."""

from functools import partial

from pawlantern.account_data.deletion import purge_due_accounts, send_deletion_emails
from pawlantern.accounts.jobs import delete_expired_credentials
from pawlantern.core.job_queue import PeriodicJob, run_worker
from pawlantern.core.pending_jobs import JobFunction, requeue_pending_jobs, run_pending_job
from pawlantern.health_checks.jobs import add_photo_notes
from pawlantern.health_checks.service import PHOTO_NOTES_JOB
from pawlantern.media.file_deletion import delete_scheduled_files
from pawlantern.media.jobs import delete_unattached_uploads
from pawlantern.records.chat_attachments import FILE_PHOTO_JOB
from pawlantern.records.jobs import file_photo_if_document, parse_record, requeue_pending_records
from pawlantern.records.service import PARSE_RECORD_JOB
from pawlantern.services import Services

JOBS: dict[str, JobFunction] = {
    PARSE_RECORD_JOB: parse_record,
    FILE_PHOTO_JOB: file_photo_if_document,
    PHOTO_NOTES_JOB: add_photo_notes,
}

# Each job with its interval in minutes, which must divide an hour.
PERIODIC_JOBS = (
    (requeue_pending_jobs, 1),
    (requeue_pending_records, 1),
    (delete_expired_credentials, 60),
    (delete_unattached_uploads, 60),
    (delete_scheduled_files, 10),
    (send_deletion_emails, 10),
    (purge_due_accounts, 60),
)


async def run_jobs(services: Services) -> None:
    try:
        await run_worker(
            str(services.settings.redis_url),
            services.settings.job_queue_name,
            partial(run_pending_job, services, JOBS),
            [
                PeriodicJob(job.__name__, partial(job, services), interval_minutes)
                for job, interval_minutes in PERIODIC_JOBS
            ],
        )
    finally:
        await services.close_connections()
