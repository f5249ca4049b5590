import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrowserExits, Button, Column, makeStyles, Overlay, Row, Text } from '@/ui';
import { Ink } from '@/parts/job/Signature';
import { addInk, fittedPath, pathOf, type InkPoint } from '@taxi/client/completion/signature-path';

/** A window of its own: a sheet or a scrolling form would take the finger's strokes for its gestures. */
export function SigningWindow({
  onDone,
  onCancel,
}: {
  onDone: (path: string) => void;
  onCancel: () => void;
}) {
  const { t } = useTranslation(['completion', 'common']);
  const styles = useStyles();
  const [ink, setInk] = useState<readonly InkPoint[]>([]);
  const corner = useRef({ x: 0, y: 0 });

  // Android measures `locationX` from whichever view is under the finger, so moves use page coordinates.
  function draw({ nativeEvent: { pageX, pageY } }: GestureResponderEvent, startsStroke = false) {
    const point = { x: pageX - corner.current.x, y: pageY - corner.current.y, startsStroke };
    setInk((drawn) => addInk(drawn, point));
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    draw(event, true);
  }

  return (
    <Overlay label={t('signature.label')} onRequestClose={onCancel}>
      <BrowserExits dismissible={ink.length === 0} onClose={onCancel} />
      <SafeAreaView style={styles.window}>
        <Column gap="md" style={styles.content}>
          <Text variant="title" level={2}>
            {t('signature.title')}
          </Text>
          <View
            accessible
            role="img"
            aria-label={t('signature.pad')}
            style={styles.pad}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={begin}
            onResponderMove={draw}
          >
            <View style={styles.baseline} />
            <View style={styles.paper}>
              <Ink path={pathOf(ink)} />
            </View>
          </View>
          <Row wrap>
            <Button variant="ghost" size="large" label={t('common:cancel')} onPress={onCancel} />
            <Button
              size="large"
              label={t('signature.clear')}
              disabled={ink.length === 0}
              onPress={() => setInk([])}
            />
            <Button
              variant="primary"
              size="large"
              label={t('common:done')}
              style={styles.done}
              onPress={() => onDone(fittedPath(ink))}
            />
          </Row>
        </Column>
      </SafeAreaView>
    </Overlay>
  );
}

// Browsers would otherwise pan the page under the finger.
const noPanning = { touchAction: 'none', userSelect: 'none' } as const;

const useStyles = makeStyles(({ colors, gutter, radius, space }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  content: { flex: 1, width: '100%', maxWidth: 800, maxHeight: 520, padding: gutter },
  pad: {
    ...noPanning,
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
    backgroundColor: colors.sunken,
  },
  baseline: {
    position: 'absolute',
    top: '70%',
    left: space.xl,
    right: space.xl,
    height: 1,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  paper: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  done: { flexGrow: 1 },
}));
