"""Invented people and businesses."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count
from random import Random

FULL_NAMES = [
    "Kingsley Chidi Obi",
    "Bisi Abimbola Ogunleye",
    "Emeka Paul Nwosu",
    "Nkechi Grace Okoro",
    "Sani Musa Abubakar",
    "Tunde Akin Balogun",
    "Halima Yusuf Bello",
    "Ọláyínká Adé Ọ̀ṣúndáre",
    "Ɗanjuma Garba Ƙofa",
    "Efe Blessing Oghene",
    "Kunle Femi Oke",
    "Chioma Ada Eze",
    "Aisha Binta Lawal",
    "Segun David Ajayi",
    "Ifeanyi John Okeke",
    "Zainab Hauwa Sule",
    "Yemi Tolu Alabi",
    "Uche Mark Anozie",
    "Imaobong Joy Akpan",
    "Bola Kemi Salami",
    "Terver Simon Iorliam",
    "Obinna Luke Madu",
    "Sade Ronke Coker",
]

# Business name suffixes and portfolio captions, by category id.
TRADES = {
    "barbing": (
        ["Cuts", "Barbing Salon"],
        ["Low fade", "Line-up and beard trim", "Wedding day cut"],
    ),
    "tailoring": (
        ["Couture", "Stitches"],
        ["Ankara gown", "Aso-ebi for a wedding", "Office dress"],
    ),
    "auto_repair": (
        ["Auto Works", "Motors"],
        ["After an engine overhaul", "New brakes", "Full service"],
    ),
    "catering": (
        ["Kitchen", "Caterers"],
        ["Party jollof", "Lunch for 50 guests", "Rice and plantain"],
    ),
    "electrical": (
        ["Electricals", "Power Services"],
        ["New distribution board", "Shop rewiring", "Changeover switch"],
    ),
    "phone_repair": (
        ["Phone Clinic", "Gadget Care"],
        ["Screen replacement", "Water damage repair", "Before and after"],
    ),
    "cakes_and_small_chops": (
        ["Cakes", "Sweet Treats"],
        ["Three-tier wedding cake", "Birthday cake", "Naming day cake"],
    ),
    "carpentry_and_furniture": (
        ["& Sons Furniture", "Woodworks"],
        ["Two-seater sofa", "New upholstery", "Living room set"],
    ),
    "plumbing": (
        ["Plumbing", "Water Works"],
        ["Basin and tap fitted", "Bathroom refit", "Kitchen sink"],
    ),
}


@dataclass(frozen=True)
class Business:
    name: str
    category_id: str
    full_name: str
    phone: str
    bvn: str
    nin: str
    dob: date
    cac_number: str | None

    @property
    def contact_name(self) -> str:
        first_name, _, surname = self.full_name.split()
        return f"{first_name} {surname}"


def generate_businesses(random: Random) -> Iterator[Business]:
    """The lengths of FULL_NAMES and TRADES are coprime, so the first 828 names are distinct."""
    combination_count = len(FULL_NAMES) * len(TRADES)
    for index in count():
        full_name = FULL_NAMES[index % len(FULL_NAMES)]
        category_id = list(TRADES)[index % len(TRADES)]
        suffix_index, uses_surname = divmod(index // combination_count % 4, 2)
        yield Business(
            name=f"{full_name.split()[-uses_surname]} {TRADES[category_id][0][suffix_index]}",
            category_id=category_id,
            full_name=full_name,
            phone=f"+234803555{index:04}",
            bvn=f"2210{index:03}{random.randrange(1000, 10_000)}",
            nin=f"7010{index:03}{random.randrange(1000, 10_000)}",
            dob=date(1972, 1, 1) + timedelta(days=random.randrange(10_000)),
            cac_number=f"BN{random.randrange(2_000_000, 3_000_000)}" if index % 3 == 0 else None,
        )
