import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';
import sharp from 'sharp';

import { seedDemoFamily } from '../../dev/seed/seedDemoFamily';
import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import { createTestOffer } from '../../dev/testing/pairing';
import { createTestChild, createTestFamily, createTestSubject } from '../../dev/testing/records';
import { waitForTriggers } from '../../dev/testing/waitForTriggers';
import { LIGHT_COLORS } from '../../src/config/colors';
import { captureScreen } from '../helpers/capture';
import {
  answerQuestion,
  continueRound,
  finishRound,
  pairChildDevice,
  startRound,
} from '../helpers/childMode';
import { getByTestId, getByText, openChildTab, signInParent } from '../helpers/parent';
import { createPlayHistory } from '../helpers/progress';

const SCREEN_NAMES = ['home', 'review', 'progress', 'child-home', 'round', 'summary'];
const GAP = 24;
const CORNER_RADIUS = 28;

/** Joins the light screenshots, side by side, into the README's picture. */
async function writeReadmePicture({ width, height }) {
  const mask = Buffer.from(
    `<svg><rect width="${width}" height="${height}" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const screens = await Promise.all(
    SCREEN_NAMES.map(async (name, index) => ({
      input: await sharp(`screenshots/light/showcase-${name}.png`)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + screens.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: LIGHT_COLORS.inputBorder } })
    .composite(screens)
    .png({ palette: true })
    .toFile('docs/screenshots.png');
}

test('a subject with a round on most days', async ({ page }) => {
  const child = await createTestChild(await createTestFamily());
  await createPlayHistory(await createTestSubject(child));
  for (const name of ['Maths', 'History']) await createTestSubject(child, { name });
  await waitForTriggers(child);
  await signInParent(page, child);
  await openChildTab(page, 'Mia', 'progress');
  await getByTestId(page, 'progress-chart').waitFor();
  await captureScreen(page, 'showcase-progress');
});

test('the demo family', async ({ page, browser }) => {
  const family = await seedDemoFamily(`parent-${randomUUID()}@example.com`);
  const children = admin.firestore.collection(`families/${family.familyId}/children`);
  const [mia] = (await children.where('name', '==', 'Mia').get()).docs;
  const child = { ...family, childId: mia.id };
  for (const { id } of await children.listDocuments()) {
    await waitForTriggers({ ...family, childId: id });
  }

  await signInParent(page, family);
  await getByText(page, 'Theo').waitFor();
  await captureScreen(page, 'showcase-home');
  await openChildTab(page, 'Mia', 'review');
  await getByText(page, / · page/)
    .first()
    .waitFor();
  await captureScreen(page, 'showcase-review');

  const childPage = await (await browser.newContext()).newPage();
  const questions = await listChildEntities(child, 'questions');
  await pairChildDevice(childPage, (await createTestOffer(child)).code);
  await getByTestId(childPage, 'child-home-subject').nth(2).waitFor();
  await captureScreen(childPage, 'showcase-child-home');
  await startRound(childPage, 'Science');
  for (const isCorrect of [true, true, false]) {
    await answerQuestion(childPage, questions, isCorrect);
    if (!isCorrect) await captureScreen(childPage, 'showcase-round');
    await continueRound(childPage);
  }
  await finishRound(childPage, questions);
  await captureScreen(childPage, 'showcase-summary');
  await writeReadmePicture(page.viewportSize());
});
