import type { IconName } from '../components/Icon';
import type { Tone } from './colors';

export interface SubjectAppearance {
  icon: IconName;
  tone: Tone;
}

/** The first pattern that matches a subject's lower-case, unaccented name decides. */
const APPEARANCES: [RegExp, SubjectAppearance][] = [
  [/comput|coding|\b(ict|it)\b/, { icon: 'code-slash', tone: 'blue' }],
  [/biolog|nature/, { icon: 'leaf', tone: 'green' }],
  [/physics|space|astronom/, { icon: 'planet', tone: 'blue' }],
  [/science|chemi/, { icon: 'flask', tone: 'green' }],
  [/math|numer|algebra|geometry|times table|arithmetic/, { icon: 'calculator', tone: 'violet' }],
  [/histor/, { icon: 'hourglass', tone: 'orange' }],
  [/geograph/, { icon: 'earth', tone: 'teal' }],
  [/spell|phonic|grammar|writing/, { icon: 'pencil', tone: 'pink' }],
  [/english|reading|litera/, { icon: 'book', tone: 'blue' }],
  [
    /french|francais|spanish|espanol|german|italian|latin|welsh|mandarin|language/,
    { icon: 'chatbubbles', tone: 'pink' },
  ],
  [/music/, { icon: 'musical-notes', tone: 'violet' }],
  [/\barts?\b|design/, { icon: 'color-palette', tone: 'orange' }],
  [/religio|\b(re|rs)\b/, { icon: 'bonfire', tone: 'teal' }],
  [/sport|\bpe\b/, { icon: 'football', tone: 'green' }],
];

const DEFAULT_APPEARANCE: SubjectAppearance = { icon: 'school', tone: 'neutral' };

export function getSubjectAppearance(subjectName: string): SubjectAppearance {
  const plainName = subjectName.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return APPEARANCES.find(([pattern]) => pattern.test(plainName))?.[1] ?? DEFAULT_APPEARANCE;
}
