import { useLayers } from '../../contexts/LayersContext';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { ConfirmDialog } from '../layers/ConfirmDialog';
import { SettingsCard } from './SettingsCard';

export function DataCard() {
  const { t } = useWording();
  const { actions } = usePlanner();
  const layers = useLayers();

  const ask = () =>
    layers.open(ConfirmDialog, {
      title: t('data.eraseTitle'),
      body: t('data.eraseBody'),
      onConfirm: actions.deleteAllData,
    });

  return (
    <SettingsCard icon="shield-lock-outline" title={t('data.title')}>
      <Label tone="onSurfaceVariant">{t('data.hint')}</Label>
      <LabelButton look="outlined" tone="error" label={t('data.erase')} onPress={ask} />
    </SettingsCard>
  );
}
