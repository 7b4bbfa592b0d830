export const SPACE = { xs: 4, sm: 8, gutter: 12, md: 16, lg: 24, xl: 32 };
export const CORNER = { control: 12, card: 16, sheet: 24 };
export const TARGET = 48;
export const ADD_BUTTON_SIZE = 56;
export const COLUMN = { width: '100%', maxWidth: 600, alignSelf: 'center' };
export const MOTION_MS = 150;

export const raised = ({ shade }) => ({ boxShadow: `0 2px 3px -1px ${shade}` });
export const floating = ({ shade }) => ({ boxShadow: `0 3px 8px 1px ${shade}` });
