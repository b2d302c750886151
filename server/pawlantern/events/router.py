import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from redis.exceptions import RedisError

from pawlantern.accounts.caller import Credentials
from pawlantern.core.dependencies import ServicesDependency
from pawlantern.events.schemas import ReadyEvent, Resource
from pawlantern.events.sockets import accept_socket, authenticate_socket
from pawlantern.services import Services

router = APIRouter()


@router.websocket("/events")
async def stream_events(socket: WebSocket, services: ServicesDependency) -> None:
    credentials = await accept_socket(socket)
    tasks = [
        asyncio.create_task(_forward_events(socket, services, credentials)),
        asyncio.create_task(_wait_for_disconnect(socket)),
    ]
    try:
        with suppress(WebSocketDisconnect):
            await next(asyncio.as_completed(tasks))
    except RedisError as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def _forward_events(socket: WebSocket, services: Services, credentials: Credentials) -> None:
    user = await authenticate_socket(services, credentials)
    async with services.event_bus.subscribe_to_user(user.id) as events:
        await socket.send_text(ReadyEvent().model_dump_json(by_alias=True))
        async for event in events:
            if Resource.ACCOUNT in event.resources:
                # The change may be the revocation of this socket's session.
                await authenticate_socket(services, credentials)
            await socket.send_text(event.model_dump_json(by_alias=True))


async def _wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
