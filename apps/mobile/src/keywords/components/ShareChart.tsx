import type { Remark } from '@parliament/minutes';
import { sharesBy, type Facet, type Narrowing } from '@parliament/minutes/themes';
import sumBy from 'lodash/sumBy.js';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PieChart from 'react-native-pie-chart';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import SectionLabel from '@/components/SectionLabel';
import Tappable from '@/components/Tappable';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { useColors } from '@/theme/styles';
import { radii, space, TOUCH_TARGET } from '@/theme/tokens';
import { formatShareName } from '../labels';

const PIE_SIZE = 150;

interface Props {
  facet: Facet;
  remarks: readonly Remark[];
  onNarrow: (narrowing: Narrowing) => void;
}

/** A pie and its legend. The shades go by size of share, and the last one holds all the small shares. */
export default function ShareChart({ facet, remarks, onNarrow }: Props): ReactElement {
  const { chart } = useColors();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const shares = sharesBy(facet, remarks);
  const named = shares.length > chart.length ? shares.slice(0, chart.length - 1) : shares;
  const othersCount = sumBy(shares.slice(named.length), 'count');
  const shadeAt = (index: number): string => chart[Math.min(index, chart.length - 1)] ?? '';
  const slices = [...named.map(({ count }) => count), othersCount].filter(Boolean);

  const legend = (name: string, count: number, index: number): ReactElement => (
    <>
      <View style={[styles.swatch, { backgroundColor: shadeAt(index) }]} />
      <AppText variant="excerpt" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="detailBold" color="heading">
        {t('keywords:share', {
          number: formatCount(count),
          percent: Math.round((100 * count) / remarks.length) || '<1',
        })}
      </AppText>
    </>
  );

  return (
    <View testID={`who-${facet}`}>
      <SectionLabel>{t(`keywords:${facet}`)}</SectionLabel>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('keywords:pie', { facet: t(`keywords:${facet}`) })}
          style={styles.pie}
        >
          <PieChart
            widthAndHeight={PIE_SIZE}
            padAngle={0.02}
            series={slices.map((value, index) => ({ value, color: shadeAt(index) }))}
          />
        </View>
        {(isUnfolded ? shares : named).map(({ value, count, narrowing }, index) =>
          narrowing ? (
            <Tappable key={value} testID="share" onPress={() => onNarrow(narrowing)} style={styles.row}>
              {legend(formatShareName(facet, value), count, index)}
              <Icon name="chevron-forward" size={16} color="muted" />
            </Tappable>
          ) : (
            <View key="" testID="share" accessible style={[styles.row, styles.plain]}>
              {legend(formatShareName(facet, value), count, index)}
            </View>
          ),
        )}
        {othersCount > 0 && !isUnfolded && (
          <>
            <View accessible style={[styles.row, styles.plain]}>
              {legend(t('keywords:others'), othersCount, named.length)}
            </View>
            <Button
              look="link"
              label={t('keywords:showAllShares', { count: shares.length })}
              onPress={() => setIsUnfolded(true)}
            />
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pie: { alignSelf: 'center', marginVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
  plain: { paddingRight: space.lg + space.sm },
  swatch: { width: 14, height: 14, borderRadius: radii.bar },
  name: { flex: 1 },
});
