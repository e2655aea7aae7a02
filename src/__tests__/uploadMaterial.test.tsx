import { createHash } from 'node:crypto';

import { MATERIAL_LIMITS } from '@pagesprout/domain/limits';
import { getFamilyPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Linking } from 'react-native';

import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import {
  createSubjectInNewFamily,
  createTestChild,
  createTestFamily,
  createTestMaterial,
} from '../../dev/testing/records';
import {
  fillField,
  openChildTab,
  pressButton,
  pressTestId,
  pressText,
} from './helpers/interactions';
import { createPdf, openUpload, pickPdf, submitPdf } from './helpers/upload';

const PHOTO = { bytes: Buffer.from('photo') };
let pdf;

beforeAll(async () => {
  pdf = await createPdf(3);
});

async function createEarlierUpload(subject) {
  const sha256 = createHash('sha256').update(pdf.bytes).digest('hex');
  return createTestMaterial(subject, { sha256, title: 'Earlier worksheet' });
}

describe('uploading a PDF', () => {
  it('acceptance check 2: a 3-page PDF becomes review_ready, and its questions are pending', async () => {
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject);

    await submitPdf(materialPicker, pdf);
    await pressButton(/^Review \d+ questions$/);

    const questions = await listChildEntities(subject, 'questions');
    const firstQuestion = questions.find(({ position }) => position === 0);
    expect(await screen.findByText(firstQuestion.stem)).toBeOnTheScreen();
    expect(questions.every(({ status }) => status === 'pending')).toBe(true);
    expect(await listChildEntities(subject, 'materials')).toMatchObject([
      { status: 'review_ready', pages: 3, title: 'Science revision' },
    ]);
  });

  it('acceptance check 3: the same file shows the duplicate dialog, and "Use existing" adds no record', async () => {
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject);
    await submitPdf(materialPicker, pdf);
    await screen.findByTestId('material-status-review');

    await pressButton('Back');
    await openChildTab('Mia', 'subjects');
    await pressTestId('subjects-add-material');
    await submitPdf(materialPicker, { ...pdf, name: 'copy.pdf' });
    await pressButton('Use existing');

    expect(await screen.findByRole('heading', { name: 'Science revision' })).toBeOnTheScreen();
    expect(await listChildEntities(subject, 'materials')).toHaveLength(1);
  });

  it('adds a second record after "Upload anyway"', async () => {
    const subject = await createSubjectInNewFamily();
    await createEarlierUpload(subject);
    const { materialPicker } = await openUpload(subject);

    await submitPdf(materialPicker, pdf);
    await pressButton('Upload anyway');

    await screen.findByTestId('material-status-screen');
    expect(await listChildEntities(subject, 'materials')).toHaveLength(2);
  });

  it('creates one material when Retry follows a lost response', async () => {
    const subject = await createSubjectInNewFamily();
    const { materialPicker, localFiles } = await openUpload(subject);
    const { postFiles } = localFiles;
    jest.spyOn(localFiles, 'postFiles').mockImplementationOnce(async (...parameters) => {
      await postFiles(...parameters);
      throw new Error('The connection was reset');
    });

    await submitPdf(materialPicker, pdf);
    await pressButton('Retry');

    await screen.findByTestId('material-status-screen');
    expect(await listChildEntities(subject, 'materials')).toHaveLength(1);
  });

  it('aborts the request on Cancel and keeps the file', async () => {
    const { materialPicker, localFiles } = await openUpload(await createSubjectInNewFamily());
    const postFiles = jest.spyOn(localFiles, 'postFiles');
    postFiles.mockImplementation(
      (_uris, _target, { onProgress }) => new Promise(() => onProgress(0.4)),
    );
    await submitPdf(materialPicker, pdf);
    await screen.findByText('40%');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Make questions' })).toBeOnTheScreen();
    expect(postFiles.mock.calls[0][2].signal.aborted).toBe(true);
  });

  it("names the cause of the server's refusal", async () => {
    const { materialPicker } = await openUpload(await createSubjectInNewFamily());
    await submitPdf(materialPicker, { ...pdf, bytes: pdf.bytes.subarray(0, 500) });
    expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  });

  it('refuses a PDF over 20 MB as soon as it is picked', async () => {
    const { materialPicker } = await openUpload(await createSubjectInNewFamily());
    await pickPdf(materialPicker, { bytes: { length: MATERIAL_LIMITS.maxPdfBytes + 1 } });
    expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
  });

  it('sends nothing offline, and offers Retry', async () => {
    const { phone, materialPicker, localFiles } = await openUpload(
      await createSubjectInNewFamily(),
    );
    const postFiles = jest.spyOn(localFiles, 'postFiles');
    await screen.findByRole('radio', { name: 'Science' });
    await phone.setOffline(true);

    await submitPdf(materialPicker, pdf);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
    expect(postFiles).not.toHaveBeenCalled();
  });

  it('opens Access at the limit, and keeps the file for the return', async () => {
    const uploadUsage = { lifetimeCount: 3, monthKey: '2020-01', monthCount: 3 };
    const subject = await createSubjectInNewFamily({ uploadUsage });
    const { materialPicker } = await openUpload(subject);
    await submitPdf(materialPicker, pdf);
    await screen.findByText('Restore purchases');

    await admin.firestore
      .doc(getFamilyPath(subject))
      .update({ tier: 'study', tierExpiresAt: addDays(new Date(), 30) });
    await pressButton(/^(Close|Back)$/);
    await screen.findByText('0 of 30 uploads used this month');
    await pressButton('Make questions');

    expect(await screen.findByTestId('material-status-screen')).toBeOnTheScreen();
  });

  it('offers the plans at the limit, before a file is picked', async () => {
    const uploadUsage = { lifetimeCount: 3, monthKey: '2020-01', monthCount: 3 };
    await openUpload(await createSubjectInNewFamily({ uploadUsage }));

    await pressButton('See plans');

    expect(await screen.findByText("You've used your 3 free uploads")).toBeOnTheScreen();
  });

  it('adds and chooses a suggested first subject in one tap', async () => {
    await openUpload(await createTestChild(await createTestFamily()));

    await pressButton('Maths');

    expect(await screen.findByRole('radio', { name: 'Maths', checked: true })).toBeOnTheScreen();
  });

  it('asks for a first subject, then uploads to it', async () => {
    const child = await createTestChild(await createTestFamily());
    const { materialPicker } = await openUpload(child);
    await screen.findByTestId('upload-add-subject');

    await submitPdf(materialPicker, pdf);
    await fillField('Subject name', 'Science');
    await pressButton('Save');
    await screen.findByRole('radio', { name: 'Science', checked: true });
    await pressButton('Make questions');

    expect(await screen.findByTestId('material-status-screen')).toBeOnTheScreen();
  });
});

describe('previewing a PDF', () => {
  it("opens the system's viewer, offline too", async () => {
    const { phone, materialPicker, pdfViewer } = await openUpload(await createSubjectInNewFamily());
    await pickPdf(materialPicker, pdf);
    await phone.setOffline(true);

    await pressButton('View the pages');

    expect(pdfViewer.open).toHaveBeenCalledWith(expect.objectContaining({ name: pdf.name }));
  });

  it('says when the phone has no viewer', async () => {
    const { materialPicker, pdfViewer } = await openUpload(await createSubjectInNewFamily());
    pdfViewer.open.mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));
    await pickPdf(materialPicker, pdf);

    await pressButton('View the pages');

    expect(await screen.findByText(/couldn't show the PDF/)).toBeOnTheScreen();
  });
});

describe('picking photos', () => {
  async function pickPhotos(...photos) {
    const services = await openUpload(await createSubjectInNewFamily());
    services.materialPicker.queuePick(...photos);
    await pressText('Choose photos');
    return services;
  }

  it('keeps the other photos when one is too small', async () => {
    await pickPhotos(PHOTO, { ...PHOTO, width: 799 }, PHOTO);
    expect(await screen.findByText('Make questions from 2 pages')).toBeOnTheScreen();
    expect(screen.getByText(/too small to read/)).toBeOnTheScreen();
  });

  it('keeps the first ten of eleven photos', async () => {
    await pickPhotos(...Array(11).fill(PHOTO));
    expect(await screen.findByText(/up to 10 photos/)).toBeOnTheScreen();
    expect(screen.getByText('Make questions from 10 pages')).toBeOnTheScreen();
  });

  it('sends the pages in order after a removal and a retake', async () => {
    const [first, second, third, retaken] = ['a', 'b', 'c', 'd'].map((text) => ({
      bytes: Buffer.from(text),
    }));
    const { materialPicker, localFiles } = await pickPhotos(first, second, third);
    const postFiles = jest.spyOn(localFiles, 'postFiles').mockRejectedValue(new Error('Offline'));

    await pressButton('Remove this page');
    fireEvent.press(screen.getByRole('radio', { name: 'Page 1' }));
    materialPicker.queuePick(retaken);
    await pressButton('Retake');
    await pressButton('Make questions from 2 pages');

    await waitFor(() => expect(postFiles).toHaveBeenCalled());
    const sentFiles = await Promise.all(postFiles.mock.calls[0][0].map(localFiles.readBytes));
    expect(sentFiles.join('')).toBe('db');
  });

  it('links to settings when the camera is denied, and still picks a PDF', async () => {
    const { materialPicker } = await openUpload(await createSubjectInNewFamily());
    materialPicker.deniedSources.add('camera');

    await pressText('Take photos');
    await pressButton('Open settings');
    await pickPdf(materialPicker, pdf);

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(await screen.findByText(pdf.name)).toBeOnTheScreen();
  });
});
