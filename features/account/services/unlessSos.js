import { showToast } from '../../../services/toast.js';

const refuse = () => showToast('Not during an SOS. End it first.', 'caution');

export const unlessSos = (sosUnderway, action) => (sosUnderway ? refuse : action);
