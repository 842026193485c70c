"""The declarative base, shared column types and the engine factory."""

import enum
import importlib
from datetime import datetime
from pathlib import Path
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic_core import from_json
from sqlalchemy import DateTime, Double, Enum, MetaData, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from stoopsweep.core.settings import DatabaseSettings

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


def load_metadata() -> MetaData:
    """Import each feature's `*models.py` and return the metadata of the whole schema."""
    for module_path in sorted(Path(__file__).parents[1].glob("*/*models.py")):
        importlib.import_module(f"stoopsweep.{module_path.parent.name}.{module_path.stem}")
    return Base.metadata


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    # Foreign keys name tables of other features, which must be mapped before the first query.
    load_metadata()
    return create_async_engine(
        make_url(str(settings.database_url)).set(drivername="postgresql+asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters contain coordinates and identifiers, which must not reach a log.
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            # The default of 100 is less than the application's statements, which would evict each other.
            "prepared_statement_cache_size": 500,
            # PostGIS cost estimates trigger JIT compilation that takes longer than the queries.
            "server_settings": {"jit": "off"},
        },
    )
