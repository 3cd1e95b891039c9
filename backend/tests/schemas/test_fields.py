import pytest
from pydantic import TypeAdapter, ValidationError

from kasklaar.schemas import fields


def validate_value(type_name, value):
    return TypeAdapter(getattr(fields, type_name)).validate_python(value)


@pytest.mark.parametrize(
    ("type_name", "value", "expected"),
    [
        ("SignedAmount", "2510", "2510.00"),
        ("SignedAmount", " -0.5 ", "-0.50"),
        ("SignedAmount", "-0", "0.00"),
        ("PositiveAmount", "99999999.99", "99999999.99"),
        ("Email", " Zoe@Example.COM ", "zoe@example.com"),
        ("Name", "  Zoë \n Pinas ", "Zoë Pinas"),
        ("Name", "x" * 60, "x" * 60),
        ("Text", " =1+1 ", "=1+1"),
        ("Timestamp", "2025-09-01T08:00-03:00", "2025-09-01 11:00:00+00:00"),
    ],
)
def test_valid_value_is_normalized(type_name, value, expected):
    assert str(validate_value(type_name, value)) == expected


@pytest.mark.parametrize(
    ("type_name", "value"),
    [
        *(("SignedAmount", value) for value in [10, 0.1, "", "1e3", "NaN", "1.005", "100000000"]),
        ("NonNegativeAmount", "-0.01"),
        ("PositiveAmount", "0"),
        ("NonZeroAmount", "0.00"),
        ("Name", "  "),
        ("Name", "x" * 61),
        pytest.param("Text", "x" * 1001, id="text-too-long"),
        ("Text", "a\x00b"),
        ("Text", "\ud800"),
        ("Reason", "  "),
        ("AdjustmentReason", " four "),
        ("Timestamp", "2025-09-01T08:00"),
        ("Timestamp", "0001-01-01T00:00+10:00"),
    ],
)
def test_invalid_value_is_rejected(type_name, value):
    with pytest.raises(ValidationError):
        validate_value(type_name, value)


def test_blank_note_is_none():
    assert validate_value("Note", "  ") is None
