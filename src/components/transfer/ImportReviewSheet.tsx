import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ImportReview } from '../../services/transfer/importWorkflows';
import { showErrorToast } from '../../store/showErrorToast';
import { showToast } from '../../store/toasts';
import { Button, ButtonRow, Sheet } from '../shared';
import { ImportReviewList } from './ImportReviewList';

interface ImportReviewSheetProps {
  review: ImportReview;
  onRequestClose: () => void;
}

export function ImportReviewSheet({
  review,
  onRequestClose,
}: ImportReviewSheetProps): ReactElement {
  const { workflows } = useServices();
  const navigation = useAppNavigation();
  const [isImporting, setIsImporting] = useState(false);
  const count = review.workflows.length;

  async function importWorkflows(): Promise<void> {
    setIsImporting(true);
    try {
      await workflows.addWorkflows(review.workflows);
    } catch (error) {
      setIsImporting(false);
      return showErrorToast(error);
    }
    onRequestClose();
    showToast({ message: t('transfer.import.done', { count }) });
    navigation.navigate('Tabs', { screen: 'Workflows' });
  }

  function cancelImport(): void {
    if (!isImporting) {
      onRequestClose();
    }
  }

  return (
    <Sheet
      isOpen
      size="tall"
      body="list"
      icon={Download}
      tone="data"
      title={t('transfer.import.title', { count })}
      subtitle={review.fileName}
      onRequestClose={cancelImport}
      footer={
        <ButtonRow>
          <Button
            label={t('common.cancel')}
            variant="outline"
            isDisabled={isImporting}
            onPress={cancelImport}
          />
          <Button
            label={t('transfer.import.confirm')}
            isLoading={isImporting}
            onPress={importWorkflows}
          />
        </ButtonRow>
      }
    >
      <ImportReviewList review={review} />
    </Sheet>
  );
}
