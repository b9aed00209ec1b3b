from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tallyhoop.teams.logos import MAX_LOGO_BYTES
from tests.support.management import encode_image, get_refusal


@pytest.fixture
def upload_logo(client, operator, team):
    return lambda content: client.post(
        f"/teams/{team.id}/logo", user=operator, files={"file": content}
    )


def test_logo_is_public_as_a_512_pixel_square(client, upload_logo):
    logo_url = upload_logo(encode_image("JPEG", (800, 600))).json()["logoUrl"]

    assert Image.open(BytesIO(client.get(logo_url).content)).size == (512, 512)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_metadata_is_removed(client, upload_logo, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Taken at 12 Elm Street"

    logo_url = upload_logo(encode_image(image_format, exif=exif)).json()["logoUrl"]

    assert Image.open(BytesIO(client.get(logo_url).content)).info == {}


def test_new_logo_gets_a_new_url(upload_logo):
    black_logo = BytesIO()
    Image.new("RGB", (512, 512)).save(black_logo, format="PNG")

    responses = [upload_logo(encode_image()), upload_logo(black_logo.getvalue())]

    assert responses[0].json() != responses[1].json()


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image("GIF"), encode_image()[:200]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_anything_but_a_whole_jpeg_or_png_is_refused(upload_logo, content):
    assert get_refusal(upload_logo(content)) == (422, "invalid_logo")


def test_huge_dimensions_are_refused(upload_logo):
    image = BytesIO()
    Image.new("1", (9000, 9000)).save(image, format="PNG")

    assert get_refusal(upload_logo(image.getvalue())) == (422, "logo_too_large")


def test_logo_of_exactly_the_size_limit_is_accepted(upload_logo):
    assert upload_logo(encode_image().ljust(MAX_LOGO_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_oversized_file_is_refused_with_the_limit(upload_logo, excess_bytes):
    response = upload_logo(encode_image().ljust(MAX_LOGO_BYTES + excess_bytes, b"\0"))

    assert "The limit is 2 MB" in response.json()["message"]


def test_removed_logo_is_gone(client, operator, team, upload_logo):
    logo_url = upload_logo(encode_image()).json()["logoUrl"]

    client.delete(f"/teams/{team.id}/logo", user=operator)

    assert client.get(logo_url).status_code == 404
