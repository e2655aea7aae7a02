import { processMaterial } from '../processMaterial';
import { sweepMaterials } from '../sweepMaterials';
import { dependencies, READY_RESULT } from './jobFixture';

export const runJob = (job, runPipeline) => processMaterial(dependencies, runPipeline, job);

/** Returns a pipeline that runs `sideEffect` and then succeeds. */
export const createPipelineWithSideEffect = (sideEffect) => async () => {
  await sideEffect();
  return READY_RESULT;
};

/** Returns `dependencies` with a media store whose `method` rejects. */
export function createFailingDependencies(method) {
  const failingMethod = () => Promise.reject(new Error('The store is unreachable'));
  return { ...dependencies, mediaStore: { ...dependencies.mediaStore, [method]: failingMethod } };
}

/** Sets `dateField` of each document in `collection` to the past, then runs the sweep. */
export async function sweepAfterExpiry(collection, dateField) {
  for (const { ref } of (await dependencies.firestore.collection(collection).get()).docs) {
    await ref.update({ [dateField]: new Date(0) });
  }
  await sweepMaterials(dependencies);
}
