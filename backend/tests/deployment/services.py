"""Caddy, SeaweedFS and PostgreSQL on loopback, each with its files in a directory of the test."""

import json
import os
import shutil
import signal
import ssl
import subprocess

import asyncpg
import boto3
import httpx

from tests.support.databases import execute_sql
from tests.support.processes import ServiceProcess, find_free_port
from tests.support.production_server import AWS_VARIABLES, DEPLOY_DIRECTORY

BUCKET_NAME = "kasklaar"


class Caddy(ServiceProcess):
    """Runs deploy/Caddyfile for `localhost`, which gets a certificate from Caddy's own CA."""

    def __init__(self, directory, upstream_ports):
        port = find_free_port()
        http_port = find_free_port()
        self.url = f"https://localhost:{port}"
        self.plain_url = f"http://localhost:{http_port}"
        self.events_url = f"wss://localhost:{port}/events"
        self._root_certificate_path = directory / "caddy/pki/authorities/local/root.crt"
        environment = {
            "PATH": os.environ["PATH"],
            **dict.fromkeys(["HOME", "XDG_CONFIG_HOME", "XDG_DATA_HOME"], str(directory)),
            "DOMAIN": "localhost",
            "API_UPSTREAMS": " ".join(f"127.0.0.1:{upstream}" for upstream in upstream_ports),
        }
        adapt_command = ["caddy", "adapt", "--config", DEPLOY_DIRECTORY / "Caddyfile"]
        config = json.loads(subprocess.check_output(adapt_command, env=environment))
        config["apps"]["pki"] = {"certificate_authorities": {"local": {"install_trust": False}}}
        config["apps"]["http"] |= {"http_port": http_port, "https_port": port}
        config["apps"]["http"]["servers"]["srv0"]["listen"] = [f"127.0.0.1:{port}"]
        config_path = directory / "caddy.json"
        config_path.write_text(json.dumps(config))
        super().__init__(
            ["caddy", "run", "--config", config_path],
            port,
            directory / "caddy.log",
            env=environment,
        )

    def create_ssl_context(self):
        return ssl.create_default_context(cafile=self._root_certificate_path)

    def create_client(self):
        return httpx.AsyncClient(
            base_url=self.url, verify=self.create_ssl_context(), timeout=30, trust_env=False
        )

    async def _is_ready(self):
        return await super()._is_ready() and "certificate obtained successfully" in self.read_log()


class SeaweedFs(ServiceProcess):
    """An S3 endpoint with one bucket, which accepts only the credentials in AWS_VARIABLES."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        ports = {
            f"{component}.{option}": find_free_port()
            for component in ("master", "volume", "filer", "s3")
            for option in ("port", "port.grpc")
        } | {"s3.port": port, "s3.port.iceberg": 0}
        command = [
            *("weed", "server", "-s3", "-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1"),
            *("-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.max=32"),
            *("-filer.localSocket=filer.sock", "-s3.localSocket=s3.sock"),
            *(f"-{option}={value}" for option, value in ports.items()),
        ]
        environment = {"PATH": os.environ["PATH"], "HOME": str(directory), **AWS_VARIABLES}
        super().__init__(command, port, directory / "weed.log", cwd=directory, env=environment)
        self.client = boto3.client(
            "s3",
            endpoint_url=self.url,
            region_name=AWS_VARIABLES["AWS_DEFAULT_REGION"],
            aws_access_key_id=AWS_VARIABLES["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=AWS_VARIABLES["AWS_SECRET_ACCESS_KEY"],
        )

    async def __aenter__(self):
        await self.start()
        self.client.create_bucket(Bucket=BUCKET_NAME)
        # The first write allocates volumes, which can take longer than the server's timeout.
        self.client.put_object(Bucket=BUCKET_NAME, Key="first-write", Body=b"content")
        return self


class PostgresCluster(ServiceProcess):
    """`directory` must be reachable for the user `postgres` when the tests run as root."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        # PostgreSQL refuses to run as root.
        user = "postgres" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        initdb_command = [
            "initdb",
            "--auth=trust",
            "--username=postgres",
            "--encoding=UTF8",
            "data",
        ]
        subprocess.check_output(initdb_command, cwd=directory, user=user)
        command = ["postgres", "-D", "data", "-h", "127.0.0.1", "-p", port, "-k", ""]
        super().__init__(command, port, directory / "postgres.log", cwd=directory, user=user)

    def kill(self):
        """Stop without a checkpoint, so that the next start goes through crash recovery."""
        self._process.send_signal(signal.SIGQUIT)
        self._process.wait()

    def shut_down(self):
        self._process.send_signal(signal.SIGINT)
        self._process.wait()

    async def _is_ready(self):
        try:
            return await super()._is_ready() and await execute_sql(self.url, "SELECT 1")
        except asyncpg.CannotConnectNowError:
            return False
