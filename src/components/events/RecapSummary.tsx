import type { ReactElement } from 'react';

import type { EventRead, EventRecap } from '../../api/generated/endpoints';
import { formatWallClockDate } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatCompactNumber, formatNumber, pluralizeNoun } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { buildFigure, FigureRow } from '../common/FigureRow';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

function HeadlineFigure({ value, noun }: { value: number; noun: string }): ReactElement {
  const label = pluralizeNoun(value, noun);
  return (
    <Stack accessible role="group" aria-label={`${formatNumber(value)} ${label}`} gap="none">
      <AppText variant="display" color="onInverse">
        {formatCompactNumber(value)}
      </AppText>
      <AppText color="onInverseMuted">{label}</AppText>
    </Stack>
  );
}

export function RecapSummary({
  event,
  recap,
}: {
  event: EventRead;
  recap: EventRecap;
}): ReactElement {
  return (
    <>
      <Card variant="inverse">
        <Stack>
          <Stack gap="none">
            <AppText role="heading" variant="heading" color="onInverse">
              {event.title}
            </AppText>
            <AppText variant="caption" color="onInverseMuted">
              {joinDetails([formatWallClockDate(event.startsAt, 'MMM d, yyyy'), event.groupName])}
            </AppText>
          </Stack>
          <Row gap="xxxl" wrap>
            <HeadlineFigure value={recap.bags} noun="bag" />
            {recap.pounds > 0 && <HeadlineFigure value={recap.pounds} noun="pound" />}
          </Row>
        </Stack>
      </Card>
      <FigureRow
        figures={[
          buildFigure(recap.volunteerHours, 'volunteer hour'),
          buildFigure(recap.contributionCount, 'cleanup'),
          buildFigure(recap.points, 'point'),
        ]}
      />
    </>
  );
}
