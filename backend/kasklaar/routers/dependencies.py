"""What a route can ask for. All are coroutines, so FastAPI runs none in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.domain.enums import Role
from kasklaar.domain.periods import get_current_time
from kasklaar.domain.request_clock import RequestClock
from kasklaar.errors import ErrorCode, UnauthorizedError
from kasklaar.resources import Resources
from kasklaar.schemas.fields import Timestamp
from kasklaar.services.auth_sessions import Identity, decode_session_id, get_identity
from kasklaar.services.scope import Caller, require_role


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_request_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A request that can write is one transaction. A GET saves the BEGIN and the COMMIT."""
    database = (await get_resources(request)).database
    is_read = request.method == "GET"
    open_session = database.open_autocommit_session if is_read else database.begin_transaction
    async with open_session() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never a 200.
RequestSession = Annotated[AsyncSession, Depends(open_request_session, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    return credentials.credentials


async def authenticate_token(resources: Resources, token: str) -> Identity:
    """Use a session of its own, so that an upload or a WebSocket holds no connection."""
    session_id = decode_session_id(token, resources.jwt_key)
    async with resources.database.open_autocommit_session() as session:
        return await get_identity(session, session_id)


async def authenticate_request(
    request: Request, session: RequestSession, credentials: BearerCredentials
) -> Identity:
    jwt_key = (await get_resources(request)).jwt_key
    return await get_identity(session, decode_session_id(require_token(credentials), jwt_key))


SignedIn = Annotated[Identity, Depends(authenticate_request)]


async def require_member(identity: SignedIn) -> Caller:
    return identity.require_caller()


async def require_admin(identity: SignedIn) -> Caller:
    caller = identity.require_caller()
    require_role(caller, Role.OWNER, Role.MANAGER)
    return caller


async def require_owner(identity: SignedIn) -> Caller:
    caller = identity.require_caller()
    require_role(caller, Role.OWNER)
    return caller


AnyMember = Annotated[Caller, Depends(require_member)]
Admin = Annotated[Caller, Depends(require_admin)]
Owner = Annotated[Caller, Depends(require_owner)]


async def read_clock(x_device_time: Annotated[Timestamp | None, Header()] = None) -> RequestClock:
    return RequestClock(received_at=get_current_time(), device_time=x_device_time)


Clock = Annotated[RequestClock, Depends(read_clock)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
