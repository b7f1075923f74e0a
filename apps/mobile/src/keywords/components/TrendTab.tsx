import { todayInJapan, toMinutesForm } from '@parliament/minutes';
import { hasEarlierMonths, trendMonths, type Measure } from '@parliament/minutes/themes';
import maxBy from 'lodash/maxBy.js';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import ChipRow from '@/components/ChipRow';
import FailureNote from '@/components/FailureNote';
import IconButton from '@/components/IconButton';
import { formatMonth } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import { useTrend } from '../hooks/useTrend';
import { formatRange } from '../labels';
import TrendRow from './TrendRow';

const MEASURES = ['count', 'rate'] as const;

export interface TrendView {
  wording: string;
  measure: Measure;
  yearsBack: number;
}

interface Props {
  wordings: readonly string[];
  view: TrendView;
  onChange: (view: TrendView) => void;
  onOpenMonth: (month: string) => void;
}

export default function TrendTab({ wordings, view, onChange, onOpenMonth }: Props): ReactElement {
  const { wording, measure, yearsBack } = view;
  const months = trendMonths(todayInJapan(), yearsBack);
  const { bars, isLoading, failure, retry } = useTrend(toMinutesForm(wording), months, measure);
  const peak = maxBy(
    bars.filter((bar) => 'value' in bar),
    'value',
  );
  const done = bars.filter(({ state }) => state !== 'not-loaded').length;
  const summary =
    done === bars.length && peak?.value ? t('keywords:peak', { month: formatMonth(peak.month) }) : ' ';

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      {wordings.length > 1 && (
        <View>
          <ChipRow
            isInset
            chips={wordings.map((id) => ({
              id,
              label: id,
              isSelected: id === wording,
              onPress: () => onChange({ ...view, wording: id }),
            }))}
          />
          <AppText variant="caption" color="muted" style={styles.inset}>
            {t('keywords:oneWording')}
          </AppText>
        </View>
      )}
      <ChipRow
        isInset
        chips={MEASURES.map((id) => ({
          id,
          label: t(`keywords:${id}`),
          isSelected: id === measure,
          onPress: () => onChange({ ...view, measure: id }),
        }))}
      />
      <Card style={styles.inset}>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label={t('keywords:earlier')}
            disabled={!hasEarlierMonths(months)}
            onPress={() => onChange({ ...view, yearsBack: yearsBack + 1 })}
          />
          <View style={styles.period}>
            <AppText role="heading" variant="label" color="heading" style={styles.centred}>
              {formatRange(formatMonth(months[0] ?? ''), formatMonth(months.at(-1) ?? ''))}
            </AppText>
            <AppText
              testID={isLoading ? 'trend-loading' : 'trend-summary'}
              variant="caption"
              color="teal"
              style={styles.centred}
            >
              {isLoading ? t('keywords:monthsLoaded', { done, total: bars.length }) : summary}
            </AppText>
          </View>
          <IconButton
            icon="chevron-forward"
            label={t('keywords:later')}
            disabled={yearsBack === 0}
            onPress={() => onChange({ ...view, yearsBack: yearsBack - 1 })}
          />
        </View>
        {failure && (failure !== 'offline' || done < bars.length) && (
          <FailureNote failure={failure} onRetry={retry} />
        )}
        {[...bars].reverse().map((bar) => (
          <TrendRow
            key={bar.month}
            bar={bar}
            measure={measure}
            highest={peak?.value ?? 0}
            onPress={() => onOpenMonth(bar.month)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="muted" style={styles.inset}>
        {t('keywords:trendHint')}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingBottom: space.xl },
  inset: { marginHorizontal: space.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: space.xs },
  period: { flex: 1 },
  centred: { textAlign: 'center' },
});
