export { AppText } from './AppText';
export { Banner } from './Banner';
export { Button } from './Button';
export { ButtonRow } from './ButtonRow';
export { Card } from './Card';
export { Checkbox, CheckboxIndicator } from './Checkbox';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { CodeBlock } from './CodeBlock';
export { CollapsibleSection } from './CollapsibleSection';
export { Divider } from './Divider';
export { DropdownChip } from './DropdownChip';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { Field } from './Field';
export {
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
} from './FloatingActionButton';
export { Highlight } from './Highlight';
export { IconBadge } from './IconBadge';
export { IconButton } from './IconButton';
export { ListGroup } from './ListGroup';
export { getRowPosition, ListRow, type RowPosition } from './ListRow';
export { KEEP_SCROLL_OFFSET } from './listScrolling';
export { LoadingState } from './LoadingState';
export { ProgressBar } from './ProgressBar';
export { SearchField } from './SearchField';
export { Section } from './Section';
export { SegmentedControl } from './SegmentedControl';
export { ActionMenuSheet } from './sheet/ActionMenuSheet';
export { OptionSheet } from './sheet/OptionSheet';
export { Sheet } from './sheet/Sheet';
export { StatusChip } from './StatusChip';
export { Switch } from './Switch';
export { TextField, type TextFieldProps } from './TextField';
