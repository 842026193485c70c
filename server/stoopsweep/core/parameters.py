"""Named parameters of the statements that are built once, because building them costs more than a query."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, Uuid, bindparam

CAMPAIGN_ID: BindParameter[UUID] = bindparam("campaign_id", type_=Uuid())
VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())
NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))
