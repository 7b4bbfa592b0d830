import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';

/** A row that continues on the next line when it runs out of room. */
export const Wrap = ({ style, ...rest }) => <View style={[styles.row, style]} {...rest} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.sm,
  },
});
