"""Anti-aliased drawing on a Pillow image."""

from collections.abc import Sequence
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from dev_environment import PROJECT_DIRECTORY

Box = tuple[float, float, float, float]

# Pillow does not anti-alias shapes, so they are drawn enlarged and then reduced.
SUPERSAMPLING = 2


@cache
def load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(PROJECT_DIRECTORY / "src" / "assets" / "fonts" / f"{name}.ttf", size)


def scale_values(values: Sequence[float]) -> list[float]:
    return [value * SUPERSAMPLING for value in values]


class Canvas:
    def __init__(self, width: int, height: int, color: str) -> None:
        self.image = Image.new("RGB", (width * SUPERSAMPLING, height * SUPERSAMPLING), color)
        self.context = ImageDraw.Draw(self.image, "RGBA")

    def draw_rectangle(self, box: Box, color: str, radius: int = 0) -> None:
        self.context.rounded_rectangle(scale_values(box), radius * SUPERSAMPLING, fill=color)

    def draw_ellipse(self, box: Box, color: str) -> None:
        self.context.ellipse(scale_values(box), fill=color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_ellipse((x - radius, y - radius, x + radius, y + radius), color)

    def draw_polygon(self, coordinates: Sequence[float], color: str) -> None:
        self.context.polygon(scale_values(coordinates), fill=color)

    def draw_line(self, coordinates: Sequence[float], color: str, width: int) -> None:
        self.context.line(scale_values(coordinates), color, width * SUPERSAMPLING, joint="curve")

    def draw_text(
        self,
        x: float,
        y: float,
        text: str,
        size: int,
        color: str,
        font_name: str = "Inter-SemiBold",
        anchor: str = "la",
    ) -> None:
        font = load_font(font_name, size * SUPERSAMPLING)
        self.context.text((x * SUPERSAMPLING, y * SUPERSAMPLING), text, color, font, anchor)

    def encode_jpeg(self, blur_radius: float = 0) -> bytes:
        output = BytesIO()
        image = self.image.reduce(SUPERSAMPLING).filter(ImageFilter.GaussianBlur(blur_radius))
        image.save(output, "JPEG", quality=80)
        return output.getvalue()
