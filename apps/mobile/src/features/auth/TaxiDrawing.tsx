import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

const WIDTH = 480;
const HEIGHT = 176;
const WHEEL_CENTRES = [108, 382];

/** A black saloon with yellow doors, seen from the side. */
export function TaxiDrawing() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ alignSelf: 'flex-end', marginRight: space.xxxl }}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M204 4h44v15h-44z" fill={colors.accent} />
        <Path d="M252 10h9v9h-9z" fill={colors.success} />
        <Path d="M6 146V92l10-16 76-6 58-48h136l66 50 104 14 18 22v38z" fill={colors.rule} />
        <Path d="M116 70l40-38h62v38zM226 32h56l50 38H226z" fill={colors.frame} />
        <Path d="M116 78h102v60h-62l-10-24-30-18zM226 78h110v60H226z" fill={colors.accent} />
        <Path d="M128 86h20v5h-20zM236 86h20v5h-20z" fill={colors.frame} />
        <Path d="M446 94l15 2 9 12h-24z" fill={colors.text} />
        <Path d="M6 92h16v14H6z" fill={colors.danger} />
        {WHEEL_CENTRES.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={142} r={41} fill={colors.frame} />
            <Circle cx={x} cy={142} r={26} stroke={colors.rule} strokeWidth={15} fill={colors.border} />
            <Circle cx={x} cy={142} r={6} fill={colors.frame} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
