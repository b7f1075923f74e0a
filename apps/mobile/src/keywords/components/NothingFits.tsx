import type { ReactElement } from 'react';
import Button from '@/components/Button';
import Message from '@/components/Message';
import { t } from '@/i18n/i18n';

/** With `onClear`, it is the conditions that left nothing. */
export default function NothingFits({ onClear }: { onClear?: () => void }): ReactElement {
  if (!onClear)
    return <Message icon="chatbubbles-outline" title={t('noRemarks')} hint={t('keywords:noHits')} />;
  return (
    <Message icon="options-outline" title={t('keywords:noneNarrowed')} hint={t('keywords:noneNarrowedHint')}>
      <Button look="quiet" label={t('keywords:clearNarrowing')} onPress={onClear} />
    </Message>
  );
}
