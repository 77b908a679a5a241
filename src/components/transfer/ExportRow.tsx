import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ListRow } from '../shared';
import { WorkflowExportSheet } from './WorkflowExportSheet';

export function ExportRow(): ReactElement {
  const workflows = useStore(useServices().workflows.state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEmpty = workflows.length === 0;
  return (
    <>
      <ListRow
        icon={Upload}
        tone="data"
        title={t('transfer.export.row')}
        subtitle={t(
          isEmpty ? 'transfer.export.empty' : 'transfer.export.rowDescription',
        )}
        hasChevron
        isDisabled={isEmpty}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WorkflowExportSheet
          workflows={workflows}
          onRequestClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
