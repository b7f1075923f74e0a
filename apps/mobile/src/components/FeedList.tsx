import type { Follow, Row } from '@parliament/minutes/following';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowedRemarks } from '@/hooks/useFollowedRemarks';
import { useSteadyList } from '@/hooks/useSteadyList';
import { t } from '@/i18n/i18n';
import { feed } from '@/store/feed';
import { radii, space } from '@/theme/tokens';
import Button from './Button';
import NewsBar from './NewsBar';
import RemarkList from './RemarkList';

interface Props {
  follows: readonly Follow[];
  /** Wordings to highlight. */
  terms: readonly string[];
  isOnlyNew: boolean;
  onShowOnlyNew: (isOnlyNew: boolean) => void;
  header?: ReactElement;
  /** Other remarks to show for now. The list and its header stay mounted. */
  instead?: Pick<ComponentProps<typeof RemarkList>, 'remarks' | 'paging' | 'empty'>;
}

/** The remarks of one follow or many, with what is new. Give it a new `key` to start again from the top. */
export default function FeedList({
  follows,
  terms,
  isOnlyNew,
  onShowOnlyNew,
  header,
  instead,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const { remarks, unread, paging } = useFollowedRemarks(follows, isOnlyNew);
  const steady = useSteadyList(remarks, follows.length);
  return (
    <View style={styles.fill}>
      <RemarkList
        {...steady.listProps}
        ref={list}
        remarks={steady.remarks}
        terms={terms}
        unread={unread}
        paging={paging}
        refreshing={false}
        onRefresh={() => void feed.refresh()}
        header={header}
        {...instead}
      />
      {/* Below the list, so that its coming and going moves no row. */}
      {!instead && <NewsBar unread={unread} isOnlyNew={isOnlyNew} onShowOnlyNew={onShowOnlyNew} />}
      {!instead && steady.held > 0 && (
        <Button
          testID="held-back"
          icon="arrow-up"
          label={t('heldBack', { count: steady.held })}
          onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.held}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  held: { position: 'absolute', top: space.sm, alignSelf: 'center', borderRadius: radii.pill },
});
