import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useHasTasks } from '../../hooks/useStored';
import { LabelButton } from '../common/LabelButton';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';

const Banner = ({ testID, ...notice }) => (
  <Panel testID={testID} style={styles.banner}>
    <Notice {...notice} />
  </Panel>
);

export function DamageBanner() {
  const { t } = useWording();
  const { damageNotice } = usePlanner();
  if (!useWatch('damageNotice')) return null;
  return (
    <Banner icon="alert-outline" tone="warning" text={t('today.damage')}>
      <LabelButton shielded label={t('button.ok')} onPress={() => damageNotice.set(false)} />
    </Banner>
  );
}

export function RemindersOffBanner() {
  const { t } = useWording();
  const navigation = useNavigation();
  if (useWatch('reminders').permission !== 'denied') return null;
  return (
    <Banner
      testID="reminders-banner"
      icon="bell-off-outline"
      tone="warning"
      text={t('permission.banner')}
    >
      <LabelButton
        shielded
        label={t('screen.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Banner>
  );
}

export function ReminderOffer() {
  const { t } = useWording();
  const { actions, reminders } = usePlanner();
  const { permission } = useWatch('reminders');
  const dismissed = useWatch('store', ({ device }) => device.offerDismissed);
  if (!useHasTasks() || permission !== 'undetermined' || dismissed) return null;
  return (
    <Banner icon="bell-outline" tone="primary" text={t('permission.offer')}>
      <LabelButton
        shielded
        tone="onSurfaceVariant"
        label={t('permission.dismiss')}
        onPress={actions.dismissReminderOffer}
      />
      <LabelButton shielded label={t('permission.accept')} onPress={reminders.askPermission} />
    </Banner>
  );
}

export function WaitingReminders() {
  const { t } = useWording();
  const { waiting } = useWatch('reminders');
  if (waiting === 0) return null;
  return <Banner icon="bell-sleep-outline" text={t('permission.waiting', { count: waiting })} />;
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
});
