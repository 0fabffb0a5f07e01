from io import BytesIO

import pytest
from PIL import Image


@pytest.mark.parametrize(
    ("collection", "field"),
    [
        ("styleColors", "frontMockupUrl"),
        ("styleColors", "backThumbUrl"),
        ("stockPhotos", "url"),
        ("stockPhotos", "thumbUrl"),
        ("effects", "thumbUrl"),
    ],
)
async def test_image_url_serves_an_immutable_image(guest_client, collection, field):
    catalogue = (await guest_client.get("/catalogue")).json()

    response = await guest_client.get(catalogue[collection][0][field])

    assert "immutable" in response.headers["Cache-Control"]
    assert (
        Image.open(BytesIO(response.content)).get_format_mimetype()
        == response.headers["Content-Type"]
    )
