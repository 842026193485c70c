import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';

import type { ReportRead } from '../../api/generated/endpoints';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { CleanupFields } from '../../components/contributions/CleanupFields';
import {
  cleanupValuesSchema,
  createCleanupValues,
  hasUserInput,
  type CleanupInput,
} from '../../components/contributions/cleanupValues';
import { SaveCleanupFooter } from '../../components/contributions/SaveCleanupFooter';
import { useNewCleanup } from '../../components/contributions/useNewCleanup';
import { CountForField } from '../../components/groups/CountForField';
import { createLocationValue } from '../../components/location/locationValue';
import { formatReportTitle } from '../../components/reports/reportText';
import { UnloadedReport } from '../../components/reports/UnloadedReport';
import { useReport } from '../../components/reports/useReport';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useDraft } from '../../hooks/useDraft';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { REPORT_BONUS_POINTS } from '../../utils/points';
import { BeforePhotoField } from './BeforePhotoField';

const SCREEN_TITLE = 'Submit cleanup';

const valuesSchema = cleanupValuesSchema.extend({ beforePhoto: z.string().optional() });

type ReportCleanupValues = z.infer<typeof valuesSchema>;

function hasInput(values: ReportCleanupValues): boolean {
  return values.beforePhoto !== undefined || hasUserInput(values);
}

interface ReportCleanupFormProps {
  report: ReportRead;
  hasBonus: boolean;
}

function ReportCleanupForm({ report, hasBonus }: ReportCleanupFormProps): ReactElement {
  const navigation = useAppNavigation();
  const [definition] = useState({
    key: `reportCleanupDraft/${report.id}`,
    version: 1,
    schema: valuesSchema,
  });
  const { itemId, values, updateValues, closeDraft } = useDraft<ReportCleanupValues>({
    definition,
    createValues: createCleanupValues,
    hasInput,
  });
  const { groupId, enqueueCleanup } = useNewCleanup(values);
  const { discardSheet, leaveScreen } = useDiscardConfirmation({
    hasChanges: hasInput(values),
    title: 'Discard this cleanup?',
    onDiscard: closeDraft,
  });
  const { beforePhoto } = values;

  async function saveCleanup(input: CleanupInput): Promise<void> {
    await enqueueCleanup({
      ...input,
      id: itemId,
      campaignId: report.campaignId,
      reportId: report.id,
      beforePhoto,
      photos: beforePhoto ? [beforePhoto, ...input.photos] : input.photos,
    });
    closeDraft();
    leaveScreen(() => navigation.replace('CleanupDetail', { contributionId: itemId }));
  }

  return (
    <Screen
      title={SCREEN_TITLE}
      onClose={navigation.goBack}
      footer={
        <SaveCleanupFooter
          values={{ ...values, groupId, location: createLocationValue(report) }}
          origin={{ isReportCleanup: hasBonus, needsAfterPhoto: true }}
          onSave={saveCleanup}
        />
      }
    >
      {hasBonus ? (
        <ListRow
          icon={Sparkles}
          tone="points"
          title={formatReportTitle(report)}
          subtitle={`Clearing it earns ${REPORT_BONUS_POINTS} bonus points`}
        />
      ) : (
        <Notice message="This report is no longer yours. Your cleanup still counts, without the bonus." />
      )}
      <BeforePhotoField
        reportPhotoUrl={report.photoUrl}
        value={beforePhoto}
        onChange={(photo) => updateValues({ beforePhoto: photo })}
      />
      <CleanupFields
        values={values}
        onChange={updateValues}
        isPhotoRequired
        photoLabel="After photo"
      />
      <CountForField value={groupId} onChange={(value) => updateValues({ groupId: value })} />
      {discardSheet}
    </Screen>
  );
}

export function ReportCleanupScreen({
  navigation,
  route,
}: RootScreenProps<'ReportCleanup'>): ReactElement {
  const { report, ...query } = useReport(route.params.reportId);
  // The form stays open when the report is removed meanwhile, because the cleanup still counts.
  const [initialReport, setInitialReport] = useState(report);
  if (report && !initialReport) setInitialReport(report);

  if (!initialReport) {
    return (
      <Screen title={SCREEN_TITLE} onClose={navigation.goBack}>
        <UnloadedReport {...query} onBack={navigation.goBack} />
      </Screen>
    );
  }
  // A claim that lapses while the form is open still earns the bonus, unless another user claims.
  const hasBonus = report !== undefined && (report.isClaimedByMe || report.status === 'open');
  return <ReportCleanupForm report={initialReport} hasBonus={hasBonus} />;
}
