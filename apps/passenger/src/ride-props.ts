import type { Language } from '@taxi/domain/common/fields';
import type { RideView } from '@taxi/domain/tracking/passenger-view';

export interface RideProps {
  view: RideView;
  language: Language;
}
