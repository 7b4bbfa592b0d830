import { useState } from 'react';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

/** A sheet that edits one text. `problemOf(text)` gives the reason to refuse it, or null. */
export function OneFieldSheet({ field, initial, problemOf, onSave, ...sheet }) {
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);

  function save() {
    setTried(true);
    return !problemOf(text) && onSave(text);
  }

  return (
    <FormSheet hasEdits={() => text !== initial} onSave={save} {...sheet}>
      <TextField
        autoFocus
        value={text}
        problem={tried ? problemOf(text) : null}
        onChangeText={setText}
        {...field}
      />
    </FormSheet>
  );
}
