import type { ReactElement } from 'react';
import { useNotifyObstacle } from '@/hooks/useNotifyObstacle';
import { t } from '@/i18n/i18n';
import { pushChannel } from '@/services/push-channel';
import { checkIn, useAlerts } from '@/store/alerts';
import { askPermission, usePermission } from '@/store/device';
import { watchedOf } from '@/store/follow-sync';
import { changeFollows, useFollows } from '@/store/follows';
import Button from './Button';
import Note from './Note';

interface Hint {
  text: string;
  action?: { label: string; run: () => Promise<unknown> };
}

function deniedHint(): Hint {
  const run = pushChannel.openSettings;
  if (!run) return { text: t('alerts:deniedInBrowser') };
  return { text: t('alerts:denied'), action: { label: t('alerts:openSettings'), run } };
}

function useHint(): Hint | null {
  const obstacle = useNotifyObstacle();
  const permission = usePermission();
  const isWatching = useFollows((follows) => watchedOf(follows).length > 0);
  const isUnsent = useAlerts((state) => state.isUnsent);

  if (obstacle === 'no-server') return { text: t('alerts:noServer') };
  if (obstacle === 'denied') return deniedHint();
  if (isUnsent) return { text: t('alerts:unsent'), action: { label: t('retry'), run: checkIn } };
  if (obstacle === 'switched-off') {
    const run = (): Promise<boolean> => changeFollows(() => ({ notificationsOn: true }));
    return { text: t('alerts:switchedOff'), action: { label: t('alerts:switchOn'), run } };
  }
  // The system can forget a permission that it once gave.
  if (isWatching && permission === 'unknown') {
    const run = (): Promise<void> => askPermission().then(checkIn);
    return { text: t('alerts:notAsked'), action: { label: t('alerts:allow'), run } };
  }
  return null;
}

/** Says why notifications will not come, when they will not, and what to do about it. */
export default function NotifyHint(): ReactElement | null {
  const hint = useHint();
  if (!hint) return null;
  const { text, action } = hint;
  return (
    <Note testID="notify-hint" text={text}>
      {action && <Button look="link" label={action.label} onPress={() => void action.run()} />}
    </Note>
  );
}
