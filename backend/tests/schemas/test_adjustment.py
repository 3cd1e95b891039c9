from uuid import uuid4

import pytest
from pydantic import ValidationError

from kasklaar.schemas.adjustment import AdjustmentCreate


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"hours": "1"},
        {"amount_srd": "1", "hours": "1"},
        {"adjustment_type": "hours", "amount_srd": "1"},
    ],
)
def test_value_must_match_the_adjustment_type(fields):
    with pytest.raises(ValidationError, match="adjustment_type"):
        AdjustmentCreate(client_id=uuid4(), reason="Recounted", **fields)
