import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Loading from '@/components/Loading';
import Message from '@/components/Message';
import { t } from '@/i18n/i18n';
import { hasBackend } from '@/services/backend';
import { useIsOnline } from '@/store/network';
import { makeSummary, type SummaryState } from '@/store/summaries';
import { space } from '@/theme/tokens';

/** Why a meeting has no summary yet. */
export default function MissingSummary({
  issueId,
  pending,
  failure,
}: SummaryState & { issueId: string }): ReactElement {
  const isOnline = useIsOnline();
  if (!hasBackend) {
    return (
      <Message icon="server-outline" title={t('summary:unavailableTitle')} hint={t('summary:unconfigured')} />
    );
  }
  if (!isOnline && !pending) {
    return (
      <Message icon="cloud-offline-outline" title={t('summary:offlineTitle')} hint={t('summary:offline')} />
    );
  }
  if (failure) {
    const title = t(failure === 'no-model' ? 'summary:unavailableTitle' : 'summary:failed');
    return (
      <View testID="summary-failed" role="alert">
        <Message icon="warning-outline" title={title} hint={t(`summary:${failure}`)}>
          <Button label={t('retry')} onPress={() => void makeSummary(issueId)} />
        </Message>
      </View>
    );
  }
  return (
    <View testID="summary-loading" style={styles.waiting}>
      <Loading label={t(`summary:${pending ?? 'reading'}`)} />
      <AppText variant="caption" color="muted" style={styles.hint}>
        {t('summary:mayClose')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ waiting: { paddingVertical: space.xl }, hint: { textAlign: 'center' } });
