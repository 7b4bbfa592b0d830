import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Wrap } from './Wrap';

/** A sentence with an icon, followed by the buttons that answer it. */
export const Notice = ({ icon, tone, text, children }) => (
  <Wrap style={styles.notice}>
    <View style={styles.sentence}>
      <Glyph name={icon} tone={tone} />
      <Label>{text}</Label>
    </View>
    {children}
  </Wrap>
);

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', gap: 0 },
  sentence: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACE.gutter,
    paddingVertical: SPACE.sm,
  },
});
