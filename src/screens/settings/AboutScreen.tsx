import Coins from 'lucide-react-native/icons/coins';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader, ScrollBody } from '../../components/layout';
import { AppLogo } from '../../components/settings/AppLogo';
import { AppText, ListGroup, ListRow, Section } from '../../components/shared';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const SECTIONS = [
  {
    id: 'privacy',
    tone: 'success',
    topics: [
      { id: 'collection', icon: ShieldCheck },
      { id: 'network', icon: Send },
      { id: 'keys', icon: KeyRound },
    ],
  },
  {
    id: 'responsibility',
    tone: 'warning',
    topics: [
      { id: 'dataLoss', icon: DatabaseZap },
      { id: 'behavior', icon: TriangleAlert },
      { id: 'costs', icon: Coins },
    ],
  },
] as const;

export function AboutScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { appVersion } = useServices().platform.deviceInfo;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.about.title')}
          subtitle={t('settings.about.subtitle')}
          onBack={navigation.goBack}
        />
      }
    >
      <ScrollBody>
        <View style={styles.identity}>
          <AppLogo />
          <AppText variant="title" style={styles.name}>
            {t('settings.about.appName')}
          </AppText>
          <AppText variant="mono" tone="muted">
            {t('settings.about.version', { appVersion })}
          </AppText>
        </View>
        {SECTIONS.map(({ id, tone, topics }) => (
          <Section key={id} title={t(`settings.about.${id}.title`)}>
            <AppText>{t(`settings.about.${id}.summary`)}</AppText>
            <ListGroup>
              {topics.map(topic => (
                <ListRow
                  key={topic.id}
                  icon={topic.icon}
                  tone={tone}
                  title={t(`settings.about.topics.${topic.id}.title`)}
                  subtitle={t(`settings.about.topics.${topic.id}.text`)}
                  maxLineCount={0}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
        <ListGroup>
          <ListRow
            icon={Scale}
            tone="primary"
            title={t('settings.licenses.row')}
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.sm },
  name: { marginTop: spacing.md },
});
