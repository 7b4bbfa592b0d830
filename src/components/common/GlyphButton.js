import { Glyph } from './Glyph';
import { Tap } from './Tap';

export const GlyphButton = ({ icon, label, tone, onPress }) => (
  <Tap aria-label={label} onPress={onPress}>
    <Glyph name={icon} size={24} tone={tone} />
  </Tap>
);
