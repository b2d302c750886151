"""Check the services, then set up the database, the classifier and the test accounts."""

import asyncio
import logging
import shutil
import sys

import structlog
from asyncpg import PostgresError
from pydantic import ValidationError
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.databases import prepare_database
from dev.demo import create_demo_account
from dev.operators import create_test_operator
from dev.settings import DevSettings
from pawlantern.clinical.warm_up import warm_up


def prepare_environment() -> None:
    try:
        settings = DevSettings()
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"{'_'.join(map(str, problem['loc'])).upper()} is invalid: {problem['msg']}")
    try:
        Redis.from_url(str(settings.redis_url), socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(f"Redis is unreachable: start it, or set REDIS_URL. ({error})")
    try:
        asyncio.run(prepare_database(settings.database_url))
        asyncio.run(create_test_operator(settings))
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error.orig if isinstance(error, DBAPIError) else error).partition("\n")[0]
        sys.exit(f"PostgreSQL is unreachable: start it, or set DATABASE_URL. ({cause})")
    if shutil.which("tesseract") is None:
        print("Tesseract is not on PATH, so photos and scans of records cannot be read.")
    print("Loading the classifier. The first run trains it, which takes about a minute.")
    warm_up()
    # Keeps the demo account's requests out of the output.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    asyncio.run(create_demo_account(settings))


if __name__ == "__main__":
    prepare_environment()
