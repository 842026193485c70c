import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayerColor } from '../../context/LayerContext';
import { radii } from '../../styles/tokens';
import { Avatar } from './Avatar';
import { listAvatarTones } from './avatarAppearance';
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

  const visiblePeople = people.slice(0, maxCount);
  const tones = listAvatarTones(visiblePeople.map(({ name }) => name));

  return (
    <Row gap="none">
      {visiblePeople.map(({ name, imageUrl }, index) => (
        <View
          key={index}
          style={[styles.outline, { backgroundColor, marginLeft: index === 0 ? 0 : -size * 0.3 }]}
        >
          <Avatar name={name} imageUrl={imageUrl} size={size} tone={tones[index]} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ outline: { padding: 2, borderRadius: radii.full } });
