import { beaconFamily, setBeacon } from './beacons.js';
import { confirmCheckIn, putOffCheckIn, startCheckIn } from './checkIn.js';
import { checkInDue, checkInTextOutcome } from './checkInTimer.js';
import { end } from './ending.js';
import { recordEvidence } from './evidence.js';
import { countdownDue } from './opening.js';
import { report } from './report.js';
import { deleteEarly, deletionDue, evidenceDue } from './retention.js';
import { silenceDue } from './silence.js';
import { textOutcome } from './texts.js';
import { threatOver, warningDue } from './threat.js';
import { confirmSafetyPin } from '../account/safetyPin.js';

export const sos = {
    actions: {
        'sos.delete': deleteEarly,
        'sos.setBeacon': setBeacon,
        'sos.startCheckIn': startCheckIn,
        'sos.putOffCheckIn': putOffCheckIn,
        'sos.confirmCheckIn': confirmCheckIn,
    },
    sosActions: {
        'sos.report': report,
        'sos.end': end,
        'sos.confirmPin': confirmSafetyPin,
        'sos.recordEvidence': recordEvidence,
    },
    tasks: {
        'sos.countdownDue': countdownDue,
        'sos.silenceDue': silenceDue,
        'sos.textOutcome': textOutcome,
        'sos.evidenceDue': evidenceDue,
        'sos.deletionDue': deletionDue,
        'sos.warningDue': warningDue,
        'sos.threatOver': threatOver,
        'sos.checkInDue': checkInDue,
        'sos.checkInTextOutcome': checkInTextOutcome,
    },
    deviceFamily: beaconFamily,
    expiring: ['shareLinks'],
};
