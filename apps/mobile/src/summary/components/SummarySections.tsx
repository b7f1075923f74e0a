import type { SummaryContent } from '@parliament/minutes/backend';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import SectionLabel from '@/components/SectionLabel';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';

export default function SummarySections({ flow, decisions, speakerTraits }: SummaryContent): ReactElement {
  return (
    <View testID="summary-ready">
      <SectionLabel>{t('summary:flow')}</SectionLabel>
      <AppText selectable>{flow}</AppText>

      <SectionLabel>{t('summary:decisions')}</SectionLabel>
      {decisions.length === 0 && <AppText color="muted">{t('summary:noDecisions')}</AppText>}
      {decisions.map((decision, index) => (
        <View key={index} style={[styles.item, styles.decision]}>
          <AppText aria-hidden color="teal">
            •
          </AppText>
          <AppText selectable style={styles.fill}>
            {decision}
          </AppText>
        </View>
      ))}

      <SectionLabel>{t('summary:traits')}</SectionLabel>
      {speakerTraits.length === 0 && <AppText color="muted">{t('summary:noTraits')}</AppText>}
      {speakerTraits.map(({ speaker, trait }, index) => (
        <View key={index} style={styles.item}>
          <AppText variant="label" color="heading">
            {speaker}
          </AppText>
          <AppText selectable variant="excerpt" color="excerpt">
            {trait}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: space.sm },
  decision: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
});
