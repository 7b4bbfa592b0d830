import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE, TARGET } from '../../constants/metrics';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { useToday } from '../../hooks/useToday';
import { dayMark } from '../../rules/agenda';
import { weekOf } from '../../rules/days';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Tap } from '../common/Tap';

const MARKS = {
  open: { name: 'circle-medium', tone: 'primary' },
  done: { name: 'check-circle', tone: 'good' },
  empty: { name: 'minus', tone: 'outline' },
};

const WeekDay = memo(function WeekDay({ day, selected }) {
  const { t, weekday, dayInWeek } = useWording();
  const { colors } = useTheme();
  const { dayView } = usePlanner();
  const isToday = useToday() === day;
  const mark = useWatch('store', ({ pages }) => dayMark(pages, day));
  const spoken = [dayInWeek(day), isToday && t('day.today'), t(`dayMark.${mark}`)];

  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(', ')}
      selected={selected}
      fill={selected ? 'primaryContainer' : null}
      onPress={() => dayView.show({ day })}
      style={[styles.day, selected && { borderColor: colors.primary }]}
    >
      <Label variant="labelSmall" tone={isToday ? 'primary' : 'onSurfaceVariant'}>
        {weekday(day)}
      </Label>
      <Label variant="titleSmall" bold tone={isToday ? 'primary' : 'onSurface'}>
        {Number(day.slice(8))}
      </Label>
      <Glyph size={14} {...MARKS[mark]} />
    </Tap>
  );
});

export function WeekStrip({ viewedDay }) {
  const { firstWeekday } = useWatch('locale');
  const { width, cramped } = useRoom();
  if (cramped || width < 7 * TARGET + 2 * SPACE.gutter) return null;

  return (
    <View style={styles.strip}>
      {weekOf(viewedDay, firstWeekday).map((day) => (
        <WeekDay key={day} day={day} selected={day === viewedDay} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-evenly', marginTop: SPACE.xs },
  day: { paddingVertical: 2, borderWidth: 2, borderColor: 'transparent' },
});
