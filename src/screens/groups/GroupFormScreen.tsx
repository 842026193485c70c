import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { useGetGroupQuery, type GroupRead } from '../../api/generated/endpoints';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { GroupFormFields } from '../../components/groups/GroupFormFields';
import {
  getInitialValues,
  groupFormSchema,
  type GroupFormValues,
} from '../../components/groups/groupFormValues';
import { GroupLoadError } from '../../components/groups/GroupLoadError';
import { useGroupCache } from '../../components/groups/useGroupCache';
import { useSaveGroup } from '../../components/groups/useSaveGroup';
import { useToast } from '../../context/ToastContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function GroupForm({ group }: { group: GroupRead | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const saveGroup = useSaveGroup(group?.id);
  const cacheGroup = useGroupCache();
  const { control, formState, handleSubmit, setError } = useForm<GroupFormValues>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: getInitialValues(group),
  });
  const { discardSheet, leaveScreen } = useDiscardConfirmation({ hasChanges: formState.isDirty });
  const saveErrorMessage = formState.errors.root?.message;

  function closeForm(savedGroup: GroupRead): void {
    // The event form opens this one when its user has no group to host with.
    const isForEvent = navigation.getState().routes.at(-2)?.name === 'EventForm';
    if (group || isForEvent) navigation.goBack();
    else navigation.replace('GroupDetail', { groupId: savedGroup.id });
  }

  async function submitValues(values: GroupFormValues): Promise<void> {
    try {
      const savedGroup = await saveGroup(values);
      cacheGroup(savedGroup);
      showToast(
        group
          ? { title: 'Group updated' }
          : { title: 'Your group is ready', message: 'Invite people and plan a first cleanup.' },
      );
      leaveScreen(() => closeForm(savedGroup));
    } catch (error) {
      const field = getErrorCode(error) === 'group_name_taken' ? 'name' : 'root';
      setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <Screen
      title={group ? 'Edit group' : 'Start a group'}
      onClose={navigation.goBack}
      footer={
        <>
          {saveErrorMessage ? <Notice tone="error" message={saveErrorMessage} /> : null}
          <Button
            label={group ? 'Save changes' : 'Create group'}
            loading={formState.isSubmitting}
            onPress={handleSubmit(submitValues)}
          />
        </>
      }
    >
      <GroupFormFields control={control} group={group} />
      {discardSheet}
    </Screen>
  );
}

export function GroupFormScreen({ navigation, route }: RootScreenProps<'GroupForm'>): ReactElement {
  const groupId = route.params?.groupId;
  const {
    currentData: group,
    error,
    isError,
    refetch,
  } = useGetGroupQuery(groupId ? { groupId } : skipToken);

  if (!groupId || group) return <GroupForm group={group} />;
  return (
    <Screen title="Edit group" onClose={navigation.goBack}>
      {isError ? <GroupLoadError error={error} onRetry={refetch} /> : <SkeletonRows />}
    </Screen>
  );
}
