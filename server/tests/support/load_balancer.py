import socket
import socketserver
import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from itertools import count

BUFFER_BYTES = 256 * 1024

TrafficObserver = Callable[[int, int], None]
"""Receives a backend's port and the number of bytes just forwarded to or from it."""


def forward_bytes(
    source: socket.socket, target: socket.socket, on_chunk: Callable[[int], None]
) -> None:
    # A reset on either side ends the connection, as it does in a real proxy.
    with suppress(OSError):
        while data := source.recv(BUFFER_BYTES):
            target.sendall(data)
            on_chunk(len(data))
    with suppress(OSError):
        target.shutdown(socket.SHUT_RDWR)


def connect_to_backend(ports: list[int], first_index: int) -> tuple[socket.socket, int]:
    for offset in range(len(ports)):
        port = ports[(first_index + offset) % len(ports)]
        with suppress(ConnectionError):
            return socket.create_connection(("127.0.0.1", port)), port
    raise ConnectionRefusedError(f"none of the ports {ports} accepts connections")


@contextmanager
def run_load_balancer(ports: list[int], observe_traffic: TrafficObserver) -> Iterator[str]:
    """Spreads connections over the loopback `ports` that answer, and yields its own URL."""
    connection_indexes = count()

    class Handler(socketserver.BaseRequestHandler):
        def handle(self) -> None:
            backend, port = connect_to_backend(ports, next(connection_indexes))

            def on_chunk(byte_count: int) -> None:
                observe_traffic(port, byte_count)

            with backend:
                responses = threading.Thread(
                    target=forward_bytes, args=(backend, self.request, on_chunk)
                )
                responses.start()
                forward_bytes(self.request, backend, on_chunk)
                responses.join()

    with socketserver.ThreadingTCPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever).start()
        try:
            yield f"http://127.0.0.1:{server.server_address[1]}"
        finally:
            server.shutdown()
