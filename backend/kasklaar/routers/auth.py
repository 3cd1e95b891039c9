from fastapi import APIRouter

from kasklaar.errors import ErrorCode, UnauthorizedError
from kasklaar.limits import VERIFICATIONS_PER_IP
from kasklaar.routers.dependencies import AppResources, ClientAddress, RequestSession, SignedIn
from kasklaar.schemas.auth import CodeRequest, TokenResponse, VerifyRequest
from kasklaar.services import auth_sessions, sign_in
from kasklaar.services.rate_limits import consume_rate_limit

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(
    resources: AppResources, client_address: ClientAddress, request: CodeRequest
) -> None:
    async with resources.database.open_autocommit_session() as session:
        await sign_in.check_code_request(session, request.email, client_address)
    async with resources.database.begin_transaction() as session:
        code = resources.generate_code(request.email)
        await sign_in.send_code(session, resources.mailer, request, code)


@router.post("/auth/verify")
async def verify_code(
    resources: AppResources, client_address: ClientAddress, request: VerifyRequest
) -> TokenResponse:
    async with resources.database.open_autocommit_session() as session:
        await consume_rate_limit(session, VERIFICATIONS_PER_IP, client_address)
    async with resources.database.begin_transaction() as session:
        account_id = await sign_in.redeem_code(session, request)
        if account_id is not None:
            token = await auth_sessions.create_token(session, account_id, resources.jwt_key)
            return TokenResponse(token=token)
    # Raised after the commit, which has stored the failed attempt.
    raise UnauthorizedError(ErrorCode.INVALID_CODE, "code is wrong, expired or already used")


@router.post("/auth/sign-out", status_code=204)
async def sign_out(session: RequestSession, identity: SignedIn) -> None:
    await auth_sessions.revoke_session(session, identity)
