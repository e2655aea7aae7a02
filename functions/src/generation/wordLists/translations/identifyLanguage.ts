interface Language {
  name: string;
  /** Other names by which a sheet or a subject refers to the language. */
  aliases?: string;
  /** Articles, letters and endings that are typical of the language's vocabulary lists. */
  markers?: RegExp;
}

const LANGUAGES: readonly Language[] = [
  {
    name: 'French',
    aliases: 'fran[çc]ais|vocabulaire',
    markers:
      /^(?:les?|une|des|du|je|tu|nous|vous|mon|ma|mes) |\b[ljcd]['’]\p{L}|[êâîûëœ]|(?:eau|eux|oir|ette|eur|ée|ais)(?!\p{L})/iu,
  },
  {
    name: 'Spanish',
    aliases: 'espa[ñn]ol',
    markers:
      /^(?:el|los|las|unos|unas|me|tengo|soy|estoy|hay) |[ñ¿¡]|(?:ción|dad|ón|illo|illa|ero|oso|ado|ía|[^a]ar)(?!\p{L})/iu,
  },
  {
    name: 'German',
    aliases: 'deutsch|vokabeln|wortschatz',
    markers: /^(?:der|die|das|eine?|ich|meine?) |[äöüß]|sch|(?:ung|heit|keit)\b/iu,
  },
  {
    name: 'Italian',
    aliases: 'italiano',
    markers:
      /^(?:il|lo|gli|i|uno|sono|ho) |cch|gli|zz[aoi]|cc[aoi]|(?:zione|tà|tto|tta|ello|ella)(?!\p{L})/iu,
  },
  { name: 'Latin', markers: /[āēīōū]|(?:ae|us|um|orum|ibus|ere|avi)\b/iu },
  {
    name: 'Welsh',
    aliases: 'cymraeg|geirfa',
    markers: /^(?:y|yr|dw|mae|fy|ll\p{L}*|ff\p{L}*)\b|[ŵŷ]|dd\b|wy|[bcdgmn]w[bcdlmnr]|ydd|\bgw/iu,
  },
  {
    name: 'Portuguese',
    aliases: 'português',
    markers: /^(?:o|os|as|um|uma) |[ãõ]|nh[ao]|lh[ao]/iu,
  },
  { name: 'Irish', aliases: 'gaeilge', markers: /^(?:an|na|tá) |bh|mh|dh\b|aoi/iu },
  { name: 'Dutch', aliases: 'nederlands', markers: /^(?:het|een|ik) |ij|aa|uu/iu },
  { name: 'Polish', aliases: 'polski', markers: /[ąęłśżźćń]|cz|sz|rz/iu },
  ...'Gaelic Greek Russian Arabic Mandarin Chinese Japanese Korean Hindi Urdu Punjabi Turkish Swedish Danish Norwegian Finnish Hebrew Swahili Māori Afrikaans Filipino Romanian'
    .split(' ')
    .map((name) => ({ name })),
];
/** Articles that start a title, such as "Les couleurs", in one language only. */
const TITLE_ARTICLES = [
  ['French', /^Les \p{Ll}/mu],
  ['Spanish', /^L[ao]s \p{Ll}/mu],
] as const;
const MIN_MARKED_SHARE = 0.25;
const MIN_LEAD_RATIO = 2;

const NAME_PATTERNS = LANGUAGES.map(({ name, aliases }) => ({
  name,
  pattern: new RegExp(`(?<!\\p{L})(?:${aliases ? `${name}|${aliases}` : name})(?!\\p{L})`, 'iu'),
}));

/** Returns the languages that `text` names, in English or in the language itself. */
export function findLanguageNames(text: string): string[] {
  return NAME_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(({ name }) => name);
}

/**
 * Returns the language of the foreign `terms`: the only one that `titles` name or are in, else the one whose
 * markers clearly lead, else null.
 */
export function identifyLanguage(terms: readonly string[], titles: string): string | null {
  const [named, otherNamed] = findLanguageNames(titles);
  if (named && !otherNamed) return named;
  const titled = TITLE_ARTICLES.find(([, pattern]) => pattern.test(titles))?.[0];
  if (titled) return titled;
  const [best, runnerUp] = LANGUAGES.map(({ name, markers }) => ({
    name,
    count: terms.filter((term) => markers?.test(term)).length,
  })).sort((first, second) => second.count - first.count);
  if (!best || best.count < terms.length * MIN_MARKED_SHARE) return null;
  return best.count >= (runnerUp?.count ?? 0) * MIN_LEAD_RATIO ? best.name : null;
}
