import { existsSync } from 'node:fs';
import { type Clock, MINUTE, SECOND } from '@gyd/domain/time';
import { type Config, isWebAddress, SettingError } from './core/config';
import { download } from './core/download';
import { demoRows } from './demo/airport';
import { loadScript, scriptedSource } from './demo/script';
import { demoMetars } from './demo/weather';
import { jsonFeedSource } from './feed/jsonFeed';
import { SITE } from './feed/official/site';
import { officialSource } from './feed/official/source';
import type { Source } from './feed/source';
import type { WeatherSource } from './weather/routes';

const isMissingFile = (location: string) => !isWebAddress(location) && !existsSync(location);

/** A missing file is a wrong setting, unless it has been read before: then it is a source that is down. */
export function chooseSource({ feed, dataDir }: Config, clock: Clock, hasBeenRead: boolean): Source {
  if (feed === 'demo')
    return scriptedSource(
      (script) => demoRows(clock(), script),
      () => loadScript(dataDir),
    );
  if (feed === 'official') return officialSource(SITE, clock);
  if (!hasBeenRead && isMissingFile(feed))
    throw new SettingError(`FEED must be demo, official, a URL or a file, and there is no file ${feed}`);
  return jsonFeedSource(feed);
}

export function chooseWeather({ feed, weatherFeed }: Config, clock: Clock): WeatherSource | null {
  if (!weatherFeed)
    return feed === 'demo' ? { demo: true, keepFor: MINUTE, read: () => Promise.resolve(demoMetars(clock())) } : null;
  if (isMissingFile(weatherFeed))
    throw new SettingError(`WEATHER_FEED must be a URL or a file, and there is no file ${weatherFeed}`);
  return {
    demo: false,
    keepFor: isWebAddress(weatherFeed) ? 5 * MINUTE : 5 * SECOND,
    read: (signal) => download(weatherFeed, signal),
  };
}
