import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Stack } from './Stack';

interface StateMessageProps {
  graphic: ReactNode;
  title: string;
  message?: string;
  action?: ReactNode;
  card?: boolean;
}

/** The layout shared by `EmptyState` and `ErrorState`. */
export function StateMessage({
  graphic,
  title,
  message,
  action,
  card,
}: StateMessageProps): ReactElement {
  const content = (
    <Stack align="center" gap={card ? 'md' : 'lg'}>
      {graphic}
      <Stack gap="xs" style={styles.text}>
        <AppText
          role="heading"
          variant={card ? 'subheading' : 'heading'}
          align="center"
          style={!card && styles.plainTitle}
        >
          {title}
        </AppText>
        {message ? (
          <AppText variant={card ? 'caption' : 'body'} color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action}
    </Stack>
  );
  return card ? <Card>{content}</Card> : <View style={styles.plain}>{content}</View>;
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xxxl },
  plainTitle: { fontSize: 18, lineHeight: 25 },
  text: { alignSelf: 'stretch' },
});
