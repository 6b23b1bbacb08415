import { beaconFamily, setBeacon } from './beacons.js';
import { checkInDue, confirmCheckIn, confirmedMessage, missedMessage, putOffCheckIn, startCheckIn } from './checkIn.js';
import { alertMessage, closingMessage, ringDue, ringMessage, silenceMessage } from './session/contactAlerts.js';
import { countdownDue, end, silenceDue, turnDue } from './session/lifecycle.js';
import { recordEvidence, report } from './session/report.js';
import { deleteEarly, deletionDue, EVIDENCE_TASK, evidenceDue, stopLink } from './session/retention.js';

export const sos = {
    actions: {
        'sos.delete': deleteEarly,
        'sos.stopLink': stopLink,
        'sos.setBeacon': setBeacon,
        'sos.startCheckIn': startCheckIn,
        'sos.putOffCheckIn': putOffCheckIn,
        'sos.confirmCheckIn': confirmCheckIn,
    },
    sosActions: {
        'sos.report': report,
        'sos.end': end,
        'sos.recordEvidence': recordEvidence,
    },
    tasks: {
        'sos.countdownDue': countdownDue,
        'sos.silenceDue': silenceDue,
        'sos.turnDue': turnDue,
        'sos.ringDue': ringDue,
        'sos.checkInDue': checkInDue,
    },
    upkeepTasks: {
        [EVIDENCE_TASK]: evidenceDue,
        'sos.deletionDue': deletionDue,
    },
    messages: {
        'sos.alert': alertMessage,
        'sos.ring': ringMessage,
        'sos.silence': silenceMessage,
        'sos.closing': closingMessage,
        'sos.checkInMissed': missedMessage,
        'sos.checkInConfirmed': confirmedMessage,
    },
    deviceFamily: beaconFamily,
    expiring: ['shareLinks'],
};
