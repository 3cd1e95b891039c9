"""The cases that the app's and the server's tests share."""

import json

from dev.server.databases import BACKEND_DIRECTORY


def load_fixture(file_name):
    return json.loads((BACKEND_DIRECTORY.parent / "fixtures" / file_name).read_text())
