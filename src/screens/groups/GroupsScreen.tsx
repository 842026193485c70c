import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { GroupSearchResults } from '../../components/groups/GroupSearchResults';
import { GroupSuggestions } from '../../components/groups/GroupSuggestions';
import { ListSearchField } from '../../components/groups/ListSearchField';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { RootScreenProps } from '../../navigation/routeTypes';

export function GroupsScreen({ navigation }: RootScreenProps<'Groups'>): ReactElement {
  const hasCampaignEnded = useActiveCampaign().status === 'ended';
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const startGroup = hasCampaignEnded ? undefined : (): void => navigation.navigate('GroupForm');

  return (
    <Screen
      title="Groups"
      scroll={false}
      onBack={navigation.goBack}
      actions={
        startGroup && (
          <IconButton icon={Plus} variant="primary" aria-label="New group" onPress={startGroup} />
        )
      }
    >
      <ListSearchField
        label="Search groups"
        placeholder="Name or neighborhood"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query ? (
        <GroupSearchResults query={query} onStartGroup={startGroup} />
      ) : (
        <GroupSuggestions onStartGroup={startGroup} />
      )}
    </Screen>
  );
}
