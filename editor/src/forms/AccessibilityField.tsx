import { ChoiceChips } from './ChoiceChips';
import { createOptions } from './values';

const LABELS = {
  yes: 'Accessible',
  no: 'Not accessible',
  unknown: 'Not assessed',
};
const VALUES = { yes: true, no: false, unknown: null };

function getChoice(accessible: boolean | null): keyof typeof LABELS {
  if (accessible === null) {
    return 'unknown';
  }
  return accessible ? 'yes' : 'no';
}

interface Props {
  value?: boolean | null;
  onChange: (value: boolean | null) => void;
}

export function AccessibilityField({ value = null, onChange }: Props) {
  return (
    <ChoiceChips
      label="Wheelchair access"
      options={createOptions(LABELS)}
      value={getChoice(value)}
      onChange={choice => onChange(VALUES[choice])}
    />
  );
}
