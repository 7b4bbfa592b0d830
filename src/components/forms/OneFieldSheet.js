import { useState } from 'react';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/** A sheet that edits one text. `problemOf(text)` gives the reason to refuse it, or null. */
export function OneFieldSheet({ field, initial, problemOf, onSave, ...sheet }) {
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  // A browser would start the caret before the text. Once placed, it is left to the user.
  const [selection, setSelection] = useState({ start: initial.length, end: initial.length });

  function save() {
    setTried(true);
    return !problemOf(text) && onSave(text);
  }

  return (
    <FormSheet hasEdits={() => text !== initial} onSave={save} {...sheet}>
      <TextField
        autoFocus
        value={text}
        selection={text === initial ? selection : undefined}
        onSelectionChange={() => setSelection(undefined)}
        problem={tried ? problemOf(text) : null}
        onChangeText={setText}
        {...field}
      />
    </FormSheet>
  );
}
