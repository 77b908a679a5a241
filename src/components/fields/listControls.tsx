import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip, ChipRow, IconButton } from '../shared';

interface ListControlProps {
  label: string;
  onPress(): void;
}

/** Follows the entries of a list field, on a line of its own. */
export function AddEntryChip(props: ListControlProps): ReactElement {
  return (
    <ChipRow>
      <Chip {...props} icon={Plus} tone="primary" />
    </ChipRow>
  );
}

export function RemoveEntryButton(props: ListControlProps): ReactElement {
  return <IconButton {...props} variant="plain" tone="muted" icon={X} />;
}
