import { getFamilyPath } from '@pagesprout/domain/paths';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { getConfiguredPorts } from '../../dev/environment';
import { admin } from '../../dev/testing/admin';
import { listChildEntities } from '../../dev/testing/entities';
import {
  createTestChild,
  createTestFamily,
  createTestMaterial,
  createSubjectInNewFamily,
} from '../../dev/testing/records';
import { startTcpProxy } from '../../dev/testing/tcpProxy';
import {
  createChildWithQuestions,
  launchChildPhone,
  playQuestions,
  pullToRefresh,
} from './helpers/childMode';
import {
  fillField,
  openChildTab,
  pressButton,
  pressTestId,
  pressText,
} from './helpers/interactions';
import { openPageImage, openReview, pressOnCard, readQuestion } from './helpers/review';
import { launchParentPhone } from './helpers/testPhone';
import { createPdf, openUpload, submitPdf } from './helpers/upload';

// Each service fails in mid-operation, while the phone still reports a connection.

const OFFLINE_MESSAGE = "You're offline";
const UNREACHABLE_MESSAGE = /^We can't reach Pagesprout just now/;
const UPLOAD_FAILED_MESSAGE = /^The upload didn't finish/;

const proxies = [];
let pdf;

// Each failed reconnection would otherwise be logged.
setLogLevel('silent');

beforeAll(async () => {
  pdf = await createPdf();
});

afterEach(() => proxies.splice(0).forEach((proxy) => proxy.close()));

/** Returns a proxy of the emulator called `name`, and the options of a phone that uses it. */
async function startProxy(name) {
  const proxy = await startTcpProxy(getConfiguredPorts()[name]);
  proxies.push(proxy);
  return { proxy, phoneOptions: { ports: { [name]: proxy.port } } };
}

/** Expects `message` beside the picked PDF, then one material from Retry after `endOutage`. */
async function expectUploadRecovery(subject, message, endOutage) {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByText(pdf.name)).toBeOnTheScreen();

  await endOutage();
  await pressButton('Retry');

  expect(await screen.findByTestId('material-status-screen')).toBeOnTheScreen();
  expect(await listChildEntities(subject, 'materials')).toHaveLength(1);
}

describe('an unreachable media store', () => {
  it('fails an upload, keeps the PDF and succeeds on Retry', async () => {
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject);
    const endOutage = await admin.mediaStore.startOutage(getFamilyPath(subject), 'put');

    await submitPdf(materialPicker, pdf);

    await expectUploadRecovery(subject, UPLOAD_FAILED_MESSAGE, endOutage);
  });

  it('fails processing, keeps the material and delivers its questions on Retry', async () => {
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject);
    const endOutage = await admin.mediaStore.startOutage(getFamilyPath(subject), 'get');
    await submitPdf(materialPicker, pdf);
    expect(await screen.findByText("That didn't work")).toBeOnTheScreen();

    await endOutage();
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /^Review \d+/ })).toBeOnTheScreen();
  });

  it("shows a page's text in place of its image, and the image on Retry", async () => {
    const image = await openPageImage();

    fireEvent(image, 'error', { nativeEvent: { error: 'The connection was lost' } });

    expect(await screen.findByText(/^We couldn't load the picture/)).toBeOnTheScreen();
    expect(screen.getByTestId('highlighted-phrase')).toBeOnTheScreen();
    await pressButton('Retry');
    expect(await screen.findByTestId('page-viewport')).toBeOnTheScreen();
  });
});

describe('unreachable Firestore', () => {
  it('fails the duplicate check, keeps the PDF and succeeds on Retry', async () => {
    const { proxy, phoneOptions } = await startProxy('firestore');
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject, phoneOptions);
    await screen.findByRole('radio', { name: 'Science' });
    proxy.disconnectAt('request', 'sha256');

    await submitPdf(materialPicker, pdf);

    await expectUploadRecovery(subject, OFFLINE_MESSAGE, proxy.reconnect);
  });

  it('fails the first load, which succeeds on Retry', async () => {
    const { proxy, phoneOptions } = await startProxy('firestore');
    proxy.disconnectAt('request', 'children');
    await launchParentPhone(await createSubjectInNewFamily(), phoneOptions);
    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();

    proxy.reconnect();
    await pressButton('Retry');

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
  });

  it('fails an edit, keeps the text and saves its latest version', async () => {
    const { proxy, phoneOptions } = await startProxy('firestore');
    const { material, questions } = await openReview([{}], phoneOptions);
    pressOnCard(questions[0], 'Edit');
    await fillField('Question', 'What is frozen water?');
    proxy.disconnectAt('request', 'frozen water');
    await pressButton('Save');
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('What is frozen water?');

    proxy.reconnect();
    await fillField('Question', 'What is frozen water called?');
    await pressButton('Save');

    await screen.findByText(/^Saved\./);
    expect((await readQuestion(material, questions[0])).stem).toBe('What is frozen water called?');
  });

  it('fails "Approve all shown", and counts every question on the second attempt', async () => {
    const { proxy, phoneOptions } = await startProxy('firestore');
    await openReview([{}, {}], phoneOptions);
    await pressButton('Approve all shown');
    proxy.disconnectAt('request', 'reviewedAt');
    await pressButton('Approve 2');
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    proxy.reconnect();
    await pressButton('Approve 2');

    expect(await screen.findByText('2 questions approved')).toBeOnTheScreen();
  });

  it('fails the Undo of "Approve all shown", which succeeds on Retry', async () => {
    const { proxy, phoneOptions } = await startProxy('firestore');
    await openReview([{}, {}], phoneOptions);
    await pressButton('Approve all shown');
    await pressButton('Approve 2');
    await screen.findByText('2 questions approved');
    proxy.disconnectAt('request', 'reviewedAt');
    await pressButton('Undo');
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    proxy.reconnect();
    await pressButton('Retry');

    expect(await screen.findByText('2 questions returned to review')).toBeOnTheScreen();
  });
});

describe('unreachable functions', () => {
  it('fail an upload, keep the PDF and succeed on Retry', async () => {
    const { proxy, phoneOptions } = await startProxy('functions');
    const subject = await createSubjectInNewFamily();
    const { materialPicker } = await openUpload(subject, phoneOptions);
    proxy.disconnectAt('request', '%PDF');

    await submitPdf(materialPicker, pdf);

    await expectUploadRecovery(subject, UPLOAD_FAILED_MESSAGE, proxy.reconnect);
  });

  it('lose the response to a new child, keep the name and create one child', async () => {
    const { proxy, phoneOptions } = await startProxy('functions');
    await launchParentPhone(await createTestFamily(), phoneOptions);
    await pressButton('Add a child');
    await fillField('Name', 'Noor');
    proxy.disconnectAt('response');
    await pressButton('Save');
    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');

    proxy.reconnect();
    await pressButton('Save');

    expect(await screen.findAllByTestId('home-child-card')).toHaveLength(1);
  });

  it('lose the response to a deletion, and confirm it on the second attempt', async () => {
    const { proxy, phoneOptions } = await startProxy('functions');
    await launchParentPhone(await createTestChild(await createTestFamily()), phoneOptions);
    await openChildTab('Mia', 'subjects');
    await pressButton('Edit Mia');
    await pressButton('Delete child');
    proxy.disconnectAt('response');
    await pressTestId('dialog-confirm');
    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();

    proxy.reconnect();
    await pressTestId('dialog-confirm');

    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
  });

  it("lose the response to a material's deletion, keep its dialog and confirm it", async () => {
    const { proxy, phoneOptions } = await startProxy('functions');
    await launchParentPhone(
      await createTestMaterial(await createSubjectInNewFamily()),
      phoneOptions,
    );
    await openChildTab('Mia', 'subjects');
    await pressText('Science');
    await pressText('The Water Cycle');
    await pressButton('Delete schoolwork');
    proxy.disconnectAt('response');
    await pressTestId('dialog-confirm');
    await screen.findByText('No schoolwork yet', { includeHiddenElements: true });
    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();

    proxy.reconnect();
    await pressTestId('dialog-confirm');

    expect(await screen.findByText('No schoolwork yet')).toBeOnTheScreen();
  });

  it("fail a child's sync, keep the round and send it on refresh", async () => {
    const { proxy, phoneOptions } = await startProxy('functions');
    const { child } = await createChildWithQuestions(5);
    await launchChildPhone(child, phoneOptions);
    await pressTestId('child-home-subject');
    await screen.findByTestId('round-stem');
    proxy.disconnectAt('request');
    await playQuestions(5);
    await pressButton('Done');
    expect(await screen.findByText(/^We can't check for new questions/)).toBeOnTheScreen();

    proxy.reconnect();
    await pullToRefresh();

    await waitFor(() => expect(screen.queryByText(/^We can't check/)).toBeNull());
    expect(await listChildEntities(child, 'attempts')).toHaveLength(5);
  });
});
