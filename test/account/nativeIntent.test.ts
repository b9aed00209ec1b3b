import { redirectSystemPath } from '@/app/+native-intent';

test.each(['com.tallyhoop.app:/auth?code=abc', 'exp://192.168.1.20:8081/--/auth?code=abc'])(
  'the sign-in redirect %s opens no screen',
  (path) => {
    expect(redirectSystemPath({ path })).toBeNull();
  },
);

test('a shared link whose slug is "auth" opens its screen', () => {
  const path = 'https://tallyhoop.test/e/auth';

  expect(redirectSystemPath({ path })).toBe(path);
});
