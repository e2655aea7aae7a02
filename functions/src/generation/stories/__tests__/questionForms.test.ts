import { describe, expect, it } from 'vitest';

import { createInput } from '../../segments/__tests__/createInput';
import glossary from '../data/glossary.json';
import { writeStoryCandidates } from '../writeStoryCandidates';

const OPENING = [
  '# A Cold Week',
  'The wind blew all night. The snow lay deep on the roofs. Nobody went outside.',
  '“Good morning,” said Mrs. Finch. She looked at the sky, and she sighed.',
  '“It is cold,” said Mr. Gale. He rubbed his hands, and he shivered. His nose was red.',
  'Mrs. Finch nodded. Mr. Gale nodded. The lane was quiet and the chimneys smoked.',
];

function writeCandidates(paragraphs: string[], schoolYear = 4) {
  return writeStoryCandidates(createInput([...OPENING, ...paragraphs], { schoolYear }));
}

function findCandidate(paragraphs: string[], stemPart: string, schoolYear = 4) {
  return writeCandidates(paragraphs, schoolYear).find(({ stem }) => stem.includes(stemPart));
}

describe('a story', () => {
  it.each([
    [
      'Mr. Gale trudged along the frozen lane.',
      '“to trudge” mean',
      'To walk with slow, heavy steps',
    ],
    [
      'The puddle was as hard as iron, and the pond shone like silver.',
      'an example of',
      'A simile',
    ],
    ['There was a girl called Nia. She lived in Kenya.', 'where did Nia live?', 'In Kenya'],
    ['In the forest there lived a fox.', 'where did the fox live?', 'In the forest'],
    ['Nia waved. Nia was nine years old.', 'how old was Nia?', '9'],
    ['Osman was a baker. Osman waved.', 'what is Osman’s job?', 'A baker'],
    [
      'Mrs. Finch called her brother, Osman. Osman waved.',
      'who was Osman?',
      'Mrs. Finch’s brother',
    ],
    [
      'Mr. Gale took the key and hid it in a barrel. The key was safe. The key was gold.',
      'do with the key?',
      'He hid it in a barrel',
    ],
    ['Mrs. Finch decided to mend the chimneys.', 'Mrs. Finch decide to do?', 'Mend the chimneys'],
    [
      '“Please carry the snow off my roofs,” said Mrs. Finch to Mr. Gale.',
      'ask Mr. Gale to do?',
      'Carry the snow off her roofs',
    ],
    [
      'The geese flew away because they did not like the noise.',
      'why did the geese fly away?',
      'Because they did not like the noise',
    ],
    [
      'Mr. Gale was delighted when he heard that the school was closed.',
      'feel when he heard that the school was closed?',
      'Delighted',
    ],
    [
      'Mr. Gale was very hungry. So he went to the market.',
      'why did Mr. Gale go to the market?',
      'Because he was very hungry',
    ],
    [
      'Because the road was icy, Mr. Gale walked to the market.',
      'why did Mr. Gale walk to the market?',
      'Because the road was icy',
    ],
    [
      'And that is why foxes have white tails to this day.',
      'the ending explain?',
      'Why foxes have white tails',
    ],
    ['Mrs. Finch rescued Mr. Gale.', 'did Mrs. Finch do?', 'She rescued Mr. Gale'],
    ['When Mr. Gale heard the bell he bought a drum.', 'what did Mr. Gale buy?', 'A drum'],
    ['The old wom-an bought a drum.', 'what did the old woman buy?', 'A drum'],
  ])('with “%s” is asked “%s”', (paragraph, stemPart, answer) => {
    expect(findCandidate([paragraph], stemPart)?.answer).toBe(answer);
  });

  it('offers the gifts of other scenes as distractors', () => {
    const gifts = [
      'The miller gave Mr. Gale a drum. Days passed. The snow stayed.',
      'The potter gave Mr. Gale a lantern. Days passed. The snow stayed.',
      'The tailor gave Mr. Gale a scarf.',
    ];
    const { distractors } = findCandidate(gifts, 'what did the potter give');
    expect(distractors.toSorted()).toEqual(['A drum', 'A scarf']);
  });

  it('asks which line is a speaker’s when only two characters speak', () => {
    const dialogue = [
      '“The snow on the chimneys must melt before night,” said Mrs. Finch.',
      '“The wind will bring more snow tonight,” said Mr. Gale.',
      '“We must keep the lane clear for the post,” said Mr. Gale.',
    ];
    expect(findCandidate(dialogue, 'did Mrs. Finch say?')?.distractors).toHaveLength(2);
  });

  it('does not offer a motive that the true one implies', () => {
    const { distractors } = findCandidate(['Mr. Gale went to the market to eat a pie.'], 'why did');
    expect(distractors.join()).not.toContain('food');
  });

  it('gives each home its own preposition', () => {
    const { distractors } = findCandidate(['Mr. Gale lived on a farm.'], 'live?');
    expect(distractors.filter((option) => option.startsWith('On '))).toEqual([]);
  });

  it('gives every question at least three options', () => {
    const candidates = writeCandidates(['Mrs. Finch stole the snow shovel from Mr. Gale.']);
    expect(candidates.filter(({ distractors }) => distractors.length < 2)).toEqual([]);
  });

  it('does not ask about an incidental action', () => {
    expect(findCandidate(['Mr. Gale picked up his spade.'], 'pick')).toBeUndefined();
  });

  it('does not take “home” for the “it” of the next clause', () => {
    const paragraph = 'Mr. Gale went home and lost it in the snow.';
    expect(JSON.stringify(writeCandidates([paragraph]))).not.toContain('the home');
  });

  it('does not give the name in “the woman called Nia” to the woman', () => {
    const paragraph = 'The woman called Nia. The woman bought a drum. Nia smiled.';
    expect(findCandidate([paragraph], 'Nia buy')).toBeUndefined();
  });

  it('keeps an old man and a young man apart', () => {
    const paragraph = 'An old man bought a drum. A young man bought a kite.';
    expect(findCandidate([paragraph], 'the young man buy')?.answer).toBe('A kite');
  });
});

describe('a vocabulary question', () => {
  it('skips a word that is easy for the school year', () => {
    expect(findCandidate(['A tiny bird sat on the gate.'], '“tiny”', 8)).toBeUndefined();
  });

  it('skips an adjective that an idiom uses as a noun', () => {
    expect(findCandidate(['Mr. Gale ate a bun on the sly that day.'], '“sly”')).toBeUndefined();
  });

  it('has one meaning for each word of the glossary', () => {
    const words = glossary.flatMap(({ groups }) =>
      groups.flatMap((group) => Object.values(group).join(' ').split(' ')),
    );
    expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([]);
  });
});
