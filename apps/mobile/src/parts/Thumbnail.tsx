import { useQuery } from '@tanstack/react-query';
import { Image, View } from 'react-native';
import { storage } from '@/platform/storage';
import { makeStyles } from '@/ui';

export const jpegSource = (base64: string) => ({ uri: `data:image/jpeg;base64,${base64}` });

export function Thumbnail({ base64 }: { base64?: string | null }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {!!base64 && <Image source={jpegSource(base64)} resizeMethod="resize" style={styles.picture} />}
    </View>
  );
}

/** A photo that is still in the outbox. */
export function UnsentThumbnail({ pictureKey }: { pictureKey: string }) {
  const { data } = useQuery({
    queryKey: [pictureKey],
    queryFn: () => storage.getItem(pictureKey),
    staleTime: 'static',
    gcTime: 0,
  });
  return <Thumbnail base64={data} />;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { width: 96, height: 96, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.sunken },
  picture: { flex: 1 },
}));
