from datetime import datetime, timedelta, timezone

from visitseal.mail import Message, join_lines

# Australia's westernmost state, so that the date is never later than the reader's own.
PERTH_TIME = timezone(timedelta(hours=8))


def build_owner_message(purge_at: datetime | None) -> Message:
    if purge_at is None:
        return Message(
            "Your VisitSeal account will be kept",
            "The deletion of your VisitSeal account has been cancelled.\n\n"
            "Sharing ended when the deletion was requested. You can share again in the app.\n",
        )
    return Message(
        "Your VisitSeal account will be deleted",
        f"Your VisitSeal account and its records will be deleted on {_format_date(purge_at)}.\n\n"
        "If you did not ask for this, or have changed your mind, sign in to the VisitSeal app"
        " before that day and choose Keep my account.\n\n"
        "If you pay for a plan, cancel it in the App Store or Google Play. Deleting your account"
        " does not stop the payments.\n",
    )


def build_worker_message(provider_name: str, purge_at: datetime | None) -> Message:
    name = join_lines(provider_name)
    if purge_at is None:
        return Message(
            "Your team on VisitSeal will be kept",
            f"The admin of {name} has cancelled the deletion. The team's records stay.\n",
        )
    return Message(
        "Your team on VisitSeal will be deleted",
        f"The admin of {name} has asked to delete their account. On {_format_date(purge_at)} the"
        " team and all its records will be deleted, including the sessions that you recorded for"
        " it. After that they can no longer be verified online.\n\n"
        "To keep a copy, open Settings in the VisitSeal app before that day and choose Download"
        " my data.\n\n"
        "Your own account and your private work are not deleted.\n",
    )


def _format_date(instant: datetime) -> str:
    local_time = instant.astimezone(PERTH_TIME)
    return f"{local_time.day} {local_time:%B %Y}"
