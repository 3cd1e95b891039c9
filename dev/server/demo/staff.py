"""Creates the business, its shops and its members."""

from dev.server.accounts import JWT_KEY, sign_in_without_code
from dev.server.demo.business import (
    BUSINESS_NAME,
    DEACTIVATED_EMPLOYEE,
    DEMO_SHOPS,
    INITIAL_STAFF,
    INVITED_EMPLOYEE,
    OWNER,
    REPLACEMENT_EMPLOYEE,
    DemoMember,
)
from dev.server.demo.simulation import DAY_COUNT, Simulation
from dev.server.mailers import InMemoryMailer
from kasklaar.schemas.business import BusinessCreate, ShopCreate
from kasklaar.schemas.member import MemberCreate, MemberUpdate
from kasklaar.services import auth_sessions, businesses, members, shops

REPLACEMENT_DAYS_AGO = 20


def schedule_staff(simulation: Simulation) -> None:
    simulation.schedule_action(simulation.get_time(DAY_COUNT + 1, 10), create_business)
    for index, member in enumerate(INITIAL_STAFF):
        simulation.schedule_action(
            simulation.get_time(DAY_COUNT + 1, 11, index), add_member, member
        )
    replacement_time = simulation.get_time(REPLACEMENT_DAYS_AGO, 9)
    simulation.schedule_action(replacement_time, deactivate_member, DEACTIVATED_EMPLOYEE)
    simulation.schedule_action(replacement_time, add_member, REPLACEMENT_EMPLOYEE)
    simulation.schedule_action(simulation.get_time(1, 16), invite_member, INVITED_EMPLOYEE)


async def sign_in_member(simulation: Simulation, member: DemoMember) -> None:
    async with simulation.open_session() as session:
        token = await sign_in_without_code(session, member.email)
        session_id = auth_sessions.decode_session_id(token, JWT_KEY)
        simulation.identities[member] = await auth_sessions.get_identity(session, session_id)


async def create_business(simulation: Simulation) -> None:
    first_shop, *other_shops = DEMO_SHOPS
    request = BusinessCreate(name=BUSINESS_NAME, shop_name=first_shop.name, display_name=OWNER.name)
    await sign_in_member(simulation, OWNER)
    async with simulation.open_session() as session:
        await businesses.create_business(session, simulation.identities[OWNER], request)
    # The first identity has no membership.
    await sign_in_member(simulation, OWNER)
    owner = simulation.get_caller(OWNER)
    async with simulation.open_session() as session:
        simulation.shop_ids[first_shop] = (await shops.list_shops_by_name(session, owner))[0]["id"]
        for shop in other_shops:
            response = await shops.create_shop(session, owner, ShopCreate(name=shop.name))
            simulation.shop_ids[shop] = response.id


async def invite_member(simulation: Simulation, member: DemoMember) -> None:
    request = MemberCreate(
        email=member.email,
        display_name=member.name,
        role=member.role,
        hourly_wage_srd=member.hourly_wage_srd,
        shop_ids=[simulation.shop_ids[shop] for shop in member.shops],
    )
    async with simulation.open_session() as session:
        await members.invite_member(
            session, InMemoryMailer(), simulation.get_caller(OWNER), request
        )


async def add_member(simulation: Simulation, member: DemoMember) -> None:
    await invite_member(simulation, member)
    await sign_in_member(simulation, member)


async def deactivate_member(simulation: Simulation, member: DemoMember) -> None:
    async with simulation.open_session() as session:
        await members.update_member(
            session,
            InMemoryMailer(),
            simulation.get_caller(OWNER),
            simulation.get_caller(member).member_id,
            MemberUpdate(status="deactivated"),
        )
