import { todayInJapan, type Direction } from '@parliament/minutes';
import { tracksOf, type Follow } from '@parliament/minutes/following';
import {
  fitsNarrowing,
  isNarrowed,
  narrowedQueries,
  neededWordings,
  type Narrowing,
} from '@parliament/minutes/themes';
import { useState, type ReactElement } from 'react';
import FeedList from '@/components/FeedList';
import FeedStatus from '@/components/FeedStatus';
import RemarkList from '@/components/RemarkList';
import TextTabs from '@/components/TextTabs';
import { useRemarkSearch } from '@/hooks/useRemarkSearch';
import { t } from '@/i18n/i18n';
import { useFeed } from '@/store/feed';
import FollowedWho from './FollowedWho';
import NarrowingBar from './NarrowingBar';
import NothingFits from './NothingFits';
import TrendTab, { type TrendView } from './TrendTab';
import WhoTab from './WhoTab';

const TABS = ['remarks', 'trend', 'who'] as const;

interface Props {
  wordings: readonly [string, ...string[]];
  /** Present if the keyword is followed. */
  follow?: Follow;
}

/** Remarks and Who share their conditions, so a month tapped in Trend can be read and then broken down. */
export default function KeywordTabs({ wordings, follow }: Props): ReactElement {
  const [term] = wordings;
  const [tab, setTab] = useState<(typeof TABS)[number]>('remarks');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [order, setOrder] = useState<Direction>('newest');
  const [isOnlyNew, setIsOnlyNew] = useState(false);
  const [trend, setTrend] = useState<TrendView>({
    wording: neededWordings(term)[0] ?? term,
    measure: 'count',
    yearsBack: 0,
  });

  const direction = tab === 'who' ? 'newest' : order;
  // The feed already holds a followed keyword's newest remarks.
  const fed = direction === 'newest' && !isNarrowed(narrowing) ? follow : undefined;
  const queries = tab === 'trend' || fed ? [] : narrowedQueries(wordings, narrowing, todayInJapan());
  const search = useRemarkSearch(queries, direction, (remark) => fitsNarrowing(narrowing, remark));
  const tracks = useFeed((state) => state.tracks);
  const known = follow ? tracksOf(tracks, [follow]).flatMap(({ remarks }) => remarks) : search.remarks;

  function read(narrowed: Narrowing): void {
    setNarrowing(narrowed);
    setTab('remarks');
  }

  const listKey = JSON.stringify([narrowing, order]);
  const empty = <NothingFits onClear={isNarrowed(narrowing) ? () => setNarrowing({}) : undefined} />;
  const who = { wordings, narrowing, onNarrow: read, empty };
  return (
    <>
      <TextTabs
        tabs={TABS.map((id) => ({ id, label: t(`keywords:${id}`) }))}
        current={tab}
        onChange={setTab}
      />
      {tab !== 'trend' && (
        <NarrowingBar
          narrowing={narrowing}
          onNarrow={setNarrowing}
          known={known}
          order={tab === 'remarks' ? { direction: order, onChange: setOrder } : undefined}
        />
      )}
      {tab === 'remarks' && fed && (
        <FeedList
          key={String(isOnlyNew)}
          follows={[fed]}
          terms={wordings}
          isOnlyNew={isOnlyNew}
          onShowOnlyNew={setIsOnlyNew}
          header={<FeedStatus />}
        />
      )}
      {tab === 'remarks' && !fed && (
        <RemarkList
          key={listKey}
          remarks={search.remarks}
          terms={wordings}
          paging={search.paging}
          empty={empty}
        />
      )}
      {tab === 'trend' && (
        <TrendTab
          wordings={wordings}
          view={wordings.includes(trend.wording) ? trend : { ...trend, wording: term }}
          onChange={setTrend}
          onOpenMonth={(month) => read({ period: { from: month, until: month } })}
        />
      )}
      {tab === 'who' && fed && <FollowedWho {...who} follow={fed} />}
      {tab === 'who' && !fed && (
        <WhoTab
          key={listKey}
          {...who}
          remarks={search.remarks}
          paging={search.paging}
          totals={search.trails?.map(({ total }) => total) ?? []}
        />
      )}
    </>
  );
}
