import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../constants/languages';
import {
  COLOURS,
  FAMILIES,
  LEADINGS,
  NOTATIONS,
  PRESETS,
  REACHES,
  SPELLINGS,
  SPREADS,
  STYLES,
} from '../engine';
import i18n from './i18n';

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flatten(inner, key ? `${key}.${name}` : name)
      );

const entriesOf = (language) => flatten(i18n.getResourceBundle(language, 'translation'));

/** Each key, without its plural ending, and the values that its text takes. */
const outline = (language) =>
  Object.fromEntries(
    entriesOf(language).map(([key, text]) => [
      key.replace(/_(zero|one|other)$/, ''),
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ])
  );

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  test('has every key, with the same values', () => {
    expect(outline(language)).toEqual(outline('en'));
  });

  test('has every plural form that a count can need', () => {
    const keys = entriesOf(language).map(([key]) => key);
    const forms = [0, 0.5, 1, 1.5, 2, 512].map((n) => new Intl.PluralRules(language).select(n));
    const counted = keys.filter((key) => key.endsWith('_other')).map((key) => key.slice(0, -5));
    expect(keys).toEqual(
      expect.arrayContaining(counted.flatMap((stem) => forms.map((form) => stem + form)))
    );
  });
});

test('every key that the code names exists', () => {
  const source = path.join(__dirname, '..');
  const groups = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');
  const named = readdirSync(source, { recursive: true })
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => [
      ...readFileSync(path.join(source, file), 'utf8').matchAll(
        new RegExp(`'((?:${groups})\\.[\\w.]+)'`, 'g')
      ),
    ])
    .map(([, key]) => key);
  const listed = Object.entries({
    colour: COLOURS,
    family: FAMILIES,
    leading: LEADINGS,
    preset: Object.keys(PRESETS),
    'preview.notation': NOTATIONS,
    reach: REACHES,
    spelling: SPELLINGS,
    spread: SPREADS,
    style: STYLES,
  }).flatMap(([group, values]) => values.map((value) => `${group}.${value}`));
  expect(named.length).toBeGreaterThan(100);
  expect([...named, ...listed].filter((key) => !(key in outline('en')))).toEqual([]);
});

test.each([
  ['en', '1.5 beats', 'Jan 5, 2027'],
  ['fr', '1,5 temps', '5 janv. 2027'],
  ['de', '1,5 Schläge', '5. Jan. 2027'],
  ['ja', '1.5拍', '2027年1月5日'],
])('%s writes its own numbers and dates', (lng, beats, date) => {
  expect(i18n.t('designer.beats', { lng, count: 1.5 })).toBe(beats);
  expect(i18n.t('progressions.edited', { lng, date: new Date(2027, 0, 5) })).toBe(date);
});
