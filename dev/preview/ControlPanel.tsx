import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import accounts from '@dev/accounts.json';
import { type DeviceState, simulateBackgroundPeriod } from '@dev/fakes/deviceControls';
import type { PermissionName, PermissionStatus } from '@device/permissions';
import { MINUTE_MS } from '@utils/time';
import { PartnerNumbers } from './PartnerNumbers';
import type { PreviewPhone } from './previewPhone';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  location: 'Location',
  calendar: 'Calendar',
};
const PERMISSION_OPTIONS: Record<string, PermissionStatus> = {
  Granted: 'granted',
  'Not asked yet': 'denied',
  Denied: 'blocked',
  Unavailable: 'unavailable',
};

interface SelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={names.find((name) => options[name] === value)}
        onChange={(event) => onChange(options[event.target.value] as Value)}
      >
        {names.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel({ phone }: { phone: PreviewPhone }): ReactNode {
  const { controls } = phone;
  const state = useStore(controls);

  function renderSelect<Name extends keyof DeviceState>(
    name: Name,
    label: string,
    options: Record<string, DeviceState[Name]>,
  ): ReactNode {
    return (
      <Select
        label={label}
        options={options}
        value={state[name]}
        onChange={(value) => controls.setState({ [name]: value })}
      />
    );
  }

  return (
    <>
      <h2>Sign in as</h2>
      {accounts.map((account) => (
        <button key={account.agentCode} onClick={() => phone.signInAs(account)}>
          {account.agentCode} ({account.role})
        </button>
      ))}

      <h2>Phone</h2>
      {renderSelect('connectionType', 'Network', {
        'Wi-Fi': 'wifi',
        'Mobile data': 'cellular',
        Offline: 'none',
      })}
      {renderSelect('cameraScene', 'Camera scene', {
        Sharp: 'sharp',
        Blurry: 'blurry',
        Dark: 'dark',
      })}
      {renderSelect('cameraHardware', 'Camera', { Working: 'working', Faulty: 'faulty' })}
      {renderSelect('biometricOutcome', 'Biometrics', {
        'No sensor': 'unavailable',
        Recognised: 'success',
        'Not recognised': 'failed',
        'Locked out': 'locked_out',
      })}
      {renderSelect('freeBytes', 'Free storage', {
        '4 GB': 4_000_000_000,
        '40 MB': 40_000_000,
        None: 0,
      })}
      <button onClick={() => simulateBackgroundPeriod(controls, 11 * MINUTE_MS)}>
        11 min in the background
      </button>
      <button onClick={phone.relaunch}>Relaunch</button>

      <h2>Position</h2>
      {renderSelect('receiver', 'GPS', {
        On: 'on',
        'Mock location': 'mocked',
        'No fix': 'no_fix',
        Off: 'location_off',
      })}
      {renderSelect('accuracyM', 'Accuracy', { '8 m': 8, '60 m': 60, '180 m': 180 })}
      <button onClick={() => phone.moveToCurrentProvider(12)}>Stand at this provider</button>
      <button onClick={() => phone.moveToCurrentProvider(400)}>400 m away</button>
      <button onClick={() => phone.moveToCurrentProvider(9000)}>9 km away</button>

      <h2>Permissions</h2>
      {(Object.keys(PERMISSION_LABELS) as PermissionName[]).map((name) => (
        <Select<PermissionStatus>
          key={name}
          label={PERMISSION_LABELS[name]}
          options={{
            ...PERMISSION_OPTIONS,
            ...(name === 'location' && { Approximate: 'approximate' }),
          }}
          value={state.permissions[name]}
          onChange={(status) =>
            controls.setState({ permissions: { ...state.permissions, [name]: status } })
          }
        />
      ))}

      <h2>Other apps</h2>
      <div>Calendar events: {Object.keys(state.calendarEvents).length}</div>
      <div>Last opened link: {state.openedUrls.at(-1) ?? 'none'}</div>

      <PartnerNumbers />
    </>
  );
}
