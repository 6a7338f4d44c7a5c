import { spawnSync } from 'node:child_process';

function runBuildPhase(configuration: string, mediaBaseUrl: string) {
  return spawnSync('/bin/sh', ['ios/scripts/check-media-base-url.sh'], {
    encoding: 'utf8',
    env: { CONFIGURATION: configuration, MEDIA_BASE_URL: mediaBaseUrl },
  });
}

test.each(['', 'http://media.invalid', 'https://'])(
  'an iOS release build fails with MEDIA_BASE_URL "%s"',
  mediaBaseUrl => {
    expect(runBuildPhase('Release', mediaBaseUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('MEDIA_BASE_URL must be an https:// URL'),
    });
  },
);

test.each([
  ['Release', 'https://media.invalid/photos'],
  ['Debug', ''],
])('an iOS %s build accepts MEDIA_BASE_URL "%s"', (configuration, mediaBaseUrl) => {
  expect(runBuildPhase(configuration, mediaBaseUrl).status).toBe(0);
});
