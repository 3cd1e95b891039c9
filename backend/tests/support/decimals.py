import re

from kasklaar.schemas.fields import FIXED_DECIMAL_PATTERN

DECIMAL_FIELD = re.compile(r'"(\w*(?:_srd|hours))":"([^"]*)"')


async def assert_two_decimals(response):
    """Check the amounts and hours of every JSON response that a test receives."""
    if response.headers.get("Content-Type") == "application/json":
        await response.aread()
        for name, value in DECIMAL_FIELD.findall(response.text):
            assert re.fullmatch(FIXED_DECIMAL_PATTERN, value), f"{name}={value}"
            assert value != "-0.00", f"{name}={value}"
