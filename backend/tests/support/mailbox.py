import re
import socket
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class Mailbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def get_latest_code(self, email: str) -> str:
        message = next(item for item in reversed(self.messages) if item["X-RcptTo"] == email)
        return re.search(r"\d{6}", message.get_payload()).group()
