"""The base class and field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, PlainSerializer
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


# Annotation for names and titles. Placed after the length constraints, it runs before them.
SingleLine = BeforeValidator(lambda value: collapse_whitespace(value) if isinstance(value, str) else value)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# A response field that is exact in Python and a number, not a string, in JSON.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, return_type=float, when_used="json")]


class Bounds(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude
