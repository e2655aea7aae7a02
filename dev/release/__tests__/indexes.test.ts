import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { ROOT_DIRECTORY } from '../../launcher/command';
import { KNOWN_QUERIES } from './knownQueries';

// The emulator answers any query, whereas Firestore refuses one that has no index.

const CLAUSE_CALL = /\b(where|orderBy|collectionGroup)\(\s*'?([\w.]+)'?(?:,\s*'([^']+)')?/g;
const DEFAULT_OPERATORS = { orderBy: 'asc', collectionGroup: 'group' };

/** Returns each query clause in `file` as "field operator". */
function findClauses(file) {
  const source = readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');
  return [...source.matchAll(CLAUSE_CALL)].map(
    ([, method, field, operator]) => `${field} ${operator ?? DEFAULT_OPERATORS[method]}`,
  );
}

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .map((file) => `${directory}/${file}`);
}

/** Returns the index that serves `query`: its equality fields, then its sort order. */
function getRequiredIndex([collectionGroup, ...clauses]) {
  const parts = clauses.map((clause) => clause.split(' '));
  const selectFields = (...operators) =>
    parts.filter(([, operator]) => operators.includes(operator)).map(([field]) => field);
  const sortedFields = [
    ...selectFields('asc', 'desc'),
    ...selectFields('<', '<=', '>', '>=', '!='),
  ];
  return {
    collectionGroup,
    queryScope: selectFields('group').length > 0 ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [...new Set([...selectFields('=='), ...sortedFields])].map((fieldPath) => ({
      fieldPath,
      order: selectFields('desc').includes(fieldPath) ? 'DESCENDING' : 'ASCENDING',
    })),
  };
}

/** Returns the single-field indexes of a field. By default they do not cover collection groups. */
function getFieldIndexes(collectionGroup, fieldPath) {
  const override = fieldOverrides.find(
    (item) => item.collectionGroup === collectionGroup && item.fieldPath === fieldPath,
  );
  const orders = ['ASCENDING', 'DESCENDING'];
  return override?.indexes ?? orders.map((order) => ({ order, queryScope: 'COLLECTION' }));
}

const isEquality = (clause) => clause.endsWith(' ==');

/** Firestore merges single-field indexes for a query that only tests equality. */
const needsCompositeIndex = (query) =>
  getRequiredIndex(query).fields.length > 1 && !query.slice(1).every(isEquality);

const sourceFiles = ['functions/src', 'src'].flatMap(listSourceFiles);
const queries = Object.values(KNOWN_QUERIES).flatMap((entry) => entry.queries);

describe('KNOWN_QUERIES', () => {
  it('lists each file that has an ordered, range or collection-group query', () => {
    const files = sourceFiles.filter((file) => !findClauses(file).every(isEquality));

    expect(files.sort()).toEqual(Object.keys(KNOWN_QUERIES).sort());
  });

  it.each(Object.entries(KNOWN_QUERIES))('has the clauses of %s', (file, entry) => {
    const clauses = findClauses(file);
    const resolvedClauses = clauses.flatMap((clause) => {
      const [name, operator] = clause.split(' ');
      return (entry.variables?.[name] ?? [name]).map((field) => `${field} ${operator}`);
    });

    expect(new Set(resolvedClauses)).toEqual(
      new Set(entry.queries.flatMap((query) => query.slice(1))),
    );
    expect(clauses).toHaveLength(entry.clauseCount);
  });
});

describe('firestore.indexes.json', () => {
  it('has the composite indexes that the queries need, and no others', () => {
    const requiredIndexes = queries.filter(needsCompositeIndex).map(getRequiredIndex);

    expect(indexes).toEqual(expect.arrayContaining(requiredIndexes));
    expect(requiredIndexes).toEqual(expect.arrayContaining(indexes));
  });

  it.each(queries.filter((query) => !needsCompositeIndex(query)))(
    'has single-field indexes for %s with %s',
    (...query) => {
      const { collectionGroup, queryScope, fields } = getRequiredIndex(query);

      for (const { fieldPath, order } of fields) {
        expect(getFieldIndexes(collectionGroup, fieldPath)).toContainEqual({ order, queryScope });
      }
    },
  );

  it('overrides no field that any query tests for equality', () => {
    const equalityClauses = sourceFiles.flatMap(findClauses).filter(isEquality);

    expect(
      fieldOverrides.filter(({ fieldPath }) => equalityClauses.includes(`${fieldPath} ==`)),
    ).toEqual([]);
  });
});
