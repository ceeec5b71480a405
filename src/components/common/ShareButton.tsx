import Share from 'lucide-react-native/icons/share';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { IconButton } from './IconButton';

/** Shares the lines that are present. */
export function ShareButton({ lines }: { lines: (string | null)[] }) {
  const { shareText } = useExternalLinks();
  return (
    <IconButton
      icon={Share}
      label="Share"
      onPress={() => shareText(lines.filter(Boolean).join('\n'))}
    />
  );
}
