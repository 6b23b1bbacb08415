import { end } from './ending.js';
import { recordEvidence } from './evidence.js';
import { countdownDue } from './opening.js';
import { report } from './report.js';
import { deleteEarly, deletionDue, evidenceDue } from './retention.js';
import { silenceDue } from './silence.js';
import { textOutcome } from './texts.js';
import { confirmSafetyPin } from '../account/safetyPin.js';

export const sos = {
    actions: { 'sos.delete': deleteEarly },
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
    },
    expiring: ['shareLinks'],
};
