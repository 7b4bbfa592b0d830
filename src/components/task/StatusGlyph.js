import { Glyph } from '../common/Glyph';

const LOOKS = {
  pending: { name: 'checkbox-blank-circle-outline', tone: 'outline' },
  done: { name: 'check-circle', tone: 'good' },
  notDone: { name: 'close-circle', tone: 'warning' },
};

const WAITING = { name: 'clock-outline', tone: 'outline' };

/** `readOnly` avoids the empty circle, which would invite a tick. */
export const StatusGlyph = ({ status, readOnly }) => (
  <Glyph size={26} {...(readOnly && status === 'pending' ? WAITING : LOOKS[status])} />
);
