export const servedSettings: unknown = JSON.parse(
  document.getElementById('app-settings')?.textContent ?? '{}',
);
