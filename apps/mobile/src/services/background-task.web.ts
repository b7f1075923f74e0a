let task: (() => Promise<void>) | undefined;
let timer: number | undefined;

export function defineBackgroundTask(run: () => Promise<void>): void {
  task = run;
}

/** It runs only while the page is open. */
export async function scheduleBackgroundTask(minutes: number | null): Promise<void> {
  window.clearInterval(timer);
  if (minutes !== null) timer = window.setInterval(() => task?.().catch(() => {}), minutes * 60_000);
}
