import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayerColor } from '../../context/LayerContext';
import { radii } from '../../styles/tokens';
import { Avatar } from './Avatar';
import { Row } from './Row';

interface AvatarStackProps {
  people: readonly { name: string; imageUrl?: string | null }[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({
  people,
  size = 32,
  maxCount = 4,
}: AvatarStackProps): ReactElement | null {
  const backgroundColor = useLayerColor();
  if (people.length === 0) return null;

  return (
    <Row gap="none">
      {people.slice(0, maxCount).map(({ name, imageUrl }, index) => (
        <View
          key={index}
          style={[styles.outline, { backgroundColor, marginLeft: index === 0 ? 0 : -size * 0.3 }]}
        >
          <Avatar name={name} imageUrl={imageUrl} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ outline: { padding: 2, borderRadius: radii.full } });
