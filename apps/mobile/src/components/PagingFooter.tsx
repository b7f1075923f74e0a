import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paging } from '@/hooks/usePaging';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import AppText from './AppText';
import Button from './Button';
import FailureNote from './FailureNote';
import Loading from './Loading';

interface Props {
  paging: Paging;
  /** Shown in place of the closing line when the list turns out to have no rows. */
  empty?: ReactElement;
}

function status({ paging, empty }: Props): ReactElement {
  if (paging.isLoading) return <Loading />;
  if (paging.failure) return <FailureNote failure={paging.failure} onRetry={paging.loadMore} />;
  if (paging.hasMore) return <Button look="link" label={t('loadMore')} onPress={paging.loadMore} />;
  return (
    empty ?? (
      <AppText testID="list-end" variant="caption" color="muted" style={styles.end}>
        {t('endOfList')}
      </AppText>
    )
  );
}

export default function PagingFooter(props: Props): ReactElement {
  return <View style={styles.footer}>{status(props)}</View>;
}

const styles = StyleSheet.create({
  footer: { minHeight: 80, paddingHorizontal: space.lg, paddingVertical: space.md },
  end: { textAlign: 'center' },
});
