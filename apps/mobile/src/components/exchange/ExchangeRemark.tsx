import type { Matcher, Remark } from '@parliament/minutes';
import type { ExchangePart } from '@parliament/minutes/reading';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Pill from '@/components/Pill';
import { formatAffiliation } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { themedStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';
import FoldedText, { type Folding } from './FoldedText';

interface Props extends Folding {
  remark: Remark;
  part: ExchangePart;
  /** The remark whose card this is in. */
  isOwn: boolean;
  findHits: Matcher;
}

export default function ExchangeRemark({ part, isOwn, ...text }: Props): ReactElement {
  const styles = useStyles();
  const { remark } = text;
  const affiliation = formatAffiliation(remark);
  return (
    <Card
      kind="inner"
      testID={`exchange-${part}-${remark.speechId}`}
      style={[styles.card, isOwn && styles.own]}
    >
      <View>
        <View style={styles.nameRow}>
          {part !== 'context' && (
            <Pill label={t(`exchange:${part}`)} tone={part === 'question' ? 'teal' : 'quiet'} />
          )}
          <AppText variant="label" color="heading">
            {remark.speaker}
          </AppText>
          {isOwn && (
            <AppText variant="captionBold" color="current" style={styles.ownMark}>
              {t('exchange:thisRemark')}
            </AppText>
          )}
        </View>
        {!!affiliation && (
          <AppText variant="caption" color="muted">
            {affiliation}
          </AppText>
        )}
      </View>
      <FoldedText {...text} opensAtEnd={part === 'question'} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, backgroundColor: colors.page, borderWidth: 1, borderColor: colors.border },
  own: { borderColor: colors.current },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginBottom: space.xs,
  },
  ownMark: { marginLeft: 'auto' },
}));
