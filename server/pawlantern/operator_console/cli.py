"""Manage operator accounts: `python -m pawlantern.operator_console.cli save|remove USERNAME`."""

import asyncio
import sys
from argparse import ArgumentParser
from getpass import getpass

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pawlantern.core.database import create_engine
from pawlantern.core.settings import DatabaseSettings
from pawlantern.operator_console.models import Operator
from pawlantern.operator_console.operators import save_operator


async def remove_operator(session: AsyncSession, username: str) -> None:
    statement = delete(Operator).where(Operator.username == username.lower())
    if await session.scalar(statement.returning(Operator.id)) is None:
        raise ValueError(f"operator {username!r} does not exist")


def read_new_password() -> str:
    password = getpass("Password: ")
    if getpass("Repeat the password: ") != password:
        raise ValueError("the passwords differ")
    return password


async def run_command(command: str, username: str) -> None:
    engine = create_engine(DatabaseSettings().database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            if command == "save":
                await save_operator(session, username, read_new_password())
            else:
                await remove_operator(session, username)
    finally:
        await engine.dispose()


if __name__ == "__main__":
    parser = ArgumentParser(description="save creates an operator or replaces their password.")
    parser.add_argument("command", choices=["save", "remove"])
    parser.add_argument("username")
    arguments = parser.parse_args()
    try:
        asyncio.run(run_command(arguments.command, arguments.username))
    except ValueError as error:
        sys.exit(str(error))
    print(f"{arguments.command}: done for operator {arguments.username}")
