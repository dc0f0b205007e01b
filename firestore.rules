rules_version = '2';

// No rule allows a write. Administrators write institutions in the console, and the
// callables write rooms and messages on behalf of their caller.
service cloud.firestore {
  match /databases/{database}/documents {
    function isStaffOf(institution) {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider != 'anonymous'
        && request.auth.uid in institution.staffUids;
    }

    function isMemberOf(room) {
      return request.auth != null
        && request.auth.uid in [room.hostUid, room.guestUid];
    }

    match /institutions/{institutionId} {
      allow read: if isStaffOf(resource.data);
    }

    match /rooms/{roomId} {
      allow get: if isMemberOf(resource.data);

      match /messages/{seq} {
        allow read: if isMemberOf(get(/databases/$(database)/documents/rooms/$(roomId)).data);
      }
    }
  }
}
