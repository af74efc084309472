import { API_PORT, getDevToolsPort } from '../ports';

// Playwright sets the global, because its servers listen on ports unknown at export time.
export const { apiUrl, devToolsUrl } = window.visitsealAddresses ?? {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  devToolsUrl: `http://127.0.0.1:${getDevToolsPort(API_PORT)}`,
};
