import { randomUUID } from 'node:crypto';

import { listSentencesContract, writeQuestionContract } from '@pagesprout/domain/contracts/review';
import { getChildCollectionPath } from '@pagesprout/domain/paths';
import { beforeEach, describe, expect, it } from 'vitest';

import { admin } from '../../../../dev/testing/admin';
import {
  createTestClient,
  signInTestDevice,
  signInTestParent,
} from '../../../../dev/testing/clients';
import {
  createSubjectInNewFamily,
  createTestDevice,
  createTestFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../../../dev/testing/records';
import { callFunction } from '../../../../src/lib/callFunction';
import { readEntities } from '../../lib/documents';

const PAGE_TEXT = 'Ice\nIce is frozen water. It melts when warmed.\n____\n3 \uFFFD 4';
const SENTENCE = {
  text: 'Ice is frozen water.',
  bounds: [{ x: 0.1, y: 0.2, width: 0.3, height: 0.02 }],
};
const CONTENT = {
  stem: 'What is frozen water called?',
  options: ['Ice', 'Steam'],
  correctIndex: 0,
  explanation: '',
  concept: 'States',
};

let material;
let parent;

beforeEach(async () => {
  const subject = await createSubjectInNewFamily();
  material = await createTestMaterial(subject);
  parent = await signInTestParent(material);
  await admin.firestore
    .doc(`${getChildCollectionPath(material, 'materials')}/${material.materialId}/pages/1`)
    .set({ pageNumber: 1, text: PAGE_TEXT, image: { sentences: [SENTENCE] } });
});

function writeQuestion(overrides = {}, client = parent) {
  return callFunction(client, writeQuestionContract, {
    childId: material.childId,
    materialId: material.materialId,
    questionId: randomUUID(),
    citation: { sourcePage: 1, sourceExcerpt: 'Ice is frozen water.' },
    content: CONTENT,
    ...overrides,
  });
}

function listSentences(client = parent) {
  const { childId, materialId } = material;
  return callFunction(client, listSentencesContract, { childId, materialId });
}

async function readQuestions() {
  const questions = admin.firestore.collection(getChildCollectionPath(material, 'questions'));
  return readEntities(await questions.get());
}

async function expectRefusal(request, code) {
  await expect(request).rejects.toMatchObject({ details: { code } });
}

describe('listSentences', () => {
  it('lists the readable sentences of each page', async () => {
    const { citations } = await listSentences();

    expect(citations.map(({ sourceExcerpt }) => sourceExcerpt)).toEqual([
      'Ice',
      'Ice is frozen water.',
      'It melts when warmed.',
    ]);
  });

  it("does not show another family's material", async () => {
    await expectRefusal(
      listSentences(await signInTestParent(await createTestFamily())),
      'not_found',
    );
  });
});

describe('writeQuestion', () => {
  it("takes the cited sentence's bounds from the page image", async () => {
    await writeQuestion();

    expect(await readQuestions()).toMatchObject([{ sourceBounds: SENTENCE.bounds }]);
  });

  it('creates a pending question that cites the sentence', async () => {
    await writeQuestion();

    expect(await readQuestions()).toMatchObject([
      { ...CONTENT, status: 'pending', origin: 'parent', sourceExcerpt: 'Ice is frozen water.' },
    ]);
  });

  it('creates one question, with the latest text, when the request is repeated', async () => {
    const questionId = randomUUID();
    await writeQuestion({ questionId });
    await writeQuestion({ questionId, content: { ...CONTENT, concept: 'Solids' } });

    expect(await readQuestions()).toMatchObject([{ concept: 'Solids' }]);
  });

  it.each([
    ['a sentence that is not on the page', { sourcePage: 1, sourceExcerpt: 'Ice is hot.' }],
    ['a page that does not exist', { sourcePage: 2, sourceExcerpt: 'Ice is frozen water.' }],
  ])('refuses %s', async (_case, citation) => {
    await expectRefusal(writeQuestion({ citation }), 'excerpt_not_on_page');
  });

  it('refuses content outside the limits', async () => {
    const content = { ...CONTENT, options: ['Ice'] };

    await expectRefusal(writeQuestion({ content }), 'invalid_argument');
  });

  it('accepts a tenth written question and refuses an eleventh', async () => {
    await createTestQuestions(material, [{}, ...Array(9).fill({ origin: 'parent' })]);

    await writeQuestion();

    await expectRefusal(writeQuestion(), 'written_limit_reached');
  });

  it.each([
    ['a signed-out caller', async () => createTestClient(), 'unauthenticated'],
    [
      'a device',
      async () => signInTestDevice(await createTestDevice(material)),
      'permission_denied',
    ],
    [
      "another family's parent",
      async () => signInTestParent(await createTestFamily()),
      'not_found',
    ],
  ])('refuses %s', async (_caller, createClient, code) => {
    await expectRefusal(writeQuestion({}, await createClient()), code);
  });
});
