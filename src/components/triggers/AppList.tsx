import { FlashList } from '@shopify/flash-list';
import Fuse from 'fuse.js';
import Check from 'lucide-react-native/icons/check';
import PackageX from 'lucide-react-native/icons/package-x';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { InstalledApp } from '../../platform/device';
import { radii, spacing, useTheme } from '../../theme';
import {
  CheckboxIndicator,
  EmptyState,
  getRowPosition,
  IconBadge,
  ListRow,
} from '../shared';
import { KEEP_SCROLL_OFFSET } from '../shared/listScrolling';

// Taller than two lines of text, so that all rows have the same height.
const ICON_SIZE = 40;
const SEARCH_OPTIONS = {
  keys: ['label'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
};

/** `iconUri` is `null` for a selected app that is no longer installed. */
type AppItem = Omit<InstalledApp, 'iconUri'> & { iconUri: string | null };

export interface AppSelectionProps {
  /** `radio` selects one app, `checkbox` several. */
  rowRole: 'radio' | 'checkbox';
  selectedPackages: readonly string[];
  onPressApp(packageName: string): void;
}

interface AppListProps extends AppSelectionProps {
  apps: readonly InstalledApp[];
  query: string;
}

function listItems(
  apps: readonly InstalledApp[],
  pinnedPackages: readonly string[],
): AppItem[] {
  const uninstalledItems = pinnedPackages
    .filter(name => !apps.some(({ packageName }) => packageName === name))
    .map(packageName => ({ packageName, label: packageName, iconUri: null }));
  return [
    ...apps.filter(({ packageName }) => pinnedPackages.includes(packageName)),
    ...uninstalledItems,
    ...apps.filter(({ packageName }) => !pinnedPackages.includes(packageName)),
  ];
}

export function AppList({
  apps,
  query,
  rowRole,
  selectedPackages,
  onPressApp,
}: AppListProps): ReactNode {
  const { colors } = useTheme();
  // The order is fixed on opening, so that no row moves under the finger.
  const [pinnedPackages] = useState(selectedPackages);
  const items = useMemo(
    () => listItems(apps, pinnedPackages),
    [apps, pinnedPackages],
  );
  const searchIndex = useMemo(() => new Fuse(items, SEARCH_OPTIONS), [items]);
  const matches = useMemo(
    () =>
      query === '' ? items : searchIndex.search(query).map(({ item }) => item),
    [items, query, searchIndex],
  );

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('triggers.appPicker.noResults')}
        message={t('triggers.appPicker.noResultsHint')}
      />
    );
  }
  return (
    <FlashList
      data={matches}
      keyExtractor={({ packageName }) => packageName}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={styles.list}
      renderItem={({ item: { packageName, label, iconUri }, index }) => {
        const isSelected = selectedPackages.includes(packageName);
        return (
          <ListRow
            role={rowRole}
            aria-checked={isSelected}
            title={label}
            position={getRowPosition(index, matches.length)}
            subtitle={
              iconUri === null
                ? t('triggers.appPicker.notInstalled')
                : undefined
            }
            subtitleTone="warning"
            leading={
              iconUri === null ? (
                <IconBadge icon={PackageX} tone="warning" size={ICON_SIZE} />
              ) : (
                <Image
                  aria-hidden
                  source={{ uri: iconUri }}
                  style={styles.icon}
                />
              )
            }
            trailing={
              rowRole === 'checkbox' ? (
                <CheckboxIndicator isChecked={isSelected} />
              ) : (
                isSelected && <Check size={20} color={colors.primary} />
              )
            }
            onPress={() => onPressApp(packageName)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radii.control },
});
