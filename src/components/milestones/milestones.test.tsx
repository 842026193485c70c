import { act, screen, waitFor } from '@testing-library/react-native';

import { buildContribution } from '../../../test/factories/contributions';
import { buildLadder, buildLadders } from '../../../test/factories/milestones';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderComponent, renderScreen } from '../../../test/renderScreen';
import { pressButton } from '../../../test/userActions';
import { MilestoneCelebration } from './MilestoneCelebration';
import { findClosestProgress } from './milestoneProgress';
import { NextMilestoneRow } from './NextMilestoneRow';

const CLAIM_ROUTE = 'POST /milestones/celebrations';
const CELEBRATION_NAME = 'Milestone reached: Stoop Sweeper. Dismiss';
const REACHED_MILESTONES = buildLadder('bags', 5).milestones.slice(0, 1);

function createApiWithDueMilestone(claimedMilestones = REACHED_MILESTONES) {
  const api = createFakeApi();
  let isCelebrated = false;
  api.on('GET /milestones', () => buildPage([buildLadder('bags', 5, { isCelebrated })]));
  api.on(CLAIM_ROUTE, () => {
    isCelebrated = true;
    return buildPage(claimedMilestones);
  });
  return api;
}

describe('findClosestProgress', () => {
  test.each([
    ['the most nearly reached milestone', {}, { bags: 3, pounds: 1 }, 'Block Captain'],
    ['no ladder that the cleanup left unchanged', {}, { bags: 0, pounds: 1 }, 'Local Legend'],
    ['no completed ladder', { bags: 60, points: 2500 }, { bags: 3, pounds: 0 }, undefined],
  ])('picks %s', (_name, totals, amounts, expected) => {
    const progress = findClosestProgress(buildLadders(totals), { ...amounts, points: 30 });

    expect(progress?.milestone.label).toBe(expected);
  });
});

test('a saved cleanup shows what remains to the next milestone', async () => {
  const api = createFakeApi();
  api.on('GET /milestones', buildPage(buildLadders({ pounds: 24.9 })));

  await renderComponent(<NextMilestoneRow contribution={buildContribution({ pounds: 2 })} />, {
    api,
  });

  expect(await screen.findByText('0.1 lb to Warmed Up')).toBeOnTheScreen();
});

describe('celebration', () => {
  test('a due milestone is claimed once and shown until dismissed', async () => {
    const api = createApiWithDueMilestone();
    await renderComponent(<MilestoneCelebration />, { api });

    await pressButton(CELEBRATION_NAME);

    expect(screen.queryByText('Stoop Sweeper')).toBeNull();
    expect(api.getRequests(CLAIM_ROUTE)).toHaveLength(1);
  });

  test('nothing is shown when another device claimed it first', async () => {
    const api = createApiWithDueMilestone([]);
    await renderComponent(<MilestoneCelebration />, { api });

    await waitFor(() => expect(api.getRequests('GET /milestones')).toHaveLength(2));

    expect(screen.queryByText(/reached/)).toBeNull();
  });

  test('a failed claim is repeated after reconnecting', async () => {
    const api = createApiWithDueMilestone();
    api.onNetworkError(CLAIM_ROUTE);
    const { platform } = await renderComponent(<MilestoneCelebration />, { api });
    await waitFor(() => expect(api.getRequests(CLAIM_ROUTE)).toHaveLength(1));
    api.on(CLAIM_ROUTE, buildPage(REACHED_MILESTONES));

    act(() => platform.connectivity.setOnline(false));
    act(() => platform.connectivity.setOnline(true));

    expect(await screen.findByRole('button', { name: CELEBRATION_NAME })).toBeOnTheScreen();
  });
});

describe('Milestones screen', () => {
  test('tells earned badges from locked ones', async () => {
    const api = createFakeApi();
    api.on('GET /milestones', buildPage(buildLadders()));

    await renderScreen('Milestones', undefined, { api });

    expect(await screen.findByText('3 of 6 badges')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stoop Sweeper, 5 bags, earned')).toBeOnTheScreen();
    expect(screen.getByLabelText('Block Captain, 50 bags, not earned yet')).toBeOnTheScreen();
  });

  test('retries after an error', async () => {
    const api = createFakeApi();
    api.onNetworkError('GET /milestones');
    await renderScreen('Milestones', undefined, { api });
    await screen.findByText("Couldn't load your milestones");
    api.on('GET /milestones', buildPage([]));

    await pressButton('Try again');

    expect(await screen.findByText('No milestones in this campaign')).toBeOnTheScreen();
  });
});
