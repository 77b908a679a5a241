import { FlashList } from '@shopify/flash-list';
import AppWindow from 'lucide-react-native/icons/app-window';
import Globe from 'lucide-react-native/icons/globe';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { ImportReview } from '../../services/transfer/importWorkflows';
import { spacing } from '../../theme';
import { Banner, getRowPosition, ListRow, Section } from '../shared';
import { TriggerBadge } from '../workflows/TriggerBadge';

type Row = ComponentProps<typeof ListRow>;
/** A section's title, or one of its rows. */
type Item = string | Row;

function createSection(title: string, rows: Row[]): Item[] {
  const positionedRows = rows.map((row, index) => ({
    ...row,
    position: getRowPosition(index, rows.length),
  }));
  return rows.length === 0 ? [] : [title, ...positionedRows];
}

function listItems({
  workflows,
  apps,
  hosts,
  providers,
}: ImportReview): Item[] {
  return [
    ...createSection(
      t('transfer.import.hosts'),
      hosts.map(title => ({
        title,
        icon: Globe,
        tone: 'web',
        maxLineCount: 0,
      })),
    ),
    ...createSection(
      t('transfer.import.providers'),
      providers.map(title => ({ title, icon: Sparkles, tone: 'ai' })),
    ),
    ...createSection(
      t('transfer.import.apps'),
      apps.map(({ packageName, label }) => ({
        title: label ?? packageName,
        subtitle:
          label === null ? t('transfer.import.notInstalled') : undefined,
        icon: AppWindow,
        tone: 'device',
      })),
    ),
    ...createSection(
      t('workflows.title'),
      workflows.map(workflow => ({
        title: workflow.name,
        subtitle: t('workflows.stepCount', { count: workflow.nodes.length }),
        leading: <TriggerBadge workflow={workflow} />,
      })),
    ),
  ];
}

/** The hosts, providers and apps that a file uses, then its workflows. */
export function ImportReviewList({
  review,
}: {
  review: ImportReview;
}): ReactElement {
  const { apps, hosts, providers } = review;
  const isLocal = apps.length + hosts.length + providers.length === 0;
  return (
    <FlashList
      data={listItems(review)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Section title={item} style={styles.section} />
        ) : (
          <ListRow {...item} />
        )
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Banner
          tone="primary"
          text={t(
            isLocal ? 'transfer.import.localNotice' : 'transfer.import.notice',
          )}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.xs },
  section: { marginTop: spacing.md },
});
