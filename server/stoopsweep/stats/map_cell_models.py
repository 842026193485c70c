from datetime import date
from uuid import UUID

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import BIT, BitString
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base

UUID_BIT_COUNT = 128

# The `logged_date` of the rows that cover every date.
ALL_TIME_DATE = date(1970, 1, 1)
# Up to this zoom a viewport spans much of a city, so cells also have one row per date.
MAX_DAILY_ZOOM = 12


class MapCell(Base):
    """Rollup of the active contributions in one cell of `map_grid`. A row can remain at zero."""

    __tablename__ = "map_cells"

    campaign_id: Mapped[UUID] = mapped_column(primary_key=True)
    zoom: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    logged_date: Mapped[date] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    contribution_count: Mapped[int]
    # Divided by `contribution_count`, the sums give the cluster's position.
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]
    # XOR of the contributions' ids. Applying an id twice removes it, so when one contribution
    # remains this is its id, and the map returns the pin without reading `contributions`.
    id_xor: Mapped[BitString] = mapped_column(BIT(UUID_BIT_COUNT))
