import { type ChildProcess, fork } from 'node:child_process';

import type { PipelineInput, PipelineProgress, PipelineResult } from '../pipeline/types';

export type WorkerMessage =
  { type: 'progress'; progress: PipelineProgress } | { type: 'result'; result: PipelineResult };

export interface RunOptions {
  /** Aborting kills the work and rejects with the signal's reason. */
  signal: AbortSignal;
  onProgress: (progress: PipelineProgress) => void;
}

export type PipelineRunner = (input: PipelineInput, options: RunOptions) => Promise<PipelineResult>;

function requestResult(
  worker: ChildProcess,
  input: PipelineInput,
  { signal, onProgress }: RunOptions,
): Promise<PipelineResult> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
    worker.on('error', reject);
    worker.on('close', (exitCode, signalName) => {
      reject(new Error(`The worker ended with exitCode ${exitCode} and signal ${signalName}`));
    });
    worker.on('message', (message: WorkerMessage) => {
      if (message.type === 'progress') onProgress(message.progress);
      else resolve(message.result);
    });
    worker.send(input);
  });
}

/**
 * Returns a runner that uses a child process of `workerUrl` and keeps it for the next job. Unlike
 * a worker thread, a process can be killed safely inside native code, with all of its threads.
 */
export function createPipelineRunner(workerUrl: URL): PipelineRunner {
  const idleWorkers: ChildProcess[] = [];

  function acquireWorker(): ChildProcess {
    const worker = idleWorkers.pop();
    if (!worker) return fork(workerUrl, { serialization: 'advanced', execArgv: [] });
    return worker.connected ? worker : acquireWorker();
  }

  return async function runInWorker(input, options) {
    options.signal.throwIfAborted();
    const worker = acquireWorker();
    try {
      const result = await requestResult(worker, input, options);
      for (const eventName of ['error', 'close', 'message']) worker.removeAllListeners(eventName);
      idleWorkers.push(worker);
      return result;
    } catch (error) {
      worker.kill('SIGKILL');
      throw error;
    }
  };
}
