import { useState, type ReactElement } from 'react';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Pill from '@/components/Pill';
import Sheet from '@/components/Sheet';
import { t } from '@/i18n/i18n';
import { cache } from '@/services/cache';
import { showToast } from '@/services/toast';
import { useCacheSize } from '../hooks/useCacheSize';
import SettingRow from './SettingRow';

function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

export default function CacheSetting(): ReactElement {
  const bytes = useCacheSize();
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);

  function clear(): void {
    close();
    void cache.clear().then(() => showToast(t('settings:cleared')));
  }

  return (
    <>
      <SettingRow title={t('settings:cache')} text={t('settings:cacheHint')}>
        <Pill testID="cache-size" label={bytes === undefined ? '…' : formatBytes(bytes)} />
      </SettingRow>
      <Button
        testID="cache-clear"
        look="quiet"
        icon="trash-outline"
        label={t('settings:clearCache')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('settings:clearQuestion')} onClose={close}>
          <AppText>{t('settings:clearWarning')}</AppText>
          <Button testID="cache-clear-confirm" label={t('clear')} onPress={clear} />
          <Button look="quiet" label={t('cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
