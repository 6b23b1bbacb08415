import { keyedHash } from '../../services/secrets.js';
import { settings } from '../../services/settings.js';

export const linkPath = (shareToken) => `shareLinks/${keyedHash('shareToken', shareToken)}`;

export const linkUrl = (shareToken) => `${settings().MAIGADI_PUBLIC_URL}/s/${shareToken}`;
