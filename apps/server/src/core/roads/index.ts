import {
  type BaseLegs,
  baseLegsOf,
  chargedLegs,
  chargesBaseLegs,
  type Ends,
} from '@taxi/domain/billing/base-legs';
import type { TariffTerms } from '@taxi/domain/billing/tariff';
import { distanceKm, type Point } from '@taxi/domain/common/geo';
import { HOUR, SECOND } from '@taxi/domain/common/time';
import { estimateTrip, type Trip } from '@taxi/domain/roads/trip';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Config } from '../../config';
import type { Background } from '../../runtime/background';
import { matrixQuestion, readMatrix, readRoute, type Route, routeQuestion } from './answers';
import { type EngineAction, serverEngine } from './engine';
import { localEngine } from './local-engine';

export type { Route } from './answers';

/** How long each kind of caller gives the engine before it takes the estimate. */
export const PATIENCE_MS = { write: 80, list: 400, screen: 1500 };

const HUNG_AFTER_MS = 10 * SECOND;
const REST_AFTER_FAILURE_MS = 3 * SECOND;
const MAX_QUESTIONS_AT_ONCE = 64;
/** A search from many places spreads over the whole map between them, so far ones are only estimated. */
const MATRIX = { maxPlaces: 50, maxKm: 120 };

function within<T>(ms: number, work: Promise<T>): Promise<T | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms, null);
    void work.then(resolve).finally(() => clearTimeout(timer));
  });
}

export type Roads = Awaited<ReturnType<typeof createRoads>>;

/** Distances by road. It never fails and never keeps a caller past its patience: the answer is then an estimate. */
export async function createRoads({
  config,
  background,
  log,
}: {
  config: Config;
  background: Background;
  log: FastifyBaseLogger;
}) {
  const engine = config.routingUrl
    ? serverEngine(config.routingUrl)
    : await localEngine(config.roadsFolder, background);
  const routes = new LRUCache<string, Promise<Route | null>>({ max: 2000, ttl: HOUR });
  let questions = 0;
  let restsUntil = 0;

  /** Null when there is no way, and undefined when the engine cannot say. */
  async function ask<T>(action: EngineAction, question: object, read: (answer: unknown) => T) {
    if (questions >= MAX_QUESTIONS_AT_ONCE || performance.now() < restsUntil) return undefined;
    questions++;
    try {
      const answer = await engine.ask(action, question, AbortSignal.timeout(HUNG_AFTER_MS));
      return answer === null ? null : read(answer);
    } catch (err) {
      if (performance.now() >= restsUntil)
        log.warn({ err }, 'routing failed, so distances are estimates for now');
      restsUntil = performance.now() + REST_AFTER_FAILURE_MS;
      return undefined;
    } finally {
      questions--;
    }
  }

  function findRoute(places: readonly Point[]): Promise<Route | null> {
    const key = [engine.edition(), ...places.flatMap(({ lat, lng }) => [lat, lng])].join();
    const known = routes.get(key);
    if (known) return known;
    const finding = ask('route', routeQuestion(places), (answer) => readRoute(answer, places)).then(
      (route) => {
        if (route === undefined) routes.delete(key);
        return route ?? null;
      },
    );
    routes.set(key, finding);
    return finding;
  }

  async function findApproaches(origins: Point[], target: Point): Promise<(Trip | null)[]> {
    const trips = await ask('sources_to_targets', matrixQuestion(origins, target), (answer) =>
      readMatrix(answer, origins, target),
    );
    // One place that is off the map fails the whole question.
    return trips === null ? Promise.all(origins.map((origin) => findRoute([origin, target]))) : (trips ?? []);
  }

  async function route(places: readonly Point[], patienceMs: number): Promise<Route> {
    const found = engine.edition() ? await within(patienceMs, findRoute(places)) : null;
    return found ?? { ...estimateTrip(places), line: [] };
  }

  return {
    route,
    hasMap: () => engine.edition() !== null,

    async trip(places: readonly Point[], patienceMs: number): Promise<Trip> {
      const { line: _line, ...trip } = await route(places, patienceMs);
      return trip;
    },

    /** Null for a tariff that charges neither the way from the base nor the way back. */
    async baseLegs(terms: TariffTerms | null, ends: Ends, patienceMs: number): Promise<BaseLegs | null> {
      if (!chargesBaseLegs(terms)) return null;
      const trips = chargedLegs(terms, ends).map(async (leg) => leg && route(leg, patienceMs));
      return baseLegsOf(ends.base, await Promise.all(trips));
    },

    /** From each of the origins to the target, in their order: the nearest by road, the rest estimated. */
    async approaches(origins: readonly Point[], target: Point, patienceMs: number): Promise<Trip[]> {
      const nearest = origins
        .map((origin) => ({ origin, km: distanceKm(origin, target) }))
        .filter(({ km }) => km <= MATRIX.maxKm)
        .sort((a, b) => a.km - b.km)
        .slice(0, engine.edition() ? MATRIX.maxPlaces : 0)
        .map(({ origin }) => origin);
      const trips = nearest.length > 0 ? await within(patienceMs, findApproaches(nearest, target)) : null;
      const byRoad = new Map(nearest.map((origin, index) => [origin, trips?.[index]]));
      return origins.map((origin) => byRoad.get(origin) ?? estimateTrip([origin, target]));
    },
  };
}
