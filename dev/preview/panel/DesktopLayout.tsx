import './panel.css';

import { Comfortaa_700Bold } from '@expo-google-fonts/comfortaa/700Bold';
import { useFonts } from 'expo-font';
import { useState, type ReactElement, type ReactNode } from 'react';

import { controlsStore, updateControls } from '../controls';
import { useStoreValue } from '../valueStore';
import { ChoiceRow } from './ChoiceRow';
import { PermissionControls } from './PermissionControls';
import { PhoneFrame, type ScreenSize } from './PhoneFrame';
import { PositionControls } from './PositionControls';
import { TestLogins } from './TestLogins';

const SCREEN_SIZES = {
  Small: { width: 360, height: 640 },
  Medium: { width: 390, height: 844 },
  Large: { width: 430, height: 932 },
} satisfies Record<string, ScreenSize>;

const COLOR_SCHEMES = { System: 'light dark', Light: 'light', Dark: 'dark' };

function PanelCard({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="panel-card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function DesktopLayout(): ReactElement {
  useFonts({ PanelHeading: Comfortaa_700Bold });
  const { isOnline } = useStoreValue(controlsStore);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.Medium);
  const [colorScheme, setColorScheme] = useState(COLOR_SCHEMES.System);

  return (
    <main className="desktop-layout">
      <PhoneFrame size={screenSize} colorScheme={colorScheme} />
      <div className="control-panel">
        <h1>
          stoop<span>sweep</span> <small>Preview controls</small>
        </h1>
        <div className="panel-columns">
          <PanelCard title="Test logins">
            <TestLogins />
          </PanelCard>
          <PanelCard title="Phone">
            <div>
              <ChoiceRow
                label="Network"
                options={{ Online: true, 'Airplane mode': false }}
                value={isOnline}
                onChange={(value) => updateControls({ isOnline: value })}
              />
              <ChoiceRow
                label="Screen"
                options={SCREEN_SIZES}
                value={screenSize}
                onChange={setScreenSize}
              />
              <ChoiceRow
                label="Appearance"
                options={COLOR_SCHEMES}
                value={colorScheme}
                onChange={setColorScheme}
              />
            </div>
          </PanelCard>
          <PanelCard title="Position">
            <PositionControls />
          </PanelCard>
          <PanelCard title="Permissions">
            <PermissionControls />
          </PanelCard>
        </div>
      </div>
    </main>
  );
}
