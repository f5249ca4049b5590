import type { PassengerLanguage } from '@taxi/domain/tracking/languages';
import type { RideView } from '@taxi/domain/tracking/passenger-view';

export interface RideProps {
  view: RideView;
  language: PassengerLanguage;
}
