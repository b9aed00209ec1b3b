"""Prints the OpenAPI document: `python -m tallyhoop.openapi`."""

import json

from tallyhoop.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
