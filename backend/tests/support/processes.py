"""Programs that a test runs on loopback."""

import asyncio
import inspect
import random
import socket
import subprocess

START_TIMEOUT_SECONDS = 60
# Below the ephemeral range, so that no outgoing connection takes the port during a restart.
PORT_RANGE = range(20_000, 30_000)

_candidate_ports = iter(random.SystemRandom().sample(PORT_RANGE, len(PORT_RANGE)))


def find_free_port():
    for port in _candidate_ports:
        with socket.socket() as probe:
            try:
                probe.bind(("127.0.0.1", port))
            except OSError:
                continue
            return port
    raise RuntimeError(f"no free port in {PORT_RANGE}")


async def wait_until(predicate, timeout_seconds=START_TIMEOUT_SECONDS):
    """Return the first truthy result of `predicate`, which may be a coroutine function."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(0.05)


class ServiceProcess:
    """A program that listens on `port`. `async with` starts and kills it."""

    def __init__(self, command, port, log_path, **popen_options):
        self.command = [str(argument) for argument in command]
        self.port = port
        self.log_path = log_path
        self._popen_options = popen_options

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception):
        self.kill()

    async def start(self):
        self._spawn()
        try:
            await wait_until(self._is_ready)
        except BaseException:
            self.kill()
            raise

    def kill(self):
        self._process.kill()
        self._process.wait()

    def read_log(self):
        return self.log_path.read_text()

    def _spawn(self):
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, **self._popen_options
            )

    async def _is_ready(self):
        assert self._process.poll() is None, self.read_log()
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0
