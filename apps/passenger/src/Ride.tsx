import type { PassengerView } from '@taxi/domain/tracking/passenger-view';
import { eurosText } from './formats';
import { Progress } from './Progress';
import type { RideProps } from './ride-props';
import { RideMap } from './RideMap';
import { SendPosition } from './SendPosition';
import { TEXTS, type Texts } from './texts';

export const CallButton = ({ view: { phone, dial }, texts }: { view: PassengerView; texts: Texts }) =>
  dial ? (
    <a className="button primary" href={`tel:${dial}`}>
      {texts.call} {phone}
    </a>
  ) : null;

export function Ride({ view, language }: RideProps) {
  const texts = TEXTS[language];
  return (
    <main className="ride">
      <Progress view={view} language={language} />
      <RideMap view={view} language={language} />
      <section className="details">
        {view.plate && (
          <dl className="taxi-facts">
            <div>
              <dt>{view.model || texts.vehicle}</dt>
              <dd className="plate">{view.plate}</dd>
            </div>
            {view.driverFirstName && (
              <div>
                <dt>{texts.driver}</dt>
                <dd className="name">{view.driverFirstName}</dd>
              </div>
            )}
          </dl>
        )}
        {view.toPay &&
          (view.toPay.aboutEur === null ? (
            <p className="to-pay">{texts.youMayPay}</p>
          ) : (
            <p className="to-pay expected">{texts.youPay(eurosText(view.toPay.aboutEur, language))}</p>
          ))}
        <div className="actions">
          <CallButton view={view} texts={texts} />
          {view.canSendPosition && <SendPosition texts={texts} />}
        </div>
        <dl className="route">
          {(
            [
              ['pickup', view.pickup],
              ...(view.stops ?? []).map((stop) => ['stop', stop] as const),
              ['destination', view.destination],
            ] as const
          ).map(([kind, { address }], index) => (
            <div key={index} className={kind}>
              <dt>{texts[kind]}</dt>
              <dd>{address}</dd>
            </div>
          ))}
        </dl>
      </section>
    </main>
  );
}
