import type { Mail } from '@/lib/services/mail';

import { recordEvent } from '../events';
import { getScenario } from '../scenario';

export const mail: Mail = {
  feedbackAddress: 'feedback@example.com',
  async composeFeedback(draft) {
    const outcome = getScenario().mailOutcome;
    if (outcome !== 'unavailable') recordEvent('mail', draft);
    return outcome;
  },
};
