import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { BottomActionBar } from '../../layout';
import { Button } from '../../shared';
import type { ButtonProps } from '../../shared/Button';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after mounting: it appears where Test run, Start or Cancel was just tapped. */
function GuardedButton(props: ButtonProps): ReactElement {
  const { clock } = useServices().platform;
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(
    () => clock.startTimer(DOUBLE_TAP_TIMEOUT_MS, () => setIsGuarded(false)),
    [clock],
  );
  return <Button {...props} style={isGuarded && styles.guarded} />;
}

interface RunActionBarProps {
  isFinished: boolean;
  onCancel(): void;
  onReplay(): void;
}

export function RunActionBar({
  isFinished,
  onCancel,
  onReplay,
}: RunActionBarProps): ReactElement {
  return (
    <BottomActionBar>
      {isFinished ? (
        <GuardedButton
          key="replay"
          variant="outline"
          icon={RotateCw}
          label={t('runs.view.replay')}
          onPress={onReplay}
        />
      ) : (
        <GuardedButton
          key="cancel"
          variant="destructive"
          icon={X}
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
