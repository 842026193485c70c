"""Reads the settings and commands that docs/deployment.md gives an operator."""

import re
import shlex
from pathlib import Path

MANUAL_TEXT = (Path(__file__).parents[3] / "docs" / "deployment.md").read_text("utf-8")


def list_code_lines(language):
    blocks = re.findall(rf"^```{language}\n(.*?)^```", MANUAL_TEXT, re.DOTALL | re.MULTILINE)
    return "".join(blocks).splitlines()


def get_documented_settings():
    return dict(shlex.split(line)[0].split("=", 1) for line in list_code_lines("dotenv"))


def list_documented_commands(program):
    return [shlex.split(line) for line in list_code_lines("sh") if line.startswith(f"{program} ")]
