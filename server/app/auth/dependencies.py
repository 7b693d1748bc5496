from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.sessions import authenticate_session
from app.auth.tokens import Caller, authenticate_device
from app.context import Context

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    """Returns "" without a token, which each route then rejects with its own error code."""
    return credentials.credentials if credentials else ""


async def get_client_address(request: Request) -> str:
    """Returns the address that rate limits count. One IPv6 subscriber owns a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


BearerToken = Annotated[str, Depends(get_bearer_token)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_caller(context: Context, token: BearerToken, client_address: ClientAddress) -> Caller:
    return await authenticate_device(context, token, client_address)


async def get_session_account_id(context: Context, token: BearerToken) -> UUID:
    return await authenticate_session(context, token)


CurrentDevice = Annotated[Caller, Depends(get_caller)]
SessionAccountId = Annotated[UUID, Depends(get_session_account_id)]
