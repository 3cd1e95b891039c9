"""Forwards a loopback port, so that a test can interrupt a service without stopping it."""

import asyncio
from contextlib import suppress

from tests.support.processes import find_free_port


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self._target = (target_host, target_port)
        self._writers = []
        self._is_forwarding = asyncio.Event()

    async def __aenter__(self):
        await self.start()
        return self

    async def __aexit__(self, *_exception):
        await self.stop()

    async def start(self):
        self.resume()
        self._server = await asyncio.start_server(self._connect_target, "127.0.0.1", self.port)

    async def stop(self):
        """Close every connection and refuse new ones."""
        self._server.close()
        self.resume()
        writers, self._writers = self._writers, []
        for writer in writers:
            writer.close()
        await asyncio.gather(*(writer.wait_closed() for writer in writers), return_exceptions=True)

    def pause(self):
        """Keep connections open and forward nothing."""
        self._is_forwarding.clear()

    def resume(self):
        self._is_forwarding.set()

    async def _connect_target(self, client_reader, client_writer):
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(OSError):
            while data := await reader.read(65536):
                await self._is_forwarding.wait()
                writer.write(data)
                await writer.drain()
        writer.close()
