import Sparkles from 'lucide-react-native/icons/sparkles';
import { Badge } from '../common/Badge';

export function SpotlightBadge() {
  return <Badge label="Spotlight event" icon={Sparkles} />;
}
