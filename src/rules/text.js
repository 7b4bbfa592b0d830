export const LIMITS = { title: 200, note: 2000, category: 40 };

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0F]/;

export const countCodePoints = (text) => text.replace(SURROGATE_PAIRS, '_').length;

export const fitsLimit = (text, limit) => text.length <= limit || countCodePoints(text) <= limit;

const isBlank = (text) => !VISIBLE.test(text);

const tidy = (text) => (isBlank(text) ? '' : text.normalize('NFC').trim());

/** Line breaks and runs of spaces become one space. */
export const cleanLine = (text) => tidy(text.replace(/[\s\u0085]+/g, ' '));

export const cleanNote = (text) => tidy(text.replace(/\r\n?/g, '\n'));

export const firstLine = (text) => text.trim().split('\n', 1)[0];

/** Why cleaned text is refused, as a message key and its values, or null. */
export const lengthProblem = (text, limit) =>
  fitsLimit(text, limit) ? null : { key: 'problem.tooLong', values: { limit } };
