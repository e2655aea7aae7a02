import { describe, expect, it } from 'vitest';

import { FILE_REMOVALS } from '../../media/fileRemovals';
import { deleteMaterial } from '../deleteMaterial';
import { uploadMaterial } from '../uploadMaterial';
import { createInspector } from './inspection';
import { createFailingDependencies, sweepAfterExpiry } from './jobControls';
import { createSubject, createUpload, dependencies, queueJob } from './jobFixture';

const { readMaterial, readUsedCount, listFiles } = createInspector(dependencies);

describe('an unreachable media store', () => {
  it('fails an upload with no material and no charge', async () => {
    const upload = createUpload(await createSubject());

    await expect(uploadMaterial(createFailingDependencies('put'), upload)).rejects.toMatchObject({
      code: 'upload_failed',
    });

    expect(await readMaterial(upload)).toBeNull();
    expect(await readUsedCount(upload)).toBe(0);
  });

  it("leaves a deleted material's files to the sweep", async () => {
    const job = await queueJob();
    await deleteMaterial(createFailingDependencies('remove'), job);
    expect(await listFiles(job)).toHaveLength(1);

    await sweepAfterExpiry(FILE_REMOVALS, 'dueAt');

    expect(await listFiles(job)).toEqual([]);
  });
});
