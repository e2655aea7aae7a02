import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectOnlyCorrectOption, SEED } from './options';
import { listAnswers, solveSheet } from './solveSheet';

describe('a story problem', () => {
  it.each([
    ['Noor has 31 beads. She loses 7. How many beads does she have left?', '24'],
    [
      'There are 26 people on a tram. 9 get off and 4 get on. How many people are on the tram now?',
      '21',
    ],
    ['Noor had 40 beads. After losing some, she had 28 left. How many did she lose?', '12'],
    [
      'There are 27 pupils in Class 1 and 25 pupils in Class 2. How many pupils are there altogether?',
      '52',
    ],
    ['A farm has 60 goats and 18 pigs. How many animals are there in total?', '78'],
    ['There are 50 kites. 14 are red and the rest are green. How many kites are green?', '36'],
    ['Kit is 128 cm tall. Noor is 141 cm tall. How much taller is Noor than Kit?', '13 cm'],
    ['Kit has 17 shells. Noor has 5 fewer shells than Kit. How many shells does Noor have?', '12'],
    ['Kit has £11. A kite costs £18. How much more money does he need?', '£7'],
    [
      'Kit buys a map for £2.30 and a badge for 60p. He pays with a £5 note. How much change does he get?',
      '£2.10',
    ],
    ['A beetle has 6 legs. How many legs do 9 beetles have?', '54'],
    ['Rolls are sold in bags of 4. How many bags are needed for 32 rolls?', '8'],
    [
      '42 sweets are shared equally between six children. How many sweets does each child get?',
      '7',
    ],
    ['4 melons cost £6. How much do 10 melons cost?', '£15'],
    ['Noor buys 5 packs of 8 cards. She gives away 11 cards. How many cards are left?', '29'],
    ['Kit has £20 and spends 1/4 of it. How much is left?', '£15'],
    ['A choir has 40 members. 30% of them are boys. How many boys are there?', '12'],
  ])('solves %j', (text, answer) => {
    expect(listAnswers([text])).toEqual([answer]);
  });

  it.each([
    ['a repeated loss', 'Noor has 31 beads. She loses 7 each day. How many are left?'],
    ['a loss without a number', 'Noor has 9 figs. She eats a fig and sells 3. How many are left?'],
    ['a loss of other things', 'Noor has 9 figs. She eats 3 plums. How many figs are left?'],
    ['a loss by somebody else', 'Noor has 9 figs. Kit eats 3 figs. How many does Noor have left?'],
    [
      'a pronoun for the receiver',
      'Kit has 9 figs. He gives 3 to Noor. How many does she have now?',
    ],
    [
      'a price that reads as a gain',
      'Kit has £9. He gets a ball for £4. How much does he have now?',
    ],
    [
      'a total of a whole and its part',
      'A club has 30 children. It has 12 girls. How many children are there in total?',
    ],
    [
      'a question about one amount',
      'Kit buys a pen for £2 and a hat for £5. How much does he spend on the hat?',
    ],
    [
      'a sharer outside the count',
      'Noor and her 3 friends share 24 figs equally. How many figs does each get?',
    ],
    ['an inverse proportion', '4 painters need 6 days. How many days do 8 painters need?'],
    ['a rate in another unit', 'Kit reads 5 pages a day. How many pages does he read in 3 weeks?'],
    [
      'a division with a remainder',
      'A van holds 8 crates. How many vans are needed for 30 crates?',
    ],
    ['a stem that needs earlier text', 'She has 31 beads. She loses 7. How many beads are left?'],
  ])('skips %s', (_, text) => {
    expect(listAnswers([text])).toEqual([]);
  });

  it('quotes every printed line without the item number and the answer line', () => {
    const [candidate] = solveSheet([
      '4. Noor has 31 beads.\nShe loses 7.\nHow many are left? ____',
    ]);
    expect(candidate?.stem).toBe('Noor has 31 beads. She loses 7. How many are left?');
  });

  it('offers the result of the wrong operation', () => {
    const [candidate] = solveSheet(['Noor has 31 beads. She loses 7. How many are left?']);
    expect(candidate?.distractors).toContain('38');
  });
});

it('agrees with a simulation of gains and losses', () => {
  const event = fc.tuple(
    fc.constantFrom(['finds', 1], ['buys', 1], ['loses', -1], ['gives away', -1], ['sells', -1]),
    fc.integer({ min: 2, max: 30 }),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 900 }),
      fc.array(event, { minLength: 1, maxLength: 3 }),
      (start, events) => {
        const sentences = events.map(([[verb], count]) => `She ${verb} ${count} shells.`);
        expectOnlyCorrectOption(
          `Noor has ${start} shells. ${sentences.join(' ')} How many shells does she have now?`,
          events.reduce((total, [[, sign], count]) => total + sign * count, start),
        );
      },
    ),
    { seed: SEED },
  );
});

it('recovers each factor of equal groups from the other two numbers', () => {
  const factor = fc.integer({ min: 2, max: 40 });
  fc.assert(
    fc.property(factor, factor, (size, count) => {
      const rate = `Each tray holds ${size} buns.`;
      expectOnlyCorrectOption(`${rate} How many buns are on ${count} trays?`, size * count);
      expectOnlyCorrectOption(`${rate} How many trays are needed for ${size * count} buns?`, count);
    }),
    { seed: SEED },
  );
});
