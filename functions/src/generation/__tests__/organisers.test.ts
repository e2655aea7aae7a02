import { describe, expect, it } from 'vitest';

import { listCandidatesFrom, writeCandidatesFrom } from './studyMaterial';

function findCandidate(blocks: string[], answer: string) {
  return writeCandidatesFrom(...blocks).find((candidate) => candidate.answer === answer);
}

describe('entries of a knowledge organiser', () => {
  const vocabulary = [
    '# Castles',
    '## Key vocabulary',
    '**Turret** – small tower on a wall',
    '**Steed** – horse',
    '**Tithe** – money paid to the church',
    '**Besiege** – to cut one town off from another',
    '**Squire** – a boy who served a knight',
  ];

  it('quotes a meaning that has no article', () => {
    expect(findCandidate(vocabulary, 'Turret')?.stem).toMatch(/means “small tower on a wall”/);
  });

  it('accepts a one-word meaning in a vocabulary box', () => {
    expect(findCandidate(vocabulary, 'Steed')?.stem).toMatch(/means “horse”/);
  });

  it('reads a noun and a participle as a phrase', () => {
    expect(findCandidate(vocabulary, 'Tithe')?.stem).toMatch(/means “money paid to the church”/);
  });

  it('accepts a meaning that ends in "another"', () => {
    expect(findCandidate(vocabulary, 'Besiege')).toBeDefined();
  });

  it('defines no label that organises the lesson', () => {
    const blocks = [...vocabulary, '**Plenary** – a quiz about the towers'];

    expect(listCandidatesFrom(...blocks).join()).not.toMatch(/plenary/i);
  });

  it('reads the entries under a heading such as "Explorers" as people', () => {
    const blocks = [
      '# Voyages',
      '## Explorers',
      'Tilda Varrow – crossed the northern desert',
      'Osric Penhale – mapped the western islands',
      'Mira Caddock – climbed the highest volcano',
    ];

    expect(listCandidatesFrom(...blocks)).toContain(
      'Who mapped the western islands? -> Osric Penhale',
    );
  });

  it('takes distractors from the box that holds the term', () => {
    const blocks = [
      '# Pottery',
      '## Equipment for shaping',
      '**Kidney** – a flat scraper for smoothing clay',
      '**Harp** – a wire frame for slicing clay',
      '**Bat** – a board that sits on the wheel',
      '**Rib** – a curved tool for widening bowls',
    ];

    expect(findCandidate(blocks, 'Bat')?.distractors.sort()).toEqual(['Harp', 'Kidney', 'Rib']);
  });

  it('offers no term whose meaning is a paraphrase of the correct one', () => {
    const blocks = [
      '# Word bank',
      'jubilant (adj) – full of joy',
      'gleeful (adj) – very joyful',
      'sullen (adj) – silent and cross',
      'wary (adj) – careful of strangers',
    ];

    expect(findCandidate(blocks, 'Jubilant')?.distractors).not.toContain('Gleeful');
  });
});

describe('tables of a knowledge organiser', () => {
  it('words the stem after a header that is a verb phrase', () => {
    const rows = [
      '**Material** | **Used for**',
      'Slate | Roofs',
      'Glass | Windows',
      'Copper | Wires',
    ];

    expect(listCandidatesFrom('# Materials', ...rows)).toContain(
      'What is slate used for? -> Roofs',
    );
  });

  it('offers no cell that shares an item with the correct one', () => {
    const rows = [
      '**Timber** | **Properties**',
      'Oak | Hard, heavy, pale',
      'Teak | Oily, heavy, brown',
      'Balsa | Soft, very light',
      'Yew | Springy, reddish',
    ];

    expect(findCandidate(['# Timber', ...rows], 'Hard, heavy, pale')?.distractors).toEqual([
      'Soft, very light',
      'Springy, reddish',
    ]);
  });

  it('ignores a column of row numbers', () => {
    const rows = [
      '1 | Keel | The long beam along the bottom of a ship',
      '2 | Galley | The room where a crew cooks',
      '3 | Rudder | The blade that steers a ship',
    ];

    expect(findCandidate(['# Ships', '## Key terms', ...rows], 'Keel')).toBeDefined();
  });

  it('reads two contrasting headers as a comparison', () => {
    const rows = [
      '**Then** | **Now**',
      'Slates | Tablets',
      'Inkwells | Gel pens',
      'Coal stoves | Radiators',
    ];

    expect(findCandidate(['# Schools', ...rows], 'Inkwells')?.stem).toMatch(
      /“Then” rather than “Now”/,
    );
  });

  it('does not take the first line of a fact file for a header', () => {
    const rows = [
      'Capital | Oslo',
      'Currency | Krone',
      'Language | Norwegian',
      'Continent | Europe',
    ];

    expect(listCandidatesFrom('# Norway', ...rows).join()).not.toMatch(/the Oslo of/);
  });
});

describe('timelines and steps of a knowledge organiser', () => {
  const timeline = [
    '# Our town',
    'c. 1200 – Monks drain the marsh',
    '1840 – Market Hall built',
    '3 Sept 1902 – Edward VII visits the harbour',
  ];

  it('does not make a headline passive active', () => {
    expect(findCandidate(timeline, '1840')?.stem).toContain('“Market Hall built”');
  });

  it('reads an abbreviated month', () => {
    expect(findCandidate(timeline, '1902')?.stem).toContain('Edward VII');
  });

  it('reads "c." before a year as an approximation', () => {
    expect(findCandidate(timeline, '1200')?.stem).toMatch(/^Our town: About when/);
  });

  const steps = [
    '1. Logs are chipped',
    '2. Chips are boiled',
    '3. Pulp is rolled flat',
    '4. Sheets are dried',
  ];

  it('asks for the order of numbered steps under a heading that names a process', () => {
    expect(listCandidatesFrom('# Paper', '## How paper is made', ...steps)).toContain(
      'How paper is made: Which step comes first? -> Logs are chipped',
    );
  });

  it('asks for no order under another heading', () => {
    expect(listCandidatesFrom('# Paper', '## Paper facts', ...steps).join()).not.toMatch(
      /Which step/,
    );
  });
});

describe('lists of a knowledge organiser', () => {
  it('does not complete an open list against terms that may belong to it', () => {
    const blocks = ['# Farms', 'Farm animals include:', '• goats', '• pigs', '• hens'];

    expect(writeCandidatesFrom(...blocks).map(({ form }) => form)).not.toContain('list_completion');
  });
});

it('explains a table value in a sentence', () => {
  const rows = [
    '**Mineral** | **Needed for**',
    'Iron | Red blood',
    'Calcium | Strong bones',
    'Iodine | Steady growth',
  ];

  const candidate = writeCandidatesFrom(...rows).find(({ answer }) => answer === 'Strong bones');

  expect(candidate.explanation).toMatch(/^Calcium is needed for strong bones\./);
});
