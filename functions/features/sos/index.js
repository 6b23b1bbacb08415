import { beaconFamily, setBeacon } from './beacons.js';
import { confirmCheckIn, putOffCheckIn, startCheckIn } from './checkIn/actions.js';
import { checkInDue, checkInTextOutcome } from './checkIn/timer.js';
import { threatOver, warningDue } from './duress.js';
import { end } from './session/ending.js';
import { recordEvidence } from './session/evidence.js';
import { countdownDue } from './session/opening.js';
import { report } from './session/report.js';
import { deleteEarly, deletionDue, EVIDENCE_TASK, evidenceDue } from './session/retention.js';
import { silenceDue } from './session/silence.js';
import { textOutcome } from './session/telling.js';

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
        'sos.recordEvidence': recordEvidence,
    },
    tasks: {
        'sos.countdownDue': countdownDue,
        'sos.silenceDue': silenceDue,
        'sos.textOutcome': textOutcome,
        [EVIDENCE_TASK]: evidenceDue,
        'sos.deletionDue': deletionDue,
        'sos.warningDue': warningDue,
        'sos.threatOver': threatOver,
        'sos.checkInDue': checkInDue,
        'sos.checkInTextOutcome': checkInTextOutcome,
    },
    deviceFamily: beaconFamily,
    expiring: ['shareLinks'],
};
