import { useTheme } from 'react-native-paper';
import { useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { useToday } from '../../hooks/useToday';
import { countOn, pendingCount } from '../../rules/agenda';
import { Label } from '../common/Label';

export function PendingCount({ viewedDay }) {
  const { t } = useWording();
  const { fonts } = useTheme();
  const { narrow, textScale } = useRoom();
  const today = useToday();
  const count = useWatch('store', ({ pages }) => pendingCount(pages, today));
  const notDone = useWatch('store', ({ pages }) => countOn(pages, today, 'notDone'));

  const parts = [t(viewedDay === today ? 'today.pending' : 'today.pendingToday', { count })];
  if (viewedDay === today && notDone > 0) parts.push(t('today.notDone', { notDone }));

  // Room for the second part is kept from the start, or "Not done" would push the list down.
  const minHeight = narrow ? 2 * fonts.labelLarge.lineHeight * textScale : 0;

  return (
    <Label testID="pending-count" variant="labelLarge" tone="primary" style={{ minHeight }}>
      {parts.join(' · ')}
    </Label>
  );
}
