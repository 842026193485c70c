import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { Screen } from '../../components/common/Screen';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { ExternalLinkRow } from './ExternalLinkRow';
import { SettingsGroup } from './SettingsGroup';

const CREDITS_BY_SECTION = {
  'Map data': [
    {
      title: 'NYC Open Data',
      subtitle:
        'Streets, addresses, parks, neighborhoods, ZIP codes and boroughs, from the City of New York',
      url: 'https://opendata.cityofnewyork.us',
    },
    {
      title: '© OpenStreetMap contributors',
      subtitle: 'Paths and shoreline, under the Open Database License',
      url: 'https://www.openstreetmap.org/copyright',
    },
    { title: 'MTA', subtitle: 'Subway stations', url: 'https://www.mta.info' },
    { title: 'U.S. Census Bureau', subtitle: 'Lakes and ponds', url: 'https://www.census.gov' },
  ],
  'Software and design': [
    { title: 'MapLibre', subtitle: 'Draws the map', url: 'https://maplibre.org' },
    { title: 'Lucide', subtitle: 'Icons, under the ISC License', url: 'https://lucide.dev' },
    {
      title: 'Comfortaa',
      subtitle: 'Typeface, under the SIL Open Font License',
      url: 'https://fonts.google.com/specimen/Comfortaa',
    },
  ],
};

export function DataCreditsScreen({ navigation }: RootScreenProps<'DataCredits'>): ReactElement {
  return (
    <Screen title="Data credits" onBack={navigation.goBack}>
      <AppText color="muted">
        Stoopsweep is built on open data and open software. Thank you to everyone behind them.
      </AppText>
      {Object.entries(CREDITS_BY_SECTION).map(([title, credits]) => (
        <SettingsGroup key={title} title={title}>
          {credits.map((credit) => (
            <ExternalLinkRow key={credit.url} {...credit} />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
