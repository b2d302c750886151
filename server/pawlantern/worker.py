"""Production worker entry point: `python -m pawlantern.worker`."""

import asyncio

from pawlantern.jobs import run_jobs
from pawlantern.production import build_production_services

if __name__ == "__main__":
    asyncio.run(run_jobs(build_production_services()))
