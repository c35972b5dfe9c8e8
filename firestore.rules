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

    match /interests/{interestId} {
      allow read: if isActiveUser()
        && (resource.data.toUserId == request.auth.uid || resource.data.fromUserId == request.auth.uid);
    }

    match /matches/{matchId} {
      allow read: if isActiveUser() && request.auth.uid in resource.data.userIds;
      // unseenByIds is a subset of userIds; a query on it can only be proven against this condition.
      allow list: if isActiveUser() && request.auth.uid in resource.data.unseenByIds;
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

      allow list: if isActiveUser() && request.auth.uid in resource.data.viewerIds
        && resource.data.status == 'open';
      allow get: if isActiveUser() && request.auth.uid in resource.data.viewerIds
        && (resource.data.status == 'open' || isInGroupSinceClosing(resource.data));
    }

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isVerifiedParticipant(userId) {
        let profile = get(/databases/$(database)/documents/profiles/$(userId)).data;
        return profile.status == 'active' && profile.verification == 'verified';
      }

      function canSendTo(conversation) {
        return conversation.status == 'active'
          && request.auth.uid in conversation.participantIds
          && isVerifiedParticipant(conversation.participantIds[0])
          && isVerifiedParticipant(conversation.participantIds[1]);
      }

      // A subset of documentIdSchema, so that operations accept every message id.
      function isMessageId(id) {
        return id is string && id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
      }

      // size() counts UTF-16 code units, as getTextLength does.
      function isNewTextMessage(message) {
        return message.keys().hasOnly(['kind', 'senderId', 'body', 'replyToId', 'reactions', 'readAt', 'sentAt'])
          && message.kind == 'text'
          && message.senderId == request.auth.uid
          && message.body is string && message.body.trim().size() > 0 && message.body.size() <= 2000
          && (message.replyToId == null || isMessageId(message.replyToId))
          && message.reactions == {}
          && message.readAt == null
          && message.sentAt == request.time;
      }

      // A block or an unmatch empties visibleToIds. unreadByIds is a subset of it, for the tab badge.
      allow read: if isActiveUser() && request.auth.uid in resource.data.visibleToIds;
      allow list: if isActiveUser() && request.auth.uid in resource.data.unreadByIds;

      match /messages/{messageId} {
        allow read: if isActiveUser() && request.auth.uid in getConversation().visibleToIds;
        allow create: if isActiveUser() && isMessageId(messageId)
          && isNewTextMessage(request.resource.data) && canSendTo(getConversation());
      }
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.blockerId);
    }

    match /calls/{callId} {
      function isActiveCallParticipant() {
        let call = get(/databases/$(database)/documents/calls/$(callId)).data;
        return call.state == 'active' && request.auth.uid in call.participantIds;
      }

      function isValidSignal(signal) {
        return signal.keys().hasOnly(['revision', 'sdp', 'candidates', 'isMuted', 'isCameraOn'])
          && signal.revision is int
          && signal.sdp is string && signal.sdp.size() <= 50000
          && signal.candidates is list && signal.candidates.size() <= 50
          && signal.candidates.join('').size() <= 25000
          && signal.isMuted is bool && signal.isCameraOn is bool;
      }

      allow read: if isOwner(resource.data.callerId) || isOwner(resource.data.calleeId);

      match /signals/{userId} {
        allow get: if isActiveUser() && isActiveCallParticipant();
        allow create, update: if isOwner(userId) && isActiveCallParticipant()
          && isValidSignal(request.resource.data);
      }
    }

    match /checkIns/{checkInId} {
      allow read: if isOwner(resource.data.userId);
    }
  }
}
