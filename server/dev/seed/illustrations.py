"""Draws the street scenes that stand in for photos in the demo data."""

from io import BytesIO
from random import Random

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

WIDTH, HEIGHT = 1600, 1200
HOUSE_WIDTH = 420
SIDEWALK_TOP, CURB_TOP = 760, 1100
FACADE_COLORS = ["#B5573A", "#E39B76", "#1FA79E", "#EFC178", "#8F82E6", "#C87A62"]
LITTER_COLORS = ["#E2600F", "#FFFFFF", "#6C55E6", "#C2203C", "#3F8F5B", "#C99A5B"]
BAG_COLORS = ["#1F2A2E", "#0B4545", "#2E3B40"]


def draw_street_scene(*, variant: int, is_cleaned: bool) -> bytes:
    """Return a JPEG. Both states of one `variant` show the same houses."""
    random = Random(variant)
    image = Image.new("RGB", (WIDTH, HEIGHT), "#C8F3EC")
    draw = Draw(image)
    lefts = range(-random.randrange(HOUSE_WIDTH), WIDTH, HOUSE_WIDTH)
    for left, color in zip(lefts, random.sample(FACADE_COLORS, len(lefts)), strict=True):
        _draw_house(draw, left=left, top=random.randrange(40, 200), color=color)
    _draw_sidewalk(draw)
    _draw_tree(draw, x=random.choice([210, 1390]))
    if is_cleaned:
        for index in range(random.randint(2, 4)):
            _draw_bag(draw, x=540 + 175 * index, bottom=990 + 45 * (index % 2), color=BAG_COLORS[index % 3])
    else:
        for _ in range(45):
            _draw_litter(draw, random)
    output = BytesIO()
    # Scaling down smooths the edges, which ImageDraw does not antialias.
    image.resize((WIDTH * 3 // 5, HEIGHT * 3 // 5)).save(output, "JPEG", quality=92)
    return output.getvalue()


def _draw_house(draw: ImageDraw, *, left: int, top: int, color: str) -> None:
    draw.rectangle((left, top, left + HOUSE_WIDTH, SIDEWALK_TOP), color)
    draw.rectangle((left, top, left + HOUSE_WIDTH, top + 30), "#4A3A36")
    for column, row in [(0, 0), (1, 0), (2, 0), (0, 1), (1, 1)]:
        x, y = left + 50 + 120 * column, 260 + 220 * row
        draw.rounded_rectangle((x, y, x + 80, y + 140), 40, "#FFF7DD", corners=(True, True, False, False))
    draw.rounded_rectangle(
        (left + 280, 480, left + 380, 690), 50, "#0B4545", corners=(True, True, False, False)
    )
    for step, step_color in enumerate(["#9A7B68", "#876A59", "#755B4C"]):
        y = 688 + 24 * step
        draw.rectangle((left + 268 - 12 * step, y, left + 392 + 12 * step, y + 24), step_color)


def _draw_sidewalk(draw: ImageDraw) -> None:
    draw.rectangle((0, SIDEWALK_TOP, WIDTH, CURB_TOP), "#D9DFDD")
    for x in range(0, WIDTH + 1, 320):
        draw.line((x, SIDEWALK_TOP, x + (x - WIDTH / 2) / 3, CURB_TOP), "#C3CBC9", 5)
    draw.rectangle((0, CURB_TOP, WIDTH, CURB_TOP + 30), "#AEB8B6")
    draw.rectangle((0, CURB_TOP + 30, WIDTH, HEIGHT), "#56625F")


def _draw_tree(draw: ImageDraw, *, x: int) -> None:
    draw.ellipse((x - 110, 905, x + 110, 965), "#8A7460")
    draw.rectangle((x - 20, 520, x + 20, 940), "#6B4A36")
    for x_offset, y, radius, color in [
        (-100, 500, 120, "#358C5C"),
        (100, 490, 125, "#3FA06A"),
        (0, 390, 150, "#55B87C"),
    ]:
        draw.circle((x + x_offset, y), radius, color)


def _draw_bag(draw: ImageDraw, *, x: int, bottom: int, color: str) -> None:
    neck = bottom - 250
    draw.rounded_rectangle((x - 115, bottom - 200, x + 115, bottom), 85, color)
    draw.polygon([(x - 92, bottom - 172), (x - 14, neck), (x + 14, neck), (x + 92, bottom - 172)], color)
    draw.polygon([(x, neck + 10), (x - 60, neck - 45), (x, neck - 25), (x + 55, neck - 55)], color)
    draw.rounded_rectangle((x - 26, neck - 8, x + 26, neck + 10), 8, "#40E0D0")
    draw.arc((x - 85, bottom - 185, x + 60, bottom - 30), 165, 225, "#66787C", 8)


def _draw_litter(draw: ImageDraw, random: Random) -> None:
    x, y = random.gauss(WIDTH / 2, 270), random.uniform(SIDEWALK_TOP + 70, CURB_TOP - 40)
    color = random.choice(LITTER_COLORS)
    if random.random() < 0.4:
        draw.rounded_rectangle((x, y, x + 95, y + 36), 14, color)
        draw.rectangle((x + 90, y + 11, x + 122, y + 25), color)
        draw.rectangle((x + 28, y, x + 60, y + 36), "#FFF3CF")
    else:
        draw.regular_polygon(
            (x, y, random.randint(22, 48)), random.randint(4, 6), random.randrange(90), color
        )
