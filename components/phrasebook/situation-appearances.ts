import type { IconName } from '@/components/ui/icon';
import type { SituationId } from '@/lib/phrasebook/phrase';
import type { Tone } from '@/lib/theme';

export const SITUATION_APPEARANCES: Record<SituationId, { icon: IconName; tone: Tone }> = {
  emergency: { icon: 'warning', tone: 'red' },
  'city-office': { icon: 'business', tone: 'blue' },
  clinic: { icon: 'medkit', tone: 'pink' },
  workplace: { icon: 'briefcase', tone: 'amber' },
  school: { icon: 'school', tone: 'violet' },
  shopping: { icon: 'cart', tone: 'green' },
  transport: { icon: 'train', tone: 'cyan' },
  pharmacy: { icon: 'bandage', tone: 'pink' },
  immigration: { icon: 'id-card', tone: 'blue' },
  'care-work': { icon: 'heart', tone: 'violet' },
  housing: { icon: 'home', tone: 'amber' },
  bank: { icon: 'card', tone: 'cyan' },
  restaurant: { icon: 'restaurant', tone: 'green' },
  disaster: { icon: 'thunderstorm', tone: 'red' },
  'family-messages': { icon: 'chatbubbles', tone: 'pink' },
  'philippines-travel': { icon: 'airplane', tone: 'blue' },
};
