import type { RemarkQuery } from '@parliament/minutes';
import { yearOrMonthOf, type ArchiveForm } from '@parliament/minutes/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import { formatHouse, formatMonth, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';

interface Props {
  form: ArchiveForm;
  query: RemarkQuery;
  onChangeSearch: () => void;
}

/** Stands in for the form, so that the results begin on the first screen. */
export default function SearchSummary({ form, query, onChangeSearch }: Props): ReactElement {
  const period = yearOrMonthOf(form);
  const conditions = joinDetails(
    period && (form.month ? formatMonth(period) : t('archive:yearOption', { year: period })),
    query.house && formatHouse(query.house),
    query.meetingName,
    !!query.session && t('session', { number: query.session }),
  );
  return (
    <Card kind="header" style={styles.card}>
      <AppText variant="label" color="heading" numberOfLines={2} style={styles.text}>
        {conditions || t('archive:allMeetings')}
      </AppText>
      <Button testID="archive-change" look="link" label={t('archive:change')} onPress={onChangeSearch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    marginBottom: space.xs,
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  text: { flex: 1 },
});
