import { useCallback, useEffect, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';
import { useWatch } from '../../contexts/PlannerContext';
import { useScrollPadding } from '../../hooks/useScrollPadding';
import { usePages } from '../../hooks/useStored';
import { dayListItems } from '../../rules/dayList';
import { DayListItem } from './DayListItem';

const SCREENFUL = { morning: 11, evening: 8 };

export function DayList({ header, footer }) {
  const pages = usePages();
  const view = useWatch('dayView');
  const padding = useScrollPadding();
  const items = useMemo(() => dayListItems(pages, view), [pages, view]);
  const renderItem = useCallback(
    ({ item }) => <DayListItem {...item} mode={view.mode} />,
    [view.mode],
  );

  const listRef = useRef(null);
  useEffect(() => listRef.current.scrollToOffset({ offset: 0, animated: false }), [view.day]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      initialNumToRender={SCREENFUL[view.mode]}
      windowSize={11}
    />
  );
}
