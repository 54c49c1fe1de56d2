rules_version = '2';

// Everything that is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents/users/{uid} {
    function isOwner() {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasDeletionMarker() {
      return exists(/databases/$(database)/documents/users/$(uid)/account/deletion);
    }

    match /records/{id} {
      // A single format, so that timestamps compare correctly as strings.
      function isIsoTimestamp(value) {
        return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}[.][0-9]{3}Z');
      }

      // Deploy a new type here before releasing the app version that writes it.
      function isRecordType(type) {
        return type in [
          'bird', 'breed', 'colourVariety', 'contact', 'nestBox', 'pair', 'brood', 'ringStock', 'photo',
          'healthEntry', 'show', 'showResult', 'financeEntry', 'calendarEvent', 'breeder', 'preferences'
        ];
      }

      function hasValidEnvelope(data) {
        return isRecordType(data.type)
          && id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,79}')
          && data.get('id', id) == id
          && isIsoTimestamp(data.createdAt)
          && isIsoTimestamp(data.updatedAt)
          && data.deleted is bool
          && data.syncedAt == request.time;
      }

      function claimsPrivilege(data) {
        return data.keys().hasAny(['entitlement', 'role', 'roles']);
      }

      function canWrite(data) {
        return isOwner() && hasValidEnvelope(data) && !claimsPrivilege(data) && !hasDeletionMarker();
      }

      // `baseUpdatedAt` is a precondition: the version that the writer expects to replace.
      function supersedes(data, stored) {
        return data.updatedAt > stored.updatedAt
          && data.get('baseUpdatedAt', stored.updatedAt) == stored.updatedAt;
      }

      function isRetry(data, stored) {
        return data.diff(stored).affectedKeys().hasOnly(['syncedAt']);
      }

      allow read: if isOwner();
      allow create: if canWrite(request.resource.data);
      allow update: if canWrite(request.resource.data)
        && (supersedes(request.resource.data, resource.data) || isRetry(request.resource.data, resource.data));
      // A single record is deleted with a tombstone, which the other devices can download.
      allow delete: if isOwner() && hasDeletionMarker();
    }

    // Permanent, because the ID tokens of a deleted account stay valid for up to an hour.
    match /account/deletion {
      allow get: if isOwner();
      allow create, update: if isOwner() && request.resource.data == { 'requestedAt': request.time };
    }

    // Written by the verifyEntitlement function only.
    match /entitlement/current {
      allow get: if isOwner();
    }
  }
}
