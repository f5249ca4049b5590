export { Avatar } from './display/Avatar';
export { Badge } from './display/Badge';
export { Banner } from './feedback/Banner';
export { Button, IconButton, type ButtonProps } from './controls/Button';
export { Chequer } from './display/Chequer';
export { Chip, ChipGroup, type Option } from './controls/Chip';
export { copyAndSay } from './controls/copy-and-say';
export { CopyableCode } from './controls/CopyableCode';
export { useDocumentTitle, useTitleCount } from './layout/document-title';
export { DateTimeInput } from './form/DateTimeInput';
export { Field } from './form/Field';
export { ChoiceField, DateTimeField, SwitchField, TextField, useBinding } from './form/fields';
export { Input, type InputHandle, type InputProps } from './form/Input';
export { Select } from './form/Select';
export { showSaveError, useSubmit, useZodForm } from './form/use-zod-form';
export { goBack } from './layout/go-back';
export { Icon, type IconSource } from './display/Icon';
export { MainButton } from './controls/MainButton';
export { Plate } from './display/Plate';
export { RouteLine } from './display/RouteLine';
export { ListRow, OptionRows, SwitchRow, type OptionContent } from './controls/rows';
export { Screen } from './layout/Screen';
export { Fact, Section } from './layout/Section';
export { BrowserExits } from './sheet/BrowserExits';
export { ConfirmButton } from './sheet/ConfirmButton';
export { ConfirmSheet } from './sheet/ConfirmSheet';
export { DiscardSheet } from './sheet/DiscardSheet';
export { dismissSheets } from './sheet/dismissal';
export { FormSheet } from './sheet/FormSheet';
export { GuardedSheet } from './sheet/GuardedSheet';
export { Overlay } from './sheet/Overlay';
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
} from './feedback/skeletons';
export { Column, Columns, Divider, Row } from './layout/stacks';
export { EmptyState, ErrorBanner, ErrorState, QueryPart, QueryView } from './feedback/states';
export { StatusChip } from './display/StatusChip';
export { StepBar } from './display/StepBar';
export { TabStrip } from './controls/TabStrip';
export { Text } from './display/Text';
export { makeStyles, ThemeProvider, useIsCramped, useLayout, useTheme, type Theme } from './theme/theme';
export { toastError } from './feedback/toast-error';
export { toast } from './feedback/toaster';
export { space, type Colors } from './theme/tokens';
export { Touchable } from './controls/Touchable';
export { useNow } from './display/use-now';
export { useTabParam } from './controls/use-tab-param';
export { Wordmark } from './display/Wordmark';
