import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radii, useTheme } from '../../theme';
import { IconBadge } from '../shared';

const WIDTH = 322;
const HEIGHT = 162;
const BADGE_SIZE = 52;
const DOT_SPACING = 20;

const BADGES = [
  { icon: Bell, tone: 'trigger', left: 41, top: 15 },
  { icon: Sparkles, tone: 'ai', left: 135, top: 55 },
  { icon: BellRing, tone: 'device', left: 229, top: 95 },
] as const;
const EDGE_PATH = 'M92 43c21 0 23 36 44 36M186 83c21 0 23 36 44 36';
// A zero-length dash with a round cap draws one dot, so each line is a row of dots.
const GRID_PATH = Array.from(
  { length: Math.ceil(HEIGHT / DOT_SPACING) },
  (_, rowIndex) => `M1 ${1 + rowIndex * DOT_SPACING}H${WIDTH}`,
).join('');

/** Three connected nodes on the canvas grid. Decorative. */
export function WorkflowsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={GRID_PATH}
          stroke={colors.gridDot}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOT_SPACING - 0.01]}
        />
        <Path d={EDGE_PATH} stroke={colors.edge} strokeWidth={2} fill="none" />
      </Svg>
      {BADGES.map(({ icon, tone, left, top }) => (
        <View
          key={tone}
          style={[
            styles.badge,
            { left, top, backgroundColor: colors.background },
          ]}
        >
          <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: WIDTH, height: HEIGHT },
  badge: { position: 'absolute', borderRadius: radii.pill },
});
