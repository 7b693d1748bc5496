from app.auth import sessions, tokens
from app.auth.dependencies import ClientAddress
from app.auth.schemas import AccessToken, LogInRequest, RefreshTokenRequest, Session, SignUpRequest
from app.context import Context
from app.http.routing import create_router

router = create_router("auth")


@router.post("/auth/signup")
async def sign_up(context: Context, client_address: ClientAddress, body: SignUpRequest) -> Session:
    """Creates an account. A replay succeeds until the account has keys.

    Errors: `email_taken`, `signup_closed`, `rate_limited`.
    """
    return await sessions.sign_up(context, client_address, body)


@router.post("/auth/login")
async def log_in(context: Context, client_address: ClientAddress, body: LogInRequest) -> Session:
    """Errors: `invalid_credentials` (unknown address or wrong password), `rate_limited`."""
    return await sessions.log_in(context, client_address, body)


@router.post("/auth/refresh")
async def refresh_access_token(context: Context, body: RefreshTokenRequest) -> AccessToken:
    """The refresh token does not rotate. Errors: `device_revoked`, `invalid_refresh_token`."""
    return await tokens.refresh_access_token(context, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(context: Context, body: RefreshTokenRequest) -> None:
    """Unlinks the token's device. Succeeds for an expired, revoked or unknown token too."""
    await tokens.log_out(context, body.refresh_token)
