import type { ReactElement, ReactNode } from 'react';
import type { PreviewPlatform } from '../createPreviewPlatform';

export interface PanelProps {
  platform: PreviewPlatform;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: CheckboxProps): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
