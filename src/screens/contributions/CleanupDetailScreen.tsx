import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { CampaignEndedNotice } from '../../components/campaigns/CampaignEndedNotice';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { HeroScreen } from '../../components/common/HeroScreen';
import { Row } from '../../components/common/Row';
import { Stack } from '../../components/common/Stack';
import { CleanupFigures } from '../../components/contributions/CleanupFigures';
import { CleanupLinks } from '../../components/contributions/CleanupLinks';
import { DeleteCleanupButton } from '../../components/contributions/DeleteCleanupButton';
import { HeroMap } from '../../components/map/HeroMap';
import { NextMilestoneRow } from '../../components/milestones/NextMilestoneRow';
import { SafetyMenuButton } from '../../components/moderation/SafetyMenuButton';
import { QueueItemBadge } from '../../components/offline/QueueItemBadge';
import { QueueItemNotice } from '../../components/offline/QueueItemNotice';
import { RefusedItemActions } from '../../components/offline/RefusedItemActions';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { RoutePrivacyNote } from '../../components/routes/RoutePrivacyNote';
import { useRouteSegments } from '../../components/routes/useRouteSegments';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { UnloadedCleanupScreen } from './UnloadedCleanupScreen';
import { useCleanup } from './useCleanup';
import { useHeroLayout } from './useHeroLayout';

const ROUTE_EXTRA_HEIGHT = 64;

export function CleanupDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CleanupDetail'>): ReactElement {
  const { contributionId } = route.params;
  const campaign = useActiveCampaign();
  const { heroHeight, topPadding } = useHeroLayout();
  const cleanup = useCleanup(contributionId);
  const contribution = cleanup.status === 'saved' ? cleanup.contribution : null;
  const savedSegments = useRouteSegments(contribution);
  if (!('summary' in cleanup)) return <UnloadedCleanupScreen cleanup={cleanup} />;

  const { summary } = cleanup;
  const item = cleanup.status === 'queued' ? cleanup.item : null;
  const segments = item?.route ?? savedSegments;
  const isReadOnly = campaign.status === 'ended' && contribution?.campaignId === campaign.id;
  const canEdit = contribution !== null && contribution.isMine && !isReadOnly;
  const openEditor = (): void => navigation.navigate('EditCleanup', { contributionId });

  return (
    <HeroScreen
      title={summary.title}
      onBack={navigation.goBack}
      heroHeight={segments ? heroHeight + ROUTE_EXTRA_HEIGHT : heroHeight}
      hero={
        <HeroMap
          aria-label="Where this cleanup happened"
          position={summary.position}
          pinKind={item ? 'pending' : 'cleanup'}
          route={segments}
          isOutsideRegion={item?.refusalCode === 'outside_region'}
          topPadding={topPadding}
        />
      }
      actions={
        contribution?.isMine === false ? (
          <SafetyMenuButton
            target={{ kind: 'cleanup', reference: contributionId, author: contribution.author }}
            onBlocked={navigation.goBack}
          />
        ) : (
          contribution && (
            <DeleteCleanupButton contribution={contribution} onDeleted={navigation.goBack} />
          )
        )
      }
      footer={
        item?.refusalCode ? (
          <RefusedItemActions item={item} onEdit={openEditor} onDiscard={navigation.goBack} />
        ) : (
          <Row>
            {canEdit && <Button label="Edit" icon={Pencil} variant="tinted" onPress={openEditor} />}
            <Button label="Done" grow onPress={navigation.goBack} />
          </Row>
        )
      }
    >
      <Row align="flex-start">
        <Stack grow gap="none">
          <AppText role="heading" variant="heading">
            {summary.title}
          </AppText>
          <AppText variant="caption" color="muted">
            {summary.subtitle}
          </AppText>
        </Stack>
        {item && <QueueItemBadge item={item} />}
      </Row>
      {item && <QueueItemNotice item={item} />}
      {summary.note ? <AppText selectable>{summary.note}</AppText> : null}
      <CleanupFigures summary={summary} status={item?.refusalCode ? 'refused' : cleanup.status} />
      {contribution?.isMine && <NextMilestoneRow contribution={contribution} />}
      {segments && contribution?.isMine !== false && <RoutePrivacyNote />}
      <PhotoGrid photos={summary.photos} isMine={contribution?.isMine} />
      {contribution && <CleanupLinks contribution={contribution} />}
      {isReadOnly && <CampaignEndedNotice />}
    </HeroScreen>
  );
}
