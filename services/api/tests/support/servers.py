"""Loopback servers that tests start and control."""

import asyncio
import socket
from contextlib import asynccontextmanager, suppress

import uvicorn
from starlette.requests import Request
from starlette.responses import Response


def bind_loopback_socket():
    return socket.create_server(("127.0.0.1", 0))


async def wait_until(condition):
    async with asyncio.timeout(30):
        while not condition():  # noqa: ASYNC110
            await asyncio.sleep(0.005)


@asynccontextmanager
async def serve_app(app, listener, **options):
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=0, **options)
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started or task.done())
    try:
        yield
    finally:
        server.should_exit = True
        await task


class StubServer:
    """Records each request, and answers through `handler`, which `set_responses` replaces."""

    def __init__(self, port):
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self.reset(Response(status_code=404))

    def reset(self, response):
        self.requests = []
        self.set_responses(response)
        return self

    def set_responses(self, *responses):
        """Answer with `responses` in order, and then repeat the last one."""
        remaining_responses = list(responses)

        async def get_next_response(_request):
            return remaining_responses.pop(0) if remaining_responses else responses[-1]

        self.handler = get_next_response

    def hold_responses(self):
        """Delay every response until the returned event is set."""
        release = asyncio.Event()
        handler = self.handler

        async def wait_for_release(request):
            await release.wait()
            return await handler(request)

        self.handler = wait_for_release
        return release

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        await request.body()
        self.requests.append(request)
        response = await self.handler(request)
        await response(scope, receive, send)


@asynccontextmanager
async def serve_stub(**options):
    listener = bind_loopback_socket()
    stub = StubServer(listener.getsockname()[1])
    async with serve_app(stub, listener, lifespan="off", interface="asgi3", **options):
        yield stub


class TcpProxy:
    """Forwards connections, so that a test can stop or stall the server behind it."""

    def __init__(self, open_upstream):
        self._open_upstream = open_upstream
        self._writers = set()
        self._stalled_writers = set()

    async def __aenter__(self):
        self.resume()
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_):
        self.stop()
        self._server.close()

    def stop(self):
        """Reset every open and every new connection."""
        self._is_stopped = True
        for writer in self._writers:
            writer.transport.abort()

    def stall(self):
        """Keep every open and every new connection open, but discard its bytes from now on."""
        self._is_stalled = True
        self._stalled_writers.update(self._writers)

    def resume(self):
        """Forward new connections again. Stalled ones stay stalled, as after a failover."""
        self._is_stopped = False
        self._is_stalled = False

    async def _handle_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._open_upstream()
        self._writers.update((client_writer, upstream_writer))
        if self._is_stopped:
            self.stop()
        if self._is_stalled:
            self.stall()
        await asyncio.gather(
            self._forward_bytes(client_reader, upstream_writer),
            self._forward_bytes(upstream_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(OSError):
            while chunk := await reader.read(65536):
                if writer not in self._stalled_writers:
                    writer.write(chunk)
        self._writers.discard(writer)
        writer.close()
