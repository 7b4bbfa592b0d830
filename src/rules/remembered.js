/** Remembers a pure function's answers: weakly for objects, or in a given Map for other keys. */
export function remembered(compute, answers = new WeakMap()) {
  return (subject) => {
    if (!answers.has(subject)) answers.set(subject, compute(subject));
    return answers.get(subject);
  };
}
