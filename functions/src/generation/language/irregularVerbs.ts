/** Each entry is "base past participle"; one form fewer repeats the last. */
const ENTRIES = `arise arose arisen, awake awoke awoken, bear bore born, beat beat beaten,
become became become, begin began begun, bend bent, bind bound, bite bit bitten, bleed bled,
blow blew blown, break broke broken, breed bred, bring brought, broadcast, build built, burn burnt,
burst, buy bought, cast, catch caught, choose chose chosen, cling clung, come came come, cost,
creep crept, cut, deal dealt, dig dug, do did done, draw drew drawn, dream dreamt,
drink drank drunk, drive drove driven, dwell dwelt, eat ate eaten, fall fell fallen, feed fed,
feel felt, fight fought, find found, flee fled, fling flung, fly flew flown,
forbid forbade forbidden, forget forgot forgotten, forgive forgave forgiven, freeze froze frozen,
get got, give gave given, go went gone, grind ground, grow grew grown, hang hung, have had,
hear heard, hide hid hidden, hit, hold held, hurt, keep kept, kneel knelt, know knew known,
lay laid, lead led, leap leapt, learn learnt, leave left, lend lent, let, lie lay lain, light lit,
lose lost, make made, mean meant, meet met, overcome overcame overcome, overrun overran overrun,
overtake overtook overtaken, overthrow overthrew overthrown, pay paid, put, read, rebuild rebuilt,
ride rode ridden, ring rang rung, rise rose risen, run ran run, say said, see saw seen,
seek sought, sell sold, send sent, set, sew sewed sewn, shake shook shaken, shed, shine shone,
shoot shot, show showed shown, shrink shrank shrunk, shut, sing sang sung, sink sank sunk, sit sat,
slay slew slain, sleep slept, slide slid, sow sowed sown, speak spoke spoken, speed sped,
spell spelt, spend spent, spin spun, spit spat, split, spread, spring sprang sprung, stand stood,
steal stole stolen, stick stuck, sting stung, strike struck, swear swore sworn, sweep swept,
swell swelled swollen, swim swam swum, swing swung, take took taken, teach taught, tear tore torn,
tell told, think thought, throw threw thrown, undergo underwent undergone, understand understood,
undertake undertook undertaken, upset, wake woke woken, wear wore worn, weave wove woven,
weep wept, win won, withdraw withdrew withdrawn, withstand withstood, write wrote written`;

export interface IrregularVerb {
  base: string;
  past: string;
  participle: string;
}

export const IRREGULAR_VERBS: readonly IrregularVerb[] = ENTRIES.split(/,\s/).map((entry) => {
  const [base = '', past = base, participle = past] = entry.split(' ');
  return { base, past, participle };
});
