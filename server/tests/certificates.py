"""Certificates and keys made for one test run."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.x509.oid import NameOID

_CERTIFICATE_SIGNING_USAGE = x509.KeyUsage(False, False, False, False, False, True, True, False, False)


@dataclass(frozen=True)
class CertificateWithKey:
    certificate: x509.Certificate
    private_key: ec.EllipticCurvePrivateKey


def create_certificate(
    common_name: str,
    *,
    issuer: CertificateWithKey | None = None,
    is_ca: bool = False,
    marker_oid: x509.ObjectIdentifier | None = None,
    valid_day_count: int = 365,
) -> CertificateWithKey:
    """Return a certificate valid from 30 days ago until `valid_day_count` from now, self-signed without `issuer`."""
    private_key = ec.generate_private_key(ec.SECP256R1())
    signing_key = issuer.private_key if issuer else private_key
    subject = x509.Name([x509.NameAttribute(NameOID.COMMON_NAME, common_name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=30))
        .not_valid_after(datetime.now(UTC) + timedelta(days=valid_day_count))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(private_key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(signing_key.public_key()), critical=False)
    )
    if is_ca:
        builder = builder.add_extension(_CERTIFICATE_SIGNING_USAGE, critical=True)
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, b"\x05\x00"), critical=False)
    return CertificateWithKey(builder.sign(signing_key, hashes.SHA256()), private_key)


def encode_private_key(private_key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
