import { SUMMARY_INPUT_LIMIT } from '@parliament/minutes/backend';
import type { ReactElement } from 'react';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Loading from '@/components/Loading';
import Note from '@/components/Note';
import { formatCount, formatTime, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { hasBackend } from '@/services/backend';
import { useIsOnline } from '@/store/network';
import { lockedUntil, makeSummary, type KeptSummary, type SummaryState } from '@/store/summaries';
import SummarySections from './SummarySections';

interface Props extends SummaryState {
  summary: KeptSummary;
  onShowDecisions: () => void;
}

function Regeneration({ summary, pending, failure }: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const until = lockedUntil(summary);
  const regenerate = (): void => void makeSummary(summary.issueId);

  if (pending) return <Loading label={t(`summary:${pending}`)} />;
  if (!hasBackend) return null;
  if (until || !isOnline) {
    return (
      <AppText variant="caption" color="muted">
        {until ? t('summary:lockedUntil', { time: formatTime(until) }) : t('summary:offline')}
      </AppText>
    );
  }
  if (!failure) return <Button look="quiet" label={t('summary:regenerate')} onPress={regenerate} />;
  return (
    <Note tone="error" text={t('summary:regenerationFailed', { reason: t(`summary:${failure}`) })}>
      <Button look="link" label={t('retry')} onPress={regenerate} />
    </Note>
  );
}

export default function ReadySummary(props: Props): ReactElement {
  const { summary, onShowDecisions } = props;
  return (
    <>
      <AppText variant="caption" color="muted">
        {joinDetails(t('summary:generated', { time: formatTime(summary.createdAt) }), summary.model)}
      </AppText>
      <Note testID="summary-notice" text={t('summary:notice')} />
      {summary.truncated && (
        <Note
          testID="summary-truncated"
          text={t('summary:truncated', { limit: formatCount(SUMMARY_INPUT_LIMIT) })}
        >
          <Button look="link" label={t('summary:toDecisions')} onPress={onShowDecisions} />
        </Note>
      )}
      <SummarySections {...summary} />
      <Regeneration {...props} />
    </>
  );
}
