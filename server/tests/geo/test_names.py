import pytest

from stoopsweep.geo.names import format_street_name, parse_house_key, tokenize_name


@pytest.mark.parametrize(
    ("source_name", "expected_label"),
    [
        ("WEST 40 STREET", "W 40th St"),
        ("E  111 ST", "E 111th St"),
        ("7 AVE S", "7th Ave South"),
        ("AVE S", "Avenue S"),
        ("WEST STREET", "West St"),
        ("BCH 122 STREET", "Beach 122nd St"),
        ("ST MARKS PLACE", "St Marks Pl"),
        ("MC DONALD AVENUE", "McDonald Ave"),
        ("THOMAS S BOYLAND STREET", "Thomas S Boyland St"),
        ("AVENUE OF THE AMERICAS", "Avenue of the Americas"),
        ("FDR DRIVE", "FDR Dr"),
        ("O'BRIEN AVENUE", "O'Brien Ave"),
    ],
)
def test_format_street_name_returns_label(source_name, expected_label):
    assert format_street_name(source_name) == expected_label


@pytest.mark.parametrize(
    "name", ["W42nd St.", "west forty-second street", "W 42st", "w. 42d str", "W 42ndSt"]
)
def test_tokenize_name_returns_same_tokens_for_each_spelling(name):
    assert tokenize_name(name) == ("west", "42", "street")


@pytest.mark.parametrize(
    ("house_number", "expected_key"),
    [("40-11", 4011), ("4011", 4011), ("40 - 11A", 4011), ("5-3", 503), ("REAR", None), ("1" * 10, None)],
)
def test_parse_house_key_ignores_hyphen_and_suffix(house_number, expected_key):
    assert parse_house_key(house_number) == expected_key
