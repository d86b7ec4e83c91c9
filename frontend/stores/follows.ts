import { create } from 'zustand';

export interface FollowedFlight {
  flightId: string;
  addedAt: string;
  serverRegistered: boolean;
  liveActivityId: string | null;
}

interface Follows {
  follows: FollowedFlight[];
  /** Every token under which the server may hold a registration. One is noted before it is sent. */
  serverTokens: string[];
}

export const useFollows = create<Follows>(() => ({ follows: [], serverTokens: [] }));

export const followedIds = (): string[] => useFollows.getState().follows.map(({ flightId }) => flightId);

export const useIsFollowed = (id: string) =>
  useFollows(({ follows }) => follows.some(({ flightId }) => flightId === id));

export function removeFollows(ids: string[]): void {
  if (!followedIds().some((id) => ids.includes(id))) return;
  useFollows.setState(({ follows }) => ({ follows: follows.filter(({ flightId }) => !ids.includes(flightId)) }));
}

/** The server found two flights to be one. */
export function moveFollow(from: string, to: string): void {
  if (followedIds().includes(to)) return removeFollows([from]);
  useFollows.setState(({ follows }) => ({
    follows: follows.map((follow) => (follow.flightId === from ? { ...follow, flightId: to } : follow)),
  }));
}

/** Sets one field of every follow, and leaves the store alone when that changes nothing. */
export function markFollows<Field extends keyof FollowedFlight>(
  field: Field,
  valueFor: (flightId: string) => FollowedFlight[Field],
): void {
  const { follows } = useFollows.getState();
  if (follows.every((follow) => follow[field] === valueFor(follow.flightId))) return;
  useFollows.setState({ follows: follows.map((follow) => ({ ...follow, [field]: valueFor(follow.flightId) })) });
}
