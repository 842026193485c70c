import type { ReactElement } from 'react';

import { formatMiles } from '../../utils/formatDistance';
import { formatNumber, pluralizeNoun } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { FigureRow } from '../common/FigureRow';
import type { CleanupSummary } from './cleanupSummary';
import { describePointsCap } from './pointsText';

const POINTS_LABEL_SUFFIXES = { saved: '', queued: ' to come', refused: ' if accepted' };

interface CleanupFiguresProps {
  summary: CleanupSummary;
  /** The points are a preview until the server has saved the cleanup. */
  status: keyof typeof POINTS_LABEL_SUFFIXES;
}

export function CleanupFigures({ summary, status }: CleanupFiguresProps): ReactElement {
  const { bags, pounds, distanceM, points, pointsCap } = summary;
  const figures = [
    distanceM ? { value: formatMiles(distanceM), label: 'miles' } : null,
    bags > 0 ? { value: formatNumber(bags), label: pluralizeNoun(bags, 'bag') } : null,
    pounds > 0 ? { value: formatNumber(pounds), label: pluralizeNoun(pounds, 'pound') } : null,
    {
      value: formatNumber(points),
      label: `${pluralizeNoun(points, 'point')}${POINTS_LABEL_SUFFIXES[status]}`,
    },
  ];

  return (
    <>
      <FigureRow figures={figures.filter((figure) => figure !== null)} />
      {pointsCap && (
        <AppText variant="caption" color="muted">
          {describePointsCap(pointsCap)}
        </AppText>
      )}
    </>
  );
}
