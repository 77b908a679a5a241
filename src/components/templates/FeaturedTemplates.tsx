import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { ListGroup, ListRow, Section } from '../shared';
import { TEMPLATE_BADGES } from './templateBadges';

const FEATURED_IDS = [
  'logSpending',
  'summarizeMessages',
  'replyWhileDriving',
] as const;

export function FeaturedTemplates(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title={t('workflows.empty.templates')}>
      <ListGroup>
        {FEATURED_IDS.map(templateId => (
          <ListRow
            key={templateId}
            {...TEMPLATE_BADGES[templateId]}
            title={t(`templates.items.${templateId}.title`)}
            subtitle={t(`templates.items.${templateId}.tagline`)}
            hasChevron
            onPress={() => navigation.navigate('Templates', { templateId })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
