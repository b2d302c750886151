"""FastAPI dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from pawlantern.core.transactions import Transaction, open_transaction
from pawlantern.services import Services


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]


async def provide_transaction(services: ServicesDependency) -> AsyncIterator[Transaction]:
    async with open_transaction(services) as transaction:
        yield transaction


# The function scope commits before the response is sent.
TransactionDependency = Annotated[Transaction, Depends(provide_transaction, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddressDependency = Annotated[str, Depends(get_client_address)]
