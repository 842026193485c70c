import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import type { GroupSummary } from '../../api/generated/endpoints';
import { useMyGroups } from '../../hooks/useMyGroups';
import { FieldRow } from '../common/FieldRow';
import type { Option } from '../common/option';
import { OptionSheet } from '../common/OptionSheet';
import { GROUP_TYPES } from './groupTypes';

const NO_GROUP_OPTION: Option<string> = { value: 'none', label: 'Just me', icon: User };

export interface GroupSelectFieldProps {
  value: string | null;
  onChange: (groupId: string | null) => void;
  /** Names a `value` that is not among the user's groups, such as a group that they have left. */
  fallbackName?: string | null;
}

function buildOption({ id, name, type, requiresApproval }: GroupSummary): Option<string> {
  return {
    value: id,
    label: name,
    description: requiresApproval ? 'Only members see your name, note and photos' : undefined,
    icon: GROUP_TYPES[type].icon,
  };
}

/** Selects the group that a cleanup counts for. Renders nothing for a user without groups. */
export function GroupSelectField({
  value,
  onChange,
  fallbackName,
}: GroupSelectFieldProps): ReactElement | null {
  const { groups = [] } = useMyGroups();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedName = value && (groups.find(({ id }) => id === value)?.name ?? fallbackName);
  if (groups.length === 0 && !selectedName) return null;

  return (
    <>
      <FieldRow
        icon={Users}
        label="Count for"
        value={selectedName ?? NO_GROUP_OPTION.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title="Count for"
        subtitle="You earn the same points either way."
        options={[...groups.map(buildOption), NO_GROUP_OPTION]}
        value={value ?? NO_GROUP_OPTION.value}
        onSelect={(selected) => onChange(selected === NO_GROUP_OPTION.value ? null : selected)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
