// File locks that let several render processes share the dishes, the manifest and the recipe files.
import { mkdirSync, readlinkSync, symlinkSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOCK_DIRECTORY } from './paths';

const RETRY_INTERVAL_MS = 50;

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

/** Returns the function that releases the lock, or undefined if a running process holds it. */
export function tryAcquireLock(name: string): (() => void) | undefined {
  const lockPath = join(LOCK_DIRECTORY, name);
  mkdirSync(LOCK_DIRECTORY, { recursive: true });
  try {
    // A symbolic link is created together with its content, here the ID of the owning process.
    symlinkSync(String(process.pid), lockPath);
    return () => unlinkSync(lockPath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  const ownerId = readOwnerId(lockPath);
  if (ownerId !== undefined && isProcessRunning(ownerId)) return undefined;
  if (ownerId !== undefined) unlinkSync(lockPath);
  return tryAcquireLock(name);
}

/** Undefined if the lock was released in the meantime. */
function readOwnerId(lockPath: string): number | undefined {
  try {
    return Number(readlinkSync(lockPath));
  } catch {
    return undefined;
  }
}

export async function runWithLock(name: string, action: () => void): Promise<void> {
  let release = tryAcquireLock(name);
  while (!release) {
    await sleep(RETRY_INTERVAL_MS);
    release = tryAcquireLock(name);
  }
  try {
    action();
  } finally {
    release();
  }
}
