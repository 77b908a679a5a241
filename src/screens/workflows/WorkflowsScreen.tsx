import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Screen, ScreenHeader } from '../../components/layout';
import {
  FloatingActionButton,
  IconButton,
  SearchField,
} from '../../components/shared';
import { CreateWorkflowSheet } from '../../components/workflows/CreateWorkflowSheet';
import { StorageHealthBanner } from '../../components/workflows/StorageHealthBanner';
import { WorkflowList } from '../../components/workflows/WorkflowList';
import { WorkflowsEmptyState } from '../../components/workflows/WorkflowsEmptyState';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function WorkflowsScreen(): ReactElement {
  const workflows = useStore(useServices().workflows.state);
  // `null` while the search field is hidden.
  const [query, setQuery] = useState<string | null>(null);
  const [isCreateOpen, setIsCreateOpen] = useState(false);
  const isEmpty = workflows.length === 0;
  const isSearching = query !== null && !isEmpty;
  useBackButton(useIsFocused() && isSearching, () => setQuery(null));

  function openCreateSheet(): void {
    setQuery(null);
    setIsCreateOpen(true);
  }

  const header = (
    <ScreenHeader
      title={t('workflows.title')}
      subtitle={
        isEmpty
          ? t('workflows.empty.subtitle')
          : t('workflows.subtitle', {
              savedCount: workflows.length,
              enabledCount: workflows.filter(({ enabled }) => enabled).length,
            })
      }
      trailing={
        !isEmpty && (
          <IconButton
            icon={isSearching ? X : Search}
            label={t(isSearching ? 'workflows.search.close' : 'common.search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <StorageHealthBanner />
      {isEmpty ? (
        <WorkflowsEmptyState onCreate={openCreateSheet} />
      ) : (
        <>
          {isSearching && (
            <SearchField
              autoFocus
              placeholder={t('workflows.search.placeholder')}
              value={query}
              onChangeText={setQuery}
              style={styles.search}
            />
          )}
          <WorkflowList workflows={workflows} query={query ?? ''} />
          {!isSearching && (
            <FloatingActionButton
              label={t('common.create')}
              icon={Plus}
              onPress={openCreateSheet}
            />
          )}
        </>
      )}
      <CreateWorkflowSheet
        isOpen={isCreateOpen}
        onRequestClose={() => setIsCreateOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
});
