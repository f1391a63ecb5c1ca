import { commonMessages } from '@/messages/common';

import { showToast } from './toast';

export const opening = (link: Promise<unknown>): void => void link.catch(() => showToast(commonMessages.linkFailed));
