// Every query of each source file that has an ordered, range or collection-group query. A query is
// its collection, then its clauses. `clauseCount` is the number of `where`, `orderBy` and
// `collectionGroup` calls in the file, so that a query which reuses known clauses is noticed too.
export const KNOWN_QUERIES = {
  'functions/src/billing/subscriptions.ts': {
    clauseCount: 1,
    queries: [['subscriptions', 'refreshAt <']],
  },
  'functions/src/materials/sweepMaterials.ts': {
    clauseCount: 1,
    variables: { dateField: ['expiresAt', 'dueAt'] },
    queries: [
      ['processingJobs', 'expiresAt <='],
      ['subjectDeletions', 'dueAt <='],
      ['mediaRemovals', 'dueAt <='],
    ],
  },
  'functions/src/media/firestoreMediaStore.ts': {
    clauseCount: 3,
    queries: ['mediaFiles', 'mediaChunks', 'mediaLinks'].flatMap((collection) => [
      [collection, 'fileRef =='],
      [collection, 'fileRef >=', 'fileRef <'],
    ]),
  },
  'functions/src/pairing/deleteExpiredRecords.ts': {
    clauseCount: 2,
    queries: [
      ['pairingCodes', 'expiresAt <'],
      ['rateLimits', 'expiresAt <'],
    ],
  },
  'functions/src/pairing/syncDevice.ts': {
    clauseCount: 9,
    queries: [
      ['questions', 'subjectId ==', 'status ==', 'updatedAt desc'],
      ['subjects', 'createdAt asc'],
      ['conceptMastery', 'needsPractice =='],
      ['questionSummaries', 'updatedAt >', 'updatedAt desc'],
      ['rounds', 'startedAt >', 'startedAt <='],
    ],
  },
  'functions/src/privacy/exportEntries.ts': {
    clauseCount: 2,
    queries: [
      ['materials', 'createdAt asc'],
      ['children', 'createdAt asc'],
    ],
  },
  'functions/src/privacy/exportJobs.ts': {
    clauseCount: 2,
    queries: [['exportJobs', 'exportJobs group', 'expiresAt <=']],
  },
  'functions/src/progress/conceptUpdates.ts': {
    clauseCount: 2,
    queries: [['questionSummaries', 'conceptId ==', 'lastAttemptKey desc']],
  },
  'functions/src/progress/recountRounds.ts': {
    clauseCount: 1,
    queries: [['rounds', 'playedAt desc']],
  },
  'functions/src/review/writtenQuestions.ts': {
    clauseCount: 3,
    queries: [
      ['questions', 'materialId ==', 'origin =='],
      ['pages', 'pageNumber asc'],
    ],
  },
  'src/services/accounts/privacyService.ts': {
    clauseCount: 1,
    queries: [['exportJobs', 'createdAt desc']],
  },
  'src/services/childMode/deviceGateway.ts': {
    clauseCount: 3,
    queries: [['questions', 'subjectId ==', 'status ==', 'updatedAt desc']],
  },
  'src/services/childService.ts': { clauseCount: 1, queries: [['children', 'createdAt asc']] },
  'src/services/materials/materialService.ts': {
    clauseCount: 4,
    queries: [
      ['materials', 'subjectId ==', 'createdAt desc'],
      ['materials', 'sha256 =='],
      ['questions', 'materialId =='],
    ],
  },
  'src/services/progress/progressService.ts': {
    clauseCount: 9,
    queries: [
      ['conceptMastery', 'subjectId =='],
      ['conceptMastery', 'subjectId ==', 'state ==', 'needsPractice ==', 'lastPractisedAt desc'],
      ['questionSummaries', 'conceptId ==', 'lastAttemptKey !=', 'lastAttemptKey desc'],
      ['dailyTotals', 'subjectId ==', 'dayKey >='],
      ['rounds', 'subjectId ==', 'playedAt desc'],
    ],
  },
  'src/services/review/questionService.ts': {
    clauseCount: 7,
    queries: [[], ['subjectId =='], ['materialId ==']].flatMap((sourceClauses) => [
      ['questions', ...sourceClauses, 'flaggedAt !=', 'flaggedAt desc'],
      ['questions', ...sourceClauses, 'status ==', 'createdAt asc', 'position asc'],
    ]),
  },
  'src/services/subjectService.ts': { clauseCount: 1, queries: [['subjects', 'createdAt asc']] },
};
