"""Steps that set up shares and providers through the API."""

from tests.support.account import read_json
from tests.support.factories import build_client, create_id
from tests.support.plans import grant_plan


def invite_viewer(owner, email: str, client_id=None, role="family"):
    return owner.post(
        f"/clients/{client_id or owner.client_id}/shares", viewerEmail=email, role=role
    )


def share_client(owner, viewer, client_id=None):
    """Return the share, which `viewer` has activated by opening the app."""
    share = read_json(invite_viewer(owner, viewer.email, client_id))
    read_json(viewer.get("/me"))
    return share


def revoke_share(owner, share):
    return owner.send("DELETE", f"/clients/{share['clientId']}/shares/{share['id']}")


def add_client(account, **overrides) -> str:
    return read_json(account.put_client(create_id(), build_client(**overrides)))["id"]


def search_ids(account, scope: str, **search) -> list[str]:
    page = read_json(account.post("/sessions/search", scope=scope, **search))
    return [session["id"] for session in page["items"]]


class Team:
    """A provider with its admin and one client."""

    def __init__(self, admin) -> None:
        grant_plan(admin, "provider")
        self.admin = admin
        self.id = read_json(admin.post("/provider", name="Banksia Supports"))["id"]
        self.client_id = add_client(admin, providerId=self.id)

    def invite_worker(self, email: str):
        return self.admin.post("/provider/invitations", email=email)

    def add_worker(self, account):
        invitation = read_json(self.invite_worker(account.email))
        account.post(f"/invitations/{invitation['id']}/accept").raise_for_status()
        return account

    def remove_worker(self, account) -> None:
        self.admin.send("DELETE", f"/provider/workers/{account.id}").raise_for_status()

    def get_details(self):
        return read_json(self.admin.get("/provider"))
