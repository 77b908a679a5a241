import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme/logoColors';

const SIZE = 72;

/** The launcher icon. Decorative. */
export function AppLogo(): ReactElement {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="18 18 72 72">
      <Rect
        x={18}
        y={18}
        width={72}
        height={72}
        rx={17}
        fill={logoColors.background}
      />
      <Path
        d="M55 39H51a15 15 0 0 0 0 30H55"
        fill="none"
        stroke={logoColors.wire}
        strokeWidth={6.5}
        strokeLinecap="round"
      />
      <Circle cx={67} cy={39} r={6.5} fill={logoColors.trigger} />
      <Path
        d="M63 63.5L72.5 69L63 74.5z"
        fill={logoColors.action}
        stroke={logoColors.action}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
