import { tryAcquireLock } from './lock';

const lockName = `test-${process.pid}`;

test('a held lock cannot be taken', () => {
  const release = tryAcquireLock(lockName);
  const secondRelease = tryAcquireLock(lockName);
  release?.();
  expect(secondRelease).toBeUndefined();
});

test('a released lock can be taken again', () => {
  tryAcquireLock(lockName)?.();
  const release = tryAcquireLock(lockName);
  release?.();
  expect(release).toBeDefined();
});
