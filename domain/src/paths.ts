export interface FamilyKey {
  familyId: string;
}

export interface ChildKey extends FamilyKey {
  childId: string;
}

export type FamilyCollection = 'children' | 'entitlements' | 'exportJobs';

export type ChildCollection =
  | 'subjects'
  | 'materials'
  | 'questions'
  | 'devices'
  | 'rounds'
  | 'attempts'
  | 'questionSummaries'
  | 'conceptMastery'
  | 'dailyTotals';

export function getFamilyPath({ familyId }: FamilyKey): string {
  return `families/${familyId}`;
}

export function getFamilyCollectionPath(key: FamilyKey, collection: FamilyCollection): string {
  return `${getFamilyPath(key)}/${collection}`;
}

export function getChildPath(key: ChildKey): string {
  return `${getFamilyCollectionPath(key, 'children')}/${key.childId}`;
}

export function getChildCollectionPath(key: ChildKey, collection: ChildCollection): string {
  return `${getChildPath(key)}/${collection}`;
}
