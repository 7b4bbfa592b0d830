import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useSettings } from '../../hooks/useStored';
import { Segments } from '../common/Segments';
import { SettingsCard } from './SettingsCard';

export function ChoiceCard({ setting, icon, choices }) {
  const { t } = useWording();
  const { actions } = usePlanner();
  const settings = useSettings();
  const title = t(`settings.${setting}`);
  return (
    <SettingsCard icon={icon} title={title}>
      <Segments
        label={title}
        words={setting}
        choices={choices}
        value={settings[setting]}
        onChange={(choice) => actions.changeSettings({ [setting]: choice })}
      />
    </SettingsCard>
  );
}
