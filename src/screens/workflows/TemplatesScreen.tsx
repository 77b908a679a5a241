import type { ReactElement } from 'react';
import { TemplateDetail } from '../../components/templates/TemplateDetail';
import { TemplateGallery } from '../../components/templates/TemplateGallery';
import { useRouteParams } from '../../hooks/useAppNavigation';

export function TemplatesScreen(): ReactElement {
  const templateId = useRouteParams<'Templates'>()?.templateId;
  return templateId ? (
    <TemplateDetail templateId={templateId} />
  ) : (
    <TemplateGallery />
  );
}
