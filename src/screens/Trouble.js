import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { LabelButton } from '../components/common/LabelButton';
import { Presentation } from '../components/shell/Presentation';
import { ScreenFrame } from '../components/shell/ScreenFrame';
import { SPACE } from '../constants/metrics';
import { useWording } from '../contexts/WordingContext';
import { FRESH_SETTINGS } from '../rules/settings';
import { readDeviceLocale } from '../services/deviceLocale';

function Explanation({ reason, onRetry }) {
  const { t } = useWording();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`trouble.${reason}`)}
      help={t(`trouble.${reason}Help`)}
    >
      {onRetry && <LabelButton look="filled" label={t('trouble.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

/** Shown in place of the planner, and so depends on none of it. */
export const Trouble = ({ settings = FRESH_SETTINGS, ...explanation }) => (
  <Presentation settings={settings} locale={readDeviceLocale()}>
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.centred}>
        <Explanation {...explanation} />
      </ScrollView>
    </ScreenFrame>
  </Presentation>
);

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
});
