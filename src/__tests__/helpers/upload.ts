import { screen } from '@testing-library/react-native';

import { buildSampleWorksheet } from '../../../dev/fixtures/sampleWorksheet';
import { pressButton, pressText } from './interactions';
import { launchParentPhone } from './testPhone';

export async function createPdf(pageCount = 1) {
  return { name: 'science_revision.pdf', bytes: await buildSampleWorksheet(pageCount) };
}

/** Opens Upload Material, and returns the phone with its services. */
export async function openUpload(family, phoneOptions = {}) {
  const phone = await launchParentPhone(family, phoneOptions);
  await pressButton('Add schoolwork');
  await screen.findByText(/uploads used/);
  return { phone, ...phone.services };
}

export async function pickPdf(materialPicker, file) {
  materialPicker.queuePick(file);
  await pressText('Choose a PDF');
}

export async function submitPdf(materialPicker, file) {
  await pickPdf(materialPicker, file);
  await pressButton('Make questions');
}
