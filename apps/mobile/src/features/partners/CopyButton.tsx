import Copy from 'lucide-react-native/icons/copy';
import { Button, copyAndSay } from '@/ui';

export const CopyButton = ({ text, label }: { text: string; label: string }) => (
  <Button variant="primary" icon={Copy} label={label} onPress={() => copyAndSay(text)} />
);
