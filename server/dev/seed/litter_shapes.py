"""Draws litter and collected bags. `bottom` is where an object meets the ground."""

from random import Random

from PIL.ImageDraw import ImageDraw

LITTER_COLORS = ["#E2600F", "#FFFFFF", "#6C55E6", "#C2203C", "#2F7D8C", "#C99A5B"]


def draw_bag(draw: ImageDraw, *, x: int, bottom: int, color: str, tie_color: str = "#40E0D0") -> None:
    neck = bottom - 250
    draw.rounded_rectangle((x - 115, bottom - 200, x + 115, bottom), 85, color)
    draw.polygon([(x - 92, bottom - 172), (x - 14, neck), (x + 14, neck), (x + 92, bottom - 172)], color)
    draw.polygon([(x, neck + 10), (x - 60, neck - 45), (x, neck - 25), (x + 55, neck - 55)], color)
    draw.rounded_rectangle((x - 26, neck - 8, x + 26, neck + 10), 8, tie_color)
    draw.arc((x - 85, bottom - 185, x + 60, bottom - 30), 165, 225, "#66787C", 8)


def draw_small_litter(draw: ImageDraw, random: Random, *, x: float, y: float) -> None:
    """Draw a bottle, a cup or a scrap of paper."""
    color = random.choice(LITTER_COLORS)
    match random.choice(["bottle", "cup", "paper"]):
        case "bottle":
            draw.rounded_rectangle((x - 60, y - 18, x + 35, y + 18), 14, color)
            draw.rectangle((x + 30, y - 7, x + 62, y + 7), color)
            draw.rectangle((x - 32, y - 18, x, y + 18), "#FFF3CF")
        case "cup":
            draw.polygon([(x - 36, y - 26), (x + 36, y - 16), (x + 36, y + 16), (x - 36, y + 26)], color)
            draw.rounded_rectangle((x - 46, y - 30, x - 34, y + 30), 5, "#FFF3CF")
        case "paper":
            circle = (x, y, random.randint(20, 38))
            draw.regular_polygon(circle, random.randint(4, 5), random.randrange(90), color)


def draw_boxes(draw: ImageDraw, *, x: int, bottom: int) -> None:
    for x_offset, y_offset, width, height, color in [
        (-260, 0, 270, 190, "#C99A5B"),
        (30, 15, 230, 150, "#B5844A"),
        (-190, -190, 190, 130, "#DDB377"),
    ]:
        left, top = x + x_offset, bottom + y_offset - height
        center = left + width // 2
        draw.rectangle((left, top, left + width, top + height), color, "#8A6234", 4)
        draw.rectangle((center - 16, top + 4, center + 16, top + 65), "#F3DFB8")
    flap_top = bottom - 135
    draw.polygon(
        [(x + 260, flap_top), (x + 345, flap_top - 55), (x + 170, flap_top)], "#DDB377", "#8A6234", 4
    )


def draw_mattress(draw: ImageDraw, *, x: int, bottom: int) -> None:
    top = bottom - 330
    draw.rounded_rectangle((x - 300, top, x + 220, bottom - 30), 40, "#F6F1E4", "#8FA7C4", 12)
    for column in range(5):
        for row in range(3):
            draw.circle((x - 220 + 90 * column, top + 70 + 80 * row), 9, "#8FA7C4")
    draw.ellipse((x - 190, top + 90, x - 60, top + 190), "#E2D2A8")
    draw_bag(draw, x=x + 250, bottom=bottom + 10, color="#1F2A2E", tie_color="#C2203C")


def draw_tires(draw: ImageDraw, *, x: int, bottom: int) -> None:
    for index, x_offset in enumerate([-280, -255, -290]):
        left, top = x + x_offset, bottom - 82 * (index + 1)
        draw.rounded_rectangle((left, top, left + 290, top + 80), 34, "#263034")
        for tread_x in range(left + 45, left + 260, 40):
            draw.line((tread_x, top + 16, tread_x, top + 64), "#4C5A5F", 7)
    draw.circle((x + 150, bottom - 135), 140, outline="#263034", width=68)
    draw.circle((x + 150, bottom - 135), 104, outline="#4C5A5F", width=7)


def draw_overflowing_bin(draw: ImageDraw, *, x: int, bottom: int) -> None:
    top = bottom - 270
    for index, color in enumerate(LITTER_COLORS):
        draw.regular_polygon((x - 100 + 40 * index, top - 12 - 34 * (index % 2), 50), 5, 25 * index, color)
    draw.polygon([(x - 135, top), (x + 135, top), (x + 105, bottom), (x - 105, bottom)], "#1F6B4A")
    for x_offset in range(-90, 91, 45):
        draw.line((x + x_offset, top + 45, x + x_offset * 0.8, bottom - 25), "#124631", 14)
    draw.rounded_rectangle((x - 150, top - 8, x + 150, top + 24), 12, "#124631")
    draw_bag(draw, x=x - 240, bottom=bottom + 10, color="#F4F7F7", tie_color="#C2203C")
