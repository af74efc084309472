import axios, { AxiosError } from 'axios';

import { getDeviceSetting, subscribeToDeviceSettings } from '../deviceSettings';

function isOnline() {
  return getDeviceSetting('network') === 'online';
}

export const network = {
  subscribe(listener) {
    let wasOnline = isOnline();
    listener(wasOnline);
    return subscribeToDeviceSettings(() => {
      if (isOnline() === wasOnline) return;
      wasOnline = isOnline();
      listener(wasOnline);
    });
  },
};

/** An axios instance that fails as it does without signal while the network is set to offline. */
export function createHttpClient() {
  const sendRequest = axios.getAdapter('xhr');
  return axios.create({
    async adapter(config) {
      if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return sendRequest(config);
    },
  });
}
