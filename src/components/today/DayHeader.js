import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { shiftDay } from '../../rules/days';
import { GlyphButton } from '../common/GlyphButton';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';
import { MenuButton } from '../shell/MenuButton';
import { ModeBar } from './ModeBar';
import { PendingCount } from './PendingCount';
import { WeekStrip } from './WeekStrip';

export function DayHeader() {
  const { t, longDay } = useWording();
  const { dayView } = usePlanner();
  const day = useWatch('dayView', (view) => view.day);
  const { cramped } = useRoom();
  const step = (days) => () => dayView.show({ day: shiftDay(dayView.get().day, days) });

  const heading = (
    <View style={cramped ? styles.ownLine : styles.between}>
      <Label testID="day-title" role="heading" variant="titleMedium" bold style={styles.title}>
        {longDay(day)}
      </Label>
      <PendingCount viewedDay={day} />
    </View>
  );

  return (
    <>
      <Panel style={styles.card}>
        <View style={styles.bar}>
          <MenuButton />
          {cramped ? <View style={styles.between} /> : heading}
          <GlyphButton icon="chevron-left" label={t('day.previous')} onPress={step(-1)} />
          <GlyphButton icon="chevron-right" label={t('day.next')} onPress={step(1)} />
        </View>
        {cramped && heading}
        <WeekStrip viewedDay={day} />
      </Panel>
      <ModeBar />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.sm, paddingVertical: 6 },
  bar: { flexDirection: 'row', alignItems: 'flex-start' },
  between: { flex: 1, alignSelf: 'center', paddingLeft: SPACE.xs },
  ownLine: { paddingHorizontal: SPACE.gutter },
  title: { fontSize: 17 },
});
