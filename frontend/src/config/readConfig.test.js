import { readConfig } from './readConfig';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(['https://api.example.org', 'https://api.example.org/', ' https://api.example.org '])(
  'normalises the API URL "%s"',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(readConfig().apiUrl).toBe('https://api.example.org');
  },
);

it.each(['', 'http://api.example.org', 'api.example.org'])('rejects the API URL "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(readConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
