"""One agent's past work, replayed through the server's own services."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from fake_partner import verify_with_fake_partner
from seed.businesses import Business
from seed.photos import Photo
from seed.timeline import commit_at
from tabbas.accounts.models import Account
from tabbas.media.service import append_part
from tabbas.packages.models import Package
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.service import save_package
from tabbas.places.service import PlaceRow, import_places
from tabbas.providers.models import PinSource, Provider
from tabbas.providers.schemas import ProviderFields, ProviderUpsert
from tabbas.providers.service import save_provider
from tabbas.territories.geometry import Coordinates, is_point_in_polygon
from tabbas.territories.models import Territory
from tabbas.visits.models import Visit
from tabbas.visits.schemas import VisitUpsert
from tabbas.visits.service import save_visit

METRES_PER_DEGREE = 111_195


@dataclass
class Fieldwork:
    agent: Account
    territory: Territory
    streets: list[str]
    businesses: Iterator[Business]
    random: Random

    def choose_position(self) -> Coordinates:
        latitudes, longitudes = zip(*self.territory.polygon, strict=True)
        while True:
            position = Coordinates(
                round(self.random.triangular(min(latitudes), max(latitudes)), 6),
                round(self.random.triangular(min(longitudes), max(longitudes)), 6),
            )
            if is_point_in_polygon(position, self.territory.polygon):
                return position

    def choose_address(self) -> str:
        return f"{self.random.randint(1, 140)} {self.random.choice(self.streets)}"

    def import_places(self, place_count: int) -> None:
        businesses = [next(self.businesses) for _ in range(place_count)]
        import_places(
            [
                PlaceRow(
                    uuid4().hex,
                    business.name,
                    *self.choose_position(),
                    business.category_id,
                    self.choose_address(),
                )
                for business in businesses
            ]
        )

    def add_provider(self, business: Business, at: datetime, is_started: bool = False) -> Provider:
        fields = ProviderFields(
            business_name=business.name,
            contact_name=business.contact_name,
            phone=business.phone,
            address=self.choose_address(),
            category_ids=[business.category_id],
            pin_source=PinSource.GPS,
            status="in_progress" if is_started else None,
            **self.choose_position()._asdict(),
        )
        with commit_at(at):
            return save_provider(
                self.agent, uuid4(), ProviderUpsert(territory_id=self.territory.id, changes=fields)
            )

    def record_visit(
        self, provider: Provider, at: datetime, flag_reason: str | None = None
    ) -> Visit:
        distance_m = 310 if flag_reason else self.random.randint(6, 45)
        upsert = VisitUpsert(
            provider_id=provider.id,
            territory_id=self.territory.id,
            lat=provider.lat - distance_m / METRES_PER_DEGREE,
            lng=provider.lng,
            pin_lat=provider.lat,
            pin_lng=provider.lng,
            accuracy_m=self.random.randint(5, 18),
            is_mocked=False,
            flag_reason=flag_reason,
            at=at,
        )
        with commit_at(at):
            return save_visit(self.agent, uuid4(), upsert)

    def send_package(
        self, business: Business, visit: Visit, photos: list[Photo], is_submission: bool
    ) -> Package:
        """photos ends with the signature."""
        sent_at = visit.at + timedelta(minutes=20)
        upsert = PackageUpsert(
            provider_id=visit.provider_id,
            visit_id=visit.id,
            bvn=business.bvn,
            nin=business.nin,
            full_name=business.full_name,
            dob=business.dob,
            cac_number=business.cac_number,
            category_ids=[business.category_id],
            consent_at=visit.at + timedelta(minutes=10),
            consent_notice_version="1",
            signature_media_id=photos[-1].id,
            media=[photo.build_metadata() for photo in photos],
            queued_at=sent_at if is_submission else None,
        )
        with commit_at(sent_at):
            package = save_package(self.agent, uuid4(), upsert, 1, timedelta())
            for media, photo in zip(package.media, photos, strict=True):
                append_part(media, 0, photo.content)
        with commit_at(sent_at + timedelta(minutes=1)):
            verify_with_fake_partner(package.id)
        return package
