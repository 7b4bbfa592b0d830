import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../components/shell/ScreenFrame';
import { AddTaskButton } from '../components/today/AddTaskButton';
import {
  DamageBanner,
  ReminderOffer,
  RemindersOffBanner,
  WaitingReminders,
} from '../components/today/banners';
import { DayHeader } from '../components/today/DayHeader';
import { DayList } from '../components/today/DayList';
import { SPACE } from '../constants/metrics';
import { usePlanner } from '../contexts/PlannerContext';
import { useRoom } from '../hooks/useRoom';

export function Today() {
  const { dayView } = usePlanner();
  const inFront = useIsFocused();
  // On a short screen the header scrolls away, to leave room for tasks.
  const { short } = useRoom();
  useEffect(() => dayView.closeGaps(), [inFront, dayView]);
  if (!inFront) return null;

  return (
    <ScreenFrame>
      <View style={styles.pinned}>{!short && <DayHeader />}</View>
      <DayList
        header={
          <>
            {short && <DayHeader />}
            <DamageBanner />
            <RemindersOffBanner />
          </>
        }
        footer={
          <>
            <WaitingReminders />
            <ReminderOffer />
          </>
        }
      />
      <AddTaskButton />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ pinned: { paddingHorizontal: SPACE.gutter } });
