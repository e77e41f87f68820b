"""Invented documents. Each is marked SPECIMEN and imitates no real layout."""

from math import cos, sin
from random import Random

from seed.canvas import Canvas
from seed.portraits import draw_person

INK_COLOR = "#22352B"
LABEL_COLOR = "#66806F"


def draw_fields(canvas: Canvas, x: int, top: int, fields: dict[str, str]) -> None:
    for index, (label, value) in enumerate(fields.items()):
        canvas.draw_text(x, top + index * 72, label.upper(), 14, LABEL_COLOR)
        canvas.draw_text(x, top + index * 72 + 20, value, 24, INK_COLOR)


def draw_identity_card(name: str, date_of_birth: str, nin: str, is_blurred: bool) -> bytes:
    canvas = Canvas(666, 420, "#E6F0E6")
    canvas.draw_rectangle((0, 0, 666, 74), "#2B7A55")
    canvas.draw_text(32, 22, "SPECIMEN IDENTITY CARD", 26, "#FFFFFF", "Inter-Bold")
    canvas.draw_rectangle((32, 104, 202, 300), "#C5D8C8", 10)
    draw_person(canvas, name, 117, 122, 1.78)
    draw_fields(
        canvas,
        230,
        106,
        {"Full name": name, "Date of birth": date_of_birth, "Valid for": "Testing only"},
    )
    canvas.draw_text(
        32, 332, f"{nin[:4]} {nin[4:7]} {nin[7:]}", 46, INK_COLOR, "JetBrainsMono-Medium"
    )
    return canvas.encode_jpeg(blur_radius=5 if is_blurred else 0)


def draw_certificate(title: str, fields: dict[str, str]) -> bytes:
    canvas = Canvas(480, 680, "#B9AE8A")
    canvas.draw_rectangle((14, 14, 466, 666), "#F5F0DF")
    canvas.draw_circle(240, 100, 44, "#B9AE8A")
    canvas.draw_circle(240, 100, 32, "#F5F0DF80")
    canvas.draw_text(240, 166, "SPECIMEN", 36, "#A2362B", "Inter-Bold", "ma")
    canvas.draw_text(240, 216, title, 22, INK_COLOR, anchor="ma")
    draw_fields(canvas, 48, 300, fields)
    for y in (560, 584, 608):
        canvas.draw_rectangle((48, y, 320, y + 8), "#D5CCAE", 4)
    canvas.draw_circle(390, 588, 38, "#A2362B50")
    return canvas.encode_jpeg()


def draw_signature(name: str) -> bytes:
    random = Random(name)
    loop_rate, height_rate = random.uniform(0.35, 0.5), random.uniform(0.03, 0.09)
    coordinates: list[float] = []
    for step in range(110):
        height = (56 - step * 0.35) * (0.6 + 0.4 * cos(step * height_rate))
        coordinates += [
            70 + step * 3.1 + 20 * cos(step * loop_rate),
            100 - height * sin(step * loop_rate),
        ]
    canvas = Canvas(480, 200, "#FFFFFF")
    canvas.draw_line(coordinates, "#16213A", 3)
    canvas.draw_line([90, 168, 420, 146], "#16213A", 3)
    return canvas.encode_jpeg()
