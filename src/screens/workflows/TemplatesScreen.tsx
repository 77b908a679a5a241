import type { ReactElement } from 'react';
import { TemplateDetail } from '../../components/templates/TemplateDetail';
import { TemplateGallery } from '../../components/templates/TemplateGallery';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { TEMPLATE_IDS } from '../../services/templates/templates';

export function TemplatesScreen(): ReactElement {
  const params = useRouteParams<'Templates'>();
  const templateId = TEMPLATE_IDS.find(id => id === params?.templateId);
  return templateId ? (
    <TemplateDetail templateId={templateId} />
  ) : (
    <TemplateGallery />
  );
}
