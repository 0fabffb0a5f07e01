import pytest
from pydantic import ValidationError

from inkloom.app_links.settings import AppLinkSettings

FIRST = ":".join(["AB"] * 32)
SECOND = ":".join(["01"] * 32)


@pytest.mark.parametrize(
    ("value", "expected_fingerprints"),
    [
        (FIRST, (FIRST,)),
        ("ab" * 32, (FIRST,)),
        (f"{FIRST},{SECOND}", (FIRST, SECOND)),
        (f" {FIRST}, {SECOND}\n", (FIRST, SECOND)),
    ],
)
def test_fingerprints_are_normalized(monkeypatch, value, expected_fingerprints):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", value)

    assert AppLinkSettings().android_certificate_fingerprints == expected_fingerprints


def test_sha1_fingerprint_is_rejected(monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ":".join(["AB"] * 20))

    with pytest.raises(ValidationError, match="must be SHA-256"):
        AppLinkSettings()
