rules_version = '2';

// Whatever is not named here belongs to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      // A client can make Auth users and link a password to its own. So only a sign-in with the
      // server's token counts, and only for an account that the server wrote and has not shut.
      function isOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && request.auth.token.firebase.sign_in_provider == 'custom'
          && admitsSession(get(/databases/$(database)/documents/users/$(uid)).data);
      }

      allow get: if isOwner();

      match /{collection}/{id} {
        allow read: if collection in [
          'projects', 'channels', 'drafts', 'tasks', 'planItems', 'stats', 'activity', 'messages',
          'devices', 'pictures', 'notes'
        ] && isOwner();
      }

      match /tasks/{id} {
        allow update: if isTick(request.resource.data, resource.data) && isOwner();
      }

      match /devices/{id} {
        allow create, update: if isId(id) && isNotificationPref(request.resource.data) && isOwner();
        allow delete: if isOwner();
      }
    }

    // Mirrors isLive in functions/src/accounts/sessions/. A token of format 1 names no session.
    function admitsSession(account) {
      return account.status == 'active'
        && (sessionId() == ''
          ? !('signedOutEverywhereAt' in account)
          : sessionId() in account.get('sessions', {}));
    }

    function sessionId() {
      return request.auth.token.get('sessionId', '');
    }

    // These four mirror idSchema, instantSchema, tickSchema and notificationPrefSchema in domain/.

    function isId(id) {
      return id.matches('[A-Za-z0-9_-]{1,128}') && !id.matches('__.*');
    }

    function isInstant(value) {
      let day = '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
      let time = '([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]([.][0-9]{1,9})?';
      return value is string && value.matches(day + 'T' + time + 'Z');
    }

    function isTick(task, before) {
      return task.diff(before).affectedKeys().hasOnly(['done', 'doneAt'])
        && task.done is bool
        && (task.get('doneAt', null) == null || isInstant(task.doneAt));
    }

    function isNotificationPref(pref) {
      return pref.keys().hasOnly([
          'enabled', 'approveInline', 'deviceToken', 'platform', 'language', 'timeZone', 'sessionId'
        ])
        && (!('sessionId' in pref) || (pref.sessionId == sessionId() && isId(pref.sessionId)))
        && pref.enabled is bool
        && pref.approveInline is bool
        && pref.deviceToken is string
        && pref.deviceToken.size() <= 4096
        && pref.get('platform', 'ios') in ['ios', 'android']
        && pref.get('language', 'en') in ['de', 'en']
        && pref.get('timeZone', '') is string
        && pref.get('timeZone', '').size() <= 64;
    }
  }
}
