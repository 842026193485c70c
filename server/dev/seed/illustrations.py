"""Draws the scenes that stand in for photos in the demo data."""

from io import BytesIO
from random import Random

from PIL import Image
from PIL.ImageDraw import Draw, ImageDraw

from dev.seed import backdrops, litter_shapes
from dev.seed.backdrops import CURB_TOP, HEIGHT, WIDTH

BACKDROP_PAINTERS = [
    backdrops.draw_brownstones,
    backdrops.draw_storefronts,
    backdrops.draw_park,
    backdrops.draw_waterfront,
]
PILE_PAINTERS = [
    litter_shapes.draw_overflowing_bin,
    litter_shapes.draw_mattress,
    litter_shapes.draw_boxes,
    litter_shapes.draw_tires,
]
# Each variant is a different pair of a backdrop and a pile.
VARIANT_COUNT = len(BACKDROP_PAINTERS) * len(PILE_PAINTERS)
# Keeps the subject inside the middle band, which is all that a wide crop shows.
SUBJECT_BOTTOM = 850
BAG_COLORS = ["#1F2A2E", "#0B4545", "#2E3B40"]


def draw_scene(*, variant: int, is_cleaned: bool) -> bytes:
    """Return a JPEG. Both states of one `variant` show the same backdrop."""
    random = Random(variant)
    image = Image.new("RGB", (WIDTH, HEIGHT), "#C8F3EC")
    draw = Draw(image)
    cycle_index, backdrop_index = divmod(variant, len(BACKDROP_PAINTERS))
    BACKDROP_PAINTERS[backdrop_index](draw, random)
    if is_cleaned:
        _draw_collected_bags(draw, bag_count=random.randint(2, 4))
    else:
        draw_pile = PILE_PAINTERS[(backdrop_index - cycle_index) % len(PILE_PAINTERS)]
        draw_pile(draw, x=WIDTH // 2, bottom=SUBJECT_BOTTOM)
        _draw_scattered_litter(draw, random)
    output = BytesIO()
    # Scaling down smooths the edges, which ImageDraw does not antialias.
    image.resize((WIDTH * 3 // 5, HEIGHT * 3 // 5)).save(output, "JPEG", quality=92)
    return output.getvalue()


def _draw_collected_bags(draw: ImageDraw, *, bag_count: int) -> None:
    first_x = (WIDTH - 175 * (bag_count - 1)) // 2
    for index in range(bag_count):
        bottom = SUBJECT_BOTTOM + 45 * (index % 2)
        litter_shapes.draw_bag(draw, x=first_x + 175 * index, bottom=bottom, color=BAG_COLORS[index % 3])


def _draw_scattered_litter(draw: ImageDraw, random: Random) -> None:
    for _ in range(20):
        x, y = random.gauss(WIDTH / 2, 300), random.uniform(SUBJECT_BOTTOM, CURB_TOP - 50)
        litter_shapes.draw_small_litter(draw, random, x=x, y=y)
