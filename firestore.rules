rules_version = '2';

// Only a document's owner writes it. Everything not listed here is denied.
// The size limits repeat src/Domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity

    function hasClaims() {
      return request.auth != null
        && request.auth.token.get('role', null) in ['driver', 'manager']
        && request.auth.token.get('employerId', null) is string;
    }

    // A token stays valid for an hour, so the user record decides whether it still counts.
    function matchesUserRecord() {
      let user = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      return user.get('disabled', false) != true
        && user.role == request.auth.token.role
        && user.employerId == request.auth.token.employerId;
    }

    function isMemberOf(employerId) {
      return hasClaims() && request.auth.token.employerId == employerId && matchesUserRecord();
    }

    function isManagerOf(employerId) {
      return isMemberOf(employerId) && request.auth.token.role == 'manager';
    }

    function isOwner(data) {
      return isMemberOf(data.employerId)
        && request.auth.token.role == 'driver'
        && data.driverId == request.auth.uid;
    }

    function isOwnerOrManager(data) {
      return isMemberOf(data.employerId)
        && (request.auth.token.role == 'manager' || data.driverId == request.auth.uid);
    }

    // Values

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isDocumentId(value) {
      return isText(value, 256) && value.matches('[^/]+') && !value.matches('[.]{1,2}|__.*__');
    }

    function isPosition(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lon is number && data.lon >= -180 && data.lon <= 180;
    }

    function hasNoPosition(data) {
      return data.get('lat', null) == null && data.get('lon', null) == null;
    }

    function isOptionalMeasure(value) {
      return value == null || (value is number && value >= 0);
    }

    function getStatusRank(status) {
      return {
        'planned': 0, 'arrived': 1, 'in_progress': 2, 'completed': 3, 'partial': 3, 'failed': 3
      }[status];
    }

    function isValidTransition(from, to) {
      return to in {
        'planned': ['arrived'],
        'arrived': ['in_progress', 'failed'],
        'in_progress': ['completed', 'partial', 'failed']
      }.get(from, []);
    }

    function isValidReason(status, reason) {
      return status in ['partial', 'failed']
        ? isText(reason, 500) && reason.size() > 0
        : reason == null;
    }

    // Driver-written records

    function isOwnRecord(allowedFields) {
      let data = request.resource.data;
      return isOwner(data)
        && data.receivedAt == request.time
        && data.keys().hasOnly(allowedFields.concat(['driverId', 'employerId', 'receivedAt']));
    }

    // Records are append-only, but a retry after a lost response must succeed.
    function isCreationOrReplay() {
      return resource == null
        || request.resource.data.diff(resource.data).affectedKeys().hasOnly(['receivedAt']);
    }

    function isValidStatusEvent(data) {
      return isOwnRecord(['missionId', 'from', 'to', 'reason', 'at', 'lat', 'lon'])
        && isDocumentId(data.missionId)
        && isValidTransition(data.from, data.to)
        && isValidReason(data.to, data.get('reason', null))
        && data.at is timestamp
        && (hasNoPosition(data) || isPosition(data));
    }

    function isValidItemScan(data) {
      return isOwnRecord(['missionId', 'itemId', 'code', 'label', 'extra', 'entryMethod', 'scannedAt'])
        && isDocumentId(data.missionId)
        && isDocumentId(data.itemId)
        && isText(data.code, 512) && data.code.size() > 0
        && isText(data.label, 200)
        && data.extra is bool
        && data.entryMethod in ['camera', 'manual']
        && data.scannedAt is timestamp;
    }

    function isValidFormResponse(data) {
      return isOwnRecord(['missionId', 'templateId', 'templateVersion', 'revision', 'fields', 'values', 'submittedAt'])
        && isDocumentId(data.missionId)
        && isDocumentId(data.templateId)
        && data.templateVersion is int
        && data.revision is int && data.revision >= 1
        && data.fields is list && data.fields.size() <= 200
        && data['values'] is map && data['values'].size() <= 200
        && data.submittedAt is timestamp;
    }

    function isValidPositionFix(data) {
      return isOwnRecord(['at', 'lat', 'lon', 'speedKmh', 'accuracyM'])
        && data.at is timestamp
        && isPosition(data)
        && isOptionalMeasure(data.get('speedKmh', null))
        && data.accuracyM is number && data.accuracyM >= 0;
    }

    function isValidDriverPosition(data) {
      return isOwnRecord(['at', 'lat', 'lon', 'accuracyM', 'trackingState'])
        && data.at is timestamp
        && (hasNoPosition(data) || (isPosition(data) && data.trackingState == 'active'))
        && isOptionalMeasure(data.get('accuracyM', null))
        && data.trackingState in ['active', 'paused', 'off', 'finished'];
    }

    // The 5 minutes let a phone whose clock moved back replace its position again.
    function isLatestPosition() {
      return resource == null
        || request.resource.data.at >= resource.data.at
        || request.time > resource.data.receivedAt + duration.value(5, 'm');
    }

    // Rules see only a commit's net change, so they compare ranks and accept a replay.
    function isForwardStatusUpdate(before, after) {
      let changedKeys = after.diff(before).affectedKeys();
      return after.updatedAt == request.time
        && changedKeys.hasOnly(['status', 'statusReason', 'updatedAt'])
        && isValidReason(after.status, after.get('statusReason', null))
        && (getStatusRank(after.status) > getStatusRank(before.status)
          || (after.status == before.status
            && after.get('statusReason', null) in [null, before.get('statusReason', null)]));
    }

    // Collections

    match /employers/{employerId} {
      allow get: if isMemberOf(employerId);
    }

    match /users/{userId} {
      allow get: if hasClaims() && request.auth.uid == userId;
      allow read: if isManagerOf(resource.data.employerId);
    }

    match /missions/{missionId} {
      allow read: if isOwnerOrManager(resource.data);
      allow update: if isOwner(resource.data)
        && resource.data.get('deleted', false) != true
        && isForwardStatusUpdate(resource.data, request.resource.data);
    }

    match /expectedItems/{itemId} {
      allow read: if hasClaims()
        && isOwnerOrManager(get(/databases/$(database)/documents/missions/$(resource.data.missionId)).data);
    }

    match /formTemplates/{templateId} {
      allow read: if isMemberOf(resource.data.employerId);
    }

    match /statusEvents/{eventId} {
      allow read: if isOwnerOrManager(resource.data);
      allow create, update: if isValidStatusEvent(request.resource.data) && isCreationOrReplay();
    }

    match /itemScans/{scanId} {
      allow read: if isOwnerOrManager(resource.data);
      allow create, update: if isValidItemScan(request.resource.data) && isCreationOrReplay();
    }

    match /formResponses/{responseId} {
      allow read: if isOwnerOrManager(resource.data);
      allow create, update: if isValidFormResponse(request.resource.data) && isCreationOrReplay();
    }

    match /positionFixes/{fixId} {
      allow read: if isOwnerOrManager(resource.data);
      allow create, update: if isValidPositionFix(request.resource.data) && isCreationOrReplay();
    }

    match /attachments/{attachmentId} {
      allow read: if isOwnerOrManager(resource.data);
    }

    match /driverPositions/{driverId} {
      allow read: if isOwnerOrManager(resource.data);
      allow create, update: if isValidDriverPosition(request.resource.data)
        && driverId == request.auth.uid
        && isLatestPosition();
    }
  }
}
