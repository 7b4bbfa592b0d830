import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { useScrollPadding } from '../../hooks/useScrollPadding';
import { useToday } from '../../hooks/useToday';
import { cardPart } from '../../rules/cardParts';
import { isHeading, startingIndex } from '../../rules/history';
import { Label } from '../common/Label';
import { HistoryRow } from './HistoryRow';

// Known heights let the list open in the middle of ten years without measuring them.
const HEADING_HEIGHT = 40;
const ROW_HEIGHT = 62;

function offsetsOf(items, textScale) {
  const offsets = [0];
  for (const item of items) {
    const height = Math.ceil((isHeading(item) ? HEADING_HEIGHT : ROW_HEIGHT) * textScale);
    offsets.push(offsets.at(-1) + height);
  }
  return offsets;
}

function DayHeading({ day, height }) {
  const { t, longDay } = useWording();
  const isToday = useToday() === day;
  return (
    <View style={[styles.heading, { height }]}>
      <Label role="heading" variant="titleSmall" bold tone={isToday ? 'primary' : 'onSurface'}>
        {isToday ? `${t('day.today')} · ${longDay(day)}` : longDay(day)}
      </Label>
    </View>
  );
}

export function HistoryList({ items }) {
  const today = useToday();
  const padding = useScrollPadding();
  const { height: screenHeight, textScale } = useRoom();
  const offsets = useMemo(() => offsetsOf(items, textScale), [items, textScale]);
  const heightOf = (index) => offsets[index + 1] - offsets[index];

  // Today is at the top, unless too little follows it to fill the screen.
  const [firstIndex] = useState(() => {
    const lastTop = offsets.at(-1) + padding.paddingBottom - screenHeight;
    const filling = offsets.findIndex((offset) => offset >= lastTop);
    return Math.min(startingIndex(items, today), filling);
  });

  function renderItem({ item, index }) {
    if (isHeading(item)) return <DayHeading day={item} height={heightOf(index)} />;
    const part = cardPart(isHeading(items[index - 1]), items[index + 1]?.date !== item.date);
    return <HistoryRow task={item} part={part} height={heightOf(index)} />;
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (isHeading(item) ? `day/${item}` : item.id)}
      getItemLayout={(_, index) => ({ index, offset: offsets[index], length: heightOf(index) })}
      initialScrollIndex={firstIndex}
      initialNumToRender={Math.ceil(screenHeight / ROW_HEIGHT)}
      windowSize={5}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'center', paddingHorizontal: SPACE.xs },
});
