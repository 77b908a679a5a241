import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { t } from '../../i18n';
import type { FieldProps } from '../fields/fieldProps';
import { PermissionExplainer } from '../permissions/PermissionExplainer';
import { RequestPermissionButton } from '../permissions/RequestPermissionButton';
import { useIsGranted } from '../permissions/useIsGranted';
import { Chip, ChipRow, Field, Sheet } from '../shared';
import { AppPickerSheet } from './AppPickerSheet';
import { useAppNames } from './useAppNames';

/** The apps whose notifications a trigger watches. */
export function AppsField({
  field,
  value,
  onChange,
  error,
}: FieldProps): ReactNode {
  const { getAppLabel, isUninstalled } = useAppNames();
  const hasAccess = useIsGranted('notificationAccess');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const packages = [...new Set(Array.isArray(value) ? value.map(String) : [])];
  const closePicker = (): void => setIsPickerOpen(false);

  function togglePackage(packageName: string): void {
    onChange(
      packages.includes(packageName)
        ? packages.filter(other => other !== packageName)
        : [...packages, packageName],
    );
  }

  return (
    <Field
      label={field.label}
      hint={
        packages.some(isUninstalled)
          ? t('triggers.appPicker.someNotInstalled')
          : field.hint
      }
      error={error}
    >
      <ChipRow>
        {packages.map(packageName => (
          <Chip
            key={packageName}
            variant="removable"
            label={getAppLabel(packageName)}
            tone={isUninstalled(packageName) ? 'warning' : undefined}
            onPress={() => togglePackage(packageName)}
          />
        ))}
        <Chip
          icon={Plus}
          tone="primary"
          label={t('triggers.appPicker.chooseApps')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      {isPickerOpen && hasAccess && (
        <AppPickerSheet
          rowRole="checkbox"
          selectedPackages={packages}
          onPressApp={togglePackage}
          onRequestClose={closePicker}
        />
      )}
      <Sheet
        isOpen={isPickerOpen && !hasAccess}
        title={t('triggers.appPicker.chooseApps')}
        footer={<RequestPermissionButton permission="notificationAccess" />}
        onRequestClose={closePicker}
      >
        <PermissionExplainer permission="notificationAccess" />
      </Sheet>
    </Field>
  );
}
