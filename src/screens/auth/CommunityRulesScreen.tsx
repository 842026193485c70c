import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ComponentProps, ReactElement } from 'react';

import { useGetServerConfigQuery } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import type { RootScreenProps } from '../../navigation/routeTypes';

const RULES: ComponentProps<typeof ListRow>[] = [
  {
    icon: BadgeCheck,
    tone: 'contribution',
    title: 'Log what you really picked up',
    subtitle: 'Count each bag once, where you filled it. Everyone relies on the totals.',
  },
  {
    icon: HardHat,
    tone: 'report',
    title: 'Stay safe',
    subtitle:
      'Wear gloves, and keep off roadways and private property. Leave needles and chemicals to the city.',
  },
  {
    icon: HeartHandshake,
    tone: 'event',
    title: 'Be a good neighbor',
    subtitle: 'No harassment, hate, threats, sexual content or ads in names, notes or photos.',
  },
  {
    icon: Camera,
    tone: 'points',
    title: 'Photograph the trash, not people',
    subtitle: "Ask before you show a face. Never report someone's shelter or belongings as trash.",
  },
  {
    icon: Flag,
    tone: 'error',
    title: 'Speak up',
    subtitle: "Flag anything that breaks these rules, and block anyone you don't want to see.",
  },
];

export function CommunityRulesScreen({
  navigation,
}: RootScreenProps<'CommunityRules'>): ReactElement {
  const { data: config } = useGetServerConfigQuery();

  return (
    <Screen title="Community rules" onBack={navigation.goBack}>
      <AppText color="muted">
        What you post shows on a map that your neighbors can see, children included.
      </AppText>
      {RULES.map((rule) => (
        <ListRow key={rule.title} titleLines={4} {...rule} />
      ))}
      <Card>
        <Stack gap="sm">
          <AppText variant="caption" color="muted">
            Moderators hide posts that break the rules, take back their points and may suspend the
            account.
          </AppText>
          {config && (
            <AppText variant="caption" color="muted" selectable>
              Questions? Write to <AppText variant="captionStrong">{config.contactEmail}</AppText>
            </AppText>
          )}
        </Stack>
      </Card>
    </Screen>
  );
}
