import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '../../components/common/ActionSheet';
import { IconButton } from '../../components/common/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ITEM_APPEARANCES } from './activityItems';

const BUTTON_SIZE = 60;

/** The + button and its menu. */
export function AddButton(): ReactElement {
  const { shadows } = useTheme();
  const navigation = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <>
      <IconButton
        icon={Plus}
        aria-label="Add to the map"
        variant="primary"
        size={BUTTON_SIZE}
        style={{ boxShadow: shadows.floating }}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        title="Add to the map"
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            ...ITEM_APPEARANCES.cleanup,
            label: 'Log a cleanup',
            description: 'Bags, pounds or a route you walked',
            onPress: () => navigation.navigate('LogCleanup'),
          },
          {
            ...ITEM_APPEARANCES.report,
            label: 'Report trash',
            description: 'Flag a spot that needs attention',
            onPress: () => navigation.navigate('ReportTrash'),
          },
          {
            ...ITEM_APPEARANCES.event,
            label: 'Host an event',
            description: 'Get your group out together',
            onPress: () => navigation.navigate('EventForm'),
          },
        ]}
      />
    </>
  );
}
