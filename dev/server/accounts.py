from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kasklaar.models import Account
from kasklaar.services.auth_sessions import create_token, load_jwt_key
from kasklaar.services.invites import accept_invite
from kasklaar.services.locks import lock_account

JWT_SECRET = "development-only-secret-of-at-least-32-characters"
JWT_KEY = load_jwt_key(JWT_SECRET)


async def sign_in_without_code(session: AsyncSession, email: str) -> str:
    """Return a token for `email`. Creates the account and accepts its invite, as a code would."""
    await session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
    account = await lock_account(session, email)
    await accept_invite(session, account)
    return await create_token(session, account.id, JWT_KEY)
