import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { Stack } from '../../components/common/Stack';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { DEFAULT_DISPLAY_NAME } from '../../utils/displayName';
import { joinDetails } from '../../utils/formatAmount';

/** The header does not scroll, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.4;
/** Longer names use a smaller variant, and limit the details to one line. */
const MAX_HEADING_LENGTH = 16;

/** Adds the year once the month alone would be ambiguous. */
function formatJoinMonth(createdAt: string): string {
  const isRecent = differenceInCalendarMonths(new Date(), createdAt) < 12;
  return format(createdAt, isRecent ? 'MMMM' : 'MMM yyyy');
}

export function ProfileHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const campaign = useActiveCampaign();
  const resolveMediaUrl = useMediaUrlResolver();
  const name = user.displayName ?? DEFAULT_DISPLAY_NAME;
  const isLongName = name.length > MAX_HEADING_LENGTH;
  const details = joinDetails([campaign.name, `since ${formatJoinMonth(user.createdAt)}`]);

  return (
    <Row gap="sm" style={styles.header}>
      <AppPressable
        aria-label={`${name}, ${details}, edit profile`}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.identity}
      >
        <View>
          <Avatar name={name} imageUrl={resolveMediaUrl(user.avatarUrl)} size={60} />
          <View style={styles.editMarker}>
            <Icon icon={Pencil} size={11} color="onPrimary" />
          </View>
        </View>
        <Stack grow gap="none">
          <AppText
            variant={isLongName ? 'subheading' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {name}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={isLongName ? 1 : 2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {details}
          </AppText>
        </Stack>
      </AppPressable>
      <IconButton
        icon={Settings}
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  editMarker: {
    position: 'absolute',
    right: -3,
    bottom: -2,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
