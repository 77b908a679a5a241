import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Port } from '../../model/workflow';
import { radii, typography, useTheme, type Tone } from '../../theme';
import { CARD_HEIGHT, PORT_SPACING } from '../../workflow/layout/cardLayout';
import { AppText } from '../shared';
import { createThemedStyles } from './createThemedStyles';
import { ADD_BUTTON_OFFSET_Y, type VisiblePort } from './geometry/scene';

interface PortMarkerProps {
  port: VisiblePort;
  /** The tone of a port that has no meaning of its own. */
  defaultTone: Tone;
  /** True when the card has several ports besides `error`. */
  isBranching: boolean;
}

export const CARD_BORDER_WIDTH = 1;

const PORT_TONES: Partial<Record<Port, Tone>> = {
  true: 'success',
  false: 'muted',
  default: 'muted',
  timeout: 'warning',
  error: 'error',
};
const PORT_SIZE = 14;
const ADD_BUTTON_SIZE = 20;
const PORT_Y = CARD_HEIGHT - CARD_BORDER_WIDTH;
const LABEL_OFFSET = 8;

/** An output port on the bottom edge of its card. */
export function PortMarker({
  port: { id, label, offsetX, hasAddButton },
  defaultTone,
  isBranching,
}: PortMarkerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const tone = PORT_TONES[id] ?? defaultTone;
  const left = offsetX - CARD_BORDER_WIDTH;
  return (
    <>
      {hasAddButton && (
        <>
          <View style={[styles.stem, { left }]} />
          <View style={[styles.addButton, { left }]}>
            <Plus size={12} strokeWidth={2.5} color={colors.muted} />
          </View>
        </>
      )}
      <View
        testID={`port-${id}`}
        style={[styles.port, { left, borderColor: colors[tone] }]}
      />
      {(isBranching || id !== 'out') && (
        <View
          style={[
            styles.labelBox,
            { left },
            isBranching && id === 'error' && styles.secondLine,
          ]}
        >
          <AppText
            variant="monoSmall"
            tone={tone}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  port: {
    position: 'absolute',
    top: PORT_Y - PORT_SIZE / 2,
    marginLeft: -PORT_SIZE / 2,
    width: PORT_SIZE,
    height: PORT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  stem: {
    position: 'absolute',
    top: PORT_Y,
    marginLeft: -1,
    width: 2,
    height: ADD_BUTTON_OFFSET_Y,
    backgroundColor: colors.border,
  },
  addButton: {
    position: 'absolute',
    top: PORT_Y + ADD_BUTTON_OFFSET_Y - ADD_BUTTON_SIZE / 2,
    marginLeft: -ADD_BUTTON_SIZE / 2,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  labelBox: {
    position: 'absolute',
    top: PORT_Y + PORT_SIZE / 2,
    marginLeft: LABEL_OFFSET,
    width: PORT_SPACING - LABEL_OFFSET - 3,
    flexDirection: 'row',
  },
  // The last branch's label can extend to the error port.
  secondLine: { marginTop: typography.monoSmall.lineHeight },
  label: { borderRadius: 4, backgroundColor: colors.background },
}));
