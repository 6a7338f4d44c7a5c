import { tryLock } from './lock';

const lockName = `test-${process.pid}`;

test('a held lock cannot be taken', () => {
  const release = tryLock(lockName);
  const secondAttempt = tryLock(lockName);
  release?.();
  expect(secondAttempt).toBeUndefined();
});

test('a released lock can be taken again', () => {
  tryLock(lockName)?.();
  const release = tryLock(lockName);
  release?.();
  expect(release).toBeDefined();
});
