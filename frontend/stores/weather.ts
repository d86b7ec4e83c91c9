import type { Weather } from '@gyd/domain/weather';
import { create } from 'zustand';
import { services } from '../services/services';

/** By place. A place is null when its weather cannot be had, which shows the placeholder. */
export const useWeather = create<Record<string, Weather | null>>(() => ({}));

export async function refreshWeather(place: string): Promise<boolean> {
  const result = await services.api('weather', { place });
  useWeather.setState({ [place]: result.ok ? result.value : null });
  return result.ok || result.failure === 'missing';
}
