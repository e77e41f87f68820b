"""Builders for request bodies. Each takes overrides under the API's field names."""

from hashlib import sha256
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image

from tabbas.clock import get_current_time

PIN = {"lat": 6.5095, "lng": 3.3792}


def build_jpeg(media_id):
    """Return a small JPEG whose bytes depend only on media_id."""
    output = BytesIO()
    Image.frombytes("L", (4, 4), UUID(str(media_id)).bytes).resize((64, 64)).save(output, "JPEG")
    return output.getvalue()


def build_media_identity(kind, content=None):
    media_id = str(uuid4())
    content = content or build_jpeg(media_id)
    return {
        "id": media_id,
        "kind": kind,
        "sha256": sha256(content).hexdigest(),
        "bytes": len(content),
    }


def build_package_media(kind, **overrides):
    return {
        **build_media_identity(kind),
        "caption": "Low fade" if kind == "portfolio" else None,
        "source": "signature_pad" if kind == "signature" else "camera",
        "qualityDefect": None,
        **overrides,
    }


def build_provider_payload(territory_id, **changes):
    fields = {
        "businessName": "Kings Cut Barbers",
        "contactName": "Kingsley Obi",
        "phone": "+2348030000142",
        "pinSource": "gps",
        **PIN,
    }
    return {"territoryId": str(territory_id), "changes": fields | changes}


def build_visit_payload(provider, **overrides):
    return {
        "providerId": str(provider.id),
        "territoryId": str(provider.territory_id),
        "lat": provider.lat,
        "lng": provider.lng,
        "pinLat": provider.lat,
        "pinLng": provider.lng,
        "accuracyM": 8,
        "isMocked": False,
        "flagReason": None,
        "at": get_current_time().isoformat(),
        **overrides,
    }


def build_package_payload(visit, kinds=("nin_card", "profile", "portfolio"), **overrides):
    signature = build_package_media("signature")
    return {
        "providerId": str(visit.provider_id),
        "visitId": str(visit.id),
        "bvn": "22000004821",
        "nin": "70000007730",
        "fullName": "Kingsley Chidi Obi",
        "dob": "1991-11-04",
        "cacNumber": None,
        "categoryIds": ["barbing"],
        "consentAt": get_current_time().isoformat(),
        "consentNoticeVersion": "1",
        "signatureMediaId": signature["id"],
        "media": [signature, *map(build_package_media, kinds)],
        "queuedAt": get_current_time().isoformat(),
        **overrides,
    }


def build_push_item(entity, payload, entity_id=None, **overrides):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": str(entity_id or uuid4()),
        "op": "upsert",
        "version": 1 if entity == "package" else None,
        "payload": payload,
        **overrides,
    }


def push_items(client, *items, **overrides):
    body = {"epoch": None, "deviceTime": get_current_time().isoformat(), "items": items}
    return client.post("/sync/push", json=body | overrides)
