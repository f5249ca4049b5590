export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button, IconButton, type ButtonProps } from './Button';
export { Chequer } from './Chequer';
export { Chip, ChipGroup, type Option } from './Chip';
export { copyAndSay } from './copy-and-say';
export { CopyableCode } from './CopyableCode';
export { useDocumentTitle, useTitleCount } from './document-title';
export { DateTimeInput } from './form/DateTimeInput';
export { Field } from './form/Field';
export { ChoiceField, DateTimeField, SwitchField, TextField } from './form/fields';
export { Input, type InputHandle, type InputProps } from './form/Input';
export { Select } from './form/Select';
export { showSaveError, useSubmit, useZodForm } from './form/use-zod-form';
export { goBack } from './go-back';
export { Icon, type IconSource } from './Icon';
export { Layer } from './layers';
export { MainButton } from './MainButton';
export { Plate } from './Plate';
export { RouteLine } from './RouteLine';
export { ListRow, OptionRows, SwitchRow, type OptionContent } from './rows';
export { Screen } from './Screen';
export { Fact, Section } from './Section';
export { BrowserExits } from './sheet/BrowserExits';
export { ConfirmButton } from './sheet/ConfirmButton';
export { ConfirmSheet } from './sheet/ConfirmSheet';
export { DiscardSheet } from './sheet/DiscardSheet';
export { FormSheet } from './sheet/FormSheet';
export { GuardedSheet } from './sheet/GuardedSheet';
export { Sheet } from './sheet/Sheet';
export { KeyCap } from './shortcuts/KeyCap';
export { useListKeys } from './shortcuts/use-list-keys';
export { useShortcut } from './shortcuts/use-shortcut';
export {
  FormSkeleton,
  GhostBox,
  GhostFacts,
  GhostHeading,
  GhostRows,
  GhostText,
  RowsSkeleton,
  Skeleton,
} from './skeletons';
export { Column, Columns, Divider, Row } from './stacks';
export { EmptyState, ErrorBanner, ErrorState, QueryPart, QueryView } from './states';
export { StatusChip } from './StatusChip';
export { StepBar } from './StepBar';
export { TabStrip } from './TabStrip';
export { Text } from './Text';
export { makeStyles, ThemeProvider, useIsCramped, useLayout, useTheme, type Theme } from './theme';
export { toastError } from './toast/toast-error';
export { toast } from './toast/toaster';
export { space, type Colors } from './tokens';
export { Touchable } from './Touchable';
export { useNow } from './use-now';
export { useTabParam } from './use-tab-param';
export { Wordmark } from './Wordmark';
