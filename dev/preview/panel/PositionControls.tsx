import { useState, type ReactElement } from 'react';

import { controlsStore, updateControls } from '../controls';
import { DEFAULT_WALK, POSITION_PRESETS } from '../positions';
import type { GpsSignal } from '../previewTypes';
import { useStoreValue } from '../valueStore';
import { playWalk } from '../walkPlayback';
import { ChoiceRow } from './ChoiceRow';

const PLAYBACK_RATE = 20;
const ACCURACY_OPTIONS: Record<string, number> = {
  '8 m': 8,
  '40 m': 40,
  '150 m': 150,
  '2 km': 2000,
};
const SIGNAL_OPTIONS: Record<string, GpsSignal> = {
  Good: 'good',
  Slow: 'slow',
  Stale: 'stale',
  None: 'none',
};

export function PositionControls(): ReactElement {
  const { position, accuracyM, gpsSignal } = useStoreValue(controlsStore);
  const [walkController, setWalkController] = useState<AbortController | null>(null);

  async function startWalk(): Promise<void> {
    const controller = new AbortController();
    setWalkController(controller);
    await playWalk(DEFAULT_WALK, PLAYBACK_RATE, controller.signal);
    setWalkController(null);
  }

  return (
    <>
      <div className="chip-list">
        {Object.entries(POSITION_PRESETS).map(([label, preset]) => (
          <button
            key={label}
            className="pill-button"
            aria-pressed={preset.lat === position.lat && preset.lng === position.lng}
            onClick={() => {
              walkController?.abort();
              updateControls({ position: preset });
            }}
          >
            {label}
          </button>
        ))}
      </div>
      <div>
        <ChoiceRow
          label="Accuracy"
          options={ACCURACY_OPTIONS}
          value={accuracyM}
          onChange={(value) => updateControls({ accuracyM: value })}
        />
        <ChoiceRow
          label="GPS signal"
          options={SIGNAL_OPTIONS}
          value={gpsSignal}
          onChange={(value) => updateControls({ gpsSignal: value })}
        />
        <div className="control-row">
          <span className="hint">
            {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
          </span>
          <button
            className="pill-button"
            onClick={() => (walkController ? walkController.abort() : void startWalk())}
          >
            {walkController ? 'Stop walking' : 'Walk half a mile'}
          </button>
        </div>
      </div>
    </>
  );
}
