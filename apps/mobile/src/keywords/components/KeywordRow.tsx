import { todayInJapan } from '@parliament/minutes';
import { recentMentions, type RecentMentions } from '@parliament/minutes/themes';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useShallow } from 'zustand/react/shallow';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import NotifyToggle from '@/components/NotifyToggle';
import Pill from '@/components/Pill';
import Tappable from '@/components/Tappable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnread } from '@/hooks/useUnread';
import { formatCount, formatDay } from '@/i18n/format';
import { t } from '@/i18n/i18n';
import { useFeed } from '@/store/feed';
import { unfollowWithUndo } from '@/store/follow-actions';
import { toFeedFollow, type FollowedKeyword } from '@/store/follows';
import { themedStyles } from '@/theme/styles';
import { radii, space } from '@/theme/tokens';
import { formatOtherWordings } from '../labels';

const SWIPE_WIDTH = 120;

function formatRecent({ count, isExact }: RecentMentions): string {
  return t(isExact ? 'keywords:recent' : 'keywords:recentAtLeast', { number: formatCount(count) });
}

function formatLastMention({ lastMention }: RecentMentions): string {
  return lastMention
    ? t('keywords:lastMention', { date: formatDay(lastMention) })
    : t('keywords:neverMentioned');
}

export default function KeywordRow({ keyword }: { keyword: FollowedKeyword }): ReactElement {
  const { term, otherWordings } = keyword;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const follow = toFeedFollow(keyword);
  const recent = useFeed(useShallow(({ tracks }) => recentMentions(tracks, follow, todayInJapan())));
  const isCounting = useFeed(({ progress }) => !recent && progress !== null);
  const unread = useUnread([keyword]).size;
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click on the row.
  const isSwiping = useRef(false);

  // If the change cannot be saved, the row stays and slides back.
  const remove = (): void => void unfollowWithUndo(keyword).then(() => swipeable.current?.close());

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_WIDTH * 0.7}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={remove}
      containerStyle={styles.swipe}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash-outline" color="error" />
        </View>
      )}
    >
      <Card testID={`keyword-row-${term}`} style={styles.card}>
        <Tappable
          onPress={() => !isSwiping.current && navigation.push('Keyword', { term })}
          style={styles.line}
        >
          <View style={styles.fill}>
            <View style={styles.title}>
              <AppText variant="heading" color="heading" style={styles.term}>
                {term}
              </AppText>
              {unread > 0 && (
                <Pill testID="keyword-unread" tone="current" label={t('unreadCount', { count: unread })} />
              )}
            </View>
            {otherWordings.length > 0 && (
              <AppText variant="caption" color="muted">
                {formatOtherWordings(otherWordings)}
              </AppText>
            )}
            <AppText testID="recent-count" variant="detailBold" color={recent?.count ? 'teal' : 'muted'}>
              {recent ? formatRecent(recent) : t(isCounting ? 'keywords:counting' : 'keywords:notCounted')}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Tappable>
        <View style={styles.line}>
          <AppText variant="caption" color="muted" style={styles.fill}>
            {recent && formatLastMention(recent)}
          </AppText>
          <NotifyToggle follow={keyword} name={term} />
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t('keywords:delete', { term })}
            onPress={remove}
          />
        </View>
      </Card>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  swipe: { overflow: 'visible', marginTop: space.md },
  card: { paddingBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  term: { flexShrink: 1 },
  bin: {
    width: SWIPE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.errorFill,
  },
}));
