"""One session, and a caller for every relationship that someone can have to it."""

from tests.support.account import read_json
from tests.support.factories import (
    build_finalised_session,
    build_image,
    build_photo,
    create_id,
    hash_bytes,
)
from tests.support.incidents import save_incident
from tests.support.teams import Team, add_client, invite_viewer, revoke_share, share_client

# `recorder` recorded the session, and `colleague` works for the same provider.
ACCOUNT_NAMES = (
    "recorder",
    "colleague",
    "admin",
    "other_admin",
    "active_viewer",
    "pending_viewer",
    "revoked_viewer",
    "removed_worker",
    "unrelated_user",
)
SESSION_NOTES = "Notes of the visit"
CLIENT_NOTES = "Key safe code"
OTHER_CLIENT_NAME = "Another private client"


class Scenario:
    """The session's client is the provider's, or with `is_private`, the recorder's own."""

    def __init__(self, api, create_account, *, is_private: bool) -> None:
        self.api = api
        self.accounts = {name: create_account() for name in ACCOUNT_NAMES}
        self.recorder = self.accounts["recorder"]
        self.team = self._create_teams()
        provider_id = None if is_private else self.team.id
        client_id = add_client(self.recorder, providerId=provider_id, notes=CLIENT_NOTES)
        share = self._create_shares(self.recorder if is_private else self.team.admin, client_id)
        self.image = self.recorder.save_file(build_image())
        self.session = self._record_sessions(client_id)
        self.incident = save_incident(self.recorder, self.session)
        invitation = read_json(self.team.invite_worker(self.accounts["unrelated_user"].email))

        # The values of the routes' path parameters
        self.ids = {
            "client_id": client_id,
            "session_id": self.session["id"],
            "content_hash": self.session["contentHash"],
            "storage_key": hash_bytes(self.image),
            "incident_id": self.incident["id"],
            "share_id": share["id"],
            "invitation_id": invitation["id"],
            "worker_id": self.recorder.id,
            "user_id": self.recorder.id,
            "amendment_id": create_id(),
            "export_id": create_id(),
        }

    def send(self, caller: str, method: str, path: str, **options):
        if caller == "anonymous":
            return self.api.request(method, path, **options)
        return self.accounts[caller].send(method, path, **options)

    def _create_teams(self) -> Team:
        Team(self.accounts["other_admin"])
        team = Team(self.accounts["admin"])
        for name in ("recorder", "colleague", "removed_worker"):
            team.add_worker(self.accounts[name])
        team.remove_worker(self.accounts["removed_worker"])
        return team

    def _create_shares(self, owner, client_id: str):
        read_json(invite_viewer(owner, self.accounts["pending_viewer"].email, client_id))
        revoke_share(owner, share_client(owner, self.accounts["revoked_viewer"], client_id))
        return share_client(owner, self.accounts["active_viewer"], client_id)

    def _record_sessions(self, client_id: str):
        """Return the session of `client_id`, recorded after one of a client that nobody shares."""
        other_client = {"name": OTHER_CLIENT_NAME, "fundingType": "ndis"}
        other_id = add_client(self.recorder, **other_client)
        self.recorder.save_session(
            build_finalised_session(self.recorder, clientId=other_id, client=other_client)
        )
        return self.recorder.save_session(
            build_finalised_session(
                self.recorder,
                clientId=client_id,
                notes=SESSION_NOTES,
                photos=[build_photo(self.image)],
            )
        )
