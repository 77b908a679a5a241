import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactNode } from 'react';
import { t } from '../../i18n';
import { formatValue } from '../../model/json';
import type { FieldProps } from '../fields/fieldProps';
import { Field, ListGroup, ListRow } from '../shared';
import { AppPickerSheet } from './AppPickerSheet';
import { useAppNames } from './useAppNames';

export function AppField({
  field,
  value,
  onChange,
  error,
}: FieldProps): ReactNode {
  const { getAppLabel, isUninstalled } = useAppNames();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const packageName = formatValue(value);
  const isEmpty = packageName === '';
  return (
    <Field label={field.label} hint={field.hint} error={error}>
      <ListGroup>
        <ListRow
          icon={AppWindow}
          tone="device"
          title={
            isEmpty
              ? t('triggers.appPicker.chooseApp')
              : getAppLabel(packageName)
          }
          titleTone={isEmpty ? 'primary' : undefined}
          subtitle={
            isUninstalled(packageName)
              ? t('triggers.appPicker.notInstalled')
              : undefined
          }
          subtitleTone="warning"
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <AppPickerSheet
          rowRole="radio"
          selectedPackages={isEmpty ? [] : [packageName]}
          onPressApp={pressedPackage => {
            onChange(pressedPackage);
            setIsPickerOpen(false);
          }}
          onRequestClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
