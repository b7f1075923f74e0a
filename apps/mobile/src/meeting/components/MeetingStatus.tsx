import type { SourceFailure } from '@parliament/minutes';
import type { ReactElement } from 'react';
import Button from '@/components/Button';
import Loading from '@/components/Loading';
import Message from '@/components/Message';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatFailure } from '@/i18n/format';
import { t } from '@/i18n/i18n';

interface Props {
  isUnknown: boolean;
  failure: SourceFailure | null;
  onRetry: () => void;
}

/** In place of a meeting of which nothing can be shown. */
export default function MeetingStatus({ isUnknown, failure, onRetry }: Props): ReactElement {
  const navigation = useAppNavigation();
  if (isUnknown || failure === 'refused') {
    return (
      <Message icon="help-circle-outline" title={t('meeting:unknownTitle')} hint={t('meeting:unknownHint')}>
        <Button
          label={t('meeting:searchArchive')}
          onPress={() => navigation.navigate('ArchiveTab', { screen: 'Archive', pop: true })}
        />
        <Button look="quiet" label={t('retry')} onPress={onRetry} />
      </Message>
    );
  }
  if (!failure) return <Loading />;
  return (
    <Message icon="cloud-offline-outline" title={t('meeting:notLoadedTitle')} hint={formatFailure(failure)}>
      <Button label={t('retry')} onPress={onRetry} />
    </Message>
  );
}
