from dataclasses import dataclass, field
from hashlib import sha256
from random import Random
from uuid import UUID, uuid4

from seed.businesses import TRADES, Business
from seed.documents import draw_certificate, draw_identity_card, draw_signature
from seed.portfolio import draw_portfolio_photo
from seed.portraits import draw_profile_photo
from tabbas.media.models import MediaKind, MediaSource, QualityDefect
from tabbas.packages.schemas import PackageMedia


@dataclass(frozen=True)
class Photo:
    kind: MediaKind
    content: bytes
    caption: str | None = None
    quality_defect: QualityDefect | None = None
    id: UUID = field(default_factory=uuid4)

    def build_metadata(self) -> PackageMedia:
        is_signature = self.kind == MediaKind.SIGNATURE
        return PackageMedia(
            id=self.id,
            kind=self.kind,
            sha256=sha256(self.content).hexdigest(),
            bytes=len(self.content),
            caption=self.caption,
            source=MediaSource.SIGNATURE_PAD if is_signature else MediaSource.CAMERA,
            quality_defect=self.quality_defect,
        )


def draw_signature_photo(business: Business) -> Photo:
    return Photo(MediaKind.SIGNATURE, draw_signature(business.name))


def draw_package_photos(business: Business, random: Random, is_card_blurred: bool) -> list[Photo]:
    date_of_birth = f"{business.dob.day} {business.dob:%b %Y}"
    card = draw_identity_card(business.full_name, date_of_birth, business.nin, is_card_blurred)
    photos = [
        Photo(MediaKind.NIN_CARD, card, None, QualityDefect.BLURRY if is_card_blurred else None)
    ]
    if business.cac_number:
        slip_fields = {
            "Name": business.full_name,
            "Date of birth": date_of_birth,
            "Number": business.bvn,
        }
        certificate_fields = {"Business name": business.name, "Number": business.cac_number}
        photos.append(
            Photo(MediaKind.BVN_SLIP, draw_certificate("Bank enrolment slip", slip_fields))
        )
        photos.append(
            Photo(MediaKind.CAC_DOC, draw_certificate("Business registration", certificate_fields))
        )
    photos.append(Photo(MediaKind.PROFILE, draw_profile_photo(business.full_name, random)))
    _, captions = TRADES[business.category_id]
    for caption in captions[: random.randint(2, 3)]:
        photos.append(
            Photo(MediaKind.PORTFOLIO, draw_portfolio_photo(business.category_id, random), caption)
        )
    return [*photos, draw_signature_photo(business)]
