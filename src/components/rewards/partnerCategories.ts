import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Gift from 'lucide-react-native/icons/gift';
import Popcorn from 'lucide-react-native/icons/popcorn';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Utensils from 'lucide-react-native/icons/utensils';

import type { PartnerCategory } from '../../api/generated/endpoints';
import type { Tone } from '../../styles/theme';
import type { IconComponent } from '../common/Icon';

export const PARTNER_CATEGORIES: Record<PartnerCategory, { icon: IconComponent; tone: Tone }> = {
  cafe: { icon: Coffee, tone: 'report' },
  restaurant: { icon: Utensils, tone: 'error' },
  grocery: { icon: ShoppingBasket, tone: 'contribution' },
  bikes: { icon: Bike, tone: 'event' },
  books: { icon: BookOpen, tone: 'points' },
  plants: { icon: Sprout, tone: 'contribution' },
  entertainment: { icon: Popcorn, tone: 'event' },
  other: { icon: Gift, tone: 'points' },
};
