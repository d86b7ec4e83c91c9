import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { type Job, keepFresh } from '../services/flows/schedule';

/** Repeats a memoised job for as long as the screen is in view. */
export function useKeepFresh(job: Job, every?: number): void {
  useFocusEffect(useCallback(() => keepFresh(job, { every, isResuming: true }), [job, every]));
}
