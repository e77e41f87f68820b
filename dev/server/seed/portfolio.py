"""Illustrations of finished work, one scene for each trade. The canvas is 640 x 480."""

from collections.abc import Callable
from random import Random

from seed.canvas import Canvas
from seed.portraits import FABRIC_COLORS, WALL_COLORS, draw_person

WOOD_COLOR = "#7A4B28"
STEEL_COLOR = "#B8C0C8"
DARK_COLOR = "#23272F"
WHITE_COLOR = "#FAF7F0"


def draw_dress(canvas: Canvas, color: str, accent: str) -> None:
    canvas.draw_line([320, 40, 320, 430], WOOD_COLOR, 10)
    canvas.draw_polygon(
        [262, 72, 378, 72, 416, 124, 380, 142, 356, 196, 284, 196, 260, 142, 224, 124], color
    )
    canvas.draw_polygon([284, 196, 356, 196, 452, 402, 188, 402], color)
    canvas.draw_ellipse((294, 46, 346, 100), "#E7D3B5")
    canvas.draw_rectangle((280, 184, 360, 206), accent, 6)
    for row in range(4):
        for column in range(row + 2):
            x, y = 320 + (column - (row + 1) / 2) * 44, 246 + row * 42
            canvas.draw_circle(x, y, 15, WHITE_COLOR)
            canvas.draw_circle(x, y, 9, accent)


def draw_cake(canvas: Canvas, color: str, accent: str) -> None:
    canvas.draw_ellipse((140, 378, 500, 428), STEEL_COLOR)
    for tier, half_width in enumerate((144, 108, 72)):
        top = 306 - tier * 92
        canvas.draw_rectangle((320 - half_width, top, 320 + half_width, top + 96), WHITE_COLOR, 12)
        canvas.draw_rectangle((320 - half_width, top, 320 + half_width, top + 28), color, 12)
        for x in range(338 - half_width, 320 + half_width, 36):
            canvas.draw_circle(x, top + 26, 18, color)
            canvas.draw_circle(x, top + 74, 6, accent)
    for x, y in ((292, 112), (348, 112), (320, 102)):
        canvas.draw_circle(x, y, 18, accent)


def draw_sofa(canvas: Canvas, color: str, accent: str) -> None:
    canvas.draw_rectangle((250, 50, 390, 150), WOOD_COLOR, 4)
    canvas.draw_rectangle((260, 60, 380, 140), WHITE_COLOR)
    canvas.draw_circle(320, 100, 24, accent)
    canvas.draw_rectangle((120, 190, 520, 380), color, 34)
    for x in (84, 496):
        canvas.draw_rectangle((x + 20, 370, x + 40, 420), WOOD_COLOR, 4)
        canvas.draw_rectangle((x, 262, x + 60, 386), color, 24)
    for x in (148, 323):
        canvas.draw_rectangle((x, 304, x + 169, 352), "#FFFFFF40", 16)
        canvas.draw_rectangle((x + 44, 228, x + 124, 304), accent, 16)


def draw_car(canvas: Canvas, color: str, _accent: str) -> None:
    canvas.draw_polygon([160, 280, 226, 190, 410, 190, 490, 280], color)
    canvas.draw_rectangle((70, 268, 580, 376), color, 38)
    canvas.draw_polygon([192, 268, 238, 206, 312, 206, 312, 268], "#CFE6F2")
    canvas.draw_polygon([326, 268, 326, 206, 402, 206, 456, 268], "#CFE6F2")
    canvas.draw_rectangle((536, 292, 576, 314), "#FFE9A8", 10)
    canvas.draw_line([110, 318, 520, 318], "#FFFFFF50", 4)
    for x in (180, 466):
        for radius, wheel_color in ((52, DARK_COLOR), (28, STEEL_COLOR), (8, DARK_COLOR)):
            canvas.draw_circle(x, 372, radius, wheel_color)


def draw_distribution_board(canvas: Canvas, color: str, accent: str) -> None:
    for index, wire_color in enumerate((color, DARK_COLOR, accent)):
        canvas.draw_line([280 + index * 40, 0, 280 + index * 40, 380], wire_color, 9)
    canvas.draw_rectangle((140, 70, 500, 330), STEEL_COLOR, 14)
    canvas.draw_rectangle((156, 86, 484, 314), WHITE_COLOR, 8)
    for y in (108, 212):
        for x in range(180, 460, 48):
            canvas.draw_rectangle((x, y, x + 40, y + 80), "#DDE2E6", 4)
            canvas.draw_rectangle((x + 10, y + 18, x + 30, y + 46), color, 3)


def draw_meal(canvas: Canvas, color: str, _accent: str) -> None:
    canvas.draw_rectangle((0, 0, 640, 480), color)
    for offset in range(20, 640, 80):
        canvas.draw_line([offset, 0, offset, 480], "#FFFFFF22", 36)
        canvas.draw_line([0, offset, 640, offset], "#FFFFFF22", 36)
    canvas.draw_circle(320, 240, 200, WHITE_COLOR)
    canvas.draw_circle(290, 240, 118, "#D9541E")
    random = Random(color)
    for _ in range(90):
        x, y = random.uniform(212, 362), random.uniform(160, 320)
        canvas.draw_line([x, y, x + 8, y + random.uniform(-6, 6)], "#F59B55", 3)
    for x, y in ((420, 150), (452, 200), (458, 256)):
        canvas.draw_ellipse((x - 36, y - 22, x + 36, y + 22), "#B9741A")
        canvas.draw_ellipse((x - 29, y - 16, x + 29, y + 16), "#F0B93C")
    canvas.draw_ellipse((340, 290, 460, 372), "#7C3A16")
    canvas.draw_ellipse((270, 226, 312, 248), "#3C8A3F")


def draw_phones(canvas: Canvas, color: str, accent: str) -> None:
    for x, screen_color in ((130, "#434A57"), (350, color)):
        canvas.draw_rectangle((x, 90, x + 160, 410), DARK_COLOR, 24)
        canvas.draw_rectangle((x + 9, 99, x + 151, 401), screen_color, 17)
    for x, y in ((140, 130), (280, 150), (280, 330), (190, 400), (140, 290)):
        canvas.draw_line([196, 214, (196 + x) / 2 + 9, (214 + y) / 2, x, y], STEEL_COLOR, 2)
    for index in range(12):
        x, y = 374 + index % 3 * 41, 130 + index // 3 * 46
        canvas.draw_rectangle((x, y, x + 30, y + 30), accent if index % 5 == 0 else WHITE_COLOR, 8)


def draw_basin(canvas: Canvas, color: str, _accent: str) -> None:
    for offset in range(0, 640, 64):
        canvas.draw_line([offset, 0, offset, 380], "#FFFFFF90", 2)
        canvas.draw_line([0, min(offset, 380), 640, min(offset, 380)], "#FFFFFF90", 2)
    canvas.draw_line([300, 220, 300, 134, 316, 120, 348, 120, 360, 134, 360, 152], "#8E99A4", 14)
    canvas.draw_line([360, 154, 360, 214], "#7CC4EC", 7)
    canvas.draw_rectangle((180, 240, 460, 416), color, 8)
    canvas.draw_rectangle((156, 208, 484, 256), WHITE_COLOR, 18)
    canvas.draw_line([320, 262, 320, 412], "#00000040", 3)
    for x in (300, 340):
        canvas.draw_line([x, 304, x, 348], STEEL_COLOR, 6)


def draw_haircut(canvas: Canvas, color: str, accent: str) -> None:
    canvas.draw_rectangle((130, 30, 510, 360), WOOD_COLOR, 20)
    canvas.draw_rectangle((144, 44, 496, 346), "#D6E8EE", 12)
    draw_person(canvas, color + accent, 320, 90, 3.9)


SCENES: dict[str, Callable[[Canvas, str, str], None]] = {
    "tailoring": draw_dress,
    "cakes_and_small_chops": draw_cake,
    "carpentry_and_furniture": draw_sofa,
    "auto_repair": draw_car,
    "electrical": draw_distribution_board,
    "catering": draw_meal,
    "phone_repair": draw_phones,
    "plumbing": draw_basin,
    "barbing": draw_haircut,
}


def draw_portfolio_photo(category_id: str, random: Random) -> bytes:
    canvas = Canvas(640, 480, random.choice(WALL_COLORS))
    # A patch of light at a random position makes the bytes of each photo unique.
    canvas.draw_polygon(
        [0, 0, random.uniform(150, 500), 0, random.uniform(20, 200), 380, 0, 380], "#FFFFFF40"
    )
    canvas.draw_rectangle((0, 380, 640, 480), "#A98C6B")
    canvas.draw_ellipse((90, 400, 550, 444), "#00000028")
    SCENES[category_id](canvas, *random.sample(FABRIC_COLORS, 2))
    return canvas.encode_jpeg()
