import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { GroupRead, GroupType } from '../../api/generated/endpoints';
import { zGroupType } from '../../api/generated/zod';
import { radii } from '../../styles/tokens';
import { AreaPickerSheet } from '../areas/AreaPickerSheet';
import { ChipRow } from '../common/ChipRow';
import { FieldRow } from '../common/FieldRow';
import { Notice } from '../common/Notice';
import type { Option } from '../common/option';
import { OptionCards } from '../common/OptionCards';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';
import { GroupBanner } from './GroupBanner';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, type GroupFormValues } from './groupFormValues';
import { GROUP_TYPES } from './groupTypes';

const TYPE_OPTIONS = zGroupType.options.map((value) => ({
  value,
  label: value === 'other' ? 'Other' : GROUP_TYPES[value].label,
}));

const ACCESS_OPTIONS: Option<'open' | 'approval'>[] = [
  {
    value: 'open',
    label: 'Anyone',
    description: 'Everyone can join and see its events',
    icon: Globe,
  },
  {
    value: 'approval',
    label: 'By approval',
    description: 'Members, events and photos stay private',
    icon: Lock,
  },
];

interface GroupFormFieldsProps {
  control: Control<GroupFormValues>;
  /** The group being edited. */
  group: GroupRead | undefined;
}

export function GroupFormFields({ control, group }: GroupFormFieldsProps): ReactElement {
  const [isAreaPickerVisible, setIsAreaPickerVisible] = useState(false);
  const [hasChosenAccess, setHasChosenAccess] = useState(group !== undefined);
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const { field: homeArea, fieldState: homeAreaState } = useController({
    control,
    name: 'homeArea',
  });
  const { field: type } = useController({ control, name: 'type' });
  const { field: description } = useController({ control, name: 'description' });
  const { field: requiresApproval } = useController({ control, name: 'requiresApproval' });
  const selectedArea: GroupFormValues['homeArea'] | undefined = homeArea.value;

  function handleTypeChange(nextType: GroupType): void {
    type.onChange(nextType);
    if (!hasChosenAccess) requiresApproval.onChange(nextType === 'school');
  }

  function handleAccessChange(access: 'open' | 'approval'): void {
    setHasChosenAccess(true);
    requiresApproval.onChange(access === 'approval');
  }

  return (
    <>
      <GroupBanner type={type.value} style={styles.banner} />
      <ChipRow
        justified
        aria-label="Type of group"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={handleTypeChange}
      />
      <TextField
        ref={nameRef}
        label="Group name"
        placeholder="Maple Street Neighbors"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={name.value}
        onChangeText={name.onChange}
        error={nameState.error?.message}
      />
      <FieldRow
        icon={MapPin}
        label="Home area"
        value={selectedArea?.name}
        error={homeAreaState.error?.message}
        onPress={() => setIsAreaPickerVisible(true)}
      />
      <SectionHeader title="Who can join" />
      <OptionCards
        aria-label="Who can join"
        options={ACCESS_OPTIONS}
        value={requiresApproval.value ? 'approval' : 'open'}
        onChange={handleAccessChange}
      />
      {group && group.requiresApproval !== requiresApproval.value && (
        <Notice
          tone="report"
          message={
            requiresApproval.value
              ? "People who aren't members will lose their RSVPs to this group's events."
              : "Everyone will see this group's members, events and photos, past ones too. People waiting to join will be let in."
          }
        />
      )}
      <TextField
        multiline
        label="About (optional)"
        placeholder="Who you are and where you clean"
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={description.value}
        onChangeText={description.onChange}
      />
      <AreaPickerSheet
        visible={isAreaPickerVisible}
        kind="neighborhood"
        title="Home area"
        selectedAreaId={selectedArea?.id}
        onSelect={(area) => homeArea.onChange({ id: area.id, name: area.name })}
        onClose={() => setIsAreaPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.card },
});
