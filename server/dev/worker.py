"""Dev worker entry point: `python -m dev.worker`."""

import asyncio
from contextlib import suppress

from dev.services import build_dev_services
from dev.settings import DevSettings
from pawlantern.core.logging import configure_logging
from pawlantern.jobs import run_jobs

if __name__ == "__main__":
    configure_logging()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_jobs(build_dev_services(DevSettings())))
