import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { searchTerms } from '@fees/core/search';
import { contains } from '../db/dialect';
import type { Db, Tables } from '../db/schema';

const eb = expressionBuilder<Tables, 'students'>();

/** Whether a student's name, payer or phone fits what was typed in a search box. */
export function matchesSearch(db: Db, typed: string): Expression<SqlBool> {
  const { words, digits } = searchTerms(typed);
  const has = (part: string): Expression<SqlBool> => contains(db, 'students.searchText', part);
  const allWords = eb.and(words.map(has));
  return digits ? eb.or([has(digits), allWords]) : allWords;
}
