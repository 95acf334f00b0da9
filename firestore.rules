rules_version = '2';

// Only a document's owner can write it, and only the listed fields. Whatever is not allowed here
// is denied, and goes through a Cloud Function that checks the caller's role.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Roles are read from the Member document, because token claims outlive a removal.
    function getCallerPath() {
      return /databases/$(database)/documents/members/$(request.auth.uid);
    }

    function getCaller() {
      return get(getCallerPath()).data;
    }

    function hasMembership() {
      return request.auth != null && exists(getCallerPath());
    }

    function isMemberOf(workspaceId) {
      return hasMembership() && getCaller().workspaceId == workspaceId;
    }

    function canViewTeam(workspaceId) {
      return isMemberOf(workspaceId) && getCaller().role in ['manager', 'admin'];
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isNullOrText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isNullOrInt(value) {
      return value == null || value is int;
    }

    function isNullOrRecordId(value) {
      return value == null || value.matches('[a-zA-Z0-9]{15,18}');
    }

    match /members/{memberId} {
      function isOwner() {
        return isUser(memberId) && hasMembership();
      }

      allow get: if isUser(memberId);
      allow read: if isMemberOf(resource.data.workspaceId);
      allow update: if isUser(memberId)
        && changesOnly(['displayName', 'timezone', 'region', 'mutedNotifications', 'quietHoursEnabled'])
        && isText(request.resource.data.displayName, 80)
        && request.resource.data.timezone.matches('[A-Za-z0-9_+/-]{1,64}')
        && request.resource.data.region.matches('[A-Z]{2}')
        && request.resource.data.mutedNotifications.size() <= 8
        && request.resource.data.mutedNotifications.hasOnly([
          'intent_to_buy', 'termination_risk', 'ready_to_sign', 'opportunity_at_risk',
          'competitor_mention', 'meeting_brief', 'meeting_summary', 'daily_summary'
        ])
        && request.resource.data.quietHoursEnabled is bool;

      match /devices/{deviceId} {
        allow read, delete: if isOwner();
        allow create, update: if isOwner()
          && hasExactly(request.resource.data, ['platform', 'token', 'environment', 'updatedAt'])
          && request.resource.data.platform in ['android', 'ios']
          && isText(request.resource.data.token, 4096)
          && request.resource.data.environment in ['production', 'development']
          && request.resource.data.updatedAt is int;
      }

      match /exclusions/{exclusionId} {
        allow read, delete: if isOwner();
        allow create, update: if isOwner()
          && hasExactly(request.resource.data, ['type', 'value', 'label'])
          && request.resource.data.type in ['phone', 'email', 'domain']
          && isText(request.resource.data.value, 254)
          && isNullOrText(request.resource.data.label, 80);
      }

      // A manager's own state of a teammate's alert.
      match /alertViews/{alertId} {
        allow read, delete: if isOwner();
        allow create, update: if isOwner()
          && hasExactly(request.resource.data, ['alertId', 'state', 'snoozeUntil', 'updatedAt'])
          && request.resource.data.alertId == alertId
          && request.resource.data.state in ['new', 'acknowledged', 'snoozed']
          && isNullOrInt(request.resource.data.snoozeUntil)
          && request.resource.data.updatedAt is int;
      }
    }

    match /workspaces/{workspaceId} {
      function ownsDocument(data) {
        return isUser(data.memberId) && isMemberOf(workspaceId);
      }

      // Lets a member learn that a document is absent, which has no owner to compare.
      function isAbsent() {
        return resource == null && isMemberOf(workspaceId);
      }

      allow get: if isMemberOf(workspaceId);

      match /settings/{settingId} {
        allow get: if settingId in ['captureRule', 'competitors'] && isMemberOf(workspaceId);
      }

      match /interactions/{interactionId} {
        function getEditableFields() {
          return [
            'direction', 'startedAt', 'durationSec', 'summary', 'outcome', 'followUpDate',
            'chosenRecordId', 'chosenOpportunityId', 'syncState', 'syncDeferredUntil',
            'isHeldForSummary', 'isDeleted', 'revision', 'nextAttemptAt', 'updatedAt'
          ];
        }

        // Equal to SERVER_FIELD_DEFAULTS in domains/interactions/interaction.ts.
        function getServerFieldDefaults() {
          return {
            'counterpartEmail': null, 'counterpartName': null, 'subject': null, 'participants': [],
            'email': null, 'meeting': null, 'isImported': false, 'matchState': 'unresolved',
            'matchedRecordId': null, 'matchedRecordType': null, 'matchedRecordName': null,
            'matchedCompany': null, 'recordIds': [], 'candidates': [], 'unmatchedEmails': [],
            'accountId': null,
            'opportunityId': null, 'opportunityName': null, 'teamVisible': false, 'sharedKey': null,
            'crmActivityId': null, 'crmFollowUpId': null, 'pendingReason': null, 'attempts': 0,
            'lastError': null, 'syncedAt': null
          };
        }

        function hasValidEditableFields(data) {
          return data.direction in ['inbound', 'outbound', 'missed']
            && data.startedAt is int && data.startedAt >= getCaller().captureAfter
            && data.durationSec is int && data.durationSec >= 0
            && isNullOrText(data.summary, 4000)
            && data.outcome in [null, 'connected', 'voicemail', 'no_answer', 'follow_up']
            && (data.followUpDate == null || data.followUpDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
            && isNullOrRecordId(data.chosenRecordId)
            && isNullOrRecordId(data.chosenOpportunityId)
            && data.syncState in ['pending', 'ignored']
            && isNullOrInt(data.syncDeferredUntil)
            && data.isHeldForSummary is bool
            && data.isDeleted is bool
            && data.revision is int
            && data.nextAttemptAt == 0
            && data.updatedAt is int;
        }

        function isValidCreation(data) {
          return data.diff(getServerFieldDefaults()).affectedKeys().hasOnly(getEditableFields().concat(
              ['id', 'memberId', 'kind', 'source', 'counterpartE164', 'capturedAt']
            ))
            && data.id == interactionId
            && interactionId.matches('[0-9a-f-]{36}')
            && data.kind in ['call', 'text']
            && data.source in ['device', 'manual']
            && (data.counterpartE164 == null || data.counterpartE164.matches('[+][0-9]{4,15}'))
            && data.capturedAt is int
            && data.revision >= 1;
        }

        function isFromPhone() {
          return resource.data.source in ['device', 'manual'];
        }

        allow get: if isAbsent();
        allow read: if ownsDocument(resource.data)
          || (resource.data.teamVisible == true && canViewTeam(workspaceId));
        allow create: if ownsDocument(request.resource.data)
          && isValidCreation(request.resource.data)
          && hasValidEditableFields(request.resource.data);
        allow update: if ownsDocument(resource.data)
          && changesOnly(getEditableFields())
          && (isFromPhone() || changesOnly(getEditableFields().removeAll(['direction', 'startedAt', 'durationSec'])))
          && request.resource.data.revision > resource.data.revision
          && hasValidEditableFields(request.resource.data);
        allow delete: if isAbsent() || ownsDocument(resource.data);
      }

      match /alerts/{alertId} {
        allow get: if isAbsent();
        allow read: if ownsDocument(resource.data) || canViewTeam(workspaceId);
        allow update: if ownsDocument(resource.data)
          && changesOnly(['state', 'snoozeUntil'])
          && resource.data.state in ['new', 'acknowledged', 'snoozed']
          && request.resource.data.state in ['new', 'acknowledged', 'snoozed']
          && isNullOrInt(request.resource.data.snoozeUntil);
      }

      match /opportunities/{opportunityId} {
        allow read: if canViewTeam(workspaceId)
          || (isMemberOf(workspaceId) && resource.data.ownerCrmUserId == getCaller().crmUserId);
      }

      match /connections/{connectionId} {
        allow get: if isAbsent();
        allow read: if ownsDocument(resource.data);
      }

      match /suggestions/{suggestionId} {
        allow read: if ownsDocument(resource.data);
      }

      match /feedback/{feedbackId} {
        allow get: if isAbsent();
        allow read: if ownsDocument(resource.data);
        allow create: if ownsDocument(request.resource.data)
          && hasExactly(request.resource.data, ['id', 'memberId', 'text', 'createdAt'])
          && request.resource.data.id == feedbackId
          && isText(request.resource.data.text, 2000)
          && request.resource.data.createdAt is int;
      }
    }
  }
}
