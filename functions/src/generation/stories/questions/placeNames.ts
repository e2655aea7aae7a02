import { shuffleSeeded } from '../../language/seededRandom';
import { findTokenIndex, isWord, joinTokens, type Token } from '../../language/tokens';
import type { Story } from '../types';

const DISTRACTOR_COUNT = 3;
/** No name in a set lies inside another. Model-written. */
const NAME_SETS = [
  'England, Scotland, Wales, Ireland, France, Spain, Italy, Germany, Greece, Norway, Sweden, Denmark, Russia, Holland, Switzerland',
  'India, China, Japan, Nepal, Thailand, Persia, Korea, Pakistan, Vietnam, Sri Lanka',
  'Kenya, Ghana, Nigeria, Uganda, Egypt, Ethiopia, Tanzania, Zambia, Malawi, South Africa',
  'Canada, Mexico, Brazil, Australia, New Zealand, Peru, Jamaica, Argentina',
  'London, Paris, Rome, Athens, Berlin, Madrid, Venice, Dublin, Edinburgh, Vienna, New York',
  'Delhi, Mumbai, Kolkata, Chennai, Bengaluru, Jaipur, Pune, Hyderabad, Shimla, Lucknow',
  'Nairobi, Lagos, Accra, Kampala, Cairo, Johannesburg, Cape Town, Durban',
  'Kerala, Assam, Gujarat, Rajasthan, Punjab, Ladakh, Goa, Karnataka',
  'Africa, Asia, Europe, South America, Antarctica',
].map((names) => names.split(', '));

/** Returns the well-known place name at `start`, with others that the story never mentions. */
export function readPlaceName(
  tokens: readonly Token[],
  start: number,
  story: Story,
): { end: number; answer: string; distractors: string[] } | null {
  const end = findTokenIndex(tokens, ({ tag }) => tag !== 'proper', start);
  const answer = joinTokens(tokens.slice(start, end));
  const names = NAME_SETS.find((set) => set.includes(answer));
  if (!names || isWord(tokens[end], 'and', 'or')) return null;
  const distractors = shuffleSeeded(names, answer)
    .filter((name) => story.lines.every(({ text }) => !text.includes(name)))
    .slice(0, DISTRACTOR_COUNT);
  return { end, answer, distractors };
}
