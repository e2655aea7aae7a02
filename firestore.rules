rules_version = '2';

// Anything not allowed here is denied. The functions use the Admin SDK, which bypasses these rules.
// The lengths repeat domain/src/limits.ts; the rules tests check them against it.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isId(value) {
      return value is string && value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /families/{familyId} {
      function isParent() {
        return hasRole('parent') && request.auth.token.familyId == familyId;
      }

      allow get: if isParent();

      match /entitlements/{entitlementId} {
        allow read: if isParent();
      }

      match /exportJobs/{exportJobId} {
        allow read: if isParent();
      }

      match /children/{childId} {
        // An ID token outlives revocation by up to an hour, so the device document decides.
        function isDevice() {
          return hasRole('device')
            && request.auth.token.familyId == familyId
            && request.auth.token.childId == childId
            && get(/databases/$(database)/documents/families/$(familyId)/children/$(childId)/devices/$(request.auth.token.deviceId)).data.revoked == false;
        }

        function isOwnedByDevice(data) {
          return data.childId == childId && data.deviceId == request.auth.token.deviceId;
        }

        function isValidProfile(child) {
          return isText(child.name, 1, 30)
            && (child.schoolYear == null || isInteger(child.schoolYear, 1, 13))
            && child.colour in ['violet', 'teal', 'blue', 'pink', 'orange', 'green'];
        }

        allow read: if isParent();
        allow update: if isParent()
          && getChangedKeys().hasOnly(['name', 'schoolYear', 'colour'])
          && isValidProfile(request.resource.data);

        match /{collection}/{documentId} {
          allow read: if isParent() && collection in [
            'subjects', 'materials', 'questions', 'devices', 'rounds', 'attempts',
            'questionSummaries', 'conceptMastery', 'dailyTotals'
          ];
        }

        match /materials/{materialId}/pages/{pageNumber} {
          allow read: if isParent();
        }

        match /questions/{questionId} {
          function isValidOption(options, index) {
            return index >= options.size() || isText(options[index], 1, 120);
          }

          function isValidContent(question) {
            let options = question.options;
            return isText(question.stem, 10, 300)
              && options is list
              && isInteger(options.size(), 2, 4)
              && options.toSet().size() == options.size()
              && isValidOption(options, 0) && isValidOption(options, 1)
              && isValidOption(options, 2) && isValidOption(options, 3)
              && isInteger(question.correctIndex, 0, options.size() - 1)
              && isText(question.explanation, 0, 400)
              && isText(question.concept, 1, 60);
          }

          function isNextRevision(question) {
            return question.revision is int
              && question.revision == resource.data.revision + 1
              && question.updatedAt == request.time
              && (question.flaggedAt == null || question.flaggedAt == resource.data.flaggedAt);
          }

          function isEdit(question) {
            let previousKeyVersion = resource.data.answerKeyVersion;
            return getChangedKeys().hasOnly([
                'stem', 'options', 'correctIndex', 'explanation', 'concept', 'answerKeyVersion',
                'editedByParent', 'status', 'rejectReason', 'reviewedAt', 'flaggedAt', 'revision',
                'updatedAt'
              ])
              && question.editedByParent == true
              && question.status == 'pending'
              && question.rejectReason == null
              && question.reviewedAt == null
              && isInteger(question.answerKeyVersion, previousKeyVersion, previousKeyVersion + 1)
              && isValidContent(question);
          }

          function isReview(question) {
            return getChangedKeys().hasOnly([
                'status', 'rejectReason', 'reviewedAt', 'flaggedAt', 'revision', 'updatedAt'
              ])
              && question.status in ['pending', 'approved', 'rejected']
              && question.reviewedAt == (question.status == 'pending' ? null : request.time)
              && (question.rejectReason == null
                || (question.status == 'rejected' && isText(question.rejectReason, 1, 200)));
          }

          allow read: if isDevice() && resource.data.status == 'approved';
          allow update: if isParent()
            && isNextRevision(request.resource.data)
            && (isReview(request.resource.data) || isEdit(request.resource.data));
        }

        match /rounds/{roundId} {
          function isValidRound(round) {
            return isOwnedByDevice(round)
              && isId(round.subjectId)
              && round.startedAt is timestamp
              && (round.endedAt == null || round.endedAt is timestamp)
              && isInteger(round.questionCount, 1, 8)
              && isInteger(round.score, 0, round.questionCount)
              && round.flaggedQuestionIds is list
              && round.flaggedQuestionIds.size() <= 10
              && round.flaggedQuestionIds.join(',').matches('([0-9a-f-]{36},?)*');
          }

          allow create: if isDevice()
            && isId(roundId)
            && request.resource.data.keys().hasOnly([
              'childId', 'subjectId', 'deviceId', 'startedAt', 'endedAt', 'score', 'questionCount',
              'flaggedQuestionIds'
            ])
            && isValidRound(request.resource.data);
          allow update: if isDevice()
            && getChangedKeys().hasOnly(['endedAt', 'score', 'flaggedQuestionIds'])
            && isValidRound(request.resource.data);
        }

        match /attempts/{attemptId} {
          function isValidAttempt(attempt) {
            return attempt.keys().hasOnly([
                'childId', 'subjectId', 'deviceId', 'roundId', 'questionId', 'concept',
                'chosenIndex', 'chosenOptionText', 'answerKeyVersion', 'correct', 'isComeback',
                'reportedAt'
              ])
              && isOwnedByDevice(attempt)
              && isId(attempt.subjectId) && isId(attempt.roundId) && isId(attempt.questionId)
              && isText(attempt.concept, 1, 60)
              && isInteger(attempt.chosenIndex, 0, 3)
              && isText(attempt.chosenOptionText, 1, 120)
              && attempt.answerKeyVersion is int
              && attempt.correct is bool
              && attempt.isComeback is bool
              && attempt.reportedAt is timestamp;
          }

          allow create: if isDevice() && isId(attemptId) && isValidAttempt(request.resource.data);
          // A device whose acknowledgement was lost writes the same answer again.
          allow update: if isDevice()
            && isOwnedByDevice(resource.data)
            && getChangedKeys().size() == 0;
        }
      }
    }
  }
}
