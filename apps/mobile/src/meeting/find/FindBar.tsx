import type { Remark } from '@parliament/minutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import TextField from '@/components/TextField';
import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import PartialNote from '../components/PartialNote';
import FindChips from './FindChips';
import type { Find, Search } from './useFind';

interface Props {
  find: Find;
  search: Search;
  remarks: readonly Remark[];
  isWhole: boolean;
}

const LONGEST_SEARCH = 100;

function countLabel({ terms, hits, index }: Find, { speaker }: Search): string {
  if (terms.length === 0 && !speaker) return '';
  if (hits.length === 0) return t('meeting:noHits');
  return t('meeting:hitCount', { number: formatCount(index + 1), total: formatCount(hits.length) });
}

export default function FindBar({ find, search, remarks, isWhole }: Props): ReactElement {
  const hasNone = find.hits.length === 0;
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          testID="find-input"
          label={t('meeting:find')}
          isLabelHidden
          placeholder={t('meeting:find')}
          autoFocus
          maxLength={LONGEST_SEARCH}
          returnKeyType="search"
          blurOnSubmit={false}
          value={search.typed}
          onChangeText={(typed) => find.change({ typed, keyword: null })}
          onSubmitEditing={() => find.step(1)}
        >
          <View style={styles.row}>
            <IconButton
              testID="find-previous"
              icon="chevron-up"
              label={t('meeting:previousHit')}
              disabled={hasNone}
              onPress={() => find.step(-1)}
            />
            <IconButton
              testID="find-next"
              icon="chevron-down"
              label={t('meeting:nextHit')}
              disabled={hasNone}
              onPress={() => find.step(1)}
            />
            <IconButton
              testID="find-close"
              icon="close"
              label={t('meeting:closeFind')}
              onPress={find.close}
            />
          </View>
        </TextField>
      </View>
      <View style={styles.row}>
        <View style={styles.chips}>
          <FindChips
            remarks={remarks}
            speaker={search.speaker}
            keyword={search.keyword}
            onChange={find.change}
          />
        </View>
        <AppText
          testID="find-count"
          aria-live="polite"
          variant="detailBold"
          color="label"
          style={styles.count}
        >
          {countLabel(find, search)}
        </AppText>
      </View>
      {!isWhole && <PartialNote style={styles.note} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingBottom: space.xs },
  field: { paddingLeft: space.lg, paddingRight: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1 },
  count: { paddingLeft: space.sm, paddingRight: space.lg },
  note: { marginHorizontal: space.lg },
});
