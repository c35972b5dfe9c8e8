rules_version = '2';

// A path without a match block is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // ID tokens stay valid for 1 hour after revocation, so auth_time is compared with the account.
    function hasCurrentSession(user) {
      return request.auth.token.auth_time * 1000 >= user.tokensValidAfter;
    }

    // The caller has a confirmed, active account. Costs 1 document lookup.
    function isActiveUser() {
      return request.auth != null && getUser().status == 'active' && hasCurrentSession(getUser());
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && isActiveUser();
    }

    // Readable in any status, so that a suspended user sees the reason.
    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || hasCurrentSession(resource.data));
    }

    match /profiles/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId
        && hasCurrentSession(getUser());
    }

    match /settings/{userId} {
      function isValidChannels(notifications, category) {
        let channels = notifications.get(category, {});
        return channels is map && channels.keys().hasOnly(['push', 'email'])
          && channels.get('push', true) is bool && channels.get('email', true) is bool;
      }

      function isValidNotifications(notifications) {
        return notifications is map
          && notifications.keys().hasOnly(['messages', 'interests', 'matches', 'family', 'verification'])
          && isValidChannels(notifications, 'messages')
          && isValidChannels(notifications, 'interests')
          && isValidChannels(notifications, 'matches')
          && isValidChannels(notifications, 'family')
          && isValidChannels(notifications, 'verification');
      }

      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && request.resource.data.keys().hasOnly(['notifications'])
        && isValidNotifications(request.resource.data.notifications);
    }

    match /inboxItems/{itemId} {
      allow read: if isOwner(resource.data.recipientId);
      allow update: if isOwner(resource.data.recipientId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }

    match /sacredCards/{cardId} {
      allow read: if isOwner(resource.data.viewerId);
    }

    match /familyGroups/{groupId} {
      allow read: if isActiveUser() && request.auth.uid in resource.data.viewerIds;
    }

    // viewerIds holds the seeker and the voters, and never the candidate.
    match /proposals/{proposalId} {
      // Leaving a group does not rewrite its closed proposals, so their readers are checked here.
      function isInGroupSinceClosing(proposal) {
        let group = get(/databases/$(database)/documents/familyGroups/$(proposal.groupId)).data;
        return request.auth.uid in group.viewerIds
          && (request.auth.uid == group.ownerUserId
            || group.members[request.auth.uid].joinedAt <= proposal.closedAt);
      }

      allow read: if isActiveUser() && request.auth.uid in resource.data.viewerIds
        && resource.data.status == 'open';
      allow get: if isActiveUser() && request.auth.uid in resource.data.viewerIds
        && isInGroupSinceClosing(resource.data);
    }
  }
}
