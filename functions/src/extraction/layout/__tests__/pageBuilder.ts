import { buildBlocks, NO_GRAPHICS } from '../buildBlocks';

const LETTER_WIDTH = 0.5;
const SPACE_WIDTH = 0.27;

/** Sets `lines` one below another from the baseline `y`. A word written `*word*` is bold. */
export function setText(x, y, lines, { size = 10, leading = 1.3 * size } = {}) {
  return [lines].flat().flatMap((line, lineIndex) => {
    const baseline = y + lineIndex * leading;
    let right = x - SPACE_WIDTH * size;
    return line.split(' ').map((token) => {
      const text = token.replaceAll('*', '');
      const left = right + SPACE_WIDTH * size;
      right = left + text.length * LETTER_WIDTH * size;
      const [top, bottom] = [baseline - 0.8 * size, baseline + 0.2 * size];
      return { text, left, right, top, bottom, baseline, fontSize: size, isBold: token !== text };
    });
  });
}

/** Returns the rules of a grid with borders at each of `xs` and `ys`. */
export function drawGrid(xs, ys) {
  return {
    horizontalRules: ys.map((y) => ({ left: xs[0], right: xs.at(-1), top: y, bottom: y })),
    verticalRules: xs.map((x) => ({ left: x, right: x, top: ys[0], bottom: ys.at(-1) })),
  };
}

export function createPage(wordGroups, graphics = {}) {
  return {
    width: 595,
    height: 842,
    words: wordGroups.flat(),
    graphics: { ...NO_GRAPHICS, ...graphics },
  };
}

export function getTexts(wordGroups, graphics = {}) {
  return buildBlocks(createPage(wordGroups, graphics)).map((block) => block.text);
}

export function getTypedTexts(wordGroups, graphics = {}) {
  return buildBlocks(createPage(wordGroups, graphics)).map((block) => [block.type, block.text]);
}
