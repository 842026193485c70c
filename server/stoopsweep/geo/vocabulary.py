"""Words that street names and queries spell in several ways. Keys are the canonical spellings."""

# The first variant is the abbreviation that labels show.
STREET_TYPES = {
    "avenue": ["ave", "av", "avn", "aven"],
    "boulevard": ["blvd", "bl", "blv", "boul"],
    "circle": ["cir"],
    "court": ["ct", "crt"],
    "crescent": ["cres"],
    "drive": ["dr", "drv"],
    "expressway": ["expy", "expwy", "exp", "ep"],
    "freeway": ["fwy"],
    "highway": ["hwy"],
    "lane": ["ln"],
    "parkway": ["pkwy", "pky", "pkway", "py"],
    "place": ["pl", "plc"],
    "road": ["rd"],
    "square": ["sq"],
    # "St" abbreviates both words, so they share one token.
    "street": ["st", "str", "saint"],
    "terrace": ["ter", "terr"],
    "turnpike": ["tpke", "tpk", "tnpk"],
}

DIRECTIONS = {
    "east": ["e"],
    "north": ["n"],
    "south": ["s", "so"],
    "southwest": ["sw"],
    "west": ["w"],
}

# Labels spell these words out.
OTHER_WORDS = {
    "alley": ["aly"],
    "beach": ["bch"],
    "bridge": ["br", "brg", "brdg"],
    "broadway": ["bway", "bdwy"],
    "center": ["ctr"],
    "central": ["cntrl"],
    "commons": ["cmns"],
    "concourse": ["conc", "cncrse"],
    "cove": ["cv"],
    "driveway": ["dy"],
    "fort": ["ft"],
    "gardens": ["gdns"],
    "glen": ["gln"],
    "grand": ["grnd"],
    "green": ["grn"],
    "heights": ["hts"],
    "hill": ["hl"],
    "island": ["is", "isl"],
    "junction": ["jct"],
    "mount": ["mt"],
    "park": ["pk"],
    "plaza": ["plz"],
    "point": ["pt"],
    "promenade": ["prom"],
    "ridge": ["rdg"],
    "river": ["rvr"],
    "thruway": ["trwy"],
    "trail": ["trl"],
    "village": ["vlg"],
}

CANONICAL_WORDS = {
    variant: word
    for word, variants in (STREET_TYPES | DIRECTIONS | OTHER_WORDS).items()
    for variant in variants
}

_ORDINAL_WORDS = """
    first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
"""
_TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety"

TENS_VALUES = {word: 10 * index for index, word in enumerate(_TENS_WORDS.split(), start=2)}
ORDINAL_VALUES = {word: index for index, word in enumerate(_ORDINAL_WORDS.split(), start=1)} | {
    f"{word[:-1]}ieth": value for word, value in TENS_VALUES.items()
}
