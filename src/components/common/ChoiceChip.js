import { LabelButton } from './LabelButton';

export const ChoiceChip = ({ selected, ...rest }) => (
  <LabelButton
    look="outlined"
    selected={selected}
    fill={selected ? 'primaryContainer' : 'card'}
    tone={selected ? 'onPrimaryContainer' : 'primary'}
    {...rest}
  />
);
