import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { makeStyles, useTheme } from '@/ui';
import { extendStroke, inSignatureBox, startStroke } from './signature-path';

const { width, height } = SIGNATURE_BOX;
const BASELINE = height * 0.8;

interface SignaturePadProps {
  path: string;
  /** Leave it out to show a signature that cannot be drawn on. */
  onDraw?: (change: (path: string) => string) => void;
}

export function SignaturePad({ path, onDraw }: SignaturePadProps) {
  const { t } = useTranslation('completion');
  const styles = useStyles();
  const { colors } = useTheme();
  const pad = useRef({ width: 1, left: 0, top: 0 });

  // Android measures `locationX` from whichever view is under the finger, so moves use page coordinates.
  const touchOf = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    inSignatureBox({ x: pageX - pad.current.left, y: pageY - pad.current.top }, pad.current.width);

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pad.current = { ...pad.current, left: pageX - locationX, top: pageY - locationY };
    const touch = touchOf(event);
    onDraw?.((drawn) => startStroke(drawn, touch));
    // On Android this keeps the sheet around the pad from scrolling.
    return true;
  }

  function move(event: GestureResponderEvent) {
    const touch = touchOf(event);
    onDraw?.((drawn) => extendStroke(drawn, touch));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(onDraw ? 'signature.pad' : 'signature.label')}
      style={[styles.pad, onDraw && styles.drawable]}
      onLayout={({ nativeEvent }) => (pad.current = { ...pad.current, width: nativeEvent.layout.width })}
      onStartShouldSetResponder={() => Boolean(onDraw)}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
    >
      <View style={styles.paper}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Line
            x1={30}
            x2={width - 30}
            y1={BASELINE}
            y2={BASELINE}
            stroke={colors.border}
            strokeDasharray="6"
          />
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

// Browsers would otherwise scroll the page under the finger.
const noPanning = { touchAction: 'none', userSelect: 'none' } as const;

const useStyles = makeStyles(({ colors, radius }) => ({
  pad: { width: '100%', aspectRatio: width / height, backgroundColor: colors.sunken, borderRadius: radius },
  drawable: { ...noPanning, borderWidth: 1, borderColor: colors.border },
  paper: { flex: 1, pointerEvents: 'none' },
}));
