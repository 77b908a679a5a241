import { t } from '../../i18n';
import type { SecretUsage } from '../../nodes/web/secretUsage';

export function describeUses({ uses }: SecretUsage): string {
  const [firstUse, ...otherUses] = uses;
  if (!firstUse) {
    return t('web.secrets.unused');
  }
  const { name } = firstUse.workflow;
  return otherUses.length === 0
    ? t('web.secrets.usedByOne', { name })
    : t('web.secrets.usedByMany', { name, otherCount: otherUses.length });
}
