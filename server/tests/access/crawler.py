"""Reads every GET route of the OpenAPI description and returns the responses as text."""

from itertools import product, takewhile

from tests.access.scenario import OPERATIONS
from tests.support.sheets import extract_pdf_text

GET_OPERATIONS = {
    route.removeprefix("GET "): operation
    for route, operation in OPERATIONS.items()
    if route.startswith("GET ")
}


def crawl_routes(client, *, user, parameter_values):
    """Return each response's text by URL. Without a `user`, only public routes are read.

    `parameter_values` lists the values to try for each parameter. A route with a required
    parameter that it lacks raises `KeyError`, so a new route cannot be skipped unnoticed.
    """
    texts = {}
    for path, operation in GET_OPERATIONS.items():
        if ("security" in operation) != (user is not None):
            continue
        for url, params in _list_requests(path, operation, parameter_values):
            with client.stream("GET", url, user=user, params=params) as response:
                assert response.status_code in (200, 204, 403, 404, 409, 503), response.url
                texts[response.url.raw_path.decode()] = _read_text(response)
    return texts


def _list_requests(path, operation, parameter_values):
    parameters = [each for each in operation.get("parameters", []) if each.get("required")]
    names = [parameter["name"] for parameter in parameters]
    query_names = {parameter["name"] for parameter in parameters if parameter["in"] == "query"}
    for combination in product(*(parameter_values[name] for name in names)):
        values = dict(zip(names, combination, strict=True))
        yield path.format_map(values), {name: values[name] for name in query_names}


def _read_text(response):
    """Return the headers with the body, the text of a PDF, or a stream's first document."""
    content_type = response.headers.get("Content-Type", "")
    if content_type.startswith("text/event-stream"):
        body = _read_first_document(response)
    elif content_type == "application/pdf":
        body = extract_pdf_text(response.read())
    else:
        body = response.read().decode(errors="replace")
    return f"{dict(response.headers)}\n{body}"


def _read_first_document(response):
    lines = response.iter_lines()
    while True:
        event = "\n".join(takewhile(bool, lines))
        assert event, "the stream closed before its first document"
        if "data:" in event and "event: heartbeat" not in event:
            return event
