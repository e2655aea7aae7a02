import { getMaterialPath } from '@pagesprout/domain/material';
import { screen } from '@testing-library/react-native';

import { admin } from '../../dev/testing/admin';
import {
  createSubjectInNewFamily,
  createTestMaterial,
  createTestQuestions,
} from '../../dev/testing/records';
import { waitForTriggers } from '../../dev/testing/waitForTriggers';
import {
  fillField,
  openChildTab,
  pressButton,
  pressTestId,
  pressText,
} from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

async function createSubject() {
  return createSubjectInNewFamily();
}

describe('Material Status', () => {
  async function openMaterial(overrides) {
    const material = await createTestMaterial(await createSubject(), overrides);
    await launchParentPhone(material);
    await openChildTab('Mia', 'subjects');
    await pressText('Science');
    await pressText('The Water Cycle');
    return material;
  }

  it('follows page progress live', async () => {
    const material = await openMaterial({ status: 'uploaded', pages: 6 });
    await screen.findByText('Starting');

    await admin.firestore
      .doc(getMaterialPath(material))
      .update({ status: 'processing', progress: { stage: 'reading', completedPageCount: 3 } });

    expect(await screen.findByText('Page 4 of 6')).toBeOnTheScreen();
  });

  it('names unreadable pages and states a low yield', async () => {
    await openMaterial({ questionCount: 3, unreadablePageNumbers: [2, 4, 5] });
    expect(await screen.findByText(/couldn't read pages 2, 4 and 5/)).toBeOnTheScreen();
    expect(screen.getByText(/less than a full round/)).toBeOnTheScreen();
  });

  it('opens the approved questions when none is pending', async () => {
    const material = await openMaterial();
    const [question] = await createTestQuestions(material, [{ status: 'approved' }]);
    await waitForTriggers(material);
    await pressButton('See approved questions');
    expect(await screen.findByText(question.stem)).toBeOnTheScreen();
  });

  it('offers Retake for an unreadable photo', async () => {
    await openMaterial({ status: 'failed', failCode: 'unreadable' });
    await screen.findByText('text not readable; retake in good light');
    await pressButton('Retake');
    expect(await screen.findByText('Take photos')).toBeOnTheScreen();
  });

  it('offers no Retry after the third has failed', async () => {
    await openMaterial({ status: 'failed', failCode: 'timeout', retryCount: 2 });
    await screen.findByText('timeout');

    await pressButton('Retry');

    expect(await screen.findByText('No retries left')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('renames the material', async () => {
    await openMaterial();
    await pressButton('Rename schoolwork');
    await fillField('Name', '  Rain   and rivers ');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Rain and rivers' })).toBeOnTheScreen();
  });

  it('deletes the material and returns to its subject', async () => {
    await openMaterial();
    await pressButton('Delete schoolwork');
    await pressTestId('dialog-confirm');
    expect(await screen.findByText('No schoolwork yet')).toBeOnTheScreen();
  });
});

describe('Subject', () => {
  it('deletes the subject and returns to the Subjects tab', async () => {
    await launchParentPhone(await createTestMaterial(await createSubject()));
    await openChildTab('Mia', 'subjects');
    await pressText('Science');

    await pressButton('Delete subject');
    await pressTestId('dialog-confirm');

    expect(await screen.findByText('What is Mia learning?')).toBeOnTheScreen();
  });
});
