import type { ReactElement } from 'react';
import AppText from '@/components/AppText';
import NotifyHint from '@/components/NotifyHint';
import Toggle from '@/components/Toggle';
import { useNotifyObstacle } from '@/hooks/useNotifyObstacle';
import { t } from '@/i18n/i18n';
import { watchedOf } from '@/store/follow-sync';
import { changeFollows, useFollows } from '@/store/follows';
import SettingRow from './SettingRow';

export default function NotificationSetting(): ReactElement {
  const obstacle = useNotifyObstacle();
  const isOn = useFollows((follows) => follows.notificationsOn);
  const count = useFollows((follows) => watchedOf(follows).length);
  // Even with permission denied, the reader can take their terms off the server.
  const isDisabled = obstacle === 'no-server' || (obstacle === 'denied' && count === 0);
  return (
    <>
      <SettingRow title={t('settings:master')} text={t('settings:masterHint')}>
        <Toggle
          testID="master-switch"
          label={t('settings:master')}
          isOn={isOn && !isDisabled}
          disabled={isDisabled}
          onChange={(notificationsOn) => void changeFollows(() => ({ notificationsOn }))}
        />
      </SettingRow>
      {!obstacle && count > 0 && (
        <AppText variant="detailBold" color="teal">
          {t('settings:watching', { count })}
        </AppText>
      )}
      <NotifyHint />
    </>
  );
}
