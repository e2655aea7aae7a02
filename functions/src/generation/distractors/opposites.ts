import { getIndefiniteArticle } from '../language/inflection';
import { isWord, joinTokens, type Token } from '../language/tokens';

const PAIRS = `more/less fewer/more most/least bigger/smaller larger/smaller greater/smaller
  higher/lower longer/shorter taller/shorter faster/slower quicker/slower hotter/colder
  warmer/cooler heavier/lighter stronger/weaker harder/softer thicker/thinner wider/narrower
  deeper/shallower closer/further nearer/further farther/nearer older/younger louder/quieter
  brighter/dimmer wetter/drier easier/harder richer/poorer milder/harsher denser/lighter
  big/small large/small huge/tiny high/low long/short fast/slow hot/cold warm/cool heavy/light
  strong/weak hard/soft thick/thin wide/narrow deep/shallow wet/dry rich/poor rough/smooth
  shiny/dull easy/difficult safe/dangerous cheap/expensive common/rare fertile/barren
  positive/negative quickly/slowly rapidly/slowly many/few
  increase/decrease increases/decreases increased/decreased rise/fall rises/falls
  expand/contract expands/contracts attract/repel attracts/repels gain/lose gains/loses
  absorb/reflect absorbs/reflects float/sink floats/sinks heats/cools won/lost
`;

const OPPOSITES = new Map<string, string>();
for (const pair of PAIRS.split(/\s+/)) {
  const [first = '', second = ''] = pair.split('/');
  if (!OPPOSITES.has(first)) OPPOSITES.set(first, second);
  if (!OPPOSITES.has(second)) OPPOSITES.set(second, first);
}

/** Returns the opposite of the word at `index`, or null if it has none in that position. */
export function findOpposite(tokens: readonly Token[], index: number): string | null {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (
    !token ||
    !['adjective', 'adverb', 'verb'].includes(token.tag) ||
    token.verbForm === 'participle'
  )
    return null;
  if (isWord(tokens[index - 1], 'more', 'less', 'as', 'how', 'no')) return null;
  if (token.lower === 'more' && next?.isPlural) return 'fewer';
  return OPPOSITES.get(token.lower) ?? null;
}

/** Returns `tokens` as text with `replacement` for the word at `index`, and its article to match. */
export function replaceWord(tokens: readonly Token[], index: number, replacement: string): string {
  return joinTokens(
    tokens.map((token, tokenIndex) => {
      if (tokenIndex === index) return { ...token, text: replacement };
      return tokenIndex === index - 1 && isWord(token, 'a', 'an')
        ? { ...token, text: getIndefiniteArticle(replacement) }
        : token;
    }),
  );
}
