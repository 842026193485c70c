import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { TextField } from '../../components/common/TextField';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsImportingPhoto } from '../../store/photoImportSlice';
import { MAX_DISPLAY_NAME_LENGTH } from '../../utils/displayName';
import { AvatarField } from './AvatarField';
import { profileFormSchema, type ProfileFormValues, saveProfile } from './saveProfile';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isImportingPhoto = useAppSelector(selectIsImportingPhoto);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: user.displayName ?? '', photo: user.avatarUrl },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { ref: nameInputRef, ...nameField } = useController({ control, name: 'displayName' }).field;
  const photoField = useController({ control, name: 'photo' }).field;
  const { discardSheet, leaveScreen } = useDiscardConfirmation({ hasChanges: isDirty });

  async function submitValues(values: ProfileFormValues): Promise<void> {
    try {
      await dispatch(saveProfile(user, values));
      leaveScreen(navigation.goBack);
    } catch (error) {
      const field = getErrorCode(error) === 'display_name_is_identifier' ? 'displayName' : 'root';
      setError(field, { message: getErrorMessage(error) });
    }
  }

  return (
    <Screen
      title="Edit profile"
      onClose={navigation.goBack}
      footer={
        <Stack gap="sm">
          {errors.root?.message ? <Notice tone="error" message={errors.root.message} /> : null}
          <Button
            label="Save"
            disabled={!isDirty || isImportingPhoto}
            loading={isSubmitting}
            onPress={() => handleSubmit(submitValues)()}
          />
        </Stack>
      }
    >
      <AvatarField
        displayName={nameField.value}
        photo={photoField.value}
        onChange={photoField.onChange}
      />
      <TextField
        ref={nameInputRef}
        label="Your name"
        hint="Shown with your photo on the map and leaderboards."
        value={nameField.value}
        onChangeText={nameField.onChange}
        error={errors.displayName?.message}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ListRow
        icon={Lock}
        tone="neutral"
        title={user.identifier}
        subtitle="Your sign-in. Never shown to others."
      />
      {discardSheet}
    </Screen>
  );
}
