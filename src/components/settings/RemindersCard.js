import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { MODE_ICONS } from '../../constants/icons';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useSettings } from '../../hooks/useStored';
import { isTime } from '../../rules/days';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { Notice } from '../common/Notice';
import { PickerField } from '../forms/PickerField';
import { SettingsCard } from './SettingsCard';
import { SwitchRow } from './SwitchRow';

function SummaryReminder({ kind }) {
  const { t } = useWording();
  const { actions } = usePlanner();
  const settings = useSettings();
  const [enabled, time] = [`${kind}Enabled`, `${kind}Time`];
  return (
    <View>
      <SwitchRow
        icon={MODE_ICONS[kind]}
        label={t(`settings.${enabled}`)}
        value={settings[enabled]}
        onChange={(value) => actions.changeSettings({ [enabled]: value })}
      />
      <PickerField
        mode="time"
        label={t(`settings.${time}`)}
        value={settings[time]}
        onChange={(value) => isTime(value) && actions.changeSettings({ [time]: value })}
      />
    </View>
  );
}

function PermissionNotice() {
  const { t } = useWording();
  const { reminders } = usePlanner();
  const { permission } = useWatch('reminders');
  if (permission === null) return null;
  const text = t(`permission.${permission}`);
  if (permission === 'granted')
    return <Notice icon="check-circle-outline" tone="good" text={text} />;
  const [key, onPress] =
    permission === 'denied'
      ? ['permission.openSettings', reminders.openSystemSettings]
      : ['permission.allow', reminders.askPermission];
  return (
    <Notice icon="bell-off-outline" tone="warning" text={text}>
      <LabelButton look="filled" label={t(key)} onPress={onPress} />
    </Notice>
  );
}

export function RemindersCard() {
  const { t } = useWording();
  return (
    <SettingsCard icon="bell-outline" title={t('settings.reminders')}>
      <SummaryReminder kind="morning" />
      <SummaryReminder kind="evening" />
      <Label variant="bodySmall" tone="onSurfaceVariant">
        {t('settings.eveningHint')}
      </Label>
      <Divider />
      <PermissionNotice />
    </SettingsCard>
  );
}
