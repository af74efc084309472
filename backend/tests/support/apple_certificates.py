"""A certificate chain in the shape of Apple's, with its OCSP responder."""

import base64
from datetime import timedelta
from typing import NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp

from visitseal.instants import get_current_time

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
DAY = timedelta(days=1)


class Identity(NamedTuple):
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_certificate(name, issuer=None, *, is_authority, extensions=()) -> Identity:
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    usage = x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - DAY)
        .not_valid_after(get_current_time() + DAY)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(usage, critical=True)
    )
    for extension in (
        x509.SubjectKeyIdentifier.from_public_key(key.public_key()),
        x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
        *extensions,
    ):
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer_key, hashes.SHA256()))


class FakeAppleAuthority:
    def __init__(self) -> None:
        self.root = issue_certificate("Test Root", is_authority=True)
        self.ocsp_url = None
        self.is_reachable = True
        self.certificate_status = ocsp.OCSPCertStatus.GOOD
        self._issued = {}

    def create_chain(self, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, root=None):
        root = root or self.root
        intermediate = self._issue("Test Intermediate", root, intermediate_oid, is_authority=True)
        leaf = self._issue("Test Leaf", intermediate, leaf_oid, is_authority=False)
        return [leaf, intermediate, root]

    def respond_to_ocsp(self, _request, body):
        if not self.is_reachable:
            return 503, b""
        certificate, issuer = self._issued[ocsp.load_der_ocsp_request(body).serial_number]
        now = get_current_time()
        revoked_at = now if self.certificate_status is ocsp.OCSPCertStatus.REVOKED else None
        response = (
            ocsp.OCSPResponseBuilder()
            .add_response(
                certificate,
                issuer.certificate,
                hashes.SHA256(),
                self.certificate_status,
                this_update=now,
                next_update=now + DAY,
                revocation_time=revoked_at,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, hashes.SHA256())
        )
        return 200, response.public_bytes(Encoding.DER)

    def _issue(self, name, issuer, oid, *, is_authority):
        responder = x509.AccessDescription(
            x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(self.ocsp_url)
        )
        extensions = [
            x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"),
            x509.AuthorityInformationAccess([responder]),
        ]
        identity = issue_certificate(name, issuer, is_authority=is_authority, extensions=extensions)
        self._issued[identity.certificate.serial_number] = (identity.certificate, issuer)
        return identity


def sign_payload(chain, payload, key=None) -> str:
    x5c = [base64.b64encode(item.certificate.public_bytes(Encoding.DER)).decode() for item in chain]
    return jwt.encode(
        payload, jwt.Key.load(key or chain[0].key, "ES256"), "ES256", headers={"x5c": x5c}
    )
