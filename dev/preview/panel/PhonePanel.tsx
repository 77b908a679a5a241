import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Permission } from '../../../src/platform/device';
import {
  FAKE_AI_MODES,
  type FakeAiMode,
} from '../../fakes/ai/createFakeAiProviders';
import { createGrants } from '../../fakes/phoneState';
import { loadSampleData } from '../../sampleData/loadSampleData';
import { pressBackButton } from '../androidRuntime';
import { reinstallApp } from '../persistence';
import { Checkbox, Section, type PanelProps } from './controls';
import {
  ActivitySection,
  PostNotificationSection,
} from './notificationSections';
import './panel.css';

const WIDE_WINDOW_QUERY = window.matchMedia('(min-width: 800px)');
const API_LEVELS_BY_VERSION = { 9: 28, 12: 31, 16: 36 };
const PERMISSION_LABELS: Record<Permission, string> = {
  notificationAccess: 'Notification access',
  postNotifications: 'Post notifications',
  exactAlarms: 'Exact alarms',
  batteryExemption: 'Unrestricted battery',
  displayOverApps: 'Display over other apps',
  nearbyDevices: 'Nearby devices',
};

function subscribeToWindowWidth(listener: () => void): () => void {
  WIDE_WINDOW_QUERY.addEventListener('change', listener);
  return () => WIDE_WINDOW_QUERY.removeEventListener('change', listener);
}

async function restartWithSampleData(): Promise<void> {
  const { platform, services } = window.cuewirePreview;
  await loadSampleData(services);
  platform.phone.setState({ grants: createGrants(true) });
  window.location.reload();
}

function DeviceSection({ platform: { phone } }: PanelProps): ReactElement {
  const { apiLevel, flashlight, radios, isConnected, isForeground } =
    useStore(phone);
  return (
    <Section title="Device">
      <label>
        Flashlight <output>{flashlight}</output>
      </label>
      <label>
        Wi-Fi <output>{radios.wifi}</output>
      </label>
      <label>
        Bluetooth <output>{radios.bluetooth}</output>
      </label>
      <Checkbox
        label="Airplane mode"
        isChecked={!isConnected}
        onChange={isChecked => phone.setState({ isConnected: !isChecked })}
      />
      <Checkbox
        label="App in the background"
        isChecked={!isForeground}
        onChange={isChecked => phone.setState({ isForeground: !isChecked })}
      />
      <label>
        Version
        <select
          value={apiLevel}
          onChange={event =>
            phone.setState({ apiLevel: Number(event.target.value) })
          }
        >
          {Object.entries(API_LEVELS_BY_VERSION).map(([version, level]) => (
            <option key={level} value={level}>
              Android {version}
            </option>
          ))}
        </select>
      </label>
      <button onClick={pressBackButton}>Back button (Esc)</button>
    </Section>
  );
}

function PermissionsSection({
  platform: { phone, permissions },
}: PanelProps): ReactElement {
  const { grants, shouldDenyRequests } = useStore(phone);
  return (
    <Section title="Permissions">
      {(Object.keys(PERMISSION_LABELS) as Permission[]).map(permission => (
        <Checkbox
          key={permission}
          label={PERMISSION_LABELS[permission]}
          isChecked={grants[permission]}
          onChange={isChecked => permissions.setGranted(permission, isChecked)}
        />
      ))}
      <Checkbox
        label="Deny when the app asks"
        isChecked={shouldDenyRequests}
        onChange={isChecked =>
          phone.setState({ shouldDenyRequests: isChecked })
        }
      />
    </Section>
  );
}

/** Controls the fake phone. It renders nothing at phone width, where the app fills the window. */
export function PhonePanel({ platform }: PanelProps): ReactElement | null {
  const isWide = useSyncExternalStore(
    subscribeToWindowWidth,
    () => WIDE_WINDOW_QUERY.matches,
  );
  const [aiMode, setAiMode] = useState<FakeAiMode>(FAKE_AI_MODES[0]);

  function changeAiMode(mode: FakeAiMode): void {
    platform.aiProviders.setMode(mode);
    setAiMode(mode);
  }

  if (!isWide) {
    return null;
  }
  return (
    <aside aria-label="Phone controls">
      <h1>Phone controls</h1>
      <p>These play the Android phone that Cuewire runs on.</p>
      <div className="sections">
        <DeviceSection platform={platform} />
        <PermissionsSection platform={platform} />
        <Section title="AI providers">
          <label>
            Fake answer
            <select
              value={aiMode}
              disabled={aiMode === 'real'}
              onChange={event => changeAiMode(event.target.value as FakeAiMode)}
            >
              {FAKE_AI_MODES.map(mode => (
                <option key={mode} hidden={mode === 'real'}>
                  {mode}
                </option>
              ))}
            </select>
          </label>
          <Checkbox
            label="Call the real providers"
            isChecked={aiMode === 'real'}
            onChange={isChecked =>
              changeAiMode(isChecked ? 'real' : FAKE_AI_MODES[0])
            }
          />
        </Section>
        <Section title="App data">
          <button onClick={restartWithSampleData} title="Replaces all data">
            Load sample data
          </button>
          <button onClick={reinstallApp}>Reset to a fresh install</button>
        </Section>
        <PostNotificationSection platform={platform} />
        <ActivitySection platform={platform} />
      </div>
    </aside>
  );
}
