import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Sofa from 'lucide-react-native/icons/sofa';
import { useState, type ReactElement } from 'react';

import type { ReportSize } from '../../api/generated/endpoints';
import { CampaignEndedNotice } from '../../components/campaigns/CampaignEndedNotice';
import { Notice } from '../../components/common/Notice';
import type { Option } from '../../components/common/option';
import { OptionCards } from '../../components/common/OptionCards';
import { Screen } from '../../components/common/Screen';
import { TrashBagIcon } from '../../components/common/TrashBagIcon';
import { LocationField } from '../../components/location/LocationField';
import { restoreLocationValue } from '../../components/location/locationValue';
import { SaveFooter } from '../../components/offline/SaveFooter';
import { PhotoField } from '../../components/photos/PhotoField';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useDraft } from '../../hooks/useDraft';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectQueueItem } from '../../offline/queueSlice';
import { enqueueItem } from '../../offline/queueThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { NearbyReportCard } from './NearbyReportCard';
import {
  createReportValues,
  hasReportInput,
  reportValuesSchema,
  validateReport,
  type ReportInput,
} from './reportValues';

const SCREEN_TITLE = 'Report trash';

const SIZE_OPTIONS: Option<ReportSize>[] = [
  { value: 'small', label: 'Small', description: 'One bag', icon: CupSoda },
  { value: 'medium', label: 'Medium', description: 'A few bags', icon: TrashBagIcon },
  { value: 'large', label: 'Large', description: 'Needs a crew', icon: Sofa },
];

/** Creates a report, or corrects a refused one in the queue. */
export function ReportTrashScreen({
  navigation,
  route,
}: RootScreenProps<'ReportTrash'>): ReactElement {
  const { position, reportId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const campaign = useActiveCampaign();
  const queuedItem = useAppSelector((state) =>
    reportId ? selectQueueItem(state, reportId) : undefined,
  );
  const [definition] = useState({
    key: `reportDraft/${reportId ?? 'new'}`,
    version: 1,
    schema: reportValuesSchema,
  });
  const { itemId, values, isRestored, updateValues, resetValues, closeDraft } = useDraft({
    definition,
    createValues: () => createReportValues(queuedItem ?? { position }),
    restoreValues: (draft) => ({
      ...draft,
      location: restoreLocationValue(draft.location, position),
    }),
    hasInput: hasReportInput,
  });
  const { discardSheet, leaveScreen } = useDiscardConfirmation({
    hasChanges: hasReportInput(values),
    title: reportId ? undefined : 'Discard this report?',
    onDiscard: closeDraft,
  });
  const { input, error } = validateReport(values);

  async function saveReport(reportInput: ReportInput): Promise<void> {
    const id = reportId ?? itemId;
    await dispatch(enqueueItem({ ...reportInput, id, kind: 'report', campaignId: campaign.id }));
    closeDraft();
    void notificationAsync(NotificationFeedbackType.Success);
    leaveScreen(
      reportId ? navigation.goBack : () => navigation.replace('ReportDetail', { reportId: id }),
    );
  }

  if (campaign.status === 'ended') {
    return (
      <Screen title={SCREEN_TITLE} onClose={navigation.goBack}>
        <CampaignEndedNotice />
        {discardSheet}
      </Screen>
    );
  }

  return (
    <Screen
      title={SCREEN_TITLE}
      onClose={navigation.goBack}
      footer={<SaveFooter label="Send report" hint={error} input={input} onSave={saveReport} />}
    >
      {isRestored && (
        <Notice
          tone="contribution"
          message="We kept the report you started."
          actionLabel="Start over"
          onAction={resetValues}
        />
      )}
      <LocationField
        pinKind="report"
        value={values.location}
        onChange={(location) => updateValues({ location })}
      />
      {values.location.position && <NearbyReportCard position={values.location.position} />}
      <PhotoField required value={values.photos} onChange={(photos) => updateValues({ photos })} />
      <OptionCards
        aria-label="Size"
        horizontal
        options={SIZE_OPTIONS}
        value={values.size}
        onChange={(size) => updateValues({ size })}
      />
      {discardSheet}
    </Screen>
  );
}
