import type { ReactElement } from 'react';
import { useNotifyObstacle } from '@/hooks/useNotifyObstacle';
import { t } from '@/i18n/i18n';
import { askPermission } from '@/store/device';
import { setNotify } from '@/store/follows';
import Toggle from './Toggle';

interface Props {
  follow: { id: string; notify: boolean };
  /** Of the speaker or keyword, for the label. */
  name: string;
}

export default function NotifyToggle({ follow, name }: Props): ReactElement {
  const obstacle = useNotifyObstacle();

  async function change(notify: boolean): Promise<void> {
    if (!notify || (await askPermission())) await setNotify(follow.id, notify);
  }

  return (
    <Toggle
      testID="notify-toggle"
      label={t('alerts:toggle', { name })}
      icon="notifications-outline"
      isOn={follow.notify}
      disabled={obstacle !== null}
      onChange={(notify) => void change(notify)}
    />
  );
}
