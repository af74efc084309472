from fastapi.testclient import TestClient

from tests.support.factories import build_client, create_id, hash_bytes


def get_error(response) -> tuple[int, str]:
    return response.status_code, response.json().get("code")


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


class Account:
    """A signed-in device with one client. `put_*` returns the response; `save_*` requires 200."""

    def __init__(self, api: TestClient, user_id: str, email: str, token: str) -> None:
        self.api = api
        self.id = user_id
        self.email = email
        self.token = token
        self.device_id = create_id()
        self.client_id = create_id()
        self.put_client(self.client_id, build_client()).raise_for_status()

    def send(self, method: str, path: str, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.api.request(method, path, headers=headers, **options)

    def get(self, path: str, **params):
        return self.send("GET", path, params=params)

    def post(self, path: str, **body):
        return self.send("POST", path, json=body)

    def put_client(self, client_id, client):
        return self.send("PUT", f"/clients/{client_id}", json=client)

    def list_clients(self):
        return read_json(self.get("/clients"))["items"]

    def delete_client(self, client_id, updated_at="2027-01-11T22:00:00.000Z"):
        return self.send("DELETE", f"/clients/{client_id}", params={"updatedAt": updated_at})

    def put_session(self, session, device_time=None):
        headers = {"X-Device-Time": device_time} if device_time else {}
        return self.send("PUT", f"/sessions/{session['id']}", headers, json=session)

    def save_session(self, session, device_time=None):
        return read_json(self.put_session(session, device_time))

    def get_session(self, session_id):
        return read_json(self.get(f"/sessions/{session_id}"))

    def get_problems(self, session) -> list[str]:
        return self.get_session(session["id"])["integrity"]["problems"]

    def pull_changes(self, **params):
        return read_json(self.get("/sessions", **params))

    def put_amendment(self, amendment):
        path = f"/sessions/{amendment['sessionId']}/amendments/{amendment['id']}"
        return self.send("PUT", path, json=amendment)

    def save_amendment(self, amendment):
        return read_json(self.put_amendment(amendment))

    def put_file(self, content: bytes, storage_key=None, name="upload", media_type="image/jpeg"):
        path = f"/files/{storage_key or hash_bytes(content)}"
        return self.send("PUT", path, files={"file": (name, content, media_type)})

    def save_file(self, content: bytes) -> bytes:
        read_json(self.put_file(content))
        return content
