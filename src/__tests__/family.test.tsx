import { screen, waitFor } from '@testing-library/react-native';

import { createTestChild, createTestFamily, createTestSubject } from '../../dev/testing/records';
import { fillField, openChildTab, pressButton, pressTestId } from './helpers/interactions';
import { launchParentPhone } from './helpers/testPhone';

async function launchWithChild() {
  const child = await createTestChild(await createTestFamily());
  const phone = await launchParentPhone(child);
  return { child, phone };
}

describe('Home', () => {
  it('acceptance check 1: a new account is asked for its first child, and Mia adds one card', async () => {
    await launchParentPhone(await createTestFamily());
    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();

    await pressButton('Add a child');
    await fillField('Name', 'Mia');
    await pressButton('Save');

    const cards = await screen.findAllByTestId('home-child-card');
    expect(cards).toHaveLength(1);
    expect(cards[0]).toHaveTextContent(/Mia/);
  });

  it("shows the pending count across a child's subjects", async () => {
    const child = await createTestChild(await createTestFamily());
    await createTestSubject(child, { name: 'Science', pendingCount: 4 });
    await createTestSubject(child, { name: 'Maths', pendingCount: 8 });
    await launchParentPhone(child);

    expect(await screen.findByTestId('home-child-card')).toHaveTextContent(/12 to review/);
  });

  it('keeps the loaded children when the connection drops', async () => {
    const { phone } = await launchWithChild();
    await screen.findByText('Mia');

    await phone.setOffline(true);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });

  it('does not mistake an offline launch for a family with no children', async () => {
    const { phone } = await launchWithChild();
    await phone.setOffline(true);
    await phone.launch();

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByText('Add your first child')).toBeNull();
  });
});

describe('Add/Edit Child', () => {
  it('refuses a name of 31 characters', async () => {
    await launchParentPhone(await createTestFamily());
    await pressButton('Add a child');
    await fillField('Name', 'M'.repeat(31));
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
  });

  it('returns to Home with the edited name', async () => {
    await launchWithChild();
    await openChildTab('Mia', 'subjects');
    await pressButton('Edit Mia');
    await fillField('Name', '  Zoë   Ann ');
    await pressButton('Save');

    expect(await screen.findByTestId('home-child-card')).toHaveTextContent(/Zoë Ann/);
  });

  it('asks before discarding typed text', async () => {
    await launchParentPhone(await createTestFamily());
    await pressButton('Add a child');
    await fillField('Name', 'Mia');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps typed text when saving offline', async () => {
    const phone = await launchParentPhone(await createTestFamily());
    await pressButton('Add a child');
    await fillField('Name', 'Mia');
    await phone.setOffline(true);
    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });

  it('deletes a child after confirmation', async () => {
    await launchWithChild();
    await openChildTab('Mia', 'subjects');
    await pressButton('Edit Mia');
    await pressButton('Delete child');
    await pressTestId('dialog-confirm');

    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
  });
});

describe('Subjects', () => {
  it('lists an added subject with the approvals that unlock it', async () => {
    await launchWithChild();
    await openChildTab('Mia', 'subjects');
    await pressButton('Add subject');
    await fillField('Subject name', 'Science');
    await pressButton('Save');

    expect(await screen.findByText('0 approved · 5 more to unlock')).toBeOnTheScreen();
  });

  it('says when a subject name is already used', async () => {
    const { child } = await launchWithChild();
    await createTestSubject(child, { name: 'Science' });
    await openChildTab('Mia', 'subjects');
    await pressButton('Add subject');
    await fillField('Subject name', ' science ');
    await pressButton('Save');

    expect(await screen.findByText("There's already a subject with this name.")).toBeOnTheScreen();
  });
});
