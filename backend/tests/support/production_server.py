"""The production entry in a process of its own, started as the Docker image starts it."""

import json
import os
import sys

import httpx

from dev.server.databases import BACKEND_DIRECTORY
from tests.support.processes import ServiceProcess, find_free_port

DEPLOY_DIRECTORY = BACKEND_DIRECTORY.parent / "deploy"
AWS_VARIABLES = {
    "AWS_ACCESS_KEY_ID": "test-access-key",
    "AWS_SECRET_ACCESS_KEY": "test-secret-key",
    "AWS_DEFAULT_REGION": "us-east-1",
    "AWS_EC2_METADATA_DISABLED": "true",
}


def read_image_command():
    lines = (DEPLOY_DIRECTORY / "Dockerfile").read_text().splitlines()
    return json.loads(next(line for line in lines if line.startswith("CMD ")).removeprefix("CMD "))


class ProductionServer(ServiceProcess):
    def __init__(self, directory, database_url, smtp_url, **variables):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.events_url = f"ws://127.0.0.1:{port}/events"
        self.media_directory = directory / "media"
        super().__init__(
            [sys.executable, "-m", *read_image_command(), "--host", "127.0.0.1", "--port", port],
            port,
            directory / f"server-{port}.log",
            cwd=BACKEND_DIRECTORY,
            env={
                "PATH": os.environ["PATH"],
                "DATABASE_URL": database_url,
                "JWT_SECRET": "production-test-secret-of-32-characters",
                "SMTP_URL": smtp_url,
                "MAIL_FROM": "Kasklaar <kasklaar@example.com>",
                "MEDIA_STORAGE_URL": self.media_directory.as_uri(),
                **AWS_VARIABLES,
                **variables,
            },
        )

    def create_client(self):
        return httpx.AsyncClient(base_url=self.url, timeout=30, trust_env=False)

    def read_log_records(self):
        return [json.loads(line) for line in self.read_log().split("\n")[:-1]]
