"""Accepts mail on loopback and stores each message as an .eml file.

Usage: python -m dev.smtp_catcher PORT OUTPUT_DIRECTORY
"""

import asyncio
import contextlib
import sys
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class FileHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        # The rename keeps a reader from seeing a partly written file.
        partial_path = self.output_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(envelope.original_content or b"")
        message_path = partial_path.rename(partial_path.with_suffix(".eml"))
        print(f"Mail to {', '.join(envelope.rcpt_tos)}: {message_path}", flush=True)
        return "250 OK"


async def serve_smtp(port: int, output_directory: Path) -> None:
    handler = FileHandler(output_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(int(sys.argv[1]), Path(sys.argv[2])))
