import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GroupType } from '../../api/generated/endpoints';
import { GroupCover } from '../illustrations/GroupCover';

interface GroupBannerProps {
  type: GroupType;
  style?: StyleProp<ViewStyle>;
}

/** A wide crop of the cover, without the bottom strip that the group page overlaps. */
export function GroupBanner({ type, style }: GroupBannerProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.cover}>
        <GroupCover type={type} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2.4, overflow: 'hidden' },
  cover: { position: 'absolute', top: 0, right: 0, bottom: '-20%', left: 0 },
});
