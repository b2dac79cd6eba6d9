import getAppConfig from '@/app.config';

const config = { name: 'Terrapin' };

function loadConfig(environment: object) {
  Reflect.deleteProperty(process.env, 'EXPO_PUBLIC_API_URL');
  Object.assign(process.env, environment);
  return getAppConfig({ config });
}

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release build rejects the API address %p',
  (apiUrl) => {
    expect(() => loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      `requires an https:// EXPO_PUBLIC_API_URL, received "${apiUrl}"`,
    );
  },
);

test('a release build rejects a missing API address', () => {
  expect(() => loadConfig({ NODE_ENV: 'production' })).toThrow('received ""');
});

test('a release build accepts an HTTPS API address', () => {
  expect(
    loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' }),
  ).toBe(config);
});

test('a development build needs no API address', () => {
  expect(loadConfig({ NODE_ENV: 'development' })).toBe(config);
});
