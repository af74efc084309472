"""A fake of Google's token endpoint and of the two Play Developer API methods in use."""

import json
import re
import secrets
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

PURCHASES_PATH = "/androidpublisher/v3/applications/au.com.visitseal.app/purchases"
GET_PATH = re.compile(rf"{PURCHASES_PATH}/subscriptionsv2/tokens/(?P<token>[^/]+)")
ACKNOWLEDGE_PATH = re.compile(
    rf"{PURCHASES_PATH}/subscriptions/(?P<product_id>[^/]+)/tokens/(?P<token>[^/]+):acknowledge"
)
ACCESS_TOKEN = "fake-access-token"
EXPIRES_AT = "2090-01-01T00:00:00.000Z"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_line_item(**overrides):
    return {
        "productId": "visitseal.pro.monthly",
        "expiryTime": EXPIRES_AT,
        "autoRenewingPlan": {"autoRenewEnabled": True},
        **overrides,
    }


def _build_error(status):
    return status, {"error": {"code": status, "message": "Refused by the fake."}}


class FakeGooglePlay:
    def __init__(self) -> None:
        self.subscriptions = {}
        self.requested_tokens = []
        # By HTTP method, the status that replaces the API's response
        self.failure_statuses = {}

    def build_service_account(self, url):
        private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return {
            "type": "service_account",
            "client_email": "billing@example.com",
            "private_key": private_key.decode(),
            "token_uri": f"{url}/token",
        }

    def add_subscription(self, account, state="ACTIVE", **overrides) -> str:
        token = f"purchase.{secrets.token_urlsafe(32)}"
        self.subscriptions[token] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "startTime": "2020-01-01T00:00:00.123456789Z",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": account.id},
            "lineItems": [build_line_item()],
            **overrides,
        }
        return token

    def is_acknowledged(self, token) -> bool:
        return self.subscriptions[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")

    def respond(self, request, body):
        is_token_request = request.path == "/token"
        status, content = self._issue_token(body) if is_token_request else self._call_api(request)
        return status, json.dumps(content).encode()

    def _issue_token(self, body):
        [assertion] = parse_qs(body.decode())["assertion"]
        claims = jwt.decode(
            assertion,
            jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
            ["RS256"],
            options={"verify_aud": False},
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            return 400, {"error": "invalid_scope"}
        return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def _call_api(self, request):
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            return _build_error(401)
        if request.command in self.failure_statuses:
            return _build_error(self.failure_statuses[request.command])
        pattern = GET_PATH if request.command == "GET" else ACKNOWLEDGE_PATH
        match = pattern.fullmatch(request.path)
        if match is None or match["token"] not in self.subscriptions:
            return _build_error(400)
        subscription = self.subscriptions[match["token"]]
        if request.command == "GET":
            self.requested_tokens.append(match["token"])
            return 200, subscription
        if match["product_id"] not in [item["productId"] for item in subscription["lineItems"]]:
            return _build_error(400)
        subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 200, {}
