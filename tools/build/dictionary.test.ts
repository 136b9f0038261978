import { readFileSync } from 'node:fs';
import { define } from '@reader/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { fromRoot } from '../paths.ts';
import { dictionaryStep } from './dictionary.ts';

const files = unzipSync(readFileSync(fromRoot(dictionaryStep.output)));
const headwordsFor = (term: string): string[] =>
  define(term, (name) => (files[name] ? JSON.parse(strFromU8(files[name])) : [])).map(
    ([headword, part]) => `${headword} ${part}`,
  );

test.each([
  ['was', ['be verb']],
  ['is', ['be verb']],
  ['Is', ['be verb']],
  ['children', ['child noun']],
  ['began', ['begin verb']],
  ['or', []],
  ['WA', ['WA noun']],
  ['DNA', ['DNA noun']],
  ['euler', ['Euler noun']],
])('%s is defined as %j', (term, expected) => expect(headwordsFor(term)).toEqual(expected));

test.each([
  ['are', 'be verb'],
  ['has', 'have verb'],
  ['does', 'do verb'],
  ['matrices', 'matrix noun'],
  ['worse', 'bad adjective'],
])('%s is first of all %s', (term, expected) => expect(headwordsFor(term)[0]).toBe(expected));
