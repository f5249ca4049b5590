import type { Language } from '@taxi/domain/common/fields';
import type { PassengerView } from '@taxi/domain/tracking/passenger-view';

export interface RideProps {
  view: PassengerView;
  language: Language;
}
