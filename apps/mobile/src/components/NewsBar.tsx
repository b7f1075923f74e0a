import type { Unread } from '@parliament/minutes/following';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { feed } from '@/store/feed';
import { space } from '@/theme/tokens';
import Button from './Button';
import Note from './Note';

interface Props {
  unread: ReadonlyMap<string, Unread>;
  isOnlyNew: boolean;
  onShowOnlyNew: (isOnlyNew: boolean) => void;
}

/** Late minutes sort low in a list, so this brings everything unread within one tap. */
export default function NewsBar({ unread, isOnlyNew, onShowOnlyNew }: Props): ReactElement | null {
  if (unread.size === 0 && !isOnlyNew) return null;
  const late = [...unread.values()].filter(({ isLate }) => isLate).length;
  const text = joinDetails(
    t('newRemarks', { count: unread.size }),
    late > 0 && t('lateCount', { count: late }),
  );
  return (
    <Note testID="news-bar" text={text} style={styles.bar}>
      <Button
        look="link"
        label={t(isOnlyNew ? 'showAll' : 'showNew')}
        onPress={() => onShowOnlyNew(!isOnlyNew)}
      />
      {unread.size > 0 && (
        <Button look="link" label={t('markRead')} onPress={() => feed.markRead(unread.keys())} />
      )}
    </Note>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: space.lg, marginVertical: space.xs } });
