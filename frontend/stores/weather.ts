import type { Weather } from '@gyd/domain/weather';
import { create } from 'zustand';
import { services } from '../services/services';

/** By place. The report is null when the weather cannot be had, which shows the placeholder. */
export const useWeather = create<Record<string, { report: Weather | null; isLoading: boolean }>>(() => ({}));

export async function refreshWeather(place: string): Promise<boolean> {
  useWeather.setState((places) => ({ [place]: { report: places[place]?.report ?? null, isLoading: true } }));
  const result = await services.api('weather', { place });
  useWeather.setState({ [place]: { report: result.ok ? result.value : null, isLoading: false } });
  return result.ok || result.failure === 'missing';
}
