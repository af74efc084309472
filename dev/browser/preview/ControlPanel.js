import axios from 'axios';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { devToolsUrl } from '../addresses';
import {
  DEVICE_SETTING_OPTIONS,
  getDeviceSetting,
  subscribeToDeviceSettings,
  updateDeviceSettings,
} from '../deviceSettings';

const POLL_INTERVAL_MS = 1000;

function SettingField({ name, options }) {
  const value = useSyncExternalStore(subscribeToDeviceSettings, () => getDeviceSetting(name));
  return (
    <fieldset>
      <legend>{name}</legend>
      {options.map((option) => (
        <button
          key={option}
          aria-pressed={option === value}
          onClick={() => updateDeviceSettings({ [name]: option })}
        >
          {option.replace('_', ' ')}
        </button>
      ))}
    </fieldset>
  );
}

function LatestSignInCode() {
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    const timer = setInterval(() => {
      axios.get(`${devToolsUrl}/sign-in-codes/latest`).then(
        (response) => setLatest(response.data),
        () => setLatest(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>Latest sign-in code</legend>
      <output>{latest ? latest.code : '------'}</output>
      <p>{latest ? latest.email : 'Sign in as worker@example.com, or with any new address.'}</p>
    </fieldset>
  );
}

export function ControlPanel() {
  return (
    <aside className="card" aria-label="Device controls">
      <h1>Device controls</h1>
      {Object.entries(DEVICE_SETTING_OPTIONS).map(([name, options]) => (
        <SettingField key={name} name={name} options={options} />
      ))}
      <LatestSignInCode />
    </aside>
  );
}
