import { readdirSync, readFileSync } from 'node:fs';
import en from '../../src/i18n/en.json';
import es from '../../src/i18n/es.json';
import tr from '../../src/i18n/tr.json';

/** Each key with its placeholders, or with null if its text is blank. */
const outline = (strings) =>
  Object.fromEntries(
    Object.entries(strings).flatMap(([group, texts]) =>
      Object.entries(texts).map(([name, text]) => [
        `${group}.${name}`,
        text.trim() ? (text.match(/{{\w+}}/g) ?? []).sort() : null,
      ]),
    ),
  );

test.each(Object.entries({ tr, es }))(
  '%s has every string and placeholder of English',
  (_, strings) => {
    expect(outline(strings)).toEqual(outline(en));
  },
);

test('English has every string that the code names', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(`src/${file}`, 'utf8'))
    .join();
  const named = source.match(/(?<=')[a-z]+\.[a-z]+(?=')/gi);
  const keys = outline(en);
  expect(named.length).toBeGreaterThan(80);
  expect(named.filter((key) => !keys[key] && !keys[`${key}_other`])).toEqual([]);
});
