import getAppConfig from '@/app.config';

const config = { name: 'Terrapin' };

function loadConfig(environment: object) {
  jest.replaceProperty(process, 'env', environment);
  return getAppConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build rejects the API address %p',
  (apiUrl) => {
    expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'requires an https:// EXPO_PUBLIC_API_URL',
    );
  },
);

test('a release build accepts an HTTPS API address', () => {
  expect(
    loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
  ).toBe(config);
});

test('a development build needs no API address', () => {
  expect(loadConfig({ NODE_ENV: 'development' })).toBe(config);
});
