from random import Random

from seed.canvas import Canvas

SKIN_COLORS = ["#8D5524", "#6F4220", "#A0662F", "#5C3519", "#7B4A26"]
FABRIC_COLORS = ["#C8372D", "#1F6F8B", "#E39B17", "#2E7D4F", "#6B3FA0", "#D4577E", "#22407A"]
WALL_COLORS = ["#E8DCC4", "#CFE0DC", "#E9D2C2", "#D5DAE6", "#E4E0B8"]
HAIR_COLOR = "#1D1411"


def draw_person(canvas: Canvas, name: str, center_x: float, top: float, unit: float) -> None:
    """Draw a bust that is 100 units high. The same name always gives the same person."""
    random = Random(name)
    skin, fabric, cap = random.choice(SKIN_COLORS), *random.sample(FABRIC_COLORS, 2)

    def draw_part(
        left: float, upper: float, right: float, lower: float, color: str, radius: float = 0
    ) -> None:
        box = (
            center_x + left * unit,
            top + upper * unit,
            center_x + right * unit,
            top + lower * unit,
        )
        if radius:
            canvas.draw_rectangle(box, color, round(radius * unit))
        else:
            canvas.draw_ellipse(box, color)

    draw_part(-40, 70, 40, 100, fabric, 14)
    draw_part(-40, 86, 40, 100, fabric, 1)
    draw_part(-9, 50, 9, 79, skin, 8)
    draw_part(-9, 55, 9, 69, "#00000030", 6)
    draw_part(-23, 3, 23, 46, HAIR_COLOR)
    draw_part(-24, 32, 24, 45, skin, 6)
    draw_part(-20, 12, 20, 65, skin)
    if random.random() < 0.5:
        draw_part(-23, 0, 23, 24, cap, 9)
        draw_part(-23, 17, 23, 21, "#FFFFFF70", 1)
    for eye_x in (-8, 8):
        draw_part(eye_x - 4.5, 29, eye_x + 4.5, 31, HAIR_COLOR)
        draw_part(eye_x - 3.6, 34, eye_x + 3.6, 38, "#F4EFE8")
        draw_part(eye_x - 1.9, 34, eye_x + 1.9, 38, HAIR_COLOR)
    draw_part(-4.5, 43, 4.5, 47, "#00000030")
    draw_part(-7, 50, 7, 57, "#F4EFE8")
    draw_part(-8, 48.5, 8, 53, skin)


def draw_profile_photo(name: str, random: Random) -> bytes:
    canvas = Canvas(480, 600, random.choice(WALL_COLORS))
    canvas.draw_rectangle((random.uniform(60, 420), 0, 480, 600), "#00000012")
    draw_person(canvas, name, 240, 80, 5.2)
    return canvas.encode_jpeg()
