import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';

import { cacheReport } from '../../api/cacheReport';
import { getErrorMessage, getMessageForCode } from '../../api/errorMessages';
import { useClaimReportMutation, type ReportRead } from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { DirectionsButton } from '../location/DirectionsButton';
import { CLAIM_DURATION_HOURS } from './reportText';
import { useQueuedCleanup } from './useQueuedCleanup';

interface ReportActionsProps {
  report: ReportRead;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

type MainAction = ComponentProps<typeof Button> & { hint?: string };

/** Directions and the report's main action. */
export function ReportActions({ report, onNavigate }: ReportActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [claimReport, { isLoading, error }] = useClaimReportMutation();
  const { id: reportId, status, lat, lng } = report;
  const contributionId = useQueuedCleanup(reportId)?.id ?? report.contributionId;
  const hasCampaignEnded = campaign.id === report.campaignId && campaign.status === 'ended';

  async function submitClaim(): Promise<void> {
    const { data: claimedReport } = await claimReport({ reportId });
    if (!claimedReport) return;
    dispatch(cacheReport(claimedReport));
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({
      title: `It's yours for ${CLAIM_DURATION_HOURS} hours`,
      message: 'Find it again in your profile.',
    });
  }

  function buildLink(label: string, navigate: () => void): MainAction {
    return {
      label,
      onPress() {
        onNavigate?.();
        navigate();
      },
    };
  }

  function getMainAction(): MainAction {
    if (contributionId) {
      return buildLink('View cleanup', () =>
        navigation.navigate('CleanupDetail', { contributionId }, { pop: true }),
      );
    }
    const claimAction = {
      label: 'Claim',
      loading: isLoading,
      disabled: true,
      onPress: submitClaim,
    };
    if (hasCampaignEnded) return { ...claimAction, hint: getMessageForCode('campaign_ended') };
    if (report.isClaimedByMe) {
      return buildLink('Submit cleanup', () => navigation.navigate('ReportCleanup', { reportId }));
    }
    if (status === 'expired') {
      return buildLink('Report it again', () =>
        navigation.navigate('ReportTrash', { position: { lat, lng } }),
      );
    }
    if (status !== 'open') return claimAction;
    return isOnline
      ? { ...claimAction, disabled: false }
      : { ...claimAction, hint: "You're offline. Connect to claim this report." };
  }

  const { hint, ...buttonProps } = getMainAction();
  return (
    <>
      {error && !report.isClaimedByMe && <Notice tone="error" message={getErrorMessage(error)} />}
      {hint && (
        <AppText variant="caption" color="muted" align="center">
          {hint}
        </AppText>
      )}
      <Row>
        <DirectionsButton destination={{ lat, lng }} />
        <Button {...buttonProps} grow />
      </Row>
    </>
  );
}
