import type { SourceFailure } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { formatFailure } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import Button from './Button';
import Note from './Note';

export default function FailureNote({
  failure,
  onRetry,
}: {
  failure: SourceFailure;
  onRetry: () => void;
}): ReactElement {
  return (
    <Note tone={failure === 'offline' ? 'info' : 'error'} text={formatFailure(failure)}>
      <Button look="link" label={t('retry')} onPress={onRetry} />
    </Note>
  );
}
