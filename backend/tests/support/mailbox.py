import re
from email.message import Message

from aiosmtpd.handlers import Message as MessageHandler


class Mailbox(MessageHandler):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)

    def list_messages(self, email: str) -> list[Message]:
        return [message for message in self.messages if message["X-RcptTo"] == email]

    def get_latest_code(self, email: str) -> str:
        return re.search(r"\d{6}", self.list_messages(email)[-1].get_payload()).group()
