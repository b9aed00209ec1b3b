import asyncio
import threading
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class MailServer:
    """A real SMTP server on loopback. It refuses the addresses in `refused_addresses`."""

    def __init__(self, **smtp_options):
        self.messages = []
        self.attempted_addresses = []
        self.refused_addresses = set()
        self._loop = asyncio.new_event_loop()
        self._server = self._loop.run_until_complete(
            self._loop.create_server(
                lambda: SMTP(self, hostname="localhost", **smtp_options), "127.0.0.1", 0
            )
        )
        self.port = self._server.sockets[0].getsockname()[1]
        self._thread = threading.Thread(target=self._loop.run_forever)

    def __enter__(self):
        self._thread.start()
        return self

    def __exit__(self, *_):
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._server.close()
        self._loop.run_until_complete(self._end_connections())
        self._loop.close()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        self.attempted_addresses.append(address)
        if address in self.refused_addresses:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.original_content, policy=policy.default))
        return "250 OK"

    def get_recipients(self):
        return sorted(message["To"] for message in self.messages)

    async def _end_connections(self):
        tasks = asyncio.all_tasks() - {asyncio.current_task()}
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


def get_attachment(message):
    [attachment] = message.iter_attachments()
    return attachment.get_content()
