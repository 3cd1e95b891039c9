from uuid import uuid4

import pytest
from pydantic import ValidationError

from kasklaar.schemas.shift import CloseShiftRequest

VALID_CLOSE = {
    "client_id": uuid4(),
    "shift_client_id": uuid4(),
    "sheet_photo_id": uuid4(),
    "commission_srd": "150",
    "balance_srd": "-20",
    "banknotes": [],
}


def test_omitted_coins_are_zero():
    assert CloseShiftRequest(**VALID_CLOSE).coins_srd == 0


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("sheet_photo_id", None),
        ("commission_srd", "-1"),
        ("balance_srd", ""),
        ("banknotes", [{"denomination": 25, "quantity": 1}]),
        ("banknotes", [{"denomination": 5, "quantity": 1}] * 2),
        *(("banknotes", [{"denomination": 5, "quantity": value}]) for value in [-1, 1.5, 10_000]),
    ],
)
def test_invalid_close_names_the_field(field_name, value):
    with pytest.raises(ValidationError, match=field_name):
        CloseShiftRequest(**VALID_CLOSE | {field_name: value})
