"""Draws the settings of the illustrations. Each leaves the ground below GROUND_TOP free for the subject."""

from random import Random

from PIL.ImageDraw import ImageDraw

WIDTH, HEIGHT = 1600, 1200
GROUND_TOP, CURB_TOP = 660, 1040
HOUSE_WIDTH = 420
SHOP_WIDTH = 640
FACADE_COLORS = ["#B5573A", "#E39B76", "#1FA79E", "#EFC178", "#8F82E6", "#C87A62"]
AWNING_COLORS = ["#C2203C", "#0B4545", "#5B45D1", "#E2600F"]
TOP_CORNERS = (True, True, False, False)
BOTTOM_CORNERS = (False, False, True, True)


def draw_brownstones(draw: ImageDraw, random: Random) -> None:
    lefts = range(-random.randrange(HOUSE_WIDTH), WIDTH, HOUSE_WIDTH)
    for left, color in zip(lefts, random.sample(FACADE_COLORS, len(lefts)), strict=True):
        _draw_house(draw, left=left, top=random.randrange(20, 110), color=color)
    _draw_sidewalk(draw)
    _draw_tree(draw, x=random.choice([210, 1390]), bottom=840)


def draw_storefronts(draw: ImageDraw, random: Random) -> None:
    for left, wall_color, awning_color in zip(
        range(-160, WIDTH, SHOP_WIDTH),
        random.sample(FACADE_COLORS, 3),
        random.sample(AWNING_COLORS, 3),
        strict=True,
    ):
        _draw_shop(draw, left=left, wall_color=wall_color, awning_color=awning_color)
    _draw_sidewalk(draw)


def draw_park(draw: ImageDraw, random: Random) -> None:
    draw.ellipse((-500, 380, 1000, 1100), "#A5DBA9")
    draw.ellipse((500, 430, 2100, 1100), "#8FD09A")
    draw.rectangle((0, GROUND_TOP - 40, WIDTH, HEIGHT), "#7CC58A")
    draw.rectangle((0, GROUND_TOP + 40, WIDTH, CURB_TOP), "#E9DFC8")
    for x in (150, 470, 1480):
        _draw_tree(draw, x=x, bottom=GROUND_TOP - random.randrange(40))
    for x in (1090, 1360):
        draw.rectangle((x, 500, x + 20, GROUND_TOP + 50), "#263034")
    for y in (510, 560, 620):
        draw.rounded_rectangle((1050, y, 1420, y + 34), 10, "#B5573A")


def draw_waterfront(draw: ImageDraw, random: Random) -> None:
    horizon = 450
    draw.circle((random.choice([300, 1300]), 200), 90, "#FFD666")
    for left in range(0, WIDTH, 100):
        color = random.choice(["#9CC9CF", "#86B8C2", "#AFD6D9"])
        draw.rectangle((left, random.randrange(190, 380), left + 100, horizon), color)
    draw.rectangle((0, horizon, WIDTH, GROUND_TOP), "#4FB3C4")
    for x in range(20, WIDTH, 65):
        draw.line((x, 520, x, GROUND_TOP), "#0B4545", 8)
    draw.rectangle((0, 505, WIDTH, 525), "#0B4545")
    draw.rectangle((0, GROUND_TOP, WIDTH, HEIGHT), "#E3CBA5")
    for y in range(GROUND_TOP + 60, HEIGHT, 80):
        draw.line((0, y, WIDTH, y), "#CDB188", 5)


def _draw_house(draw: ImageDraw, *, left: int, top: int, color: str) -> None:
    draw.rectangle((left, top, left + HOUSE_WIDTH, GROUND_TOP), color)
    draw.rectangle((left, top, left + HOUSE_WIDTH, top + 30), "#4A3A36")
    for column, row in [(0, 0), (1, 0), (2, 0), (0, 1), (1, 1)]:
        x, y = left + 50 + 120 * column, 170 + 210 * row
        draw.rounded_rectangle((x, y, x + 80, y + 140), 40, "#FFF7DD", corners=TOP_CORNERS)
    draw.rounded_rectangle((left + 280, 380, left + 380, 590), 50, "#0B4545", corners=TOP_CORNERS)
    for step, step_color in enumerate(["#9A7B68", "#876A59", "#755B4C"]):
        y = 588 + 24 * step
        draw.rectangle((left + 268 - 12 * step, y, left + 392 + 12 * step, y + 24), step_color)


def _draw_shop(draw: ImageDraw, *, left: int, wall_color: str, awning_color: str) -> None:
    draw.rectangle((left, 0, left + SHOP_WIDTH, GROUND_TOP), wall_color)
    for x in range(left + 80, left + 560, 180):
        draw.rectangle((x, 30, x + 120, 170), "#FFF7DD")
    draw.rectangle((left + 60, 330, left + 400, 590), "#BFE5EA", "#0B4545", 12)
    draw.rectangle((left + 440, 330, left + 580, GROUND_TOP), "#0B4545")
    draw.rectangle((left + 462, 350, left + 558, 540), "#BFE5EA")
    for index, x in enumerate(range(left + 40, left + 600, 80)):
        color = "#FFFFFF" if index % 2 else awning_color
        draw.rounded_rectangle((x, 240, x + 80, 390), 36, color, corners=BOTTOM_CORNERS)


def _draw_sidewalk(draw: ImageDraw) -> None:
    draw.rectangle((0, GROUND_TOP, WIDTH, CURB_TOP), "#D9DFDD")
    for x in range(0, WIDTH + 1, 320):
        draw.line((x, GROUND_TOP, x + (x - WIDTH / 2) / 3, CURB_TOP), "#C3CBC9", 5)
    draw.rectangle((0, CURB_TOP, WIDTH, CURB_TOP + 30), "#AEB8B6")
    draw.rectangle((0, CURB_TOP + 30, WIDTH, HEIGHT), "#56625F")


def _draw_tree(draw: ImageDraw, *, x: int, bottom: int) -> None:
    draw.ellipse((x - 110, bottom - 35, x + 110, bottom + 25), "#8A7460")
    draw.rectangle((x - 20, bottom - 340, x + 20, bottom), "#6B4A36")
    for x_offset, height, radius, color in [
        (-100, 340, 120, "#358C5C"),
        (100, 350, 125, "#3FA06A"),
        (0, 450, 150, "#55B87C"),
    ]:
        draw.circle((x + x_offset, bottom - height), radius, color)
