import { flightPath } from '@gyd/domain/flights/id';
import { router } from 'expo-router';

export const openFlight = (id: string) => router.navigate(flightPath(id));
export const openRouteMap = (id: string) => router.navigate(`${flightPath(id)}/map`);
export const openBoard = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));

/** A screen opened by a link has nothing behind it. */
export const goBack = (otherwise = '/') => (router.canGoBack() ? router.back() : router.replace(otherwise));
