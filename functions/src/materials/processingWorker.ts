import { runPipeline } from '../pipeline/runPipeline';
import type { PipelineInput } from '../pipeline/types';
import type { WorkerMessage } from './pipelineRunner';

// The entry point of the child process that `createPipelineRunner` starts.

function sendMessage(message: WorkerMessage): void {
  process.send?.(message);
}

// A rejection ends the process, which the parent reports as a failure.
process.on('message', async (input: PipelineInput) => {
  const result = await runPipeline(input, (progress) =>
    sendMessage({ type: 'progress', progress }),
  );
  sendMessage({ type: 'result', result });
});

process.on('disconnect', () => process.exit());
