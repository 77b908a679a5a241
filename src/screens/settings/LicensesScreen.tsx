import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenHeader } from '../../components/layout';
import {
  AppText,
  getRowPosition,
  ListRow,
  Sheet,
} from '../../components/shared';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { notices } from './licenses.json';

type Notice = (typeof notices)[number];

export function LicensesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [openNotice, setOpenNotice] = useState<Notice | null>(null);
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.licenses.title')}
          subtitle={t('settings.licenses.subtitle', {
            noticeCount: notices.length,
          })}
          onBack={navigation.goBack}
        />
      }
    >
      <FlashList
        data={notices}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            subtitle={item.license}
            hasChevron
            position={getRowPosition(index, notices.length)}
            onPress={() => setOpenNotice(item)}
          />
        )}
        contentContainerStyle={styles.content}
      />
      {openNotice && (
        <Sheet
          isOpen
          title={openNotice.name}
          subtitle={openNotice.license}
          onRequestClose={() => setOpenNotice(null)}
        >
          <AppText variant="caption" selectable>
            {openNotice.text ??
              t('settings.licenses.noText', { license: openNotice.license })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
