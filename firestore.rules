rules_version = '2';

// Whatever no rule allows is denied. That keeps vaults, jobs, codes, keys and links to the server.
service cloud.firestore {
    match /databases/{database}/documents {
        function isSignedIn(uid) {
            return request.auth != null && request.auth.uid == uid;
        }

        // Read from a document, not the token, so that signing a phone out takes effect at once.
        function isOwner(uid) {
            return isSignedIn(uid)
                && get(/databases/$(database)/documents/users/$(uid)/phones/$(request.auth.token.phoneId)).data.trusted == true;
        }

        function profile() {
            return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
        }

        // Only the server writes `memberships`, in the same commit as the home, so leaving takes effect at once.
        function isMember(ownerId, homeId, roles) {
            let membership = profile().memberships[homeId];
            return request.auth != null && isOwner(request.auth.uid)
                && membership.ownerId == ownerId && membership.role in roles;
        }

        // These two repeat `maySee` and the `history` permission of functions/shared/homes.js.
        function memberSees(ownerId, data) {
            return data.shownTo == 'everybody'
                ? isMember(ownerId, data.homeId, ['family', 'staff'])
                : familySees(ownerId, data);
        }

        function familySees(ownerId, data) {
            return data.shownTo in ['family', 'everybody'] && isMember(ownerId, data.homeId, ['family']);
        }

        // The app gives up on a change after 20 s, so one that is dated earlier must not land.
        function isOnTime(sentAt) {
            return sentAt is int && math.abs(request.time.toMillis() - sentAt) <= 20000;
        }

        function changesOnly(fields) {
            let changed = request.resource.data.diff(resource.data).affectedKeys();
            return changed.hasOnly(fields.concat(['editedAt']))
                && (!('editedAt' in changed) || isOnTime(request.resource.data.editedAt));
        }

        function isText(value, shortest) {
            return value is string && value.size() >= shortest && value.size() <= 60;
        }

        function isChannelChoice(value) {
            return value is map && value.keys().hasOnly(['push', 'sms', 'inApp'])
                && value.push is bool && value.sms is bool && value.inApp is bool;
        }

        match /invitations/{id} {
            allow read: if request.auth != null && isOwner(request.auth.uid)
                && (resource.data.ownerId == request.auth.uid || resource.data.phone == profile().phone);
        }

        match /users/{uid} {
            allow get: if isOwner(uid);
            allow update: if isOwner(uid)
                && changesOnly(['displayName', 'theme', 'notificationDefaults', 'outageWaitHours', 'language'])
                && isText(request.resource.data.displayName, 0)
                && request.resource.data.theme in ['light', 'dark', 'system']
                && request.resource.data.get('outageWaitHours', 0) in [0, 1, 6]
                && request.resource.data.get('language', 'en') in ['en', 'pcm', 'ha', 'yo', 'ig']
                && isChannelChoice(request.resource.data.notificationDefaults);

            // How a phone learns that it must give the PIN, or that it was signed out.
            match /phones/{phoneId} {
                allow get: if isSignedIn(uid) && phoneId == request.auth.token.phoneId;
            }

            match /devices/{deviceId} {
                allow read: if memberSees(uid, resource.data);
                allow update: if isOwner(uid)
                    && changesOnly(['name', 'place', 'channels'])
                    && isText(request.resource.data.name, 1)
                    && isText(request.resource.data.place, 0)
                    && isChannelChoice(request.resource.data.channels);
            }

            match /{collection}/{id} {
                allow read: if isOwner(uid)
                    && collection in ['devices', 'activity', 'incidents', 'contacts', 'checkIns', 'keyHolders', 'phones', 'sosSessions',
                        'homes', 'joinRequests'];
            }

            match /homes/{homeId} {
                allow get: if isMember(uid, homeId, ['family', 'staff']);
            }

            match /activity/{id} {
                allow read: if familySees(uid, resource.data);
            }

            // Staff have no history, so they read only the incidents that they were told of.
            match /incidents/{id} {
                allow read: if isMember(uid, resource.data.homeId, ['family', 'staff'])
                    && request.auth.uid in resource.data.readerIds;
                allow get: if familySees(uid, resource.data);
            }

            match /devices/{deviceId}/{collection}/{id} {
                function device() {
                    return get(/databases/$(database)/documents/users/$(uid)/devices/$(deviceId)).data;
                }

                // Staff may know where a vehicle is, but not where it has been.
                allow get: if collection == 'vehicle' && id == 'position' && memberSees(uid, device());
                allow get: if collection == 'stolenLinks' && isSignedIn(id)
                    && (isOwner(uid) || familySees(uid, device()));
                allow read: if (isOwner(uid) || familySees(uid, device()))
                    && collection in ['passwords', 'accessEvents', 'keyNames', 'vehicle', 'tracks', 'trips', 'engineCommands'];
            }

            match /sosSessions/{sessionId}/{collection}/{id} {
                allow read: if isOwner(uid) && collection in ['trail', 'evidence'];
            }
        }
    }
}
