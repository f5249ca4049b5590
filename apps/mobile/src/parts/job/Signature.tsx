import { SIGNATURE_BOX } from '@taxi/domain/jobs/inputs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useTheme } from '@/ui';

const { width, height } = SIGNATURE_BOX;

export function Signature({ path }: { path: string }) {
  const { t } = useTranslation('completion');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('signature.label')} style={styles.box}>
      <Ink path={path} viewBox={`0 0 ${width} ${height}`} />
    </View>
  );
}

export function Ink({ path, viewBox }: { path: string; viewBox?: string }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Path
        d={path}
        fill="none"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  box: { width: '100%', aspectRatio: width / height, backgroundColor: colors.sunken, borderRadius: radius },
}));
