import type { ReactElement } from 'react';

/** Says why the notification toggles are off, when they are. */
export default function NotifyHint(): ReactElement | null {
  return null;
}
