import pytest


@pytest.mark.parametrize("path", ["/me", "/dashboard", "/unknown"])
async def test_response_is_kept_out_of_http_caches(owner, path):
    response = await owner.get(path)

    assert response.headers["Cache-Control"] == "no-store"
