import {
  createChildContract,
  createFamilyContract,
  createSubjectContract,
  renameSubjectContract,
} from '@pagesprout/domain/contracts/families';

import type { Dependencies } from '../dependencies';
import { createCallable, createParentCallable } from '../lib/callables';
import { requireToken } from '../lib/callers';
import type { FunctionGroup } from '../lib/functionGroup';
import { createChild } from './createChild';
import { createFamily } from './createFamily';
import { createSubject, renameSubject } from './subjects';

export function createFamilyFunctions(dependencies: Dependencies): FunctionGroup {
  const { firestore } = dependencies;
  return {
    createFamily: createCallable(
      createFamilyContract,
      (request) => requireToken(request.auth?.token),
      (token, { timeZone }) => createFamily(dependencies, token, timeZone),
    ),
    createChild: createParentCallable(
      createChildContract,
      ({ familyId }, { childId, ...profile }) =>
        createChild(firestore, { familyId, childId }, profile),
    ),
    createSubject: createParentCallable(createSubjectContract, ({ familyId }, input) =>
      createSubject(firestore, { familyId, ...input }),
    ),
    renameSubject: createParentCallable(renameSubjectContract, ({ familyId }, input) =>
      renameSubject(firestore, { familyId, ...input }),
    ),
  };
}
