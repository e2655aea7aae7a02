import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createPositiveInteger,
  expectOnlyCorrectOption,
  expectOnlyKeyToSatisfy,
  SEED,
} from './options';
import { listAnswers } from './solveSheet';

describe('a problem about measures', () => {
  it.each([
    ['A rope is 4 feet long.\nConvert its length to inches.', '48 inches'],
    ['1 hour 20 minutes = ___ minutes', '80 minutes'],
    ['405p = £___', '£4.05'],
    ['A rectangle is 9 cm long and 4 cm wide. What is its perimeter?', '26 cm'],
    ['Find the area of a triangle with a base of 6 m and a height of 5 m.', '15 m²'],
    ['Find the circumference of a circle with a diameter of 10 cm.', '31.4 cm'],
    ['Two angles of a triangle are 35° and 80°. Find the third angle.', '65°'],
    ['What type of angle is 200°?', 'Reflex'],
    ['Write 12:25 am using the 24-hour clock.', '00:25'],
    ['A match starts at 10:40 and ends at 12:05. How long is the match?', '1 hour 25 minutes'],
    ['A play ends at 9:10 pm. It lasts 50 minutes. What time does it start?', '8:20 pm'],
    ['A coach covers 180 km in 4 hours. What is its average speed?', '45 km/h'],
    ['It is -2°C and the temperature rises by 9°C. What is the temperature now?', '7°C'],
    ['A kite costs £30. It is reduced by 20%. What is the sale price?', '£24'],
    ['A fare goes from £8 to £10. Find the percentage increase.', '25%'],
    ['Find the simple interest on £400 at 5% for 3 years.', '£60'],
    ['A meal costs £45. Noor adds a 10% tip. How much is the tip?', '£4.50'],
    ['A rectangle has an area of 48 cm² and a length of 8 cm. Find its width.', '6 cm'],
    ['The perimeter of a square is 28 m. Find the length of each side.', '7 m'],
    ['Find the area of a trapezium with sides 4 cm and 10 cm and height 3 cm.', '21 cm²'],
    ['A tin has 2 red and 6 blue beads. What is the probability of picking a red bead?', '1/4'],
  ])('solves %j', (text, answer) => {
    expect(listAnswers([text])).toEqual([answer]);
  });

  it('takes the shape from the instruction', () => {
    const blocks = [
      'Find the area of each rectangle.',
      'a) length 6 m, width 5 m',
      'b) 7 cm by 3 cm',
    ];
    expect(listAnswers(blocks)).toEqual(['30 m²', '21 cm²']);
  });

  it.each([
    ['a length that is the perimeter', 'The perimeter of a square is 20 cm. Find its area.'],
    ['sides in two units', 'A rectangle is 2 m long and 40 cm wide. What is its area?'],
    ['an isosceles triangle', 'An isosceles triangle has an angle of 40°. Find the other angles.'],
    ['units of two systems', 'Convert 5 miles to km.'],
    ['an interval across midnight', 'How long is it from 11:30 pm to 1:15 am?'],
    ['a speed in other units', 'How far do you go in 30 minutes at 40 km/h?'],
    ['a price after its discount', 'A kite is £30 after a 20% discount. What is the sale price?'],
  ])('skips %s', (_, text) => {
    expect(listAnswers([text])).toEqual([]);
  });
});

it('agrees with the formulas for a cuboid and a rectangle', () => {
  const side = createPositiveInteger(30);
  fc.assert(
    fc.property(side, side, side, (a, b, c) => {
      expectOnlyCorrectOption(`Find the volume of a cuboid ${a} m by ${b} m by ${c} m.`, a * b * c);
      expectOnlyCorrectOption(`Find the perimeter of a rectangle ${a} m by ${b} m.`, a + b + a + b);
    }),
    { seed: SEED },
  );
});

it('agrees with Date on the time after an interval', () => {
  const formatTime = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  fc.assert(
    fc.property(
      fc.integer({ min: 780, max: 1439 }),
      createPositiveInteger(300),
      (start, duration) => {
        expectOnlyKeyToSatisfy(
          `What time is it ${duration} minutes after ${formatTime(start)}?`,
          (option) => option === formatTime(start + duration),
        );
      },
    ),
    { seed: SEED },
  );
});

it('finds the whole from which a percentage was taken', () => {
  fc.assert(
    fc.property(createPositiveInteger(500), createPositiveInteger(99), (whole, rate) => {
      expectOnlyCorrectOption(`${(whole * rate) / 100} is ${rate}% of what number?`, whole);
    }),
    { seed: SEED },
  );
});
