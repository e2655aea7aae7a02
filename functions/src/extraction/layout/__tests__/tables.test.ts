import { describe, expect, it } from 'vitest';

import { buildBlocks } from '../buildBlocks';
import { createPage, drawGrid, getTexts, getTypedTexts, setText } from './pageBuilder';

describe('tables without borders', () => {
  const wordList = [
    setText(50, 100, ['el sol', 'la luna', 'la nube']),
    setText(200, 100, ['the sun', 'the moon', 'the cloud']),
  ];

  it('pairs the columns of a word list', () => {
    expect(getTexts(wordList)).toEqual([
      'el sol | the sun',
      'la luna | the moon',
      'la nube | the cloud',
    ]);
  });

  it('gives the range of each cell', () => {
    const [{ text, table }] = buildBlocks(createPage(wordList));
    expect(table.cells.map(({ start, end }) => text.slice(start, end))).toEqual([
      'el sol',
      'the sun',
    ]);
  });

  it('keeps a wrapped definition in its row', () => {
    const words = [
      setText(50, 100, 'Orbit'),
      setText(150, 100, ['The curved path that one body takes', 'around another.']),
      setText(50, 126, ['Comet', 'Moon']),
      setText(150, 126, ['A ball of ice and dust.', 'A natural satellite.']),
    ];
    expect(getTexts(words)[0]).toBe('Orbit | The curved path that one body takes around another.');
  });

  it('pairs a term that is centred beside its definition', () => {
    const words = [100, 150, 200].flatMap((y) => [
      setText(50, y + 13, `Term${y}`),
      setText(150, y, [
        'This meaning is long enough to',
        'wrap over three lines of its',
        'own cell.',
      ]),
    ]);
    expect(getTexts(words)[1]).toBe(
      'Term150 | This meaning is long enough to wrap over three lines of its own cell.',
    );
  });

  it('does not pair the shuffled columns of a matching exercise', () => {
    const words = [
      setText(50, 100, ['1. cow', '2. hen', '3. ewe']),
      setText(200, 100, ['a. lamb', 'b. calf', 'c. chick']),
    ];
    expect(getTexts(words)).toEqual([
      '1. cow',
      '2. hen',
      '3. ewe',
      'a. lamb',
      'b. calf',
      'c. chick',
    ]);
  });

  it('keeps three columns apart around a subheading that spans two of them', () => {
    const setRows = (y) => [50, 120, 190].map((x) => setText(x, y, ['sing', 'ring']));
    const words = [...setRows(100), setText(50, 126, 'Some more verbs to learn'), ...setRows(139)];
    expect(getTexts(words).slice(1, 4)).toEqual([
      'ring | ring | ring',
      'Some more verbs to learn',
      'sing | sing | sing',
    ]);
  });
});

describe('ruled grids', () => {
  it('keeps both wrapped cells of a row together', () => {
    const words = [
      setText(55, 112, ['solar', 'system']),
      setText(155, 112, ['the Sun and all', 'that orbits it']),
      setText(55, 142, 'star'),
      setText(155, 142, 'a ball of hot gas'),
    ];
    expect(getTexts(words, drawGrid([50, 150, 300], [100, 130, 160]))).toEqual([
      'solar system | the Sun and all that orbits it',
      'star | a ball of hot gas',
    ]);
  });

  it('keeps the position of an empty cell', () => {
    const words = [
      setText(55, 112, ['go', 'see'], { leading: 20 }),
      setText(155, 112, 'went'),
      setText(255, 112, ['gone', 'seen'], { leading: 20 }),
    ];
    expect(getTexts(words, drawGrid([50, 150, 250, 350], [100, 120, 140]))[1]).toBe('see | | seen');
  });

  it('splits a table that repeats its header side by side', () => {
    const columns = [
      ['One', 'foot'],
      ['Many', 'feet'],
      ['One', 'mouse'],
      ['Many', 'mice'],
    ];
    const words = columns.map((lines, index) =>
      setText(55 + 100 * index, 112, lines, { leading: 20 }),
    );
    expect(getTexts(words, drawGrid([50, 150, 250, 350, 450], [100, 120, 140]))).toEqual([
      'One | Many',
      'foot | feet',
      'One | Many',
      'mouse | mice',
    ]);
  });

  it('reads each passage of a knowledge organiser after its header', () => {
    const passage = [
      'Forts were built from wood at first',
      'and later they were rebuilt in stone.',
    ];
    const words = [
      setText(55, 112, '*Forts*'),
      setText(255, 112, '*Roads*'),
      setText(55, 132, passage),
      setText(255, 132, 'Roads ran straight.'),
    ];
    expect(getTypedTexts(words, drawGrid([50, 250, 450], [100, 120, 160]))).toEqual([
      ['heading', 'Forts'],
      ['paragraph', passage.join(' ')],
      ['heading', 'Roads'],
      ['paragraph', 'Roads ran straight.'],
    ]);
  });
});
