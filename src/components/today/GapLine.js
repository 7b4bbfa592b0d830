import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';

/** Stands in the place of a row that has left, at the same height, and takes no taps. */
export function GapLine({ gap: { message, height } }) {
  const { say } = useWording();
  return (
    <View style={[styles.line, { height }]}>
      <Glyph name={message.day ? 'arrow-right' : 'check'} size={18} />
      <Label tone="onSurfaceVariant">{say(message)}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
});
