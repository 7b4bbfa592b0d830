import { Glyph } from '../common/Glyph';

const LOOKS = {
  pending: { name: 'checkbox-blank-circle-outline', tone: 'outline' },
  done: { name: 'check-circle', tone: 'good' },
  notDone: { name: 'close-circle', tone: 'warning' },
};

export const StatusGlyph = ({ status }) => <Glyph size={26} {...LOOKS[status]} />;
