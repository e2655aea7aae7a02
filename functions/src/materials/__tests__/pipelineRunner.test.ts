import { describe, expect, it, onTestFinished } from 'vitest';

import { createPipelineRunner } from '../pipelineRunner';

function isRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

function createScriptedRunner() {
  const runInWorker = createPipelineRunner(new URL('scriptedWorker.mjs', import.meta.url));
  const processIds = new Set();
  onTestFinished(() => [...processIds].filter(isRunning).forEach((id) => process.kill(id)));
  return {
    processIds,
    runScript: (subjectName, signal = new AbortController().signal) =>
      runInWorker(
        { subjectName },
        { signal, onProgress: ({ processId }) => processIds.add(processId) },
      ),
  };
}

const POLL_OPTIONS = { timeout: 30_000 };

describe('createPipelineRunner', () => {
  it('keeps its worker for the next job', async () => {
    const { runScript } = createScriptedRunner();
    expect(await runScript('succeed')).toEqual(await runScript('succeed'));
  });

  it('gives concurrent jobs a worker each', async () => {
    const { runScript, processIds } = createScriptedRunner();
    await Promise.all([runScript('succeed'), runScript('succeed')]);
    expect(processIds.size).toBe(2);
  });

  it('kills a worker that never yields when the signal aborts', async () => {
    const { runScript, processIds } = createScriptedRunner();
    const controller = new AbortController();
    const result = runScript('infinite loop', controller.signal);
    await expect.poll(() => processIds.size, POLL_OPTIONS).toBe(1);

    controller.abort();

    await expect(result).rejects.toBe(controller.signal.reason);
    await expect.poll(() => [...processIds].some(isRunning), POLL_OPTIONS).toBe(false);
  });

  it('rejects when its worker crashes', async () => {
    await expect(createScriptedRunner().runScript('crash')).rejects.toThrow(/exitCode 1/);
  });

  it('starts a new worker after a crash', async () => {
    const { runScript } = createScriptedRunner();
    await runScript('crash').catch(() => undefined);
    await expect(runScript('succeed')).resolves.toHaveProperty('processId');
  });
});
