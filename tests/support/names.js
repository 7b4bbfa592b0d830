/** Matches an accessible name that is the label, or the label and then details after a comma. */
exports.startingWith = (label) =>
  new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
