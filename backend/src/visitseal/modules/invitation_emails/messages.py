"""An invitation can go to a mistyped address, so it never names a client."""

from visitseal.mail import Message, join_lines
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.users.models import UserRow


def build_share_message(sender: UserRow) -> Message:
    return Message(
        "You have been invited to VisitSeal",
        f"{_describe_sender(sender)} has invited you to view records in VisitSeal.\n\n"
        "To see them, install the VisitSeal app and sign in with this email address. It is free.\n"
        "If you were not expecting this, you can ignore this email.\n",
    )


def build_team_message(sender: UserRow, provider: ProviderRow) -> Message:
    return Message(
        "You have been invited to a team on VisitSeal",
        f"{_describe_sender(sender)} has invited you to join {join_lines(provider.name)}"
        " on VisitSeal.\n\n"
        "If you join, the team's admin will see the sessions that you record for the people the"
        " team supports, with their notes, locations, signatures, photos and invoices. The team"
        " keeps those sessions if you leave. The admin will not see your private work.\n\n"
        "To accept or decline, install the VisitSeal app and sign in with this email address.\n"
        "If you were not expecting this, you can ignore this email.\n",
    )


def _describe_sender(sender: UserRow) -> str:
    return f"{join_lines(sender.name)} ({sender.email})" if sender.name else sender.email
