import { expect, it, vi } from 'vitest';

import { notifyParent } from '../notifier';

it('drops a failed send', async () => {
  const notifier = { send: vi.fn().mockRejectedValue(new Error('Unreachable')) };
  const message = { type: 'export_ready', exportJobId: 'export' };

  await expect(notifyParent(notifier, 'family', message)).resolves.toBeUndefined();
  expect(notifier.send).toHaveBeenCalledWith('family', message);
});
