import { showToast } from '../../services/toast.js';

/** Most desktop browsers have no share sheet. */
export async function shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.');
}
