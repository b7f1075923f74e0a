import { excerptOf, type Matcher, type Remark } from '@parliament/minutes';
import type { Unread } from '@parliament/minutes/following';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRemark } from '@/hooks/useOpenRemark';
import { formatAffiliation, formatDay, formatMeeting, joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { space } from '@/theme/tokens';
import AppText from './AppText';
import Avatar from './Avatar';
import Card from './Card';
import CardExchange from './exchange/CardExchange';
import HighlightedText from './HighlightedText';
import Pill from './Pill';
import Tappable from './Tappable';

interface Props {
  remark: Remark;
  /** Wordings to highlight and to centre the excerpt on. */
  terms: readonly string[];
  /** Of `terms`. A list makes one for all its cards. */
  findHits: Matcher;
  unread?: Unread;
}

export default function RemarkCard({ remark, terms, findHits, unread }: Props): ReactElement {
  const openRemark = useOpenRemark();
  const excerpt = excerptOf(remark, findHits);
  const affiliation = formatAffiliation(remark);
  return (
    <Card>
      <Tappable
        testID={`card-${remark.speechId}`}
        accessibilityHint={t('openInMeeting')}
        onPress={() => openRemark(remark, terms)}
        style={styles.content}
      >
        <View style={styles.row}>
          <Avatar name={remark.speaker} />
          <View style={styles.who}>
            <View style={styles.nameRow}>
              <AppText variant="heading" color="heading">
                {remark.speaker}
              </AppText>
              {unread && <Pill testID="unread" tone="current" label={t('new')} />}
              {unread?.isLate && <Pill testID="late" tone="notice" label={t('late')} />}
            </View>
            {!!affiliation && (
              <AppText variant="caption" color="muted" numberOfLines={2}>
                {affiliation}
              </AppText>
            )}
          </View>
        </View>
        <AppText variant="excerpt" color="excerpt">
          <HighlightedText text={excerpt} hits={findHits(excerpt)} />
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(formatDay(remark.date), formatMeeting(remark))}
        </AppText>
      </Tappable>
      <CardExchange remark={remark} terms={terms} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  who: { flex: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
