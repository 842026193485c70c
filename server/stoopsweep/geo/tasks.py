from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.core.database import Base
from stoopsweep.geo.locations import build_assignable_filter, fill_pending_areas

# Contributions have a job of their own, because assigning their areas also changes area totals.
TABLES_WITHOUT_AREA_TOTALS = {"events", "reports"}
BATCH_SIZE = 500


async def assign_pending_item_areas(context: Context) -> None:
    """Assign areas to the events and reports that were saved before those areas existed."""
    for mapper in Base.registry.mappers:
        model = mapper.class_
        if model.__tablename__ not in TABLES_WITHOUT_AREA_TOTALS:
            continue
        items = await context.session.scalars(
            select(model)
            .where(build_assignable_filter(model))
            .limit(BATCH_SIZE)
            .with_for_update(of=model, key_share=True, skip_locked=True)
        )
        for item in items.all():
            await fill_pending_areas(context, item=item)
