import pytest

from tallyhoop.schemas import ApiModel, Name


class Sample(ApiModel):
    team_name: Name
    ratio: float = 0


@pytest.fixture
def post_sample(app, client):
    @app.post("/samples")
    def create_sample(sample: Sample) -> Sample:
        return sample

    return lambda content: client.post(
        "/samples", content=content, headers={"Content-Type": "application/json"}
    )


@pytest.mark.parametrize("name", [r"a\u0000b", r"a\ud800", r"a\r\nb", r"a\u202eb", "a" * 81, " "])
def test_invalid_name_is_refused_with_its_field(post_sample, name):
    response = post_sample(f'{{"teamName": "{name}"}}')

    assert response.status_code == 422
    assert (response.json()["errorCode"], response.json()["field"]) == ("invalid_input", "teamName")


def test_nan_is_refused(post_sample):
    assert post_sample('{"teamName": "Hawks", "ratio": NaN}').json()["field"] == "ratio"


def test_malformed_json_is_refused(post_sample):
    assert post_sample("{").json()["errorCode"] == "invalid_input"


def test_oversized_body_is_refused_with_the_limit(post_sample):
    response = post_sample(b" " * (1024 * 1024 + 1))

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


def test_oversized_chunked_body_is_refused_with_the_limit(post_sample):
    response = post_sample(b" " * 65536 for _ in range(17))

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


def test_unknown_route_has_an_error_code(client):
    assert client.get("/unknown").json()["errorCode"] == "not_found"
