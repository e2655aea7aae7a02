import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '@pagesprout/domain/entitlement';
import { redeemReceipt } from '@pagesprout/functions/billing/subscriptions';
import { screen } from '@testing-library/react-native';

import { createCannedReceipt } from '../../dev/fakes/cannedReceipts';
import {
  BILLING_OUTCOME_KEY,
  BILLING_RECEIPTS_KEY,
  createFakeBilling,
} from '../../dev/fakes/fakeBilling';
import { buildSampleWorksheet } from '../../dev/fixtures/sampleWorksheet';
import { admin } from '../../dev/testing/admin';
import { createTestChild, createTestFamily, createTestSubject } from '../../dev/testing/records';
import { createUnavailableBilling } from '../services/accounts/billing';
import { createMemoryStorage } from './helpers/createMemoryStorage';
import { fillField, pressButton, pressTestId, pressText } from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

function createBilling({ outcome = 'purchased', receipts = [] } = {}) {
  const storage = createMemoryStorage();
  storage.values.set(BILLING_OUTCOME_KEY, outcome);
  storage.values.set(BILLING_RECEIPTS_KEY, JSON.stringify(receipts));
  return createFakeBilling({ storage, createId: randomUUID });
}

async function openAccess(billing = createBilling(), familyFields = {}) {
  const phone = await launchParentPhone(await createTestFamily(familyFields), { billing });
  await pressTestId('home-settings');
  await pressTestId('settings-plan');
  await screen.findByTestId('access-screen');
  return phone;
}

async function addSecondChild() {
  await launchParentPhone(await createTestChild(await createTestFamily()));
  await pressTestId('home-add-child');
}

describe('a limit', () => {
  it('acceptance check 11: a family with no tier adding a second child is sent to Access', async () => {
    await addSecondChild();

    expect(await screen.findByTestId('access-screen')).toBeOnTheScreen();
    expect(screen.getByText('Adding a second child needs Family')).toBeOnTheScreen();
  });

  it('continues to the child form after a purchase', async () => {
    await addSecondChild();
    await pressButton('Buy Family');
    await fillField('Name', 'Theo');
    await pressButton('Save');

    expect(await screen.findByText('Theo')).toBeOnTheScreen();
  });

  it('returns to the typed form when the server refused the child', async () => {
    const family = await createTestFamily();
    await launchParentPhone(family);
    await pressButton('Add a child');
    await fillField('Name', 'Theo');
    await createTestChild(family);
    await pressButton('Save');
    await pressButton('Buy Family');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Theo');
  });

  it('returns to the chosen file when the server refused the upload', async () => {
    const uploadUsage = { lifetimeCount: 3, monthKey: '2020-01', monthCount: 3 };
    const child = await createTestChild(await createTestFamily({ uploadUsage }));
    const { services } = await launchParentPhone(await createTestSubject(child));
    services.materialPicker.queuePick({ name: 'plants.pdf', bytes: await buildSampleWorksheet() });
    await pressButton('Add schoolwork');
    await pressText('Choose a PDF');
    await pressButton('Make questions');
    await screen.findByText("You've used your 3 free uploads");
    await pressButton('Buy Study');

    expect(await screen.findByText(/0 of 30 uploads used/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make questions' })).toBeEnabled();
  });

  it('stays on Access after buying a plan that does not raise it', async () => {
    await addSecondChild();
    await pressTestId('access-plan-study');
    await pressButton('Buy Study');

    await screen.findByText("You're on Study");
    expect(screen.getByText('Adding a second child needs Family')).toBeOnTheScreen();
  });
});

describe('Access', () => {
  it("shows the tier, its usage and reset date, and the store's prices", async () => {
    await openAccess(createBilling(), { tier: 'study' });

    expect(await screen.findByText(/£7.99/)).toBeOnTheScreen();
    expect(screen.getByText('Your plan: Study')).toBeOnTheScreen();
    expect(screen.getByTestId('access-usage')).toHaveTextContent(/0 of 30.*reset on 1 /);
  });

  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /Purchase cancelled/],
    ['refused', /didn't accept the payment/],
  ])('leaves the tier unchanged when a purchase is %s', async (outcome, message) => {
    await openAccess(createBilling({ outcome }));
    await pressButton('Buy Study');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Your plan: Free')).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const receipts = [createCannedReceipt(PRODUCT_IDS.family, randomUUID())];
    await openAccess(createBilling({ receipts }));
    await pressButton('Restore purchases');

    expect(await screen.findByText('Your plan: Family')).toBeOnTheScreen();
  });

  it('has nothing to restore when the only subscription has ended', async () => {
    const receipts = [createCannedReceipt(PRODUCT_IDS.family, randomUUID(), new Date(1))];
    await openAccess(createBilling({ receipts }));
    await pressButton('Restore purchases');

    expect(await screen.findByText(/didn't find a plan to restore/)).toBeOnTheScreen();
  });

  it('says when the subscription belongs to another family', async () => {
    const receipt = createCannedReceipt(PRODUCT_IDS.family, randomUUID());
    await redeemReceipt(admin, await createTestFamily(), receipt);
    await openAccess(createBilling({ receipts: [receipt] }));
    await pressButton('Restore purchases');

    expect(await screen.findByText(/belongs to another Pagesprout account/)).toBeOnTheScreen();
  });

  it('says when the store is unavailable', async () => {
    await openAccess(createUnavailableBilling());
    expect(await screen.findByText(/store isn't available/)).toBeOnTheScreen();
  });

  it('cannot buy offline', async () => {
    const phone = await openAccess();
    await phone.setOffline(true);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByTestId('access-buy')).toBeDisabled();
  });
});
