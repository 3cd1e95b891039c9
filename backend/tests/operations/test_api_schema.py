"""Schemathesis generates valid and invalid requests for every operation in openapi.json."""

import asyncio
from collections import defaultdict

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode, checks

from dev.server.databases import BACKEND_DIRECTORY
from kasklaar.domain.periods import get_current_date
from tests.support.api_user import ApiUser, create_jpeg, get_time_ago
from tests.support.sample_records import create_sample_records

SEED = 2027
CASE_COUNTS = {GenerationMode.POSITIVE: 6, GenerationMode.NEGATIVE: 4}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# Each of these would turn the operations after it into refusals.
FINAL_OPERATION_IDS = ["clock_in", "update_shop", "leave_business", "create_business", "sign_out"]


def get_operation_id(operation):
    return operation.definition.raw["operationId"]


def get_run_order(case):
    operation_id = get_operation_id(case.operation)
    return FINAL_OPERATION_IDS.index(operation_id) if operation_id in FINAL_OPERATION_IDS else -1


def generate_cases(operation, mode):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=CASE_COUNTS[mode],
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    try:
        collect_case()
    except Unsatisfiable:
        # An operation without parameters has no invalid request.
        assert mode == GenerationMode.NEGATIVE
    return cases


@pytest.fixture(scope="module")
def cases():
    schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.json")
    operations = [result.ok() for result in schema.get_all_operations()]
    cases = [
        case
        for operation in operations
        for mode in CASE_COUNTS
        for case in generate_cases(operation, mode)
    ]
    return sorted(cases, key=get_run_order)


async def create_value_sets(owner, user):
    """Return sets of values, by parameter name, that take a request past the lookup of records."""
    own_shift = await user.work_shift()
    open_shift = await user.clock_in()
    colleague_shift = await (await owner.add_member()).clock_in()
    ids = await create_sample_records(owner) | {
        **dict.fromkeys(
            ["photo_id", "sheet_photo_id", "receipt_photo_id"], await user.upload_photo()
        ),
        "movement_id": (await user.create_movement("cash_in", "5.00"))["id"],
        "shop": owner.shop_id,
        "shop_ids": [owner.shop_id],
        "shift_client_id": open_shift["client_id"],
    }
    valid_values = ids | {
        **dict.fromkeys(["date", "start_date", "end_date"], get_current_date().isoformat()),
        **dict.fromkeys(["clock_out_at", "occurred_at", "paid_at"], get_time_ago(seconds=0)),
        "file": create_jpeg(),
        "cursor": None,
    }
    return [
        valid_values,
        valid_values | {"shift_id": own_shift["id"]},
        valid_values | {"shift_id": colleague_shift["id"]},
        ids,
    ]


def replace_values(parameters, values):
    if not isinstance(parameters, dict):
        return parameters
    parameters = {name: values.get(name, value) for name, value in parameters.items()}
    if parameters.keys() >= {"client_id", "reason"} and "amount_srd" not in parameters:
        # The schema cannot express that an adjustment needs a value that matches its type.
        parameters |= {"adjustment_type": "cash", "amount_srd": "5.00", "hours": None}
    return parameters


def create_variants(case, value_sets):
    variants = []
    for values in value_sets:
        parts = {
            name: replace_values(getattr(case, name), values)
            for name in ("path_parameters", "query", "body")
        }
        if parts not in variants:
            variants.append(parts)
    return [
        case.operation.Case(headers=case.headers, media_type=case.media_type, **parts)
        for parts in variants
    ]


def send_cases(cases, server_url, headers):
    """Check each response, and return the statuses by operation id."""
    statuses = defaultdict(set)
    with requests.Session() as session:
        session.trust_env = False
        for case in cases:
            response = case.call_and_validate(server_url, session, headers, checks=CHECKS)
            statuses[get_operation_id(case.operation)].add(response.status_code)
    return statuses


@pytest.mark.parametrize("role", ["owner", "manager", "employee"])
async def test_responses_to_member_match_schema(server, server_client, inbox, cases, role):
    owner = await (await ApiUser.sign_in(server_client, inbox)).create_business()
    user = await owner.add_member(role)
    value_sets = await create_value_sets(owner, user)
    variants = [variant for case in cases for variant in create_variants(case, value_sets)]

    statuses = await asyncio.to_thread(send_cases, variants, server.url, user.headers)

    unreached_ids = {name for name, codes in statuses.items() if codes - {422} in ({401}, {404})}
    assert unreached_ids == {"verify_code"}


async def test_responses_without_valid_token_match_schema(server, cases):
    headers = {"Authorization": "Bearer invalid"}

    statuses = await asyncio.to_thread(send_cases, cases, server.url, headers)

    public_operation_ids = {name for name, codes in statuses.items() if min(codes) < 400}
    assert public_operation_ids == {"check_health", "request_code"}
