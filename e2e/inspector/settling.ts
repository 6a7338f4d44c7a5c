/** A longer timeout never fires, so a toast stays visible however long a test takes. */
const MAX_TIMEOUT_DELAY_MS = 1000;
const SETTLE_TIMEOUT_MS = 60_000;

const pendingTimeoutIds = new Set<number>();
let pendingRequestCount = 0;

function trackTimeouts(): void {
  const startTimeout = window.setTimeout.bind(window);
  const cancelTimeout = window.clearTimeout.bind(window);

  function setTimeout(
    callback: (...values: unknown[]) => void,
    delayMs = 0,
    ...values: unknown[]
  ): number {
    if (delayMs > MAX_TIMEOUT_DELAY_MS) return startTimeout(() => undefined);
    const id = startTimeout(() => {
      pendingTimeoutIds.delete(id);
      callback(...values);
    }, delayMs);
    pendingTimeoutIds.add(id);
    return id;
  }

  function clearTimeout(id: number): void {
    pendingTimeoutIds.delete(id);
    cancelTimeout(id);
  }

  Object.assign(window, { setTimeout, clearTimeout });
}

function trackRequests(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null): void {
      pendingRequestCount += 1;
      this.addEventListener('loadend', () => (pendingRequestCount -= 1));
      super.send(body);
    }
  };
}

export function trackPendingTasks(): void {
  trackTimeouts();
  trackRequests();
}

function isAnyPhotoLoading(): boolean {
  const photos = document.querySelectorAll<HTMLElement>('[data-testid^="photo-"]');
  return [...photos].some(photo => photo.style.opacity !== '1');
}

function isBusy(): boolean {
  return (
    pendingTimeoutIds.size > 0 ||
    pendingRequestCount > 0 ||
    document.fonts.status === 'loading' ||
    isAnyPhotoLoading()
  );
}

/** Resolves after a whole frame in which nothing was pending and the document did not change. */
export async function waitUntilSettled(): Promise<void> {
  const deadline = performance.now() + SETTLE_TIMEOUT_MS;
  let hasChanged: boolean;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  do {
    if (performance.now() > deadline) {
      throw new Error(
        `The page did not settle within ${SETTLE_TIMEOUT_MS} ms: ${pendingTimeoutIds.size} timeouts and ${pendingRequestCount} requests are pending`,
      );
    }
    hasChanged = isBusy();
    // Resize, scroll and media query events are delivered in the first frame, rendered by the next.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await scheduler.postTask(() => undefined, { priority: 'background' });
  } while (hasChanged || isBusy());
  observer.disconnect();
}
