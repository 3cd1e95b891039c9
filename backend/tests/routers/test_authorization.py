"""Tries every route as every kind of caller."""

import httpx
import pytest

from tests.support.scenario import CALLER_NAMES, Scenario

# The columns follow CALLER_NAMES: owner, manager of this shop, manager of another shop, the
# shift's employee, another employee, deactivated member, owner of another business, no token.
AUTHORIZATION_TABLE = """
GET /health                                    200 200 200 200 200 200 200 200
POST /auth/code                                204 204 204 204 204 204 204 204
POST /auth/verify                              401 401 401 401 401 401 401 401
POST /auth/sign-out                            204 204 204 204 204 204 204 401
GET /me                                        200 200 200 200 200 200 200 401
GET /me/hours                                  200 200 200 200 200 403 200 401
POST /me/leave                                 422 204 204 204 204 403 204 401
POST /businesses                               409 409 409 409 409 201 409 401
PATCH /businesses/{business_id}                200 403 403 403 403 403 404 401
GET /shops                                     200 200 200 200 200 403 200 401
POST /shops                                    201 403 403 403 403 403 201 401
PATCH /shops/{shop_id}                         200 200 404 403 403 403 404 401
GET /shops/{shop_id}/opening-float             200 200 404 200 200 403 404 401
GET /shops/{shop_id}/cash-book                 200 200 404 403 403 403 404 401
GET /members                                   200 200 200 403 403 403 200 401
POST /members                                  201 201 404 403 403 403 404 401
PATCH /members/{member_id}                     200 200 404 403 403 403 404 401
POST /members/{member_id}/resend-invite        204 204 404 403 403 403 404 401
POST /media                                    201 201 201 201 201 403 201 401
GET /media/{photo_id}                          200 200 404 200 404 403 404 401
GET /shifts                                    200 200 200 200 200 403 200 401
POST /shifts                                   201 201 422 201 201 403 404 401
POST /shifts/close                             404 404 404 200 404 403 404 401
GET /shifts/{shift_id}                         200 200 404 200 404 403 404 401
POST /shifts/{shift_id}/force-close            200 200 404 403 403 403 404 401
POST /shifts/{shift_id}/review                 200 200 404 403 403 403 404 401
POST /shifts/{shift_id}/adjustments            201 201 404 403 403 403 404 401
POST /shifts/{shift_id}/correction-requests    404 404 404 201 404 403 404 401
GET /correction-requests                       200 200 200 200 200 403 200 401
POST /correction-requests/{request_id}/approve 200 200 404 403 403 403 404 401
POST /correction-requests/{request_id}/reject  200 200 404 403 403 403 404 401
GET /expenses                                  200 200 200 403 403 403 200 401
POST /expenses                                 201 201 404 403 403 403 404 401
GET /expenses/{expense_id}                     200 200 404 403 403 403 404 401
PATCH /expenses/{expense_id}                   200 200 404 403 403 403 404 401
POST /expenses/{expense_id}/void               200 200 404 403 403 403 404 401
GET /cash-movements                            200 200 200 200 200 403 200 401
POST /cash-movements                           201 201 404 201 422 403 404 401
GET /cash-movements/{movement_id}              200 200 404 200 404 403 404 401
POST /cash-movements/{movement_id}/void        200 200 404 403 403 403 404 401
POST /cash-movements/{movement_id}/confirm     200 200 404 403 403 403 404 401
GET /dashboard                                 200 200 200 403 403 403 200 401
GET /review-queue                              200 200 200 403 403 403 200 401
GET /reports                                   200 200 200 403 403 403 200 401
GET /reports/staff                             200 200 200 403 403 403 200 401
GET /exports/workbook                          200 200 200 403 403 403 200 401
GET /exports/timesheet                         200 200 404 200 404 403 404 401
GET /exports/photos                            200 200 200 403 403 403 200 401
GET /audit-entries                             200 200 200 403 403 403 200 401
"""
EXPECTED_STATUSES = {
    f"{method} {path}": dict(zip(CALLER_NAMES, map(int, statuses), strict=True))
    for method, path, *statuses in map(str.split, AUTHORIZATION_TABLE.strip().splitlines())
}
# These change the callers themselves, so they cannot use the shared scenario.
ISOLATED_ROUTES = {"POST /auth/sign-out", "POST /me/leave", "POST /businesses", "POST /shifts"}


def list_routes(app):
    paths = app.openapi()["paths"]
    return [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]


@pytest.fixture(scope="module")
async def shared_scenario(app, mailer):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api"
    ) as client:
        yield await Scenario.create(client, mailer)


def test_every_route_has_a_row(app):
    assert set(list_routes(app)) == set(EXPECTED_STATUSES)


def test_no_route_deletes(app):
    assert {route.split()[0] for route in list_routes(app)} == {"GET", "POST", "PATCH"}


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_route_answers_each_caller(client, mailer, shared_scenario, route):
    scenario = (
        await Scenario.create(client, mailer) if route in ISOLATED_ROUTES else shared_scenario
    )
    statuses = {}
    for name, caller in scenario.callers.items():
        response = await client.request(**await scenario.build_request(route, caller))
        statuses[name] = response.status_code
    assert statuses == EXPECTED_STATUSES[route]


@pytest.mark.parametrize("caller_name", ["other_manager", "other_employee", "other_business"])
async def test_lists_hold_no_record_outside_the_scope(client, shared_scenario, caller_name):
    scenario = shared_scenario
    await scenario.create_correction_request()
    await scenario.create_movement()
    expense = await scenario.owner.create_expense()
    private_values = [scenario.employee.member_id, scenario.employee.email, expense["id"]]
    if caller_name != "other_employee":
        private_values.append(scenario.owner.shop_id)
    for route in EXPECTED_STATUSES:
        if route.startswith("GET") and "{" not in route and "exports" not in route:
            request = await scenario.build_request(route, scenario.callers[caller_name])
            body = (await client.request(**request)).text
            assert [value for value in private_values if value in body] == [], route
