"""Verification of the App Store's signed data (JWS with an x5c certificate chain)."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError

from lotmark.billing.store_client import InvalidReceiptError

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_MALFORMED_DATA_ERRORS = (jwt.PyJWTError, x509.InvalidVersion, KeyError, OSError, OverflowError, TypeError, ValueError)


def decode_signed_data(signed_data: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `signed_data` if its chain leads to `root_certificate` and its signature is valid."""
    try:
        # The third certificate is the sender's own claim of a root, and is ignored.
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(base64.b64decode(certificate))
            for certificate in jwt.get_unverified_header(signed_data)["x5c"]
        )
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("The signing certificate has no elliptic curve key")
        payload = jwt.decode(signed_data, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    except _MALFORMED_DATA_ERRORS as error:
        raise InvalidReceiptError("The signed data is malformed or its signature is invalid") from error
    _verify_chain(leaf, intermediate, root_certificate, signed_at)
    return payload


def _verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate, signed_at: datetime
) -> None:
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        .extension_policies(ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    try:
        chain = verifier.verify(leaf, [intermediate]).chain
        chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        chain[1].extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
    except (VerificationError, x509.ExtensionNotFound, IndexError) as error:
        raise InvalidReceiptError("The certificate chain is not an App Store signing chain") from error
